import type { DatabaseDriver } from './driver';

export async function runInTransaction<Result>(
  driver: DatabaseDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then rejects.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
