import {
  masterKinds,
  phraseKey,
  type LanePlacement,
  type MasterKind,
  type Placement,
  type PlacementCheck,
} from '@haulgate/domain';
import type { PlacementCheckQuery } from '@haulgate/domain/queries';
import { sql } from 'kysely';
import { fingerprint, phraseTerm } from '../core/keys';
import type { Database } from '../database/connect';
import { hasKey, jsonObject, selectItems, type Condition } from '../database/fragments';
import type { Row } from '../database/tables';
import { masterJson } from './masterJson';
import { tableOf } from './masters';

type ShipmentRow = Row<'shipments'>;

export const laneOf = ({ origin, destination }: Pick<ShipmentRow, 'origin' | 'destination'>) =>
  fingerprint(`${phraseKey(origin)}\n${phraseKey(destination)}`);

export const findPlacement = (db: Database, { orgId, id }: ShipmentRow) =>
  db
    .selectFrom('placements')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('shipmentId', '=', id)
    .executeTakeFirstOrThrow();

export async function savePlacement(db: Database, shipment: ShipmentRow, placement: Placement) {
  const { orgId } = shipment;
  await db
    .insertInto('placements')
    .values({
      ...placement,
      orgId,
      lane: laneOf(shipment),
      typeTerm: phraseTerm(shipment.vehicleType),
    })
    .onConflict((conflict) => conflict.columns(['orgId', 'shipmentId']).doUpdateSet(placement))
    .execute();

  for (const kind of masterKinds) {
    await db
      .updateTable(tableOf(kind))
      .set({ everPlaced: true, ...(kind === 'vehicle' && { lastDriverId: placement.driverId }) })
      .where(hasKey(orgId, placement[`${kind}Id`]))
      .execute();
  }
}

/** SQL for the master record that row p names, as it stands for the shipment called own. */
const namedMaster = (kind: MasterKind) => `(
  select ${masterJson[kind]('m', 'own.id')} from ${tableOf(kind)} m
  where m.org_id = p.org_id and m.id = p.${kind}_id
)`;

const crewJson = {
  vendor: namedMaster('vendor'),
  vehicle: namedMaster('vehicle'),
  driver: namedMaster('driver'),
};

const ofSameType = (shipment: ShipmentRow) => sql`type_term = ${phraseTerm(shipment.vehicleType)}`;

/** A FROM clause for the lane's other placements, newest first. */
const onLane = (shipment: ShipmentRow, condition: Condition) => sql`placements
  where org_id = ${shipment.orgId} and lane = ${laneOf(shipment)}
    and shipment_id <> ${shipment.id} and ${condition}
  order by live_at desc`;

export function findPlacementCheck(
  db: Database,
  shipment: ShipmentRow,
  chosen: PlacementCheckQuery,
): Promise<PlacementCheck> {
  const comparable = sql`${ofSameType(shipment)} and currency = ${chosen.currency ?? null} and total is not null`;
  const choice = sql`(
    select ${shipment.orgId}::uuid as org_id, ${chosen.vendorId ?? null}::uuid as vendor_id,
      ${chosen.vehicleId ?? null}::uuid as vehicle_id, ${chosen.driverId ?? null}::uuid as driver_id
  )`;
  return db
    .selectFrom([choice.as('p'), sql`(select ${shipment.id}::uuid as id)`.as('own')])
    .select([
      ...masterKinds.map((kind) => sql.raw(crewJson[kind]).as(kind)),
      sql`array_to_json(array(select total from ${onLane(shipment, comparable)} limit 10))`.as(
        'laneTotals',
      ),
    ])
    .$castTo<PlacementCheck>()
    .executeTakeFirstOrThrow();
}

const lanePlacementJson = sql.raw(
  jsonObject<LanePlacement>(
    'p',
    ['id', 'rateAmount', 'rateBasis', 'currency', 'distanceKm', 'liveAt'],
    {
      ...crewJson,
      vehicleType:
        '(select vehicle_type from shipments where org_id = p.org_id and id = p.shipment_id)',
    },
  ),
);

/** The lane's last three trucks with their vendors, from its last 100 placements of this type and of any. */
export const findRecentOnLane = (db: Database, shipment: ShipmentRow) =>
  selectItems<LanePlacement>(
    db,
    sql`with recent as (
      (select * from ${onLane(shipment, ofSameType(shipment))} limit 100)
      union all (select * from ${onLane(shipment, sql`true`)} limit 100)
    ), latest as (
      select distinct on (vendor_id, vehicle_id) *, ${ofSameType(shipment)} as same_type
      from recent order by vendor_id, vehicle_id, same_type desc, live_at desc
    )
    select ${lanePlacementJson} as item
    from (select * from latest order by same_type desc, live_at desc limit 3) p,
      (select ${shipment.id}::uuid as id) own
    order by same_type desc, live_at desc`,
  );
