import { fireEvent, screen } from '@testing-library/react-native';
import { createGroceryEntry, createStapleRecords } from '../../../../../dev/fixtures/grocery';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import {
  advanceTime,
  allowErrorLogs,
  enterText,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/render-app';
import { DOUBLE_TAP_MS } from '../../components/use-deferred-action';
import { scanFoods } from '../../../../../dev/testing/scan-foods';

function renderEntries(...entries) {
  return renderApp({ groceryEntries: entries.map(createGroceryEntry) }, '/grocery');
}

function renderSuggestions(...names) {
  const items = names.map((name) => createFoodItem({ name, status: 'used' }));
  return renderApp(createStapleRecords(items), '/grocery');
}

async function addByHand(name) {
  await enterText('Add an item', name);
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
  await flushUpdates();
}

async function pressRowControl(app, name, role) {
  await pressControl(name, role);
  await advanceTime(app, DOUBLE_TAP_MS);
}

const queryEntry = (name) => screen.queryByRole('checkbox', { name, checked: false });

it('acceptance check 8: adding "Bread" to an empty list and sharing gives "• Bread"', async () => {
  const app = await renderEntries();

  await addByHand('Bread');
  await pressControl('Share list');

  expect(app.services.textSharer.sharedTexts).toEqual(['• Bread']);
});

it('acceptance check 9: "Eggs" seen in 3 scans and then used is suggested as replace', async () => {
  const context = await createTestContext();
  for (let index = 0; index < 3; index += 1) {
    await scanFoods(context, ['Eggs']);
    context.services.clock.advanceDays(1);
  }
  await launchApp(context.services);

  await pressControl(/^Eggs/);
  await pressControl('Mark used');
  await pressControl('Grocery', 'tab');

  expect(screen.getByRole('heading', { name: 'Suggested' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Eggs to the list' })).toBeOnTheScreen();
  expect(screen.getByText('Replace · used up today')).toBeOnTheScreen();
});

it('has nothing to share while the list is empty', async () => {
  await renderEntries();

  expect(screen.getByText('Your list is empty')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share list' })).toBeDisabled();
});

describe('adding', () => {
  it('keeps one entry when "Limes" is added twice', async () => {
    await renderEntries();

    await addByHand('Limes');
    await addByHand('Limes');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  it('applies a quantity to its own entry only', async () => {
    await renderEntries();

    await enterText('Add an item', 'Lemons');
    await enterText('Quantity (optional)', '3');
    await pressControl('Add to list');
    await addByHand('Bread');

    expect(queryEntry('Lemons (3)')).toBeOnTheScreen();
    expect(queryEntry('Bread')).toBeOnTheScreen();
  });

  it('adds a completion with one tap', async () => {
    const app = await renderEntries();

    await enterText('Add an item', 'brocc');
    await pressRowControl(app, 'Add Broccoli');

    expect(queryEntry('Broccoli')).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses "%s"', async (name, expectedError) => {
    await renderEntries();

    await addByHand(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('keeps the typed name when the save fails', async () => {
    allowErrorLogs();
    const app = await renderEntries();
    injectFailure(app.services, 0);

    await addByHand('Bread');

    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Bread');
  });
});

describe('an entry', () => {
  it('moves to Bought once on a double tap', async () => {
    const app = await renderEntries({ name: 'Bread' });

    await pressControl('Bread', 'checkbox');
    await pressRowControl(app, 'Bread', 'checkbox');
    await advanceTime(app, DOUBLE_TAP_MS);

    expect(screen.getByText('All bought')).toBeOnTheScreen();
  });

  it('returns to To buy when it is unchecked', async () => {
    const app = await renderEntries({ name: 'Bread', state: 'bought', boughtAt: TEST_TIME });

    await pressRowControl(app, 'Bread', 'checkbox');

    expect(screen.getByText('1 to buy')).toBeOnTheScreen();
  });

  it('shows its edited quantity', async () => {
    await renderEntries({ name: 'Bread' });

    await pressControl('Edit Bread');
    await enterText('Quantity (optional)', '2 loaves');
    await pressControl('Save');

    expect(queryEntry('Bread (2 loaves)')).toBeOnTheScreen();
  });

  it('returns when its deletion is undone', async () => {
    await renderEntries({ name: 'Bread' });
    await pressControl('Edit Bread');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(queryEntry('Bread')).toBeOnTheScreen();
  });

  it('leaves the list when Bought is cleared', async () => {
    await renderEntries({ name: 'Bread', state: 'bought', boughtAt: TEST_TIME });

    await pressControl('Clear bought items');

    expect(screen.getByText('Your list is empty')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('moves an accepted one to To buy', async () => {
    const app = await renderSuggestions('Eggs');

    await pressRowControl(app, 'Add Eggs to the list');

    expect(queryEntry('Eggs')).toBeOnTheScreen();
  });

  it('accepts all at once', async () => {
    const app = await renderSuggestions('Eggs', 'Milk');

    await pressRowControl(app, 'Add all suggestions');

    expect(screen.getByText('2 to buy')).toBeOnTheScreen();
  });

  it('hides a dismissed one', async () => {
    const app = await renderSuggestions('Eggs');

    await pressRowControl(app, 'Dismiss Eggs');

    expect(screen.getByText('Your list is empty')).toBeOnTheScreen();
  });
});
