import type { Context } from '../../core/context';
import { hashSecret } from '../../core/keys';
import { findSessionByRefreshHash } from '../../repositories/sessions';
import { lockUser } from '../../repositories/users';

/** The session that a refresh token belongs to, with its user locked. */
export async function findSignIn({ db }: Context, refreshToken = '') {
  const refreshHash = hashSecret(refreshToken);
  const glimpsed = await findSessionByRefreshHash(db, refreshHash);
  const user = glimpsed && (await lockUser(db, glimpsed.orgId, glimpsed.userId));
  // Read again: it may have rotated or ended while we waited for the lock.
  const session = user && (await findSessionByRefreshHash(db, refreshHash));
  return user && session && { user, session, refreshHash };
}
