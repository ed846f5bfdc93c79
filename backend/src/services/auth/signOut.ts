import { transact, type Context } from '../../core/context';
import { auditSelf } from '../audit/recordAudit';
import { findSignIn } from './findSignIn';
import { endSessions } from './sessions';

export const signOut = (context: Context, refreshToken: string | undefined) =>
  transact(context, async (tx) => {
    const signIn = await findSignIn(tx, refreshToken);
    if (!signIn) return;
    await endSessions(tx, signIn.user, ({ id }) => id === signIn.session.id);
    await auditSelf(tx, signIn.user, 'signed_out');
  });
