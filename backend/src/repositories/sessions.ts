import { sql, type Insertable, type Updateable } from 'kysely';
import type { Caller } from '../core/context';
import { batched } from '../database/batched';
import type { Database } from '../database/connect';
import { arrayOf } from '../database/fragments';
import type { Tables } from '../database/tables';

type Bearer = Caller & { active: boolean; accessHash: Buffer; expiresAt: string };

async function findBearers(db: Database, accessHashes: readonly Buffer[]) {
  const { rows } = await sql<Bearer>`
    select u.id, u.org_id, u.name, u.role, u.active, o.time_zone, t.session_id, t.access_hash,
      least(t.access_expires_at, s.expires_at) as expires_at
    from token_pairs t
    join sessions s on s.org_id = t.org_id and s.id = t.session_id
    join users u on u.org_id = s.org_id and u.id = s.user_id
    join organizations o on o.id = u.org_id
    where t.access_hash = any(${arrayOf('bytea', accessHashes)})
  `.execute(db);
  return accessHashes.map((hash) => rows.find(({ accessHash }) => accessHash.equals(hash)));
}

export const findBearer = batched(findBearers);

export const findSessionByRefreshHash = (db: Database, refreshHash: Buffer) =>
  db
    .selectFrom('tokenPairs as t')
    .innerJoin('sessions as s', (join) =>
      join.onRef('s.orgId', '=', 't.orgId').onRef('s.id', '=', 't.sessionId'),
    )
    .selectAll('s')
    .select('t.parentHash')
    .where('t.refreshHash', '=', refreshHash)
    .executeTakeFirst();

export const findSessions = (db: Database, orgId: string, userId: string) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .execute();

export const insertSession = (db: Database, session: Insertable<Tables['sessions']>) =>
  db.insertInto('sessions').values(session).execute();

export const insertTokenPair = (db: Database, pair: Insertable<Tables['tokenPairs']>) =>
  db.insertInto('tokenPairs').values(pair).execute();

const among = (orgId: string, ids: string[]) =>
  sql<boolean>`org_id = ${orgId} and id = any(${ids})`;

export const updateSessions = (
  db: Database,
  orgId: string,
  ids: string[],
  patch: Updateable<Tables['sessions']>,
) => db.updateTable('sessions').set(patch).where(among(orgId, ids)).execute();

export const deleteSessions = (db: Database, orgId: string, ids: string[]) =>
  db.deleteFrom('sessions').where(among(orgId, ids)).execute();

/** The standing of the sessions that hold sockets in this process. An ended one is left out. */
export async function findStandings(db: Database, sessionIds: string[], now: string) {
  const { rows } = await sql<{ id: string; active: boolean; hasWaiting: boolean }>`
    select s.id, u.active, exists(
      select from notifications n
      where n.org_id = s.org_id and n.user_id = s.user_id
        and n.undelivered_to <> '{}' and s.id = any(n.undelivered_to)
    ) as has_waiting
    from sessions s join users u on u.org_id = s.org_id and u.id = s.user_id
    where s.id = any(${sessionIds}) and s.expires_at > ${now}
  `.execute(db);
  return new Map(rows.map((standing) => [standing.id, standing]));
}
