import { Refusal } from '@haulgate/domain';
import pg from 'pg';
import { DatabaseAway } from '../database/pool';
import { SetupError } from './settings';

function sentenceFor(error: unknown): string | undefined {
  if (error instanceof DatabaseAway)
    return `The database in DATABASE_URL cannot be reached: ${error.message}.`;
  if (error instanceof pg.DatabaseError)
    return `The database in DATABASE_URL refused: ${error.message}.`;
  return error instanceof SetupError || error instanceof Refusal ? error.message : undefined;
}

/** Ends a command: with a sentence for what the operator can mend, and a stack for a bug. */
export function exitWith(error: unknown): never {
  console.error(sentenceFor(error) ?? error);
  process.exit(1);
}
