import { invalid, type PasswordChange } from '@haulgate/domain';
import { transact, type Caller, type Context } from '../../core/context';
import { findUserRow, lockUser, updateUser } from '../../repositories/users';
import { auditSelf } from '../audit/recordAudit';
import { hashPassword, isRightPassword } from './passwords';
import { endSessions } from './sessions';
import { throttled } from './throttle';

const wrongPassword = () => invalid({ currentPassword: 'This is not your current password.' });

export async function changePassword(
  context: Context,
  caller: Caller,
  change: PasswordChange,
  address: string,
) {
  const checked = await findUserRow(context.db, caller.orgId, caller.id);
  const isRight = await throttled(context, { secret: 'password', target: caller.id, address }, () =>
    isRightPassword(checked?.passwordHash, change.currentPassword),
  );
  if (!isRight) throw wrongPassword();

  const passwordHash = await hashPassword(change.newPassword);
  await transact(context, async (tx) => {
    const user = await lockUser(tx.db, caller.orgId, caller.id);
    if (!user || user.passwordHash !== checked?.passwordHash) throw wrongPassword();
    await updateUser(tx.db, user, { passwordHash });
    await endSessions(tx, user, ({ id }) => id !== caller.sessionId);
    await auditSelf(tx, user, 'password_changed');
  });
}
