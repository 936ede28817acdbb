import { isInFridge, type FoodItem, type ItemObservation } from '../items/food-item';
import type { ScanReview } from './review';
import { collectCropPaths, listScanFilePaths, type Scan, type UnseenDecision } from './scan';

/** Everything that confirming a review writes and deletes. */
export interface ScanChanges {
  confirmedScan: Scan;
  newItems: FoodItem[];
  updatedItems: FoodItem[];
  observations: ItemObservation[];
  usedItemIds: string[];
  discardedItemIds: string[];
  /** The full photos, and the crops that no item refers to afterwards. */
  obsoletePaths: string[];
}

function listObservations({ scan, rows }: ScanReview): ItemObservation[] {
  return rows.flatMap(({ reviewItem: { id, detection }, estimate, result }) =>
    detection
      ? {
          id,
          itemId: result.id,
          scanId: scan.id,
          score: detection.score,
          daysLeft: estimate.daysLeft,
          reason: detection.reason,
          observedAt: scan.takenAt,
        }
      : [],
  );
}

function listObsoletePaths({ scan, rows }: ScanReview): string[] {
  const previousItems = rows.flatMap(({ match }) => (match?.isSame ? match.item : []));
  const keptPaths = new Set(collectCropPaths(rows.map(({ result }) => result)));
  return [...listScanFilePaths(scan), ...collectCropPaths(previousItems)].filter(
    (path) => !keptPaths.has(path),
  );
}

export function getScanChanges(review: ScanReview): ScanChanges {
  const { scan, rows, unseenRows } = review;
  const listUnseenIds = (decision: UnseenDecision): string[] =>
    unseenRows.filter((row) => row.decision === decision).map(({ item }) => item.id);
  return {
    confirmedScan: {
      ...scan,
      status: 'confirmed',
      photoPaths: [],
      reviewItems: [],
      unseenDecisions: {},
    },
    newItems: rows.filter(({ match }) => !match?.isSame).map(({ result }) => result),
    updatedItems: rows
      .filter(({ match, result }) => match?.isSame && isInFridge(result))
      .map(({ result }) => result),
    observations: listObservations(review),
    usedItemIds: listUnseenIds('used'),
    discardedItemIds: listUnseenIds('discarded'),
    obsoletePaths: listObsoletePaths(review),
  };
}
