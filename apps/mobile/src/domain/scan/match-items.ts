import { countDaysBetween, type Timestamp } from '../dates';
import type { FoodItem } from '../items/food-item';
import type { Estimate } from './estimate';
import type { ReviewItem, Scan } from './scan';

/** A scan, and the time at which it is reviewed. */
export interface ScanTime {
  scan: Scan;
  now: Timestamp;
}

/** One food in one scan. */
export interface Sighting extends ScanTime {
  reviewItem: ReviewItem;
  normalizedName: string;
  estimate: Estimate;
}

interface Pair {
  sighting: Sighting;
  item: FoodItem;
  isInOtherArea: boolean;
  isNewerThanScan: boolean;
  expiryDistance: number;
}

/** A `timestamp` after `now` was written before the clock was set back, so it precedes the photos. */
export function isAfterPhotos(timestamp: Timestamp, { scan, now }: ScanTime): boolean {
  return timestamp > scan.takenAt && timestamp <= now;
}

/** Whether `item` may be on the photos: it was neither resolved nor frozen when they were taken. */
function couldBeInScan({ resolvedAt, frozenAt }: FoodItem, sighting: Sighting): boolean {
  return [resolvedAt, frozenAt].every((time) => time === null || isAfterPhotos(time, sighting));
}

function listPairs(sighting: Sighting, items: FoodItem[]): Pair[] {
  const { normalizedName, estimate, scan } = sighting;
  return items
    .filter((item) => item.normalizedName === normalizedName && couldBeInScan(item, sighting))
    .map((item) => ({
      sighting,
      item,
      isInOtherArea: item.storageArea !== scan.storageArea,
      isNewerThanScan: isAfterPhotos(item.firstSeenAt, sighting),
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
