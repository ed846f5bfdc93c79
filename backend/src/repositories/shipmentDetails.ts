import type { Placement, ShipmentDetail, TimelineEvent } from '@haulgate/domain';
import { placementReply } from '@haulgate/domain/replies';
import { sql } from 'kysely';
import { JsonText } from '../core/jsonText';
import type { Database } from '../database/connect';
import { jsonArray, jsonObject, selectItem, selectItems } from '../database/fragments';
import { concernJson } from './concerns';
import { shipmentFields } from './shipments';
import { userName } from './users';

const ofShipment = 'where org_id = s.org_id and shipment_id = s.id';

/** Reads a shipment called s. */
export const placementJson = `(
  select ${jsonObject<Placement>('p', placementReply.keyof().options)} from placements p ${ofShipment}
)`;

const detailJson = sql.raw(
  jsonObject<ShipmentDetail>('s', shipmentFields, {
    createdByName: userName('s', 'created_by'),
    dispatcherName: userName('s', 'dispatcher_id'),
    placement: placementJson,
    concerns: jsonArray(concernJson, `concerns c ${ofShipment} order by raised_at, id`),
    snapshots: jsonArray(
      jsonObject<ShipmentDetail['snapshots'][number]>('n', [
        'id',
        'shipmentId',
        'trigger',
        'createdAt',
      ]),
      `snapshots n ${ofShipment} order by seq`,
    ),
    timeline: jsonArray(
      jsonObject<TimelineEvent>('e', [
        'id',
        'kind',
        'at',
        'actorId',
        'actorName',
        'snapshotId',
        'concernId',
        'details',
      ]),
      `timeline_events e ${ofShipment} order by seq`,
    ),
  }),
);

export async function findDetail(db: Database, orgId: string, id: string) {
  const text = await selectItem<string>(
    db,
    sql`select ${detailJson}::text as item from shipments s where org_id = ${orgId} and id = ${id}`,
  );
  return text === undefined ? undefined : new JsonText<ShipmentDetail>(text);
}

export const findDetails = (db: Database, orgId: string, ids: string[]) =>
  selectItems<ShipmentDetail>(
    db,
    sql`select ${detailJson} as item from shipments s where org_id = ${orgId} and id = any(${ids})`,
  );
