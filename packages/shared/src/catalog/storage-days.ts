import { MAX_ESTIMATED_DAYS, type FoodCategory } from '../contracts/analysis';
import { findCatalogEntry } from './food-names';

const MAX_LEFTOVERS_DAYS = 4;

const DEFAULT_DAYS_BY_CATEGORY: Record<FoodCategory, number> = {
  produce: 5,
  dairy: 7,
  meat: 2,
  leftovers: 3,
  other: 7,
};

/** Returns the days left of an item that was added without an estimate. */
export function getDefaultDays(name: string, category: FoodCategory): number {
  const entry = findCatalogEntry(name);
  if (category !== 'leftovers')
    return entry?.refrigeratedDays ?? DEFAULT_DAYS_BY_CATEGORY[category];

  // The duration of raw carrots says nothing about leftover carrots.
  const dishDays = entry?.category === 'leftovers' ? entry.refrigeratedDays : undefined;
  return Math.min(dishDays ?? DEFAULT_DAYS_BY_CATEGORY.leftovers, MAX_LEFTOVERS_DAYS);
}

/** Returns the most days that a model may estimate. A photo cannot show bacteria. */
export function getMaxEstimatedDays(name: string, category: FoodCategory): number {
  if (category === 'leftovers') return MAX_LEFTOVERS_DAYS;
  if (category === 'meat') return Math.min(getDefaultDays(name, category), MAX_ESTIMATED_DAYS);
  return MAX_ESTIMATED_DAYS;
}
