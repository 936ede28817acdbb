import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { openSqlJsDriver } from '../../../../dev/fakes/sql-js-driver';
import { applyMigrations, NewerDatabaseError } from './migrate';
import statements from './migrations/statements.json';
import * as schema from './schema';

const CREATE_NOTES = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept');";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN author;';

describe('applyMigrations', () => {
  it('applies only the pending migrations', async () => {
    const driver = await openSqlJsDriver();
    await applyMigrations(driver, [CREATE_NOTES]);

    await applyMigrations(driver, [CREATE_NOTES, ADD_COLUMN]);

    expect(await driver.query('SELECT text, author FROM notes', [])).toEqual([['kept', null]]);
  });

  it('rolls back an interrupted migration and runs it again with every row kept', async () => {
    const driver = await openSqlJsDriver();
    const interrupted = `${ADD_COLUMN} DELETE FROM notes; SELECT * FROM missing_table;`;
    await expect(applyMigrations(driver, [CREATE_NOTES, interrupted])).rejects.toThrow();

    await applyMigrations(driver, [CREATE_NOTES, ADD_COLUMN]);

    expect(await driver.query('SELECT text, author FROM notes', [])).toEqual([['kept', null]]);
  });

  it('refuses a database from a newer build', async () => {
    const driver = await openSqlJsDriver();
    await applyMigrations(driver, [CREATE_NOTES, ADD_COLUMN]);

    await expect(applyMigrations(driver, [CREATE_NOTES])).rejects.toThrow(NewerDatabaseError);
  });
});

describe('the generated migrations (npm run generate:migrations)', () => {
  const migrationsDirectory = path.join(__dirname, 'migrations');

  it('cover the current schema', async () => {
    const metaDirectory = path.join(migrationsDirectory, 'meta');
    const fileName = readdirSync(metaDirectory).findLast((name) => name.endsWith('snapshot.json'));
    const snapshot = JSON.parse(readFileSync(path.join(metaDirectory, fileName), 'utf8'));

    const current = await generateSQLiteDrizzleJson(schema, snapshot.id, 'snake_case');

    expect(await generateSQLiteMigration(snapshot, current)).toEqual([]);
  });

  it('are all in the bundled statements', () => {
    const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory });

    expect(statements).toEqual(migrations.map((migration) => migration.sql.join('')));
  });
});
