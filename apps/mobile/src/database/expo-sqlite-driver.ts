import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseDriver, SqlValue } from './driver';

export async function openExpoSqliteDriver(): Promise<DatabaseDriver> {
  const connection = await openDatabaseAsync('crisper.db');
  return {
    execute: (statements) => connection.execAsync(statements),
    async query(statement, parameters) {
      const prepared = await connection.prepareAsync(statement);
      try {
        const result =
          await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement, finalizeAsync rejects too and would replace the first error.
        await prepared.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
