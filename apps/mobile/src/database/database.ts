import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { DatabaseDriver } from './driver';
import { applyMigrations } from './migrate';
import migrations from './migrations/statements.json';
import { runInTransaction } from './transaction';

/** What a repository function queries. It is valid only inside `read` or `write`. */
export type Connection = SqliteRemoteDatabase;

type Work<Result> = (connection: Connection) => Promise<Result>;

/**
 * Runs one unit of work at a time, so a read never sees half of a write. Calling a method from
 * inside `work` deadlocks: pass the connection on instead.
 */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs `work` in one transaction. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Rewrites the files, so that no deleted text remains in them. */
  compact(): Promise<void>;
}

export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  await driver.execute('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  // Foreign keys stay off until here: a migration that rebuilds a table must not cascade.
  await applyMigrations(driver, migrations);
  await driver.execute('PRAGMA foreign_keys = ON');

  const connection = drizzle(
    async (statement, parameters, method) => {
      const rows = await driver.query(statement, parameters);
      // For `get`, Drizzle expects the first row itself, or undefined.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
  const mutex = new Mutex();
  return {
    read: (work) => mutex.runExclusive(() => work(connection)),
    write: (work) => mutex.runExclusive(() => runInTransaction(driver, () => work(connection))),
    compact: () =>
      mutex.runExclusive(() => driver.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
