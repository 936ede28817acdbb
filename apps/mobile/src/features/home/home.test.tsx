import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createScan } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import {
  advanceTime,
  allowErrorLogs,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
  spendTimeInBackground,
} from '../../../../../dev/testing/render-app';
import { DESTRUCTIVE_DELAY_MS } from '../../components/ConfirmationDialog';
import { clearFlags } from '../../store/flags';

function renderFridge(records = {}) {
  return renderApp({
    foodItems: [
      createFoodItem({ name: 'Milk', daysLeft: 6 }),
      createFoodItem({ name: 'Tomatoes', daysLeft: 2 }),
      createFoodItem({ name: 'Spinach', daysLeft: 1, freshnessScore: 34, reason: 'Limp leaves' }),
    ],
    ...records,
  });
}

/** The names of the item rows, from top to bottom. */
function listItemNames() {
  return screen
    .queryAllByRole('button', { name: /^\w+, \d+ days? left/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function runRowAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

describe('the list', () => {
  it('orders the items by urgency', async () => {
    await renderFridge();

    expect(listItemNames()).toEqual(['Spinach', 'Tomatoes', 'Milk']);
  });

  it('gives a row its name, days, score and reason', async () => {
    await renderFridge();

    const name = 'Spinach, 1 day left, Freshness 34 out of 100, Limp leaves';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows "Past estimate" at midnight when an item reaches 0 days', async () => {
    const app = await renderFridge();

    await advanceTime(app, 14 * 3_600_000);

    expect(screen.getByText('Past estimate')).toBeOnTheScreen();
  });

  it('regroups the items on returning to the foreground', async () => {
    const app = await renderFridge();

    await spendTimeInBackground(app, 3 * DAY_MS);

    expect(screen.getByRole('button', { name: 'Use today, 2 items' })).toBeOnTheScreen();
  });

  it('says "Past best quality" for a frozen item at 0 days', async () => {
    await renderApp({ foodItems: [createFoodItem({ daysLeft: 0, frozenAt: TEST_TIME })] });

    expect(screen.getByText('Past best quality')).toBeOnTheScreen();
  });

  it('shows one group after a tap on its counter', async () => {
    await renderFridge();

    await pressControl('Use soon, 1 item');

    expect(listItemNames()).toEqual(['Tomatoes']);
  });

  it('shows an item that was added by hand', async () => {
    await renderApp();

    await pressControl('Add by hand');
    await enterText('Name', 'Pesto');
    await pressControl('7 days', 'radio');
    await pressControl('Add item');

    expect(screen.getByRole('button', { name: 'Pesto, 7 days left' })).toBeOnTheScreen();
  });

  it('shows the matches of a search', async () => {
    await renderFridge();

    await pressControl('Search');
    await enterText('Search your fridge', 'TOM');

    expect(listItemNames()).toEqual(['Tomatoes']);
  });

  it('says when a search finds nothing', async () => {
    await renderFridge();

    await pressControl('Search');
    await enterText('Search your fridge', 'kiwi');

    expect(screen.getByText('Nothing by that name')).toBeOnTheScreen();
  });
});

describe('marking items', () => {
  it.each([
    ['right', 'Spinach marked as used'],
    ['left', 'Spinach marked as discarded'],
  ])('marks a row that is swiped %s', async (direction, expectedNotice) => {
    await renderFridge();

    await act(() => screen.UNSAFE_getAllByType(Swipeable)[0].props.onSwipeableOpen(direction));
    await flushUpdates();

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('offers the swipes to a screen reader', async () => {
    await renderFridge();

    await runRowAction(/^Spinach,/, 'used');

    expect(listItemNames()).toEqual(['Tomatoes', 'Milk']);
  });

  it('brings the item back on Undo', async () => {
    await renderFridge();
    await runRowAction(/^Spinach,/, 'discarded');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /^Spinach,/ })).toBeOnTheScreen();
  });

  it('dismisses the notice after eight seconds, also when the screen changes meanwhile', async () => {
    const app = await renderFridge();
    await runRowAction(/^Spinach,/, 'used');
    await advanceTime(app, 5000);
    await pressControl('Settings', 'tab');

    await advanceTime(app, 3000);

    expect(screen.queryByText('Spinach marked as used')).toBeNull();
  });

  it('marks several selected items at once', async () => {
    await renderFridge();
    await pressControl('Select');
    await pressControl(/^Spinach,/, 'checkbox');
    await pressControl(/^Milk,/, 'checkbox');

    await pressControl('Mark used');

    expect(listItemNames()).toEqual(['Tomatoes']);
  });

  it('marks a whole group at once', async () => {
    const foodItems = [0, 1, 5].map((daysLeft) =>
      createFoodItem({ name: `Food${daysLeft}`, daysLeft }),
    );
    await renderApp({ foodItems });
    await pressControl('Select');
    await pressControl('Select all in Use today');

    await pressControl('Mark discarded');

    expect(listItemNames()).toEqual(['Food5']);
  });

  it('says that the phone is full when the write fails', async () => {
    const app = await renderFridge();
    allowErrorLogs();
    injectFailure(app.services, 1);

    await runRowAction(/^Spinach,/, 'used');

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('the header and prompts', () => {
  it('says when the fridge was last scanned', async () => {
    await renderFridge({ scans: [createScan({ takenAt: TEST_TIME - DAY_MS })] });

    expect(screen.getByText('3 items · scanned yesterday')).toBeOnTheScreen();
  });

  it('shows the streak', async () => {
    await renderFridge({ scans: [createScan({ takenAt: TEST_TIME - 5 * DAY_MS })] });

    expect(screen.getByRole('button', { name: 'Waste-free streak, 5 days' })).toBeOnTheScreen();
  });

  it("opens Recipes from Pip's message", async () => {
    const app = await renderFridge();

    await pressControl("Cook with what's expiring");

    expect(app.getUrl()).toBe('/recipes');
  });

  it('stops asking the setup questions once they are answered again', async () => {
    const app = await renderApp();
    await act(() => clearFlags(app.getContext()));

    await pressControl('Answer them');
    for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await pressControl('Continue');
    await pressControl('Finish');

    expect(app.getUrl()).toBe('/');
    expect(screen.queryByText('Make Crisper yours again')).toBeNull();
  });
});

it.each([
  ['Keep it', 1],
  ['Remove scan', 0],
])('asks before it removes a scan, and after "%s" has %i', async (answer, expectedCount) => {
  const app = await renderApp({ scans: [createScan({ status: 'pending' })] });
  await pressControl('Remove');
  await advanceTime(app, DESTRUCTIVE_DELAY_MS);

  await pressControl(answer);

  expect(app.getContext().store.getState().unconfirmedScans).toHaveLength(expectedCount);
});

describe('with 500 items', () => {
  // Jest has no layout, and FlashList mounts every row when the rows have no height.
  beforeEach(() =>
    View.prototype.measureLayout.mockImplementation((_parent, reportLayout) =>
      reportLayout(0, 0, 390, 60),
    ),
  );
  afterEach(() => View.prototype.measureLayout.mockReset());

  it('renders no other row again when one is marked', async () => {
    const foodItems = Array.from({ length: 500 }, (_, index) =>
      createFoodItem({ name: `Food${index}`, daysLeft: 4 + index, photoCropPath: `${index}.jpg` }),
    );
    const { services } = await renderApp({ foodItems });
    const visiblePaths = listItemNames().map((name) => `${name.replace('Food', '')}.jpg`);
    // Each render of a row asks for the URI of its crop.
    const getUri = jest.spyOn(services.photoStorage, 'getUri');

    await runRowAction(/^Food1,/, 'used');

    expect(visiblePaths).toContain('2.jpg');
    expect(getUri.mock.calls.filter(([path]) => visiblePaths.includes(path))).toEqual([]);
  });
});
