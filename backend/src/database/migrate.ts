import { Migrator, sql, type Kysely } from 'kysely';
import type { Database } from './connect';
import { accounts } from './migrations/0001-accounts';
import { masters } from './migrations/0002-masters';
import { shipments } from './migrations/0003-shipments';
import { history } from './migrations/0004-history';

// A released migration is never edited: add another.
const scripts = {
  '0001-accounts': accounts,
  '0002-masters': masters,
  '0003-shipments': shipments,
  '0004-history': history,
};

function migrator(db: Database): Migrator {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [
      name,
      { up: async (tx: Kysely<unknown>) => void (await sql.raw(script).execute(tx)) },
    ]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  return new Migrator({ db: db.withoutPlugins(), provider });
}

/** Brings the schema up to date in one transaction, and answers what it applied. */
export async function migrate(db: Database): Promise<string[]> {
  const { error, results = [] } = await migrator(db).migrateToLatest();
  if (error instanceof Error) throw error;
  return results.map((result) => result.migrationName);
}

export async function pendingMigrations(db: Database): Promise<string[]> {
  const known = await migrator(db).getMigrations();
  return known.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}
