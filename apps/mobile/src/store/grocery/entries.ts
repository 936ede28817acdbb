import {
  deleteEntries,
  findEntry,
  findEntryByName,
  restoreEntries,
  saveEntry,
} from '../../database/repositories/grocery-entries';
import { deletePurchase, insertPurchase } from '../../database/repositories/purchases';
import {
  createEntry,
  isRecentlyBought,
  type GroceryEntry,
  type GroceryInput,
} from '../../domain/grocery/grocery-entry';
import { formatSharedText } from '../../domain/grocery/grocery-list';
import { capitalize, formatCount } from '../../domain/wording';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { showNotice } from '../notices';

export function checkEntry(context: AppContext, entryId: string): Promise<void> {
  return commit(context, async (connection, { now }) => {
    const entry = await findEntry(connection, entryId);
    if (entry?.state !== 'to_buy') return;
    await saveEntry(connection, { ...entry, state: 'bought', boughtAt: now });
    await insertPurchase(connection, {
      id: context.services.createId(),
      name: entry.name,
      normalizedName: entry.normalizedName,
      purchasedAt: now,
    });
  });
}

/** Returns the entry to To buy. That corrects a recent check-off, whose purchase is deleted. */
export function uncheckEntry(context: AppContext, entryId: string): Promise<void> {
  return commit(context, async (connection, { now }) => {
    const entry = await findEntry(connection, entryId);
    if (!entry?.boughtAt) return;
    await saveEntry(connection, { ...entry, state: 'to_buy', boughtAt: null });
    if (isRecentlyBought(entry, now)) {
      await deletePurchase(connection, entry.normalizedName, entry.boughtAt);
    }
  });
}

/** Edits an entry of To buy. Renaming it to the name of another entry merges the two. */
export function editEntry(
  context: AppContext,
  entryId: string,
  input: GroceryInput,
): Promise<void> {
  return commit(context, async (connection) => {
    const entry = await findEntry(connection, entryId);
    if (entry?.state !== 'to_buy') return;
    const editedEntry = createEntry(entryId, { ...input, source: entry.source }, entry.createdAt);
    await deleteEntries(connection, [entryId]);
    const otherEntry = await findEntryByName(connection, editedEntry.normalizedName);
    const otherQuantity = otherEntry?.state === 'to_buy' ? otherEntry.quantity : null;
    await saveEntry(connection, {
      ...editedEntry,
      quantity: editedEntry.quantity ?? otherQuantity,
    });
  });
}

/** Purchases outlive their entries. */
async function deleteWithUndo(
  context: AppContext,
  entries: GroceryEntry[],
  message: string,
): Promise<void> {
  const entryIds = entries.map((entry) => entry.id);
  const deletedEntries = await commit(context, (connection) => deleteEntries(connection, entryIds));
  if (deletedEntries.length === 0) return;
  showNotice(context, {
    message,
    undo: () => commit(context, (connection) => restoreEntries(connection, deletedEntries)),
  });
}

export function deleteEntry(context: AppContext, entry: GroceryEntry): Promise<void> {
  return deleteWithUndo(context, [entry], `${capitalize(entry.name)} deleted`);
}

export function clearBought(context: AppContext, bought: GroceryEntry[]): Promise<void> {
  return deleteWithUndo(context, bought, `${formatCount(bought.length, 'bought item')} cleared`);
}

export function shareEntries({ services }: AppContext, toBuy: GroceryEntry[]): Promise<void> {
  return services.textSharer.shareText(formatSharedText(toBuy));
}
