import initSqlJs from 'sql.js';
import type { DatabaseDriver, SqlValue } from '../../apps/mobile/src/database/driver';

interface SqlJsDriver extends DatabaseDriver {
  /** Returns the database file. It reopens the connection, which resets the pragmas. */
  exportBytes(): Uint8Array;
}

/** Real SQLite, in memory. */
export async function openSqlJsDriver(): Promise<SqlJsDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  return {
    async execute(statements) {
      connection.exec(statements);
    },
    async query(statement, parameters) {
      const [result] = connection.exec(statement, parameters);
      return (result?.values ?? []) as SqlValue[][];
    },
    exportBytes: () => connection.export(),
  };
}
