import { Migrator, sql, type Kysely } from 'kysely';
import { SetupError } from '../core/settings';
import type { Database } from './connect';
import { selectItem } from './fragments';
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
  const encoding = await selectItem<string>(
    db,
    sql`select current_setting('server_encoding') as item`,
  );
  if (encoding !== 'UTF8')
    throw new SetupError(
      `The database in DATABASE_URL is ${encoding}: create it with the UTF8 encoding.`,
    );
  const { error, results = [] } = await migrator(db).migrateToLatest();
  if (error instanceof Error) throw error;
  return results.map((result) => result.migrationName);
}

export async function requireCurrentSchema(db: Database): Promise<void> {
  const known = await migrator(db).getMigrations();
  const pending = known.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
  if (pending.length > 0) {
    throw new SetupError(
      `The database schema is behind (${pending.join(', ')}): run "npm run admin -- migrate".`,
    );
  }
  if ((await selectItem(db, sql`select count(*) as item from kysely_migration`)) !== known.length) {
    throw new SetupError('The database schema is from a newer release of Haulgate than this one.');
  }
}
