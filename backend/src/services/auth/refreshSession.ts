import { accountInactive, unauthenticated } from '@haulgate/domain';
import { transact, type Context } from '../../core/context';
import { updateSessions } from '../../repositories/sessions';
import { auditSelf } from '../audit/recordAudit';
import { findSignIn } from './findSignIn';
import { endSessions, idleLifetimeMs, issueTokens, longestLifetimeMs } from './sessions';

/**
 * The token used last stays good until one issued from it is used, so a lost reply signs nobody
 * out. Any other token of the session is a copy in other hands, and ends it.
 */
export async function refreshSession(context: Context, refreshToken: string | undefined) {
  const tokens = await transact(context, async (tx) => {
    const signIn = await findSignIn(tx, refreshToken);
    if (!signIn) return null;
    const { user, session, refreshHash } = signIn;
    if (!user.active) throw accountInactive();
    const now = tx.now().getTime();
    if (Date.parse(session.expiresAt) <= now) return null;

    const { lastRefreshHash, parentHash } = session;
    if (
      lastRefreshHash &&
      ![refreshHash, parentHash].some((hash) => hash?.equals(lastRefreshHash))
    ) {
      await endSessions(tx, user, ({ id }) => id === session.id);
      await auditSelf(tx, user, 'sign_in_revoked');
      // Throwing here would roll the revocation back.
      return null;
    }

    const expiry = Math.min(
      now + idleLifetimeMs,
      Date.parse(session.createdAt) + longestLifetimeMs,
    );
    await updateSessions(tx.db, user.orgId, [session.id], {
      lastRefreshHash: refreshHash,
      expiresAt: new Date(expiry).toISOString(),
    });
    return issueTokens(tx, session, refreshHash);
  });
  if (!tokens) throw unauthenticated();
  return tokens;
}
