import { describe, expect, it } from 'vitest';
import { createFoodItem } from '../../../../dev/fixtures/records';
import { DAY_MS, TEST_TIME } from '../../../../dev/fixtures/time';
import { createTestContext } from '../../../../dev/testing/create-test-context';
import { findItem, updateItem } from '../database/repositories/items';
import {
  addItem,
  freezeItem,
  putBackItem,
  renameItem,
  resolveItems,
  setDaysLeft,
  thawItem,
} from './items';
import { undoNotice } from './notices';

async function createContextWithItem(overrides) {
  const item = createFoodItem(overrides);
  const context = await createTestContext({ foodItems: [item] });
  const loadItem = () => context.database.read((connection) => findItem(connection, item.id));
  return { context, item, loadItem };
}

describe('addItem', () => {
  it("takes the catalog's days when none are given", async () => {
    const context = await createTestContext();

    await addItem(context, 'id', 'Chicken', null);

    expect(context.store.getState().activeItems).toMatchObject([
      { category: 'meat', estimatedExpiry: '2027-01-12', freshnessScore: null },
    ]);
  });

  it('adds one item on a double tap', async () => {
    const context = await createTestContext();

    await Promise.all([addItem(context, 'id', 'Jam', 30), addItem(context, 'id', 'Jam', 30)]);

    expect(context.store.getState().activeItems).toHaveLength(1);
  });
});

describe('resolveItems', () => {
  it.each(['used', 'discarded', 'deleted'])('restores a %s item on Undo', async (status) => {
    const { context, item } = await createContextWithItem();
    await resolveItems(context, [item.id], status);

    await undoNotice(context);

    expect(context.store.getState().activeItems).toEqual([item]);
  });

  it('keeps the first outcome when an item is marked twice', async () => {
    const { context, item, loadItem } = await createContextWithItem();

    await Promise.all([
      resolveItems(context, [item.id], 'used'),
      resolveItems(context, [item.id], 'discarded'),
    ]);

    expect((await loadItem()).status).toBe('used');
  });

  it('keeps the identity of the other items', async () => {
    const foodItems = [createFoodItem({ name: 'Milk' }), createFoodItem({ name: 'Eggs' })];
    const context = await createTestContext({ foodItems });
    const [milk, eggs] = context.store.getState().activeItems;

    await resolveItems(context, [milk.id], 'used');

    expect(context.store.getState().activeItems[0]).toBe(eggs);
  });
});

describe('setDaysLeft', () => {
  it("counts from today and marks the date as the user's", async () => {
    const { context, item, loadItem } = await createContextWithItem();
    context.services.clock.advanceDays(2);

    await setDaysLeft(context, item.id, 10);

    expect(await loadItem()).toMatchObject({ estimatedExpiry: '2027-01-22', userEdited: true });
  });
});

describe('renameItem', () => {
  it('takes the key and the category of the new name', async () => {
    const { context, item, loadItem } = await createContextWithItem({ name: 'Cheddar' });

    await renameItem(context, item.id, 'Zucchini');

    expect(await loadItem()).toMatchObject({ normalizedName: 'courgette', category: 'produce' });
  });

  it.each([
    ['Chicken', { name: 'Mushrooms' }, '2027-01-12'],
    ['Organic chicken thighs', { name: 'Mushrooms' }, '2027-01-12'],
    ['Chicken', { name: 'Ham' }, '2027-01-12'],
    ['Leftover stew', { name: 'Jam' }, '2027-01-13'],
    ['Chicken', { name: 'Mushrooms', userEdited: true }, '2027-01-19'],
    ['Chicken', { name: 'Mushrooms', frozenAt: TEST_TIME }, '2027-01-19'],
    ['Kale', { name: 'Mushrooms' }, '2027-01-19'],
  ])('to %s from %j, with 9 days, gives the expiry %s', async (name, fields, expectedExpiry) => {
    const { context, item, loadItem } = await createContextWithItem({ daysLeft: 9, ...fields });

    await renameItem(context, item.id, name);

    expect((await loadItem()).estimatedExpiry).toBe(expectedExpiry);
  });
});

describe('freezeItem', () => {
  it("uses the catalog's freezer duration", async () => {
    const { context, item, loadItem } = await createContextWithItem({ name: 'Butter' });

    await freezeItem(context, item.id);

    expect((await loadItem()).estimatedExpiry).toBe('2027-10-07');
  });

  it('uses 90 days for a food outside the catalog', async () => {
    const { context, item, loadItem } = await createContextWithItem({ name: 'Zhoug' });

    await freezeItem(context, item.id);

    expect((await loadItem()).estimatedExpiry).toBe('2027-04-10');
  });

  it.each([
    ['after its expiry date', { name: 'Butter', daysLeft: -1 }],
    ['that USDA advises against freezing', { name: 'Lettuce' }],
  ])('leaves an item %s', async (_, overrides) => {
    const { context, item, loadItem } = await createContextWithItem(overrides);

    await freezeItem(context, item.id);

    expect(await loadItem()).toEqual(item);
  });

  it('restores the fridge date on Undo, after a double tap too', async () => {
    const { context, item, loadItem } = await createContextWithItem({ name: 'Butter' });
    await Promise.all([freezeItem(context, item.id), freezeItem(context, item.id)]);

    await undoNotice(context);

    expect(await loadItem()).toEqual(item);
  });
});

describe('thawItem', () => {
  it('returns the item to the fridge with the given days', async () => {
    const { context, item, loadItem } = await createContextWithItem({ name: 'Butter' });
    await freezeItem(context, item.id);

    await thawItem(context, item.id, 1);

    expect(await loadItem()).toMatchObject({ frozenAt: null, estimatedExpiry: '2027-01-11' });
  });

  it('moves an item from the drawer to the fridge', async () => {
    const fields = { storageArea: 'produce_drawer', frozenAt: TEST_TIME };
    const { context, item, loadItem } = await createContextWithItem(fields);

    await thawItem(context, item.id, 1);

    expect((await loadItem()).storageArea).toBe('fridge');
  });
});

describe('Undo', () => {
  it.each([
    ['edited days', {}, (context, itemId) => setDaysLeft(context, itemId, 10)],
    ['a rename', {}, (context, itemId) => renameItem(context, itemId, 'Chicken')],
    [
      'Put back',
      { status: 'used', resolvedAt: TEST_TIME - DAY_MS, usedInCookingMode: true },
      putBackItem,
    ],
    ['a thaw', { frozenAt: TEST_TIME }, (context, itemId) => thawItem(context, itemId, 1)],
  ])('reverts %s, after a double tap too', async (_title, fields, changeItem) => {
    const { context, item, loadItem } = await createContextWithItem(fields);
    await Promise.all([changeItem(context, item.id), changeItem(context, item.id)]);

    await undoNotice(context);

    expect(await loadItem()).toEqual(item);
  });

  it('keeps the record of an alert that arrived after the change', async () => {
    const { context, item, loadItem } = await createContextWithItem();
    await renameItem(context, item.id, 'Kale');
    await context.database.write((connection) =>
      updateItem(connection, item.id, { alertedExpiry: item.estimatedExpiry }),
    );

    await undoNotice(context);

    expect((await loadItem()).alertedExpiry).toBe(item.estimatedExpiry);
  });
});
