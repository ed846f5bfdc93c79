import { openStatuses, pick } from '@haulgate/domain';
import { shipmentReply } from '@haulgate/domain/replies';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../database/connect';
import { hasKey, literals, selectItems } from '../database/fragments';
import type { Row, Tables } from '../database/tables';

export const shipmentFields = shipmentReply.keyof().options;

const shipmentRow = (db: Database, orgId: string, id: string) =>
  db.selectFrom('shipments').selectAll().where(hasKey(orgId, id));

export const findShipment = (db: Database, orgId: string, id: string) =>
  shipmentRow(db, orgId, id).executeTakeFirst();

export const lockShipment = (db: Database, orgId: string, id: string) =>
  shipmentRow(db, orgId, id).forNoKeyUpdate().executeTakeFirst();

export const insertShipment = (db: Database, shipment: Insertable<Tables['shipments']>) =>
  db.insertInto('shipments').values(shipment).returningAll().executeTakeFirstOrThrow();

export const updateShipment = (
  db: Database,
  shipment: Row<'shipments'>,
  patch: Partial<Row<'shipments'>>,
) =>
  db
    .updateTable('shipments')
    .set({ ...patch, summary: pick({ ...shipment, ...patch }, shipmentFields) })
    .where(hasKey(shipment.orgId, shipment.id))
    .execute();

export const findOpenShipmentIds = (db: Database, orgId: string, dispatcherId: string | null) =>
  selectItems<string>(
    db,
    sql`select id as item from shipments where org_id = ${orgId} and dispatcher_id ${dispatcherId ? sql`= ${dispatcherId}` : sql`is null`}
      and status in (${sql.raw(literals(openStatuses))}) order by number`,
  );
