import { MAX_SCORE } from '@crisper/shared';
import { countDaysBetween, type LocalDate } from '../dates';
import { isFrozen, type FoodItem } from './food-item';

export const URGENCY_GROUPS = ['use_today', 'use_soon', 'fresh'] as const;
export type UrgencyGroup = (typeof URGENCY_GROUPS)[number];

/** A section of Home. */
export type ItemGroup = UrgencyGroup | 'frozen';

const MAX_USE_TODAY_DAYS = 1;
const MAX_USE_SOON_DAYS = 3;

type ItemWithExpiry = Pick<FoodItem, 'estimatedExpiry'>;
type ItemWithUrgency = Pick<FoodItem, 'estimatedExpiry' | 'freshnessScore'>;

export function getDaysLeft(item: ItemWithExpiry, today: LocalDate): number {
  return Math.max(0, countDaysBetween(today, item.estimatedExpiry));
}

export function getUrgencyGroup(daysLeft: number): UrgencyGroup {
  if (daysLeft <= MAX_USE_TODAY_DAYS) return 'use_today';
  return daysLeft <= MAX_USE_SOON_DAYS ? 'use_soon' : 'fresh';
}

export function getItemGroup(item: FoodItem, today: LocalDate): ItemGroup {
  return isFrozen(item) ? 'frozen' : getUrgencyGroup(getDaysLeft(item, today));
}

/** Fewest days left first, then lowest score. An item without a score sorts as a perfect one. */
export function sortByUrgency<Item extends ItemWithUrgency>(
  items: Item[],
  today: LocalDate,
): Item[] {
  return items
    .map((item) => ({
      item,
      daysLeft: getDaysLeft(item, today),
      score: item.freshnessScore ?? MAX_SCORE,
    }))
    .sort((first, second) => first.daysLeft - second.daysLeft || first.score - second.score)
    .map(({ item }) => item);
}
