import { Refusal } from '@haulgate/domain';
import type { Database } from '../database/connect';
import { pendingMigrations } from '../database/migrate';
import { DatabaseAway } from '../database/pool';
import { SetupError } from './settings';

export async function requireCurrentSchema(db: Database): Promise<void> {
  const pending = await pendingMigrations(db);
  if (pending.length === 0) return;
  throw new SetupError(
    `The database schema is behind (${pending.join(', ')}): run "npm run admin -- migrate".`,
  );
}

/** Ends a command: with a sentence for what the operator can mend, and a stack for a bug. */
export function exitWith(error: unknown): never {
  if (error instanceof DatabaseAway) {
    console.error(`The database in DATABASE_URL cannot be reached: ${error.message}.`);
  } else {
    console.error(error instanceof SetupError || error instanceof Refusal ? error.message : error);
  }
  process.exit(1);
}
