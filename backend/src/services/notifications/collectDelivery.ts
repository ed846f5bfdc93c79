import type { Caller, Context } from '../../core/context';
import { findDelivery, settleDeliveries } from '../../repositories/notifications';

/** Takes a device's confirmation of `ids`, and answers what is still owed to it. */
export async function collectDelivery(
  { db }: Context,
  caller: Caller,
  { ids = [] }: { ids?: string[] },
) {
  if (ids.length > 0) await settleDeliveries(db, caller, [caller.sessionId], ids);
  return findDelivery(db, caller);
}
