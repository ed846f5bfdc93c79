import { found, Refusal, type NewUser } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import { lockAlone, rosterLock } from '../../database/locks';
import { findAccountsByEmail, findUserRow } from '../../repositories/users';
import { confirmCaller } from '../auth/identifyCaller';
import { addUser } from './addUser';
import { handOverWork } from './handOverWork';
import { sendInvitation } from './sendInvitation';

/** Admins work one at a time, and each only while still an admin. */
export async function holdRoster(tx: Context, admin: Caller): Promise<void> {
  await lockAlone(tx.db, rosterLock(admin.orgId));
  await confirmCaller(tx, admin);
}

export const inviteNewUser = (context: Context, admin: Caller, input: NewUser) =>
  sendInvitation(context, admin, async (tx) => {
    await holdRoster(tx, admin);
    const user = await addUser(tx, admin, admin.orgId, input);
    await handOverWork(tx, admin, user.role);
    return user;
  });

export const inviteAgain = (context: Context, admin: Caller, userId: string) =>
  sendInvitation(context, admin, async (tx) => {
    await holdRoster(tx, admin);
    return found(await findUserRow(tx.db, admin.orgId, userId), 'user');
  });

export const inviteAsOperator = (context: Context, email: string) =>
  sendInvitation(context, null, async (tx) => {
    const [account] = await findAccountsByEmail(tx.db, email);
    if (!account) throw new Refusal('not_found', `No account has the email ${email}.`);
    return account;
  });
