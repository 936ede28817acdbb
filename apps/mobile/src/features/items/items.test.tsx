import { fireEvent, screen } from '@testing-library/react-native';
import { createFoodItem, createObservation } from '../../../../../dev/fixtures/records';
import { createScan } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/render-app';
import { DOUBLE_TAP_MS } from '../../components/use-deferred-action';

async function openItem(overrides = {}) {
  const item = createFoodItem(overrides);
  const app = await renderApp({ foodItems: [item] });
  await pressControl(new RegExp(`^${item.name},`));
  return { app, item };
}

describe('Item Detail', () => {
  it.each([
    ['the days left', '2 days left'],
    ['the reason', 'Fully ripe'],
    ['the first-seen date', 'First seen Sun 10 Jan'],
    ['the disclaimer', /This is an AI estimate/],
  ])('shows %s', async (_, expectedText) => {
    await openItem({ name: 'Tomatoes', daysLeft: 2, reason: 'Fully ripe' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('charts the scores from first to last', async () => {
    const item = createFoodItem();
    const scan = createScan();
    const itemObservations = [99, 95, 90, 85, 80, 70, 60, 50, 40].map((score, index) =>
      createObservation({
        itemId: item.id,
        scanId: scan.id,
        score,
        observedAt: TEST_TIME - (8 - index) * DAY_MS,
      }),
    );

    await renderApp({ foodItems: [item], scans: [scan], itemObservations }, `/item/${item.id}`);

    const name = '99 on 2 Jan, 90 on 4 Jan, 80 on 6 Jan, 60 on 8 Jan, 40 on 10 Jan';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('shows nutrition facts for fruit', async () => {
    await openItem({ name: 'Apples' });

    expect(screen.getByText('52 kcal')).toBeOnTheScreen();
  });

  it('says to check the pack of a dairy item', async () => {
    await openItem({ name: 'Milk' });

    expect(screen.getByText(/Check the date on the pack/)).toBeOnTheScreen();
  });

  it('shows no score for an item that was added by hand', async () => {
    await openItem({ freshnessScore: null });

    expect(screen.queryByRole('img', { name: /Freshness/ })).toBeNull();
  });

  it('explains a link to an unknown item', async () => {
    await renderApp({}, '/item/unknown');

    expect(screen.getByText('That item is no longer here')).toBeOnTheScreen();
  });

  it('returns to Home with Undo after Mark used', async () => {
    const { app } = await openItem();

    await pressControl('Mark used');

    expect(app.getUrl()).toBe('/');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('saves edited days', async () => {
    await openItem();

    await pressControl('Edit days');
    await enterText('Days left', '12');
    await pressControl('Save days');

    expect(screen.getByText('12 days left')).toBeOnTheScreen();
  });

  it('explains days that are out of range', async () => {
    await openItem();

    await pressControl('Edit days');
    await enterText('Days left', '400');
    await pressControl('Save days');

    expect(screen.getByText('Enter a whole number from 0 to 365.')).toBeOnTheScreen();
  });

  it('renames the item', async () => {
    await openItem();

    await pressControl('Rename or delete');
    await enterText('Name', 'Chard');
    await pressControl('Save name');

    expect(screen.getByRole('heading', { name: 'Chard' })).toBeOnTheScreen();
  });

  it('deletes the item', async () => {
    await openItem();

    await pressControl('Rename or delete');
    await pressControl('Delete');

    expect(screen.getByText('No items yet — scan your fridge')).toBeOnTheScreen();
  });

  it("moves a frozen item to Home's Frozen section", async () => {
    await openItem({ name: 'Butter' });

    await pressControl('Freeze');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Frozen' })).toBeOnTheScreen();
  });

  it('thaws with one day by default', async () => {
    await openItem({ name: 'Butter', daysLeft: 200, frozenAt: TEST_TIME });

    await pressControl('Thaw');
    await pressControl('Move to the fridge');

    expect(screen.getByText('1 day left')).toBeOnTheScreen();
  });

  it('opens Recipes featuring the item', async () => {
    const { app, item } = await openItem();

    await pressControl('Find recipe');

    expect(app.getUrl()).toBe(`/recipes?itemId=${item.id}`);
  });

  it('adds the item to the grocery list', async () => {
    await openItem({ name: 'Milk' });

    await pressControl('Add to grocery list');
    await pressControl('Back');
    await pressControl('Grocery', 'tab');

    expect(screen.getByRole('checkbox', { name: /Milk/ })).not.toBeChecked();
  });
});

describe('History', () => {
  function createUsedItem(name, dayCount) {
    return createFoodItem({ name, status: 'used', resolvedAt: TEST_TIME - dayCount * DAY_MS });
  }

  it('lists only the last 30 days', async () => {
    const foodItems = [createUsedItem('Milk', 30), createUsedItem('Eggs', 31)];

    await renderApp({ foodItems }, '/history');

    expect(screen.getByText('Milk')).toBeOnTheScreen();
    expect(screen.queryByText('Eggs')).toBeNull();
  });

  it('puts back only the first row on a double tap', async () => {
    const foodItems = [createUsedItem('Milk', 1), createUsedItem('Eggs', 2)];
    const app = await renderApp({ foodItems }, '/history');

    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      fireEvent.press(screen.getAllByRole('button', { name: /^Put back/ })[0]);
      await flushUpdates();
    }
    await advanceTime(app, DOUBLE_TAP_MS);

    expect(app.getContext().store.getState().activeItems).toMatchObject([{ name: 'Milk' }]);
  });

  it('puts an item back on Home', async () => {
    const app = await renderApp({ foodItems: [createUsedItem('Milk', 2)] }, '/history');

    await pressControl('Put back Milk');
    await advanceTime(app, DOUBLE_TAP_MS);
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Milk, 3 days left/ })).toBeOnTheScreen();
  });
});
