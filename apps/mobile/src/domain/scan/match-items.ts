import { normalizeFoodName } from '@crisper/shared';
import { countDaysBetween } from '../dates';
import type { FoodItem } from '../items/food-item';
import type { Estimate } from './estimate';
import type { ReviewItem, Scan } from './scan';

/** One food in one scan. */
export interface Sighting {
  reviewItem: ReviewItem;
  estimate: Estimate;
  scan: Scan;
}

interface Pair {
  sighting: Sighting;
  item: FoodItem;
  isInOtherArea: boolean;
  isNewerThanScan: boolean;
  expiryDistance: number;
}

/** Whether `item` may be on the photos: it was neither resolved nor frozen when they were taken. */
function couldBeInScan({ resolvedAt, frozenAt }: FoodItem, scan: Scan): boolean {
  return [resolvedAt, frozenAt].every((leftAt) => leftAt === null || leftAt > scan.takenAt);
}

function listPairs(sighting: Sighting, items: FoodItem[]): Pair[] {
  const { reviewItem, estimate, scan } = sighting;
  const normalizedName = normalizeFoodName(reviewItem.name);
  return items
    .filter((item) => item.normalizedName === normalizedName && couldBeInScan(item, scan))
    .map((item) => ({
      sighting,
      item,
      isInOtherArea: item.storageArea !== scan.storageArea,
      isNewerThanScan: item.firstSeenAt > scan.takenAt,
      expiryDistance: Math.abs(countDaysBetween(item.estimatedExpiry, estimate.expiry)),
    }));
}

function comparePairs(first: Pair, second: Pair): number {
  return (
    Number(first.isInOtherArea) - Number(second.isInOtherArea) ||
    Number(first.isNewerThanScan) - Number(second.isNewerThanScan) ||
    first.expiryDistance - second.expiryDistance
  );
}

/** Pairs sightings with items of the same normalized name, one to one, best pair first. */
export function matchItems(sightings: Sighting[], items: FoodItem[]): Map<Sighting, FoodItem> {
  const pairs = sightings.flatMap((sighting) => listPairs(sighting, items)).sort(comparePairs);
  const itemsBySighting = new Map<Sighting, FoodItem>();
  const matchedItems = new Set<FoodItem>();
  for (const { sighting, item } of pairs) {
    if (itemsBySighting.has(sighting) || matchedItems.has(item)) continue;
    itemsBySighting.set(sighting, item);
    matchedItems.add(item);
  }
  return itemsBySighting;
}
