import type { NewOrganization } from '@haulgate/domain';
import type { Context } from '../../core/context';
import { newId } from '../../core/keys';
import { insertOrganization } from '../../repositories/organizations';
import { recordAudit } from '../audit/recordAudit';
import { addUser } from './addUser';
import { sendInvitation } from './sendInvitation';

/** Answers the first admin, with their invitation. */
export const createOrganization = (
  context: Context,
  { adminName, adminEmail, ...fields }: NewOrganization,
) =>
  sendInvitation(context, null, async (tx) => {
    const createdAt = tx.now().toISOString();
    const { id, name } = await insertOrganization(tx.db, { ...fields, id: newId(), createdAt });
    const subject = { table: 'organizations', orgId: id, id, name } as const;
    await recordAudit(tx, subject, { actor: null, action: 'organization_created', after: fields });
    return addUser(tx, null, id, { name: adminName, email: adminEmail, role: 'admin' });
  });
