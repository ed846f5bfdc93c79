import type { Insertable } from 'kysely';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';

export const insertOrganization = (db: Database, row: Insertable<Tables['organizations']>) =>
  db.insertInto('organizations').values(row).returningAll().executeTakeFirstOrThrow();

/** Holds the organization's row, so its requests are numbered and assigned one at a time. */
export async function lockShipmentCounter(db: Database, orgId: string): Promise<number> {
  const { lastShipmentNumber } = await db
    .selectFrom('organizations')
    .select('lastShipmentNumber')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return lastShipmentNumber;
}

export const setShipmentCounter = (db: Database, orgId: string, lastShipmentNumber: number) =>
  db.updateTable('organizations').set({ lastShipmentNumber }).where('id', '=', orgId).execute();
