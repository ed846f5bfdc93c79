import { randomBytes } from 'node:crypto';
import { SetupError } from '@haulgate/backend/core/settings';
import { connect } from '@haulgate/backend/database/connect';
import { migrate } from '@haulgate/backend/database/migrate';
import pg from 'pg';

// DATABASE_URL names the server. Nothing here writes to the database in it: each makes its own.

const serverUrl = () =>
  process.env.DATABASE_URL?.trim() || 'postgres://postgres:postgres@localhost:5432/postgres';

export function urlOf(database: string): string {
  const url = new URL(serverUrl());
  url.pathname = database;
  return url.href;
}

export async function askServer<Row extends pg.QueryResultRow>(
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({ connectionString: serverUrl(), connectionTimeoutMillis: 5000 });
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } catch (error) {
    const cause = (error instanceof Error && error.message) || 'nothing answered';
    throw new SetupError(
      `PostgreSQL cannot be used (${cause}). Start it, and set DATABASE_URL to a login that may create databases, such as postgres://user:password@localhost:5432/postgres.`,
    );
  } finally {
    await client?.end();
  }
}

export async function migrateDatabase(url: string): Promise<void> {
  const db = connect(url);
  await migrate(db).finally(() => db.destroy());
}

export async function createEmptyDatabase(purpose: string) {
  const name = `haulgate_${purpose}_${randomBytes(6).toString('hex')}`;
  await askServer(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: urlOf(name),
    drop: () => askServer(`drop database if exists ${name} with (force)`),
  };
}

export async function createDatabase(purpose: string) {
  const database = await createEmptyDatabase(purpose);
  await migrateDatabase(database.url);
  return database;
}
