import { randomInt } from 'node:crypto';
import { invalid, invitationKey, type InvitedUser, type User } from '@haulgate/domain';
import { dayMs, fromNow, transact, type Context } from '../../core/context';
import { hashSecret } from '../../core/keys';
import type { Row } from '../../database/tables';
import { saveInvitation } from '../../repositories/invitations';
import { auditUser, type AuditActor } from '../audit/recordAudit';
import { readUser } from './readUsers';

// Crockford's base 32, which can be read out over a phone. Sixteen characters hold 80 bits.
const alphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const fourOf = (make: () => string) => Array.from({ length: 4 }, make);
const newCode = () => fourOf(() => fourOf(() => alphabet.charAt(randomInt(32))).join('')).join('-');

async function mailInvitation(
  { mailer }: Context,
  user: User,
  code: string,
  url: string,
): Promise<InvitedUser['mail']> {
  if (!mailer) return 'not_configured';
  const text = [
    `Hello ${user.name},`,
    `Open this link to set your Haulgate password and sign in:\n${url}`,
    `Or enter this invitation code in the app: ${code}`,
    'It works once, within 7 days, and replaces any earlier one.',
  ].join('\n\n');
  const to = { name: user.name, address: user.email };
  return (await mailer({ to, subject: 'Your Haulgate invitation', text })) ? 'sent' : 'failed';
}

/** Invites the user that `findInvitee` finds or makes in the same transaction. Mail follows the commit. */
export async function sendInvitation(
  context: Context,
  actor: AuditActor,
  findInvitee: (tx: Context) => Promise<Row<'users'>>,
): Promise<InvitedUser> {
  const inviteCode = newCode();
  const user = await transact(context, async (tx) => {
    const invitee = await findInvitee(tx);
    // This locks the user, so the flag read next holds until the commit.
    await auditUser(tx, invitee, { actor, action: 'invitation_issued' });
    const current = await readUser(tx, invitee, invitee.id);
    if (!current.active)
      throw invalid({ active: `Reactivate ${current.name} before inviting them.` });
    await saveInvitation(tx.db, {
      orgId: invitee.orgId,
      userId: invitee.id,
      codeHash: hashSecret(invitationKey(inviteCode)),
      issuedBy: actor?.id ?? null,
      expiresAt: fromNow(tx, 7 * dayMs),
    });
    return current;
  });

  // After the #, the code never reaches a server's or a proxy's log.
  const inviteUrl = `${context.publicUrl}/invite#${inviteCode}`;
  return {
    ...user,
    inviteCode,
    inviteUrl,
    mail: await mailInvitation(context, user, inviteCode, inviteUrl),
  };
}
