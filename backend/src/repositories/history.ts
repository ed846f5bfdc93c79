import type { Snapshot } from '@haulgate/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { jsonObject, selectItem } from '../database/fragments';
import type { Row } from '../database/tables';
import { placementJson } from './shipmentDetails';

export const insertTimelineEvent = (db: Database, event: Row<'timelineEvents'>) =>
  db.insertInto('timelineEvents').values(event).execute();

const snapshotData = sql.raw(
  `json_build_object('shipment', s.summary, 'placement', ${placementJson})`,
);

/** Copies the shipment and its placement as they stand in this transaction. */
export const insertSnapshot = (db: Database, snapshot: Omit<Row<'snapshots'>, 'data'>) =>
  db
    .insertInto('snapshots')
    .values({
      ...snapshot,
      data: sql`(
        select ${snapshotData} from shipments s
        where org_id = ${snapshot.orgId} and id = ${snapshot.shipmentId}
      )`,
    })
    .execute();

const snapshotJson = sql.raw(
  jsonObject<Snapshot>('n', ['id', 'shipmentId', 'trigger', 'createdAt', 'data'], {
    previousData: `(
      select data from snapshots where org_id = n.org_id and shipment_id = n.shipment_id and seq < n.seq
      order by seq desc limit 1
    )`,
  }),
);

export const findSnapshot = (db: Database, orgId: string, id: string) =>
  selectItem<Snapshot>(
    db,
    sql`select ${snapshotJson} as item from snapshots n where org_id = ${orgId} and id = ${id}`,
  );
