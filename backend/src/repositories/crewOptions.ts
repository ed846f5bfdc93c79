import type { Driver, Page, VehicleOption } from '@haulgate/domain';
import type { OptionQuery } from '@haulgate/domain/queries';
import { sql } from 'kysely';
import { phraseTerm } from '../core/keys';
import type { Database } from '../database/connect';
import { allOf, type Condition } from '../database/fragments';
import {
  afterKey,
  decodeCursor,
  keyTypes,
  limitTo,
  orderBy,
  selectKeyed,
  toPage,
  type Keyed,
} from '../database/paging';
import type { Row } from '../database/tables';
import { engagements, masterJson, vehicleOptionJson, type CrewPart } from './masterJson';
import { byName, masterFilters, tableOf } from './masters';

const optionJson = {
  vehicle: sql.raw(vehicleOptionJson('m', 'own.id')),
  driver: sql.raw(masterJson.driver('m', 'own.id')),
};

/** Best first: free, then recently left, then busy; and last the trucks that are too small. */
function ranks(part: CrewPart, shipment: Row<'shipments'>): Condition[] {
  const engaged = `select from ${engagements(part, 'm', 'own.id')}`;
  const free = sql.raw(`not exists(${engaged})`);
  const busy = sql.raw(`exists(${engaged} and engaged.status <> 'dispatched')`);
  const left = sql`not ${free} and not ${busy}`;
  if (part === 'driver') return [free, left, busy];

  const fits = sql`m.capacity_kg >= ${shipment.weightKg}`;
  const sameType = sql`m.type_term = ${phraseTerm(shipment.vehicleType)}`;
  return [
    allOf(fits, free, sameType),
    allOf(fits, free, sql`not ${sameType}`),
    allOf(fits, left),
    allOf(fits, busy),
    sql`not ${fits}`,
  ];
}

/** Reads rank after rank until the page is full, so the whole fleet is never sorted. */
export async function listCrewOptions(
  db: Database,
  shipment: Row<'shipments'>,
  part: CrewPart,
  query: OptionQuery,
): Promise<Page<VehicleOption | Driver>> {
  const [firstRank, ...firstKey] = query.cursor
    ? decodeCursor(query.cursor, [keyTypes.number, ...Object.values(byName.keys)])
    : [];
  const filters = allOf(
    masterFilters(shipment.orgId, part, { ...query, active: true }),
    sql`m.vendor_id not in (select id from vendors where org_id = ${shipment.orgId} and not active)`,
  );
  const options: Keyed<VehicleOption | Driver>[] = [];

  for (const [rank, inRank] of ranks(part, shipment).entries()) {
    if (rank < Number(firstRank ?? 0)) continue;
    const after = afterKey(byName, rank === firstRank ? firstKey : undefined);
    const source = sql`(select ${shipment.id}::uuid as id) own, lateral (
      select * from ${sql.raw(tableOf(part))} m where ${allOf(filters, inRank, after)}
      ${orderBy(byName)} ${limitTo(query.limit + 1)}
    ) m ${orderBy(byName)}`;
    const rows = await selectKeyed<VehicleOption | Driver>(db, optionJson[part], byName, source);
    options.push(...rows.map(({ item, key }) => ({ item, key: [rank, ...key] })));
    if (options.length > query.limit) break;
  }
  return toPage(options, query.limit);
}
