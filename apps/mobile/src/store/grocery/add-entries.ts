import type { Connection } from '../../database/database';
import {
  deleteEntries,
  findEntryByName,
  restoreEntries,
  saveEntry,
} from '../../database/repositories/grocery-entries';
import {
  createEntry,
  type GroceryEntry,
  type GroceryInput,
} from '../../domain/grocery/grocery-entry';
import { capitalize, formatCount } from '../../domain/wording';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { showNotice } from '../notices';

interface Addition {
  entry: GroceryEntry;
  /** The bought or dismissed entry of the same name. */
  replacedEntry: GroceryEntry | undefined;
}

/** Returns undefined, and changes nothing, when the name is already in To buy. */
async function addEntry(
  connection: Connection,
  entry: GroceryEntry,
): Promise<Addition | undefined> {
  const replacedEntry = await findEntryByName(connection, entry.normalizedName);
  if (replacedEntry?.state === 'to_buy') return undefined;
  await saveEntry(connection, entry);
  return { entry, replacedEntry };
}

async function revertAdditions(connection: Connection, additions: Addition[]): Promise<void> {
  await deleteEntries(
    connection,
    additions.map(({ entry }) => entry.id),
  );
  await restoreEntries(
    connection,
    additions.flatMap(({ replacedEntry }) => replacedEntry ?? []),
  );
}

/** Adds from another screen, and offers Undo. An entry that is already in To buy stays as it is. */
export async function addGroceryEntries(
  context: AppContext,
  inputs: GroceryInput[],
): Promise<void> {
  const additions = await commit(context, async (connection, { now }) => {
    const results: Addition[] = [];
    for (const input of inputs) {
      const entry = createEntry(context.services.createId(), input, now);
      const addition = await addEntry(connection, entry);
      if (addition) results.push(addition);
    }
    return results;
  });

  const [firstAddition] = additions;
  if (!firstAddition) {
    showNotice(context, { message: 'Already on your grocery list' });
    return;
  }
  const subject =
    additions.length === 1
      ? capitalize(firstAddition.entry.name)
      : formatCount(additions.length, 'item');
  showNotice(context, {
    message: `${subject} added to your grocery list`,
    undo: () => commit(context, (connection) => revertAdditions(connection, additions)),
  });
}
