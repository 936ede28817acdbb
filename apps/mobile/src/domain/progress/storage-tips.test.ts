import { findCatalogEntry } from '@crisper/shared';
import { expect, it } from 'vitest';
import { getStorageTip, TIPS_BY_FOOD_NAMES } from './storage-tips';

it('lists only names of the food catalog', () => {
  const foodNames = Object.keys(TIPS_BY_FOOD_NAMES).flatMap((names) => names.split(', '));

  expect(foodNames.filter((name) => findCatalogEntry(name)?.name !== name)).toEqual([]);
});

it.each([
  ['Chestnut mushrooms', 'produce', /paper bag/],
  ['CILANTRO', 'produce', /glass of water/],
  ['Salsify', 'produce', /buying it loose/],
  ['Salmon', 'leftovers', /eye level/],
])('gives %s (%s) a tip that matches %s', (name, category, expectedPattern) => {
  expect(getStorageTip(name, category)).toMatch(expectedPattern);
});
