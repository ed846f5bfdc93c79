import type { Concern, ConcernDetail } from '@haulgate/domain';
import { concernReply } from '@haulgate/domain/replies';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../database/connect';
import { hasKey, jsonArray, jsonObject, selectItem, selectItems } from '../database/fragments';
import type { Row, Tables } from '../database/tables';
import { userName } from './users';

const concernFields = concernReply.omit({ raisedByName: true, assigneeName: true }).keyof().options;
const names = {
  raisedByName: userName('c', 'raised_by'),
  assigneeName: userName('c', 'assignee_id'),
};

/** Reads a concern called c. */
export const concernJson = jsonObject<Concern>('c', concernFields, names);

const commentJson = jsonObject<ConcernDetail['comments'][number]>(
  'm',
  ['id', 'concernId', 'authorId', 'body', 'createdAt'],
  {
    authorName: userName('m', 'author_id'),
  },
);

const detailJson = sql.raw(
  jsonObject<ConcernDetail>('c', concernFields, {
    ...names,
    shipment: `(
      select ${jsonObject<ConcernDetail['shipment']>('s', ['reference', 'status', 'createdBy', 'version'])}
      from shipments s where s.org_id = c.org_id and s.id = c.shipment_id
    )`,
    comments: jsonArray(
      commentJson,
      'concern_comments m where org_id = c.org_id and concern_id = c.id order by created_at, id',
    ),
  }),
);

export const findConcern = (db: Database, orgId: string, id: string) =>
  selectItem<ConcernDetail>(
    db,
    sql`select ${detailJson} as item from concerns c where org_id = ${orgId} and id = ${id}`,
  );

export const insertConcern = (db: Database, concern: Insertable<Tables['concerns']>) =>
  db.insertInto('concerns').values(concern).execute();

export const updateConcern = (
  db: Database,
  orgId: string,
  id: string,
  patch: Updateable<Tables['concerns']>,
) => db.updateTable('concerns').set(patch).where(hasKey(orgId, id)).execute();

export const findHeldConcerns = (
  db: Database,
  orgId: string,
  assigneeId: string | null,
  state: Concern['state'],
) =>
  db
    .selectFrom('concerns')
    .select('id')
    .where((where) => where.and({ orgId, assigneeId, state: sql.lit(state) }))
    .execute();

export const findComment = (db: Database, orgId: string, id: string) =>
  db.selectFrom('concernComments').selectAll().where(hasKey(orgId, id)).executeTakeFirst();

export const insertComment = (db: Database, comment: Row<'concernComments'>) =>
  db.insertInto('concernComments').values(comment).execute();

/** Whoever raised, commented on or holds one of the shipment's concerns. */
export const findConcernedIds = (db: Database, orgId: string, shipmentId: string) =>
  selectItems<string | null>(
    db,
    sql`select distinct unnest(array[c.raised_by, c.assignee_id, m.author_id]) as item
      from concerns c left join concern_comments m on m.org_id = c.org_id and m.concern_id = c.id
      where c.org_id = ${orgId} and c.shipment_id = ${shipmentId}`,
  );
