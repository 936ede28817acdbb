import { sql } from 'drizzle-orm/sql';
import type { InferSelectModel } from 'drizzle-orm/table';
import type { Connection } from './database';
import { insertRows } from './insert-rows';
import * as schema from './schema';

export type TableName = keyof typeof schema;

/** The rows of every table. */
export type Records = { [Name in TableName]: InferSelectModel<(typeof schema)[Name]>[] };

export const TABLE_NAMES = Object.keys(schema) as TableName[];

/** Foreign keys are then checked at the commit, so the order of the tables is irrelevant. */
async function deferForeignKeys(connection: Connection): Promise<void> {
  await connection.run(sql`PRAGMA defer_foreign_keys = ON`);
}

/** Each table's rows come in insertion order, which breaks ties in the app's queries. */
export async function loadRecords(connection: Connection): Promise<Records> {
  const entries = [];
  for (const tableName of TABLE_NAMES) {
    const rows = await connection
      .select()
      .from(schema[tableName])
      .orderBy(sql`rowid`);
    entries.push([tableName, rows]);
  }
  return Object.fromEntries(entries);
}

/** Call it inside a transaction. */
export async function insertRecords(
  connection: Connection,
  records: Partial<Records>,
): Promise<void> {
  await deferForeignKeys(connection);
  for (const tableName of TABLE_NAMES) {
    await insertRows(connection, schema[tableName], records[tableName] ?? []);
  }
}

/** Empties every table, then inserts `records`. Call it inside a transaction. */
export async function replaceRecords(
  connection: Connection,
  records: Partial<Records>,
): Promise<void> {
  await deferForeignKeys(connection);
  for (const tableName of TABLE_NAMES) await connection.delete(schema[tableName]);
  await insertRecords(connection, records);
}
