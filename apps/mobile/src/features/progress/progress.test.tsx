import { screen } from '@testing-library/react-native';
import { createResolvedItems, createScans } from '../../../../../dev/fixtures/progress';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { launchApp, pressControl, renderApp } from '../../../../../dev/testing/render-app';

function openProgressAfterUnlock(type) {
  return renderApp(
    { scans: createScans(15), fridgePersonalities: [{ scanCount: 15, type, isCelebrated: false }] },
    '/progress',
  );
}

async function discardSpinachOnDayFive() {
  await renderApp({
    scans: createScans(1, 5),
    foodItems: [createFoodItem({ name: 'Spinach' }), ...createResolvedItems(3, 'used', 1)],
  });
  await pressControl(/^Spinach,/);
  await pressControl('Mark discarded');
  await pressControl('Progress', 'tab');
}

it('acceptance check 10: confirming the 15th scan unlocks the Personality card', async () => {
  await renderApp({ scans: createScans(14) });

  await pressControl('Scan');
  await pressControl('Take photo');
  await pressControl('Analyse');
  await pressControl(/^Confirm/);
  await pressControl('Progress', 'tab');
  await pressControl('See my progress');

  expect(screen.getByRole('heading', { name: 'Snacker' })).toBeOnTheScreen();
});

it('acceptance check 11: a discard resets a streak of 5 and lowers the FreshScore', async () => {
  await discardSpinachOnDayFive();

  expect(screen.getByLabelText('Waste-free streak: 0 days')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'FreshScore 75 out of 100' })).toBeOnTheScreen();
});

it('restores the streak and the FreshScore on Undo', async () => {
  await discardSpinachOnDayFive();

  await pressControl('Undo');

  expect(screen.getByLabelText('Waste-free streak: 5 days')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'FreshScore 100 out of 100' })).toBeOnTheScreen();
});

it('gives a storage tip for a discarded food', async () => {
  const foodItems = createResolvedItems(2, 'discarded', 1, { name: 'Mushrooms' });

  await renderApp({ foodItems }, '/progress');

  expect(screen.getByText(/paper bag/)).toBeOnTheScreen();
});

it('leads a new user to the first scan', async () => {
  const app = await renderApp({}, '/progress');

  await pressControl('Scan your fridge');

  expect(app.getUrl()).toBe('/scan');
});

it('shows the scans that the locked card has collected', async () => {
  await renderApp({ scans: createScans(14) }, '/progress');

  expect(screen.getByText('14/15 scans')).toBeOnTheScreen();
});

it.each([
  ['meal_prepper', "You're a Meal Prepper!"],
  ['snacker', "You're a Snacker!"],
  ['impulse_buyer', "You're an Impulse Buyer!"],
])('celebrates the unlock of %s', async (type, expectedHeading) => {
  await openProgressAfterUnlock(type);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('does not celebrate again after a restart', async () => {
  const { services, close } = await openProgressAfterUnlock('snacker');
  await pressControl('See my progress');
  close();

  await launchApp(services, '/progress');

  expect(screen.getByRole('heading', { name: 'Snacker' })).toBeOnTheScreen();
  expect(screen.queryByText('Personality unlocked')).toBeNull();
});
