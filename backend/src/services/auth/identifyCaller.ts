import { accountInactive, forbidden, found, unauthenticated } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import { hashSecret } from '../../core/keys';
import { findBearer, findStandings } from '../../repositories/sessions';
import { findProfile, findUserRow } from '../../repositories/users';

/** Reads the role and the active flag afresh: nothing about a user is cached between requests. */
export async function identifyCaller(
  context: Context,
  accessToken: string | undefined,
): Promise<Caller> {
  if (!accessToken) throw unauthenticated();
  const caller = await findBearer(context.db, hashSecret(accessToken));
  if (caller && !caller.active) throw accountInactive();
  if (!caller || Date.parse(caller.expiresAt) <= context.now().getTime()) throw unauthenticated();
  return caller;
}

/** For use after waiting on a lock, during which an admin may have changed the caller. */
export async function confirmCaller({ db }: Context, caller: Caller): Promise<Caller> {
  const user = await findUserRow(db, caller.orgId, caller.id);
  if (!user?.active) throw accountInactive();
  if (user.role !== caller.role) throw forbidden();
  return caller;
}

export const readProfile = async ({ db }: Context, { orgId, id }: Caller) =>
  found(await findProfile(db, orgId, id), 'profile');

export const readStandings = (context: Context, sessionIds: string[]) =>
  findStandings(context.db, sessionIds, context.now().toISOString());
