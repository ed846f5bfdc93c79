import {
  countLimit,
  type Delivery,
  type NotificationPage,
  type UserNotification,
} from '@haulgate/domain';
import type { PageQuery } from '@haulgate/domain/queries';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../core/context';
import type { Database } from '../database/connect';
import {
  allOf,
  arrayOf,
  jsonObject,
  selectItem,
  selectItems,
  type Condition,
} from '../database/fragments';
import { keyTypes, limitTo, selectPage } from '../database/paging';

type Recipient = Pick<Caller, 'orgId' | 'id'>;

const notificationJson = jsonObject<UserNotification>('n', [
  'id',
  'userId',
  'shipmentId',
  'kind',
  'title',
  'body',
  'read',
  'createdAt',
]);

const sentTo = ({ orgId, id }: Recipient) => sql`n.org_id = ${orgId} and n.user_id = ${id}`;

const awaitedBy = (sessionIds: string[]) =>
  sql`n.undelivered_to <> '{}' and n.undelivered_to && ${sessionIds}::uuid[]`;

/**
 * Writes a row for each active recipient, owed to each of their registered devices but the one that
 * acted. The actor's own row is already read. Answers who got one.
 */
export const insertNotifications = (
  db: Database,
  actor: Caller,
  recipientIds: (string | null)[],
  notice: Pick<UserNotification, 'shipmentId' | 'kind' | 'title' | 'body' | 'createdAt'>,
) =>
  selectItems<string>(
    db,
    sql`insert into notifications
      (org_id, id, user_id, shipment_id, kind, title, body, read, created_at, undelivered_to)
    select u.org_id, gen_random_uuid(), u.id, ${notice.shipmentId}, ${notice.kind}, ${notice.title},
      ${notice.body}, u.id = ${actor.id}, ${notice.createdAt}, array(
        select id from sessions where org_id = u.org_id and user_id = u.id and push_token is not null
          and expires_at > ${notice.createdAt} and id <> ${actor.sessionId}
      )
    from users u where u.org_id = ${actor.orgId} and u.id = any(${arrayOf('uuid', recipientIds)}) and u.active
    returning user_id as item`,
  );

export async function listNotifications(
  db: Database,
  user: Recipient,
  query: PageQuery,
): Promise<NotificationPage> {
  const source = sql`notifications n where ${sentTo(user)}`;
  const ordering = {
    keys: { 'n.created_at': keyTypes.moment, 'n.id': keyTypes.id },
    descending: true,
  };
  const [page, unreadCount = 0] = await Promise.all([
    selectPage<UserNotification>(db, { item: notificationJson, source, ordering }, query),
    selectItem<number>(
      db,
      sql`select count(*) as item from (select from ${source} and not read ${limitTo(countLimit)}) unread`,
    ),
  ]);
  return { ...page, unreadCount };
}

// Rows are locked in one order, so that two devices of one user cannot deadlock.
async function updateNotifications(
  db: Database,
  user: Recipient,
  which: Condition,
  change: RawBuilder<unknown>,
): Promise<number> {
  const { numAffectedRows } = await sql`
    update notifications set ${change} where org_id = ${user.orgId} and id = any(array(
      select id from notifications n where ${sentTo(user)} and ${which} order by created_at, id for no key update
    ))`.execute(db);
  return Number(numAffectedRows);
}

export const setRead = (db: Database, user: Recipient, ids: string[] | undefined) =>
  updateNotifications(
    db,
    user,
    allOf(sql`not read`, ids && sql`id = any(${ids})`),
    sql`read = true`,
  );

/** Stops owing these sessions the notifications in `ids`, or all of them. */
export const settleDeliveries = (
  db: Database,
  user: Recipient,
  sessionIds: string[],
  ids?: string[],
) =>
  updateNotifications(
    db,
    user,
    allOf(awaitedBy(sessionIds), ids && sql`id = any(${ids})`),
    sql`undelivered_to = array(select unnest(undelivered_to) except select unnest(${sessionIds}::uuid[]))`,
  );

export async function findDelivery(db: Database, caller: Caller): Promise<Delivery> {
  const { rows } = await sql<{ item: UserNotification; waiting: number }>`
    select ${sql.raw(notificationJson)} as item, count(*) over () as waiting
    from notifications n where ${sentTo(caller)} and ${awaitedBy([caller.sessionId])}
    order by n.created_at, n.id limit 100
  `.execute(db);
  return { items: rows.map((row) => row.item), waiting: rows[0]?.waiting ?? 0 };
}
