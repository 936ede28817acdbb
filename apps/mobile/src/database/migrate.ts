import type { DatabaseDriver } from './driver';
import { runInTransaction } from './transaction';

export class NewerDatabaseError extends Error {}

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function applyMigrations(driver: DatabaseDriver, migrations: string[]): Promise<void> {
  const [versionRow] = await driver.query('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new NewerDatabaseError(
      `Database user_version is ${appliedCount}; this build supports up to ${migrations.length}.`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(driver, async () => {
      await driver.execute(migration);
      await driver.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
