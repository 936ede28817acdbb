import { deleteCookingSession, saveCookingSession } from '../../database/repositories/cooking';
import {
  deleteItemRow,
  insertItem,
  reactivateItems,
  resolveActiveItems,
} from '../../database/repositories/items';
import { createLeftoversItem } from '../../domain/cooking/finish';
import { formatCount } from '../../domain/wording';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { showNotice } from '../notices';

interface FinishChoices {
  usedItemIds: string[];
  hasLeftovers: boolean;
}

function describeFinish(usedCount: number, hasLeftovers: boolean): string {
  if (usedCount === 0) return hasLeftovers ? 'Enjoy! Leftovers added' : 'Enjoy your meal!';
  const usedItems = formatCount(usedCount, 'item');
  return hasLeftovers
    ? `Enjoy! ${usedItems} used, leftovers added`
    : `Enjoy! ${usedItems} marked as used`;
}

/** Ends the session, marks the items and adds the leftovers in one transaction, and offers Undo. */
export async function finishCooking(
  context: AppContext,
  sessionId: string,
  { usedItemIds, hasLeftovers }: FinishChoices,
): Promise<void> {
  const leftoversId = context.services.createId();
  const outcome = await commit(context, async (connection, moment) => {
    const session = await deleteCookingSession(connection, sessionId);
    if (!session) return undefined;

    const usedItems = await resolveActiveItems(connection, usedItemIds, {
      status: 'used',
      resolvedAt: moment.now,
      usedInCookingMode: true,
    });
    if (hasLeftovers) {
      await insertItem(connection, createLeftoversItem(leftoversId, session.title, moment));
    }
    return { session, resolvedIds: usedItems.map((item) => item.id) };
  });
  if (!outcome) return;

  const { session, resolvedIds } = outcome;
  showNotice(context, {
    message: describeFinish(resolvedIds.length, hasLeftovers),
    undo: () =>
      commit(context, async (connection) => {
        await reactivateItems(connection, resolvedIds);
        await deleteItemRow(connection, leftoversId);
        await saveCookingSession(connection, session);
      }),
  });
}
