import { transact, type Caller, type Context } from '../../core/context';
import { findSessions, updateSessions } from '../../repositories/sessions';
import { auditSelf } from '../audit/recordAudit';
import { confirmCaller } from '../auth/identifyCaller';

/** A registration belongs to the sign-in, and ends with it. */
export const registerDevice = (context: Context, caller: Caller, { token }: { token: string }) =>
  transact(context, async (tx) => {
    const sessions = await findSessions(tx.db, caller.orgId, caller.id);
    if (sessions.some(({ id, pushToken }) => id === caller.sessionId && pushToken === token))
      return;
    await auditSelf(tx, caller, 'device_registered');
    await confirmCaller(tx, caller);
    await updateSessions(tx.db, caller.orgId, [caller.sessionId], { pushToken: token });
  });
