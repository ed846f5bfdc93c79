import type { Tokens } from '@haulgate/domain';
import { dayMs, fromNow, type Context } from '../../core/context';
import { hashSecret, newId, newToken } from '../../core/keys';
import type { Row } from '../../database/tables';
import { settleDeliveries } from '../../repositories/notifications';
import {
  deleteSessions,
  findSessions,
  insertSession,
  insertTokenPair,
} from '../../repositories/sessions';

const accessSeconds = 15 * 60;
export const idleLifetimeMs = 7 * dayMs;
export const longestLifetimeMs = 30 * dayMs;

type Account = Pick<Row<'users'>, 'orgId' | 'id'>;

export async function issueTokens(
  tx: Context,
  session: Pick<Row<'sessions'>, 'orgId' | 'id'>,
  parentHash: Buffer | null,
): Promise<Required<Tokens>> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await insertTokenPair(tx.db, {
    orgId: session.orgId,
    sessionId: session.id,
    accessHash: hashSecret(accessToken),
    refreshHash: hashSecret(refreshToken),
    parentHash,
    accessExpiresAt: fromNow(tx, accessSeconds * 1000),
  });
  return { accessToken, refreshToken, expiresIn: accessSeconds };
}

/** The user's row must be locked: it guards all of their sessions. */
export async function endSessions(
  tx: Context,
  user: Account,
  isEnding: (session: Row<'sessions'>) => boolean = () => true,
) {
  const sessions = await findSessions(tx.db, user.orgId, user.id);
  const ids = sessions.filter(isEnding).map((session) => session.id);
  if (ids.length === 0) return;
  await deleteSessions(tx.db, user.orgId, ids);
  await settleDeliveries(tx.db, user, ids);
  tx.announce({ type: 'account', orgId: user.orgId, userId: user.id });
}

export async function startSession(tx: Context, user: Account): Promise<Required<Tokens>> {
  const createdAt = tx.now().toISOString();
  await endSessions(tx, user, ({ expiresAt }) => expiresAt <= createdAt);
  const session = {
    orgId: user.orgId,
    id: newId(),
    userId: user.id,
    createdAt,
    expiresAt: fromNow(tx, idleLifetimeMs),
  };
  await insertSession(tx.db, session);
  return issueTokens(tx, session, null);
}
