import type { AuditEntry } from '@haulgate/domain';
import type { AuditQuery } from '@haulgate/domain/queries';
import { sql } from 'kysely';
import type { Caller } from '../core/context';
import type { Database } from '../database/connect';
import { allOf, hasKey, jsonObject } from '../database/fragments';
import { keyTypes, selectPage } from '../database/paging';
import type { AuditedTable, Row } from '../database/tables';

export type ChainHead = Pick<Row<'users'>, 'auditSeq' | 'auditHead'>;

export interface Subject {
  table: AuditedTable;
  orgId: string;
  id: string;
}

export const insertAuditEntry = (db: Database, entry: Row<'auditEntries'>) =>
  db.insertInto('auditEntries').values(entry).execute();

export const lockChainHead = (db: Database, { table, orgId, id }: Subject): Promise<ChainHead> =>
  db
    .selectFrom(table)
    .select(['auditSeq', 'auditHead'])
    .where(hasKey(orgId, id))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

export const saveChainHead = (db: Database, { table, orgId, id }: Subject, head: ChainHead) =>
  db.updateTable(table).set(head).where(hasKey(orgId, id)).execute();

export async function hasAuditEntries(db: Database, { table, orgId, id }: Subject) {
  const entry = await db
    .selectFrom('auditEntries')
    .select('id')
    .where((where) => where.and({ orgId, subjectTable: table, subjectId: id, seq: 1 }))
    .executeTakeFirst();
  return entry !== undefined;
}

const entryJson = jsonObject<AuditEntry>(
  'a',
  ['id', 'orgId', 'actorId', 'actorName', 'action', 'subjectName', 'before', 'after', 'at'],
  {
    shipmentId: `case a.subject_table when 'shipments' then a.subject_id end`,
  },
);

export function listAudit(db: Database, { orgId, timeZone }: Caller, query: AuditQuery) {
  const { shipmentId, actorId, action, from, to } = query;
  // A plain date means that whole day in the organization's time zone.
  const bound = (text: string, timeOfDay: string) =>
    text.includes('T')
      ? sql`${new Date(text).toISOString()}::timestamptz`
      : sql`(${`${text} ${timeOfDay}`}::timestamp at time zone ${timeZone})`;

  // The fence keeps the planner from walking the whole log by time to find one shipment's few entries.
  const entries = shipmentId
    ? sql`(
        select * from audit_entries
        where org_id = ${orgId} and subject_table = 'shipments' and subject_id = ${shipmentId} offset 0
      )`
    : sql`audit_entries`;
  const source = sql`${entries} a where ${allOf(
    sql`a.org_id = ${orgId}`,
    actorId && sql`a.actor_id = ${actorId}`,
    action && sql`a.action = ${action}`,
    from && sql`a.at >= ${bound(from, '00:00')}`,
    to && sql`a.at <= ${bound(to, '23:59:59.999')}`,
  )}`;
  const ordering = { keys: { 'a.at': keyTypes.moment, 'a.id': keyTypes.id }, descending: true };
  return selectPage<AuditEntry>(db, { item: entryJson, source, ordering }, query);
}

export interface Chain extends ChainHead {
  subjectId: string;
  /** False when the subject's row is gone. */
  subjectExists: boolean;
  entries: (Omit<Row<'auditEntries'>, 'hash'> & { hash: string })[];
}

const chainEntryJson = jsonObject<Chain['entries'][number]>(
  'a',
  [
    'orgId',
    'id',
    'subjectTable',
    'subjectId',
    'seq',
    'subjectName',
    'actorId',
    'actorName',
    'action',
    'before',
    'after',
    'at',
  ],
  { hash: `encode(a.hash, 'hex')` },
);

/** Streams every organization's chains for one table. It must run inside a transaction. */
export async function* readChains(db: Database, table: AuditedTable): AsyncGenerator<Chain> {
  await sql
    .raw(
      `declare chains no scroll cursor for
      select coalesce(subject.id, chain.subject_id) as subject_id, subject.id is not null as subject_exists,
        coalesce(subject.audit_seq, 0) as audit_seq, subject.audit_head, coalesce(entries, '[]') as entries
      from ${table} subject full join (
        select org_id, subject_id, json_agg(${chainEntryJson} order by seq, at) as entries
        from audit_entries a where subject_table = '${table}' group by org_id, subject_id
      ) chain on chain.org_id = subject.org_id and chain.subject_id = subject.id`,
    )
    .execute(db);
  for (;;) {
    const { rows } = await sql<Chain>`fetch 500 from chains`.execute(db);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close chains`.execute(db);
}

/** The first entries of a few organizations' own chains. */
export const findFoundingEntries = (db: Database) =>
  db
    .selectFrom('organizations as o')
    .innerJoin('auditEntries as a', (join) =>
      join.onRef('a.orgId', '=', 'o.id').onRef('a.subjectId', '=', 'o.id'),
    )
    .selectAll('a')
    .where((where) => where.and({ 'a.subjectTable': 'organizations', 'a.seq': 1 }))
    .limit(10)
    .execute();
