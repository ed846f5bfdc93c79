import { transact, type Caller, type Context } from '../../core/context';
import { findSessions, updateSessions } from '../../repositories/sessions';
import { lockUser } from '../../repositories/users';
import { auditSelf } from '../audit/recordAudit';
import { confirmCaller } from '../auth/identifyCaller';

/** A registration belongs to the sign-in, and ends with it. */
export const registerDevice = (context: Context, caller: Caller, { token }: { token: string }) =>
  transact(context, async (tx) => {
    // The app registers at sign-in and when its socket connects, which can be the same instant.
    await lockUser(tx.db, caller.orgId, caller.id);
    const sessions = await findSessions(tx.db, caller.orgId, caller.id);
    if (sessions.some(({ id, pushToken }) => id === caller.sessionId && pushToken === token))
      return;
    await auditSelf(tx, caller, 'device_registered');
    await confirmCaller(tx, caller);
    await updateSessions(tx.db, caller.orgId, [caller.sessionId], { pushToken: token });
  });
