import { Refusal, type InvitationInput } from '@haulgate/domain';
import { transact, type Context } from '../../core/context';
import { hashSecret } from '../../core/keys';
import { findInvitation, spendInvitation } from '../../repositories/invitations';
import { lockUser, updateUser } from '../../repositories/users';
import { auditSelf } from '../audit/recordAudit';
import { hashPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { forgiveGuesses, throttled } from './throttle';

function invalidInvitation(): Refusal {
  const message = 'This code is wrong, used or expired. Ask your administrator for a new one.';
  return new Refusal('invalid_invitation', message, { fields: { code: message } });
}

export async function acceptInvitation(
  context: Context,
  { code, password }: InvitationInput,
  address: string,
) {
  const codeHash = hashSecret(code);
  const invitation = await throttled(context, { secret: 'invitation', target: code, address }, () =>
    findInvitation(context.db, codeHash, context.now().toISOString()),
  );
  if (!invitation) throw invalidInvitation();

  const passwordHash = await hashPassword(password);
  const { email, tokens } = await transact(context, async (tx) => {
    const user = await lockUser(tx.db, invitation.orgId, invitation.userId);
    if (!user || !(await spendInvitation(tx.db, user.orgId, codeHash))) throw invalidInvitation();
    await updateUser(tx.db, user, { passwordHash });
    await endSessions(tx, user);
    await auditSelf(tx, user, 'invitation_accepted');
    return { email: user.email, tokens: await startSession(tx, user) };
  });
  await forgiveGuesses(context, { secret: 'password', target: email, address });
  return tokens;
}
