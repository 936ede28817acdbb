import type { Timestamp } from '../dates';
import type { ItemStatus } from '../items/food-item';
import type { ShoppingFrequency } from '../profile';

/** A name that this many confirmed scans have seen is a staple. */
export const MIN_STAPLE_SCAN_COUNT = 3;

/** An item is missing once this many scans of its area in a row have not seen it. */
export const MISSING_SCAN_COUNT = 2;

/** A check-off and the scan that follows it record one purchase. */
export const SAME_PURCHASE_DAYS = 2;

const AVERAGED_GAP_COUNT = 5;

const DAYS_BETWEEN_SHOPS: Record<ShoppingFrequency, number> = {
  weekly: 7,
  twice_weekly: 3.5,
  ad_hoc: 7,
};

export interface StapleHistory {
  /** The name of the newest item. */
  name: string;
  normalizedName: string;
  lastSeenAt: Timestamp;
  /** The days that the newest item had left when it was first seen. */
  initialDaysLeft: number;
  /** When an item of this name was last used or discarded. */
  lastResolvedAt: Timestamp | null;
  lastResolvedStatus: ItemStatus | null;
  lastCheckOffAt: Timestamp | null;
  /** When the most recent items were first seen or checked off, in any order. */
  purchaseTimes: Timestamp[];
}

/** An active item. A frozen one is never missing. */
export interface StockUnit {
  normalizedName: string;
  missingSince: Timestamp | null;
}

/** Sorts day numbers, oldest first, and keeps the first day of each purchase. */
export function mergePurchaseDays(days: number[]): number[] {
  const purchaseDays: number[] = [];
  for (const day of [...days].sort((first, second) => first - second)) {
    const previousDay = purchaseDays.at(-1) ?? -Infinity;
    if (day - previousDay > SAME_PURCHASE_DAYS) purchaseDays.push(day);
  }
  return purchaseDays;
}

/** The mean of the last gaps between merged `purchaseDays`. Undefined until there is a gap. */
export function getAvgDaysBetweenBuys(purchaseDays: number[]): number | undefined {
  const recentDays = purchaseDays.slice(-(AVERAGED_GAP_COUNT + 1));
  if (recentDays.length < 2) return undefined;
  return (Math.max(...recentDays) - Math.min(...recentDays)) / (recentDays.length - 1);
}

/** Stands for the average until there is a gap. */
export function estimateDaysBetweenBuys(
  staple: StapleHistory,
  shoppingFrequency: ShoppingFrequency,
): number {
  return Math.max(staple.initialDaysLeft, DAYS_BETWEEN_SHOPS[shoppingFrequency]);
}
