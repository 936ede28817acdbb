import type { FoodCategory } from '../../contracts/analysis';
import type { FoodIllustration } from '../food-illustration';
import type { FoodCatalogEntry, GroceryAisle } from '../types';

export const UNKNOWN = undefined;
export const NO_FREEZING = 'not_recommended';

/** See docs/food-catalog.md for how a row's durations and aliases are chosen. */
type FoodRow = [
  name: string,
  illustration: FoodIllustration,
  refrigeratedDays: FoodCatalogEntry['refrigeratedDays'],
  frozenDays: FoodCatalogEntry['frozenDays'],
  ...aliases: string[],
];

export function defineFoods(
  category: FoodCategory,
  aisle: GroceryAisle,
  rows: FoodRow[],
): FoodCatalogEntry[] {
  return rows.map(([name, illustration, refrigeratedDays, frozenDays, ...aliases]) => ({
    name,
    aliases,
    category,
    aisle,
    illustration,
    refrigeratedDays,
    frozenDays,
  }));
}
