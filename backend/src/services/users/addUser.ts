import { Refusal, type NewUser } from '@haulgate/domain';
import type { Context } from '../../core/context';
import { newId } from '../../core/keys';
import { emailLock, lockAlone } from '../../database/locks';
import { findAccountsByEmail, findUserRow, insertUser } from '../../repositories/users';
import { auditUser, type AuditActor } from '../audit/recordAudit';
import { requireRepeat } from '../requireRepeat';

/** Refuses an email that a colleague has, or that is active in another organization. */
export async function claimEmail(
  { db }: Context,
  { orgId, id, email }: { orgId: string; id: string; email: string },
) {
  await lockAlone(db, emailLock(email));
  const accounts = await findAccountsByEmail(db, email);
  const colleague = accounts.find((account) => account.orgId === orgId && account.id !== id);
  if (!colleague && !accounts.some((account) => account.orgId !== orgId && account.active)) return;

  const message =
    colleague?.active === false
      ? `${colleague.name} has this email. Reactivate that account instead.`
      : 'An active account already uses this email.';
  throw new Refusal('duplicate', message, {
    fields: { email: message },
    existingId: colleague?.id,
  });
}

export async function addUser(
  tx: Context,
  actor: AuditActor,
  orgId: string,
  { id = newId(), ...fields }: NewUser,
) {
  const saved = await findUserRow(tx.db, orgId, id);
  if (saved) {
    requireRepeat(saved, fields, 'user');
    return saved;
  }
  await claimEmail(tx, { orgId, id, email: fields.email });
  const createdAt = tx.now().toISOString();
  const user = await insertUser(tx.db, { ...fields, orgId, id, active: true, createdAt });
  await auditUser(tx, user, { actor, action: 'user_added', after: fields });
  return user;
}
