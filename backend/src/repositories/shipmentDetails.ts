import type { Placement, ShipmentDetail, TimelineEvent } from '@haulgate/domain';
import { placementReply } from '@haulgate/domain/replies';
import { sql } from 'kysely';
import { JsonText } from '../core/jsonText';
import { batched } from '../database/batched';
import type { Database } from '../database/connect';
import { arrayOf, jsonArray, jsonObject, selectItems } from '../database/fragments';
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

async function selectDetails(db: Database, keys: readonly Pick<ShipmentDetail, 'orgId' | 'id'>[]) {
  const column = (name: 'orgId' | 'id') =>
    arrayOf(
      'uuid',
      keys.map((key) => key[name]),
    );
  const texts = await selectItems<string | null>(
    db,
    sql`select (
      select ${detailJson}::text from shipments s where org_id = wanted.org_id and id = wanted.id
    ) as item
    from unnest(${column('orgId')}, ${column('id')}) with ordinality wanted (org_id, id, position)
    order by position`,
  );
  return texts.map((text) => (text === null ? undefined : new JsonText<ShipmentDetail>(text)));
}

export const findDetail = batched(selectDetails);
