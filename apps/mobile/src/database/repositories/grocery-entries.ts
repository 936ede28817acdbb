import { eq, inArray } from 'drizzle-orm/sql';
import type { GroceryEntry } from '../../domain/grocery/grocery-entry';
import type { Connection } from '../database';
import { groceryEntries } from '../schema';

export function listEntries(connection: Connection): Promise<GroceryEntry[]> {
  return connection.select().from(groceryEntries);
}

export function findEntry(
  connection: Connection,
  entryId: string,
): Promise<GroceryEntry | undefined> {
  return connection.select().from(groceryEntries).where(eq(groceryEntries.id, entryId)).get();
}

export function findEntryByName(
  connection: Connection,
  normalizedName: string,
): Promise<GroceryEntry | undefined> {
  return connection
    .select()
    .from(groceryEntries)
    .where(eq(groceryEntries.normalizedName, normalizedName))
    .get();
}

/** Replaces the entry that has the same normalized name, if there is one. */
export async function saveEntry(connection: Connection, entry: GroceryEntry): Promise<void> {
  await connection
    .insert(groceryEntries)
    .values(entry)
    .onConflictDoUpdate({ target: groceryEntries.normalizedName, set: entry });
}

/** Returns the entries that existed. */
export function deleteEntries(connection: Connection, entryIds: string[]): Promise<GroceryEntry[]> {
  return connection.delete(groceryEntries).where(inArray(groceryEntries.id, entryIds)).returning();
}

/** Skips an entry whose name has been added again since it was deleted. */
export async function restoreEntries(
  connection: Connection,
  entries: GroceryEntry[],
): Promise<void> {
  for (const entry of entries) {
    await connection.insert(groceryEntries).values(entry).onConflictDoNothing();
  }
}
