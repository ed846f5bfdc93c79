import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** PostgreSQL could not be reached, or gave up on a statement. The request itself was fine. */
export class DatabaseAway extends Error {
  constructor(cause: unknown) {
    const first: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    super(first instanceof Error ? first.message : 'no answer', { cause });
  }
}

// Connection failures, idle time-outs, deadlocks, exhausted resources, shutdowns and cancellations.
const outageCodes = /^(08|25P03|40|53|57)/;

// Each costs memory in every connection, and callers can vary a list's SQL in thousands of ways.
const mostStatements = 500;
const statementNames = new Map<string, string>();

/** Marks SQL whose best plan depends on its values, as a search's does. */
export const planEachTime = '/* plan each time */';

/** A named statement is planned once for each connection. */
function statementName(text: string, values: readonly unknown[]): string | undefined {
  if (values.length === 0) return undefined;
  if (
    !statementNames.has(text) &&
    statementNames.size < mostStatements &&
    !text.includes(planEachTime)
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function lend(client: pg.PoolClient): PostgresPoolClient {
  let outage: DatabaseAway | undefined;

  async function query(text: string, values: unknown[]) {
    // A rollback on a dead connection would wait out a second time-out.
    if (outage) throw outage;
    try {
      return await client.query({ name: statementName(text, values), text, values });
    } catch (error) {
      if (error instanceof pg.DatabaseError && !outageCodes.test(error.code ?? '')) throw error;
      outage = new DatabaseAway(error);
      throw outage;
    }
  }

  // Kysely's other overload of query is for cursors, which this dialect is not given.
  return { query, release: () => client.release(outage) } as unknown as PostgresPoolClient;
}

export function openPool(config: pg.PoolConfig): PostgresPool {
  const pool = new pg.Pool(config);
  // A broken connection fails its own query. Left unheard, its event would also end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return {
    connect: () => pool.connect().then(lend, (error) => Promise.reject(new DatabaseAway(error))),
    end: () => pool.end(),
  };
}
