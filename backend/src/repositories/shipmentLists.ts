import {
  countLimit,
  isOneOf,
  openStatuses,
  statuses,
  undispatchedStatuses,
  type Page,
  type Shipment,
  type Status,
  type StatusCounts,
} from '@haulgate/domain';
import type { ShipmentQuery } from '@haulgate/domain/queries';
import { sql } from 'kysely';
import type { Serializable } from '../core/jsonText';
import type { Database } from '../database/connect';
import { allOf, literals, type Condition } from '../database/fragments';
import {
  keyTypes,
  limitTo,
  mergePage,
  pageWindow,
  toPage,
  type Ordering,
} from '../database/paging';
import { searchBranches } from './shipmentSearch';

interface Viewer {
  orgId: string;
  id: string;
}

const byNumber = { 's.number': keyTypes.number };
const soonestDue: Ordering = { keys: { 's.required_date': keyTypes.day, ...byNumber } };
const latestMoved: Ordering = {
  keys: { 's.status_at': keyTypes.moment, ...byNumber },
  descending: true,
};
const newest: Ordering = { keys: byNumber, descending: true };

const inStatus = (wanted: readonly Status[]) => sql.raw(`s.status in (${literals(wanted)})`);

const ownRoles = ({ id }: Viewer) => [sql`s.created_by = ${id}`, sql`s.dispatcher_id = ${id}`];

const holdsConcern = ({ orgId, id }: Viewer) => sql`s.id = any(array(
  select shipment_id from concerns where org_id = ${orgId} and assignee_id = ${id} and state <> 'resolved'
))`;

const concernFilters = {
  unresolved: sql`s.open_concern_count > 0`,
  escalated: sql`s.open_concern_count > 0 and exists(
    select from concerns where org_id = s.org_id and shipment_id = s.id and state = 'escalated'
  )`,
};

/** Splits a tab into conditions that each read one range of one index, already in order. */
function tabRanges(viewer: Viewer, wanted: readonly Status[], mine: boolean): Condition[] {
  const each = wanted.map((status) => inStatus([status]));
  if (!mine) return each;
  return [
    ...each.flatMap((status) => ownRoles(viewer).map((role) => allOf(status, role))),
    allOf(inStatus(wanted), holdsConcern(viewer)),
  ];
}

/** Each branch yields one page at most, so a list costs the same however many shipments there are. */
async function planList(db: Database, viewer: Viewer, query: ShipmentQuery) {
  const wanted = statuses.filter((status) => query.status?.includes(status) ?? true);
  const isTab = !query.q && !query.concerns && (query.status || query.mine);
  const isDue = wanted.every((status) => isOneOf(undispatchedStatuses, status));
  const ordering = isTab ? (isDue ? soonestDue : latestMoved) : newest;
  const window = pageWindow(ordering, query);
  const branch = (condition: Condition) =>
    sql`(select s.number, s.required_date, s.status_at, s.summary
      from shipments s where s.org_id = ${viewer.orgId} and ${condition} ${window})`;
  if (isTab) return { ordering, branches: tabRanges(viewer, wanted, query.mine).map(branch) };

  const filters = allOf(
    query.status && inStatus(wanted),
    query.concerns && concernFilters[query.concerns],
    query.mine && sql`(${sql.join([...ownRoles(viewer), holdsConcern(viewer)], sql` or `)})`,
  );
  const branches = query.q
    ? await searchBranches(db, viewer.orgId, query.q, (match) => branch(allOf(match, filters)))
    : [branch(filters)];
  return { ordering, branches };
}

export async function listShipments(
  db: Database,
  viewer: Viewer,
  query: ShipmentQuery,
): Promise<Serializable<Page<Shipment>>> {
  const { ordering, branches } = await planList(db, viewer, query);
  if (branches.length === 0) return toPage([], query.limit);
  return mergePage(
    db,
    's.summary',
    sql`(${sql.join(branches, sql` union all `)}) s`,
    ordering,
    query.limit,
  );
}

export async function countShipments(db: Database, viewer: Viewer, mine: boolean) {
  const counts = openStatuses.map((status) => {
    const ranges = tabRanges(viewer, [status], mine).map(
      (range) => sql`(
        select s.number from shipments s where s.org_id = ${viewer.orgId} and ${range}
        order by s.status_at ${limitTo(countLimit)}
      )`,
    );
    return sql`(
      select least(count(*), ${sql.lit(countLimit)}) from (${sql.join(ranges, sql` union `)}) counted
    )`.as(status);
  });
  return db.selectNoFrom(counts).$castTo<StatusCounts>().executeTakeFirstOrThrow();
}
