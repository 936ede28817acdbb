import { expect, it } from 'vitest';
import { openSqlJsDriver } from '../../../../dev/fakes/sql-js-driver';
import { createFoodItem, createObservation } from '../../../../dev/fixtures/records';
import { openDatabase } from './database';
import { insertRecords } from './records';
import { listActiveItems } from './repositories/items';

async function insertItemThenFail(connection) {
  await insertRecords(connection, { foodItems: [createFoodItem()] });
  throw new Error('interrupted');
}

it('rolls back an asynchronous transaction that fails', async () => {
  const database = await openDatabase(await openSqlJsDriver());

  await expect(database.write(insertItemThenFail)).rejects.toThrow('interrupted');

  expect(await database.read(listActiveItems)).toEqual([]);
});

it('hides an unfinished transaction from a concurrent read', async () => {
  const database = await openDatabase(await openSqlJsDriver());

  const [, read] = await Promise.allSettled([
    database.write(insertItemThenFail),
    database.read(listActiveItems),
  ]);

  expect(read.value).toEqual([]);
});

it('enforces foreign keys', async () => {
  const database = await openDatabase(await openSqlJsDriver());
  const itemObservations = [createObservation({ itemId: 'missing', scanId: 'missing' })];

  const write = database.write((connection) => insertRecords(connection, { itemObservations }));

  await expect(write).rejects.toThrow(/FOREIGN KEY/);
});

it('stores a name that looks like SQL as text', async () => {
  const database = await openDatabase(await openSqlJsDriver());
  const item = createFoodItem({ name: "Jam'); DROP TABLE food_items; --" });

  await database.write((connection) => insertRecords(connection, { foodItems: [item] }));

  expect(await database.read(listActiveItems)).toEqual([item]);
});
