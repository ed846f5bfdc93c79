import { difference, found, pick, Refusal, type UserChange } from '@haulgate/domain';
import { transact, type Caller, type Context } from '../../core/context';
import type { Row } from '../../database/tables';
import { voidInvitationsToOrBy } from '../../repositories/invitations';
import { settleDeliveries } from '../../repositories/notifications';
import { findSessions, updateSessions } from '../../repositories/sessions';
import { findActiveIds, lockUser, updateUser } from '../../repositories/users';
import { auditUser } from '../audit/recordAudit';
import { endSessions } from '../auth/sessions';
import { claimEmail } from './addUser';
import { handOverWork } from './handOverWork';
import { holdRoster } from './inviteUser';
import { readUser } from './readUsers';

/** The sessions themselves stay, so that their tokens answer "not active" and not "signed out". */
async function forgetDevices({ db }: Context, user: Row<'users'>): Promise<void> {
  const ids = (await findSessions(db, user.orgId, user.id)).map((session) => session.id);
  await updateSessions(db, user.orgId, ids, { pushToken: null });
  await settleDeliveries(db, user, ids);
}

export const changeUser = (context: Context, admin: Caller, userId: string, edits: UserChange) =>
  transact(context, async (tx) => {
    const { orgId } = admin;
    await holdRoster(tx, admin);
    const user = found(await lockUser(tx.db, orgId, userId), 'user');
    const old = pick(user, ['name', 'role', 'active']);
    const next = { ...old, ...edits };
    const changes = difference(old, next);
    if (!changes) return readUser(tx, admin, userId);

    if (next.active && !old.active) {
      await claimEmail(tx, user);
      await endSessions(tx, user);
    }
    await updateUser(tx.db, user, next);
    if ((await findActiveIds(tx.db, orgId, 'admin')).length === 0) {
      throw new Refusal('last_admin', 'The last active admin cannot be demoted or deactivated.');
    }
    await auditUser(tx, user, { actor: admin, action: 'user_changed', ...changes });

    const leavesRole = !next.active || next.role !== old.role;
    const isDemoted = leavesRole && (old.role === 'admin' || next.role === 'bu');
    if (!next.active) await forgetDevices(tx, user);
    if (!next.active || isDemoted) await voidInvitationsToOrBy(tx.db, orgId, userId);
    if (leavesRole) await handOverWork(tx, admin, old.role, user);
    if (next.active) await handOverWork(tx, admin, next.role);
    tx.announce({ type: 'account', orgId, userId });
    return readUser(tx, admin, userId);
  });
