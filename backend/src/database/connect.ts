import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { openPool } from './pool';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const types = new pg.TypeOverrides();
const { DATE, TIMESTAMPTZ, NUMERIC, INT8 } = pg.types.builtins;
// pg would turn a date into a local midnight, which is another day in another zone.
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(INT8, Number);

/** For a server, which would rather answer 503 than hold a request while PostgreSQL is away. */
export const requestTimeouts: pg.PoolConfig = {
  statement_timeout: 4000,
  query_timeout: 5000,
  idle_in_transaction_session_timeout: 10_000,
};

export function connect(connectionString: string, limits: pg.PoolConfig = {}): Database {
  const pool = openPool({
    connectionString,
    types,
    connectionTimeoutMillis: 3000,
    // A connection keeps its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 300_000,
    // Compiling a plan takes longer than any of our queries runs.
    options: '-c jit=off -c DateStyle=ISO',
    ...limits,
  });
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export const ping = (db: Database) => sql`select 1`.execute(db);

/** Makes one of something for each database, when it is first asked for. */
export function perDatabase<Thing>(make: (db: Database) => Thing): (db: Database) => Thing {
  const made = new WeakMap<Database, Thing>();
  return (db) => {
    const thing = made.get(db) ?? make(db);
    made.set(db, thing);
    return thing;
  };
}
