import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Connection } from './database';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends SQLiteTable>(
  connection: Connection,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    await connection.insert(table).values(rows.slice(index, index + ROWS_PER_STATEMENT));
  }
}
