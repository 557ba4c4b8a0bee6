import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { createAccounts } from './001-accounts.js';
import { createLeaks } from './002-leaks.js';
import { createAlerts } from './003-alerts.js';

// A released step never changes: add a new one.
const STEPS = { '001-accounts': createAccounts, '002-leaks': createLeaks, '003-alerts': createAlerts };

export async function migrate(dialect) {
  const postgres = dialect instanceof PostgresDialect;
  // Ids, times and sort keys compare byte by byte, as all text does on SQLite.
  const database = { postgres, key: postgres ? 'text collate "C"' : 'text' };
  const toMigration = (step) => ({
    async up(db) {
      for (const text of step(database)) await sql.raw(text).execute(db);
    },
  });
  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, step]) => [name, toMigration(step)]),
  );
  const migrator = new Migrator({
    db: new Kysely({ dialect }),
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
