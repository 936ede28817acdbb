// Runs drizzle-kit, then collects its SQL files into one JSON file that Metro can bundle.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const MOBILE_DIRECTORY = 'apps/mobile';
const MIGRATIONS_DIRECTORY = `${MOBILE_DIRECTORY}/src/database/migrations`;

execFileSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], {
  cwd: MOBILE_DIRECTORY,
  stdio: 'inherit',
});
const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.join(''),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
