import { accountInactive, invalidCredentials, type SignInInput } from '@haulgate/domain';
import { transact, type Context } from '../../core/context';
import { findAccountsByEmail, lockUser } from '../../repositories/users';
import { auditSelf } from '../audit/recordAudit';
import { isRightPassword } from './passwords';
import { startSession } from './sessions';
import { throttled } from './throttle';

export async function signIn(context: Context, { email, password }: SignInInput, address: string) {
  const account = await throttled(
    context,
    { secret: 'password', target: email, address },
    async () => {
      const [candidate] = await findAccountsByEmail(context.db, email);
      return (await isRightPassword(candidate?.passwordHash, password)) ? candidate : undefined;
    },
  );
  if (!account) throw invalidCredentials();

  return transact(context, async (tx) => {
    const user = await lockUser(tx.db, account.orgId, account.id);
    // The password may have been reset while it was being checked.
    if (user?.passwordHash !== account.passwordHash) throw invalidCredentials();
    if (!user.active) throw accountInactive();
    await auditSelf(tx, user, 'signed_in');
    return startSession(tx, user);
  });
}
