import type { InferSelectModel } from 'drizzle-orm/table';
import type { Connection } from './database';
import { insertRows } from './insert-rows';
import { sql } from 'drizzle-orm/sql';
import * as schema from './schema';

export type TableName = keyof typeof schema;

/** The rows of every table. */
export type Records = { [Name in TableName]: InferSelectModel<(typeof schema)[Name]>[] };

export const TABLE_NAMES = Object.keys(schema) as TableName[];

/** Call it inside a transaction: foreign keys are checked at the commit, so order is irrelevant. */
export async function insertRecords(
  connection: Connection,
  records: Partial<Records>,
): Promise<void> {
  await connection.run(sql`PRAGMA defer_foreign_keys = ON`);
  for (const tableName of TABLE_NAMES) {
    await insertRows(connection, schema[tableName], records[tableName] ?? []);
  }
}
