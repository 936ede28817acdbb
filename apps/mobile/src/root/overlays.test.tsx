import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createFoodItem } from '../../../../dev/fixtures/records';
import {
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';

const spinach = createFoodItem({ name: 'Spinach' });

async function tapAlert({ services }) {
  await act(async () => services.notifier.tap({ kind: 'spoilage', itemId: spinach.id }));
  await flushUpdates();
}

describe('a tap on an alert', () => {
  it.each([
    ['sheet', /^Household/, 'How many do you cook for?'],
    ['dialog', /^Delete all data/, 'Delete all data?'],
  ])('hides the %s of the previous screen', async (_kind, controlName, title) => {
    const app = await renderApp({ foodItems: [spinach] }, '/settings');
    await pressControl(controlName);

    await tapAlert(app);

    expect(screen.queryByText(title, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Featuring Spinach')).toBeOnTheScreen();
  });

  it("keeps a sheet's typed text until its screen has focus again", async () => {
    const app = await renderApp({ foodItems: [spinach] }, '/settings');
    await pressControl(/^Ingredients to avoid/);
    await enterText('Add an ingredient', 'Olives');
    await tapAlert(app);

    await pressControl('Settings', 'tab');

    expect(screen.getByLabelText('Add an ingredient')).toHaveDisplayValue('Olives');
  });
});

describe('a screen reader', () => {
  it('cannot reach the screen behind a dialog', async () => {
    await renderApp({}, '/settings');

    await pressControl(/^Delete all data/);

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('reaches the screen again after the dialog closes', async () => {
    await renderApp({}, '/settings');
    await pressControl(/^Delete all data/);

    await pressControl('Keep my data');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it("does not stop on the score inside an item's row", async () => {
    await renderApp({ foodItems: [spinach] });

    expect(screen.getByRole('button', { name: /^Spinach,.*Freshness/ })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Freshness/ })).toBeNull();
  });

  it("is sent a stepper's new value on iOS only, which has no live regions", async () => {
    await renderApp({}, '/settings');
    await pressControl(/^Household/);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

    await pressControl('More people');

    expect(announce.mock.calls.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? ['3'] : []);
  });
});
