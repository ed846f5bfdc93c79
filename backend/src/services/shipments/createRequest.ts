import { formatReference, type NewRequest } from '@haulgate/domain';
import { transact, type Caller, type Context } from '../../core/context';
import { newId } from '../../core/keys';
import { lockShared, rosterLock } from '../../database/locks';
import { lockShipmentCounter, setShipmentCounter } from '../../repositories/organizations';
import { findShipment, insertShipment } from '../../repositories/shipments';
import { findLeastBusy } from '../../repositories/users';
import { confirmCaller } from '../auth/identifyCaller';
import { requireRepeat } from '../requireRepeat';
import { admitRequest } from './admitRequest';
import { readShipment } from './readShipments';
import { recordChange } from './writePath';

export const createRequest = (
  context: Context,
  caller: Caller,
  { id = newId(), ...request }: NewRequest,
) =>
  transact(context, async (tx) => {
    const { orgId } = caller;
    await lockShared(tx.db, rosterLock(orgId));
    const number = (await lockShipmentCounter(tx.db, orgId)) + 1;

    const saved = await findShipment(tx.db, orgId, id);
    if (saved) {
      requireRepeat(saved, { ...request, createdBy: caller.id }, 'request');
      return readShipment(tx, caller, id);
    }

    const columns = await admitRequest(tx, caller, request);
    const dispatcher =
      caller.role === 'dispatcher'
        ? await confirmCaller(tx, caller)
        : await findLeastBusy(tx.db, orgId, 'dispatcher');
    const at = tx.now().toISOString();
    await setShipmentCounter(tx.db, orgId, number);
    const shipment = await insertShipment(tx.db, {
      ...columns,
      orgId,
      id,
      number,
      reference: formatReference(number),
      status: 'requested',
      createdBy: caller.id,
      dispatcherId: dispatcher?.id ?? null,
      createdAt: at,
      statusAt: at,
      updatedAt: at,
    });

    const dispatcherName = dispatcher?.name ?? null;
    await recordChange(
      { tx, caller, shipment, at },
      {
        kind: 'requested',
        details: { assigneeName: dispatcherName },
        after: { status: 'requested', ...request, dispatcherName },
      },
    );
    return readShipment(tx, caller, id);
  });
