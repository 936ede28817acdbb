import { describe, expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_DATE, TEST_TIME } from '../../../../../dev/fixtures/time';
import { pickItems } from './pick-items';

function pickNames(activeItems, options = {}) {
  const pick = pickItems({
    activeItems,
    restrictions: { diets: [] },
    today: TEST_DATE,
    ...options,
  });
  return pick.items.map((item) => item.name);
}

const VEGAN = { diets: ['vegan'] };

const EXCLUDED_ITEMS = [
  ['meat after its expiry date', { name: 'Chicken', daysLeft: -1 }, { diets: [] }],
  ['leftovers after their expiry date', { name: 'Leftover curry', daysLeft: -1 }, { diets: [] }],
  ['an item with a score of 15', { freshnessScore: 15 }, { diets: [] }],
  ['an item that breaks a diet', { name: 'Milk' }, VEGAN],
  ['an avoided item', { name: 'Prawns' }, { diets: [], avoidedIngredients: ['shellfish'] }],
  ['bleach', { name: 'Bleach' }, { diets: [] }],
];
const CAUTION_ITEMS = [
  ['an item past its estimate', { daysLeft: -3 }, { diets: [] }],
  ['meat on its expiry date', { name: 'Chicken', daysLeft: 0 }, { diets: [] }],
  ['frozen meat past its best', { name: 'Beef', frozenAt: TEST_TIME, daysLeft: -1 }, { diets: [] }],
  ['a dish of unknown content for a vegan', { name: 'Leftovers' }, VEGAN],
];

describe('the automatic pick', () => {
  it('takes the five most urgent items', () => {
    const names = ['Kale', 'Leeks', 'Milk', 'Eggs', 'Peas', 'Ham'];
    const items = names.map((name, index) => createFoodItem({ name, daysLeft: 6 - index }));

    expect(pickNames(items)).toEqual(['Ham', 'Peas', 'Eggs', 'Milk', 'Leeks']);
  });

  it('takes one of two packs of the same food', () => {
    const items = [createFoodItem({ name: 'Milk' }), createFoodItem({ name: 'milk', daysLeft: 1 })];

    expect(pickNames(items)).toEqual(['milk']);
  });

  it('takes a dish of unknown content when there are no restrictions', () => {
    expect(pickNames([createFoodItem({ name: 'Leftovers' })])).toEqual(['Leftovers']);
  });

  it.each([...EXCLUDED_ITEMS, ...CAUTION_ITEMS])('skips %s', (_title, fields, restrictions) => {
    expect(pickNames([createFoodItem(fields)], { restrictions })).toEqual([]);
  });
});

describe('a featured item', () => {
  it('comes before more urgent items', () => {
    const carrots = createFoodItem({ name: 'Carrots', daysLeft: 9 });

    const names = pickNames([createFoodItem(), carrots], { featuredItemId: carrots.id });

    expect(names).toEqual(['Carrots', 'Spinach']);
  });

  it.each(CAUTION_ITEMS)('may be %s', (_title, fields, restrictions) => {
    const item = createFoodItem(fields);

    expect(pickNames([item], { restrictions, featuredItemId: item.id })).toEqual([item.name]);
  });

  it.each(EXCLUDED_ITEMS)('may not be %s', (_title, fields, restrictions) => {
    const item = createFoodItem(fields);

    expect(pickNames([item], { restrictions, featuredItemId: item.id })).toEqual([]);
  });
});

describe('a manual pick', () => {
  it('replaces the automatic pick', () => {
    const carrots = createFoodItem({ name: 'Carrots', daysLeft: 9 });

    const names = pickNames([createFoodItem(), carrots], { pickedItemIds: [carrots.id] });

    expect(names).toEqual(['Carrots']);
  });

  it('gives way to the automatic pick when its items are gone', () => {
    expect(pickNames([createFoodItem()], { pickedItemIds: ['used-up'] })).toEqual(['Spinach']);
  });
});
