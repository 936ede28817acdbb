import type { Connection } from '../../database/database';
import {
  deleteEntries,
  findEntryByName,
  restoreEntries,
  saveEntry,
} from '../../database/repositories/grocery-entries';
import { deletePurchase } from '../../database/repositories/purchases';
import {
  createEntry,
  type GroceryEntry,
  type GroceryInput,
} from '../../domain/grocery/grocery-entry';
import { formatEntry } from '../../domain/grocery/grocery-list';
import {
  blocksSuggestion,
  DISMISSAL_DAYS,
  type Suggestion,
} from '../../domain/grocery/suggestions';
import { capitalize, describeItems } from '../../domain/wording';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { showNotice } from '../notices';

interface Change {
  entry: GroceryEntry;
  /** The entry of the same name that `entry` replaced. */
  previousEntry: GroceryEntry | undefined;
}

async function revertChanges(connection: Connection, changes: Change[]): Promise<void> {
  const entryIds = changes.map(({ entry }) => entry.id);
  const previousEntries = changes.flatMap(({ previousEntry }) => previousEntry ?? []);
  for (const { normalizedName, boughtAt } of await deleteEntries(connection, entryIds)) {
    // The entry was checked off while its Undo was still on offer.
    if (boughtAt !== null) await deletePurchase(connection, normalizedName, boughtAt);
  }
  await restoreEntries(connection, previousEntries);
}

function offerUndo(context: AppContext, message: string, changes: Change[]): void {
  showNotice(context, {
    message,
    undo: () => commit(context, (connection) => revertChanges(connection, changes)),
  });
}

/** Adds each name that is not in To buy yet. */
async function addMissingEntries(
  connection: Connection,
  entries: GroceryEntry[],
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const entry of entries) {
    const previousEntry = await findEntryByName(connection, entry.normalizedName);
    if (previousEntry?.state === 'to_buy') continue;
    await saveEntry(connection, entry);
    changes.push({ entry, previousEntry });
  }
  return changes;
}

function announceAdditions(context: AppContext, changes: Change[]): void {
  if (changes.length === 0) return showNotice(context, { message: 'Already on your grocery list' });
  const subject = describeItems(changes.map(({ entry }) => entry));
  offerUndo(context, `${subject} added to your grocery list`, changes);
}

/** Adds items, ingredients or suggestions. An entry that is already in To buy stays as it is. */
export async function addGroceryEntries(
  context: AppContext,
  inputs: GroceryInput[],
): Promise<void> {
  const changes = await commit(context, (connection, { now }) => {
    const entries = inputs.map((input) => createEntry(context.services.createId(), input, now));
    return addMissingEntries(connection, entries);
  });
  announceAdditions(context, changes);
}

/** Adds by hand. A quantity replaces that of an entry which is already in To buy. */
export async function addTypedEntry(context: AppContext, input: GroceryInput): Promise<void> {
  const changes = await commit(context, async (connection, { now }) => {
    const typedEntry = createEntry(context.services.createId(), input, now);
    const previousEntry = await findEntryByName(connection, typedEntry.normalizedName);
    if (previousEntry?.state !== 'to_buy' || !typedEntry.quantity) {
      return addMissingEntries(connection, [typedEntry]);
    }
    const entry = { ...previousEntry, quantity: typedEntry.quantity };
    await saveEntry(connection, entry);
    return [{ entry, previousEntry }];
  });

  const update = changes.find(({ previousEntry }) => previousEntry?.state === 'to_buy');
  if (update) offerUndo(context, `Updated to ${formatEntry(update.entry)}`, changes);
  else announceAdditions(context, changes);
}

export async function dismissSuggestion(
  context: AppContext,
  suggestion: Suggestion,
): Promise<void> {
  const change = await commit(context, async (connection, moment) => {
    const previousEntry = await findEntryByName(connection, suggestion.normalizedName);
    if (previousEntry && blocksSuggestion(previousEntry, moment)) return undefined;
    const entry: GroceryEntry = {
      ...createEntry(context.services.createId(), suggestion, moment.now),
      state: 'dismissed',
      dismissedAt: moment.now,
    };
    await saveEntry(connection, entry);
    return { entry, previousEntry };
  });
  if (!change) return;
  offerUndo(context, `${capitalize(suggestion.name)} hidden for ${DISMISSAL_DAYS} days`, [change]);
}
