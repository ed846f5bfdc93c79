import type { Database } from '../database/connect';
import type { Row } from '../database/tables';

/** A user has one invitation at most, so a new one voids the old. */
export const saveInvitation = (db: Database, invitation: Row<'invitations'>) =>
  db
    .insertInto('invitations')
    .values(invitation)
    .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(invitation))
    .execute();

export const findInvitation = (db: Database, codeHash: Buffer, now: string) =>
  db
    .selectFrom('invitations')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/** Answers whether this call was the one that used the code up. */
export async function spendInvitation(db: Database, orgId: string, codeHash: Buffer) {
  const { numDeletedRows } = await db
    .deleteFrom('invitations')
    .where('orgId', '=', orgId)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export const voidInvitationsToOrBy = (db: Database, orgId: string, userId: string) =>
  db
    .deleteFrom('invitations')
    .where('orgId', '=', orgId)
    .where((where) => where.or({ userId, issuedBy: userId }))
    .execute();
