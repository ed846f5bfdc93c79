import { sql } from 'kysely';
import type { Database } from './connect';

// Named locks last until the transaction ends. All but idLock come before any row lock.

export async function lockAlone(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

export async function lockShared(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(db);
}

/** Shared by whoever hands work to a colleague; held alone while a role or an active flag changes. */
export const rosterLock = (orgId: string) => `roster:${orgId}`;

/** Makes "is this a duplicate?" and "is this in use?" hold until the write commits. */
export const mastersLock = (orgId: string) => `masters:${orgId}`;

export const emailLock = (email: string) => `email:${email}`;

/** For a client-made id that no row lock covers. */
export const idLock = (id: string) => `id:${id}`;
