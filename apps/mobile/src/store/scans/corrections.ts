import { findScan, saveScan } from '../../database/repositories/scans';
import type { ReviewItem, Scan, UnseenDecision } from '../../domain/scan/scan';
import { capitalize } from '../../domain/wording';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { showNotice } from '../notices';

// Each correction is stored on the scan at once, and changes no item until the scan is confirmed.

type ReviewItemChanges = Partial<Pick<ReviewItem, 'name' | 'editedExpiry' | 'matchChoice'>>;

/** Returns the scan as it was before, or undefined when it is not waiting for its review. */
function correctScan(
  context: AppContext,
  scanId: string,
  getChanges: (scan: Scan) => Partial<Scan>,
): Promise<Scan | undefined> {
  return commit(context, async (connection) => {
    const scan = await findScan(connection, scanId);
    if (scan?.status !== 'analysed') return undefined;
    await saveScan(connection, { ...scan, ...getChanges(scan) });
    return scan;
  });
}

function omitItem(reviewItems: ReviewItem[], reviewItemId: string): ReviewItem[] {
  return reviewItems.filter(({ id }) => id !== reviewItemId);
}

async function insertReviewItem(
  context: AppContext,
  scanId: string,
  reviewItem: ReviewItem,
  index: number,
): Promise<void> {
  await correctScan(context, scanId, (scan) => {
    const others = omitItem(scan.reviewItems, reviewItem.id);
    return { reviewItems: [...others.slice(0, index), reviewItem, ...others.slice(index)] };
  });
}

/** Adds a food that the model missed, at the top of the list. */
export function addReviewItem(
  context: AppContext,
  scanId: string,
  fields: Pick<ReviewItem, 'id' | 'name' | 'editedExpiry'>,
): Promise<void> {
  const reviewItem = { ...fields, detection: null, photoCropPath: null, matchChoice: null };
  return insertReviewItem(context, scanId, reviewItem, 0);
}

export async function updateReviewItem(
  context: AppContext,
  scanId: string,
  reviewItemId: string,
  changes: ReviewItemChanges,
): Promise<void> {
  await correctScan(context, scanId, ({ reviewItems }) => ({
    reviewItems: reviewItems.map((item) =>
      item.id === reviewItemId ? { ...item, ...changes } : item,
    ),
  }));
}

/** The crop stays for Undo; the next launch deletes it as an orphan. */
export async function removeReviewItem(
  context: AppContext,
  scanId: string,
  reviewItemId: string,
): Promise<void> {
  const previousScan = await correctScan(context, scanId, ({ reviewItems }) => ({
    reviewItems: omitItem(reviewItems, reviewItemId),
  }));
  const previousItems = previousScan?.reviewItems ?? [];
  const index = previousItems.findIndex(({ id }) => id === reviewItemId);
  const removedItem = previousItems[index];
  if (!removedItem) return;

  showNotice(context, {
    message: `${capitalize(removedItem.name)} removed`,
    undo: () => insertReviewItem(context, scanId, removedItem, index),
  });
}

export async function decideUnseenItem(
  context: AppContext,
  scanId: string,
  itemId: string,
  decision: UnseenDecision,
): Promise<void> {
  await correctScan(context, scanId, ({ unseenDecisions }) => ({
    unseenDecisions: { ...unseenDecisions, [itemId]: decision },
  }));
}
