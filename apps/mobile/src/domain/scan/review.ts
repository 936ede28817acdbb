import { normalizeFoodName } from '@crisper/shared';
import { toLocalDate, type LocalDate, type Moment, type Timestamp } from '../dates';
import { createItem } from '../items/create-item';
import { getDaysLeft, sortByUrgency } from '../items/expiry';
import { isInFridge, type FoodItem } from '../items/food-item';
import { getEstimate, getRescannedExpiry, type Estimate } from './estimate';
import { isAfterPhotos, matchItems, type ScanTime, type Sighting } from './match-items';
import type { ReviewItem, Scan, UnseenDecision } from './scan';

export interface ReviewMatch {
  /** The stored item that has the same name. */
  item: FoodItem;
  isSame: boolean;
  isPastEstimate: boolean;
}

export interface ReviewRow {
  reviewItem: ReviewItem;
  estimate: Estimate;
  match: ReviewMatch | undefined;
  /** The item as confirming would store it. */
  result: FoodItem;
  /** Whether the estimate is earlier than a date that the user set on the matched item. */
  offersEstimate: boolean;
}

export interface UnseenRow {
  item: FoodItem;
  decision: UnseenDecision;
}

/** What Scan Review shows, and exactly what confirming applies. */
export interface ScanReview {
  scan: Scan;
  rows: ReviewRow[];
  unseenRows: UnseenRow[];
}

interface Inventory {
  /** The active items, and those that were resolved after the photos were taken. */
  items: FoodItem[];
  /** When each normalized name was last checked off the grocery list. */
  checkOffTimes: ReadonlyMap<string, Timestamp>;
}

function createSightedItem(
  { reviewItem, estimate, scan }: Sighting,
  scanDate: LocalDate,
): FoodItem {
  const { id, name, detection, photoCropPath, editedExpiry } = reviewItem;
  const estimatedExpiry = editedExpiry ?? estimate.expiry;
  const fields = {
    id,
    name,
    category: estimate.category,
    storageArea: scan.storageArea,
    freshnessScore: detection?.score ?? null,
    initialDaysLeft: getDaysLeft({ estimatedExpiry }, scanDate),
    estimatedExpiry,
    reason: detection?.reason ?? '',
    lastSeenScanId: scan.id,
    photoCropPath,
    userEdited: editedExpiry !== null,
  };
  return createItem(fields, scan.takenAt, scanDate);
}

function applySighting(item: FoodItem, sighting: Sighting, timeZone: string): FoodItem {
  const { reviewItem, estimate, scan } = sighting;
  const { name, detection, photoCropPath, editedExpiry } = reviewItem;
  if (!isInFridge(item)) return item;

  const corrections = {
    ...(detection && name !== detection.name && { name }),
    ...(editedExpiry !== null && { estimatedExpiry: editedExpiry, userEdited: true }),
  };
  if (isAfterPhotos(item.lastSeenAt, sighting)) return { ...item, ...corrections };
  return {
    ...item,
    storageArea: scan.storageArea,
    lastSeenAt: scan.takenAt,
    lastSeenScanId: scan.id,
    ...(detection && {
      freshnessScore: detection.score,
      reason: detection.reason,
      photoCropPath: photoCropPath ?? item.photoCropPath,
      estimatedExpiry: getRescannedExpiry(item, estimate, scan.storageArea, timeZone),
    }),
    ...corrections,
  };
}

/**
 * A check-off accounts for one pack of a food: a sighting that matches no item or, when all of them
 * match, the one with the latest estimate.
 */
function isNewestPack(
  sighting: Sighting,
  sightings: Sighting[],
  matchedItems: Map<Sighting, FoodItem>,
): boolean {
  const [newestPack] = sightings
    .filter(({ normalizedName }) => normalizedName === sighting.normalizedName)
    .sort(
      (first, second) =>
        Number(matchedItems.has(first)) - Number(matchedItems.has(second)) ||
        second.estimate.daysLeft - first.estimate.daysLeft,
    );
  return newestPack === sighting;
}

function describeMatch(
  item: FoodItem,
  sighting: Sighting,
  checkOffTime: Timestamp | undefined,
  today: LocalDate,
): ReviewMatch {
  const { matchChoice } = sighting.reviewItem;
  const isUpdatable = isInFridge(item) && !isAfterPhotos(item.lastSeenAt, sighting);
  const wasBoughtAgain =
    isUpdatable && checkOffTime !== undefined && checkOffTime > item.lastSeenAt;
  return {
    item,
    isSame: matchChoice?.itemId === item.id ? matchChoice.isSame : !wasBoughtAgain,
    isPastEstimate: isInFridge(item) && getDaysLeft(item, today) === 0,
  };
}

function listUnseenRows(
  scanTime: ScanTime,
  rows: ReviewRow[],
  items: FoodItem[],
  today: LocalDate,
): UnseenRow[] {
  const { scan } = scanTime;
  const matchesByItemId = new Map(rows.map(({ match }) => [match?.item.id, match]));
  const unseenItems = items.filter(isInFridge).filter((item) => {
    const match = matchesByItemId.get(item.id);
    if (match) return !match.isSame;
    return item.storageArea === scan.storageArea && !isAfterPhotos(item.lastSeenAt, scanTime);
  });
  return sortByUrgency(unseenItems, today).map((item) => ({
    item,
    decision: scan.unseenDecisions[item.id] ?? 'keep',
  }));
}

export function buildScanReview(
  scan: Scan,
  { items, checkOffTimes }: Inventory,
  { now, today, timeZone }: Moment,
): ScanReview {
  const scanDate = toLocalDate(scan.takenAt, timeZone);
  const sightings = scan.reviewItems.map((reviewItem) => ({
    reviewItem,
    normalizedName: normalizeFoodName(reviewItem.name),
    estimate: getEstimate(reviewItem, scanDate),
    scan,
    now,
  }));
  const matchedItems = matchItems(sightings, items);

  const rows = sightings.map((sighting): ReviewRow => {
    const { reviewItem, estimate } = sighting;
    const item = matchedItems.get(sighting);
    const checkOffTime =
      item && isNewestPack(sighting, sightings, matchedItems)
        ? checkOffTimes.get(item.normalizedName)
        : undefined;
    const match = item && describeMatch(item, sighting, checkOffTime, today);
    if (!match?.isSame) {
      const result = createSightedItem(sighting, scanDate);
      return { reviewItem, estimate, match, result, offersEstimate: false };
    }
    const result = applySighting(match.item, sighting, timeZone);
    const offersEstimate =
      isInFridge(result) &&
      result.userEdited &&
      reviewItem.detection !== null &&
      reviewItem.editedExpiry === null &&
      estimate.expiry < result.estimatedExpiry;
    return { reviewItem, estimate, match, result, offersEstimate };
  });

  return {
    scan,
    rows: [
      ...rows.filter((row) => row.match?.isPastEstimate),
      ...rows.filter((row) => !row.match?.isPastEstimate),
    ],
    unseenRows: listUnseenRows({ scan, now }, rows, items, today),
  };
}
