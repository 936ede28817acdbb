import { saveScanChanges } from '../../database/repositories/scan-changes';
import { getScanChanges, type ScanChanges } from '../../domain/scan/scan-changes';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { recordScanForGrocery } from '../grocery/record-scan';
import { showNotice } from '../notices';
import { updatePersonality } from '../progress/personality';
import { loadScanReview } from './load-scan-review';
import { discardScanFiles } from './remove-scan';

const PERSONALITY_MESSAGE = 'Scan saved. Your Fridge Personality is ready in Progress!';

/** "Scan saved: 5 added, 2 updated". */
function summarizeChanges(changes: ScanChanges): string {
  const countsByVerb = {
    added: changes.newItems.length,
    updated: changes.updatedItems.length,
    used: changes.usedItemIds.length,
    discarded: changes.discardedItemIds.length,
  };
  const phrases = Object.entries(countsByVerb)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${count} ${verb}`);
  return phrases.length > 0 ? `Scan saved: ${phrases.join(', ')}` : 'Scan saved';
}

/** Applies a reviewed scan in one transaction. A second call does nothing. */
export async function confirmScan(context: AppContext, scanId: string): Promise<void> {
  const confirmation = await commit(context, async (connection, moment) => {
    const review = await loadScanReview(connection, moment, scanId);
    if (!review) return undefined;

    const changes = getScanChanges(review);
    await saveScanChanges(connection, changes, moment.now);
    const seenItems = review.rows.map(({ result }) => result);
    await recordScanForGrocery(connection, { scan: changes.confirmedScan, seenItems });
    return { changes, hasUnlockedPersonality: await updatePersonality(connection, moment) };
  });
  if (!confirmation) return;

  const { changes, hasUnlockedPersonality } = confirmation;
  await discardScanFiles(context, changes.obsoletePaths);
  showNotice(context, {
    message: hasUnlockedPersonality ? PERSONALITY_MESSAGE : summarizeChanges(changes),
  });
}
