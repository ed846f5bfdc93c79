import {
  codeKey,
  nameKey,
  plateSpellings,
  searchKey,
  type MasterFields,
  type MasterKind,
  type Masters,
} from '@haulgate/domain';
import type { MasterQuery } from '@haulgate/domain/queries';
import { sql } from 'kysely';
import { fingerprint, needles, phraseTerm, searchTextOf } from '../core/keys';
import type { Database } from '../database/connect';
import { allOf, containsAny, hasKey, selectItem } from '../database/fragments';
import { keyTypes, selectPage, type Ordering } from '../database/paging';
import { planEachTime } from '../database/pool';
import { masterJson } from './masterJson';
import { plateTerm } from './terms';

export type AnyMasterFields = MasterFields[MasterKind];

export const tableOf = (kind: MasterKind) => `${kind}s` as const;

/** The columns that say whether two records are the same, and what a search finds. */
function lookupColumns(fields: AnyMasterFields) {
  if ('registrationNo' in fields) {
    return {
      identityKey: plateTerm(fields.registrationNo),
      searchText: searchTextOf(...plateSpellings(fields.registrationNo)),
      typeTerm: phraseTerm(fields.type),
    };
  }
  const names = [searchKey(fields.name), searchKey(nameKey(fields.name))];
  if ('licenceNo' in fields) {
    return {
      identityKey: fingerprint(codeKey(fields.licenceNo)),
      searchText: searchTextOf(...names, codeKey(fields.phone), codeKey(fields.licenceNo)),
    };
  }
  return {
    identityKey: fingerprint(nameKey(fields.name)),
    searchText: searchTextOf(...names, codeKey(fields.contactPhone)),
  };
}

export const byName: Ordering = { keys: { 'm.sort_key': keyTypes.text, 'm.id': keyTypes.id } };

/** The conditions of a list of master records called m. */
export const masterFilters = (orgId: string, kind: MasterKind, query: MasterQuery) =>
  allOf(
    sql`m.org_id = ${orgId}`,
    query.q && sql`${containsAny('m.search_text', needles(query.q))} ${sql.raw(planEachTime)}`,
    query.vendorId &&
      sql`${sql.raw(kind === 'vendor' ? 'm.id' : 'm.vendor_id')} = ${query.vendorId}`,
    query.active !== undefined && sql`m.active = ${sql.lit(query.active)}`,
  );

export function listMasters(db: Database, orgId: string, kind: MasterKind, query: MasterQuery) {
  const source = sql`${sql.raw(tableOf(kind))} m where ${masterFilters(orgId, kind, query)}`;
  return selectPage<Masters[MasterKind]>(
    db,
    { item: masterJson[kind]('m'), source, ordering: byName },
    query,
  );
}

const ownsCrew = `exists(select from vehicles where org_id = m.org_id and vendor_id = m.id)
  or exists(select from drivers where org_id = m.org_id and vendor_id = m.id)`;

export async function findMaster(db: Database, orgId: string, kind: MasterKind, id: string) {
  const { rows } = await sql<{ record: Masters[MasterKind]; inUse: boolean }>`
    select ${sql.raw(masterJson[kind]('m'))} as record,
      m.ever_placed or ${sql.raw(kind === 'vendor' ? ownsCrew : 'false')} as in_use
    from ${sql.raw(tableOf(kind))} m where m.org_id = ${orgId} and m.id = ${id}
  `.execute(db);
  return rows.map(({ record, inUse }) => ({ ...record, inUse })).at(0);
}

export const lockMaster = (db: Database, orgId: string, kind: MasterKind, id: string) =>
  db
    .selectFrom(tableOf(kind))
    .select('id')
    .where(hasKey(orgId, id))
    .forNoKeyUpdate()
    .executeTakeFirst();

/** The id of the record that has this name, plate or licence, in any spelling. */
export const findTwinId = (
  db: Database,
  orgId: string,
  kind: MasterKind,
  fields: AnyMasterFields,
) =>
  selectItem<string>(
    db,
    sql`select id as item from ${sql.raw(tableOf(kind))}
      where org_id = ${orgId} and identity_key = ${lookupColumns(fields).identityKey}`,
  );

export const insertMaster = (
  db: Database,
  orgId: string,
  kind: MasterKind,
  id: string,
  fields: AnyMasterFields,
) =>
  db
    .insertInto(tableOf(kind))
    .values({ ...fields, ...lookupColumns(fields), orgId, id })
    .execute();

export const updateMaster = (
  db: Database,
  orgId: string,
  kind: MasterKind,
  id: string,
  fields: AnyMasterFields,
) =>
  db
    .updateTable(tableOf(kind))
    .set({ ...fields, ...lookupColumns(fields) })
    .where(hasKey(orgId, id))
    .execute();

export const deleteMasterRow = (db: Database, orgId: string, kind: MasterKind, id: string) =>
  db.deleteFrom(tableOf(kind)).where(hasKey(orgId, id)).execute();
