import { pageQuery } from '@haulgate/domain/queries';
import { transact, type Caller, type Context } from '../../core/context';
import { listNotifications, setRead } from '../../repositories/notifications';
import { lockUser } from '../../repositories/users';
import { auditSelf } from '../audit/recordAudit';

export async function markRead(context: Context, caller: Caller, { ids }: { ids?: string[] }) {
  await transact(context, async (tx) => {
    // A user's row is always locked before their notifications.
    await lockUser(tx.db, caller.orgId, caller.id);
    if ((await setRead(tx.db, caller, ids)) === 0) return;
    await auditSelf(tx, caller, 'notifications_read');
    tx.announce({ type: 'notifications', orgId: caller.orgId, userId: caller.id });
  });
  return listNotifications(context.db, caller, pageQuery.parse({}));
}
