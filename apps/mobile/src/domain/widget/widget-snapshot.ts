import { MAX_SCORE } from '@crisper/shared';
import type { LocalDate } from '../dates';
import { sortByUrgency } from '../items/expiry';
import { isInFridge, type FoodItem } from '../items/food-item';

/** All that a widget knows while the app is closed, most urgent first. */
export type WidgetSnapshot = Pick<FoodItem, 'id' | 'name' | 'estimatedExpiry' | 'freshnessScore'>[];

/**
 * Keeps the items that are the most urgent today or on a later day. An item takes over only when it
 * reaches 0 days with a lower score than every item before it.
 */
export function createWidgetSnapshot(activeItems: FoodItem[], today: LocalDate): WidgetSnapshot {
  const fridgeItems = activeItems.filter(isInFridge);
  const snapshot: WidgetSnapshot = [];
  let lowestScore = Infinity;
  for (const { id, name, estimatedExpiry, freshnessScore } of sortByUrgency(fridgeItems, today)) {
    const score = freshnessScore ?? MAX_SCORE;
    if (score < lowestScore) snapshot.push({ id, name, estimatedExpiry, freshnessScore });
    lowestScore = Math.min(lowestScore, score);
  }
  return snapshot;
}
