import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqliteDriver } from './expo-sqlite-driver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openDriverWithStatement(statement) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return openExpoSqliteDriver();
}

it('returns the raw rows of a statement', async () => {
  const driver = await openDriverWithStatement({
    executeForRawResultAsync: async (parameters) => ({ getAllAsync: async () => [parameters] }),
    finalizeAsync: async () => undefined,
  });

  expect(await driver.query('SELECT ?, ?', ['milk', 6])).toEqual([['milk', 6]]);
});

it("reports a statement's own error when finalizing fails too", async () => {
  const driver = await openDriverWithStatement({
    executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: () => Promise.reject(new Error('finalize failed')),
  });

  await expect(driver.query('INSERT', [])).rejects.toThrow('database or disk is full');
});
