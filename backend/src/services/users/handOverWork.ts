import { isOneOf, openStatuses, type Role } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import { findHeldConcerns } from '../../repositories/concerns';
import { findOpenShipmentIds } from '../../repositories/shipments';
import { findLeastBusy } from '../../repositories/users';
import { moveConcern, openConcernScene } from '../concerns/concernStep';
import { openScene, recordChange } from '../shipments/writePath';

/**
 * Gives a role's open shipments and concerns to the least busy colleague in it: those of a leaver
 * or, with no leaver, those that waited because nobody held the role.
 */
export async function handOverWork(
  tx: Context,
  admin: Caller,
  role: Role,
  leaver?: { id: string; name: string },
) {
  if (role !== 'dispatcher' && role !== 'cmu') return;
  const { orgId } = admin;
  const heir = await findLeastBusy(tx.db, orgId, role);
  if (!heir && !leaver) return;
  const { id: leaverId = null, name: leaverName = null } = leaver ?? {};
  const { id: heirId = null, name: heirName = null } = heir ?? {};

  const shipmentIds =
    role === 'dispatcher' ? await findOpenShipmentIds(tx.db, orgId, leaverId) : [];
  for (const shipmentId of shipmentIds) {
    const scene = await openScene(tx, admin, shipmentId);
    // It may have been closed while we waited for its lock.
    if (!isOneOf(openStatuses, scene.shipment.status)) continue;
    await recordChange(scene, {
      kind: 'reassigned',
      patch: { dispatcherId: heirId },
      details: { assigneeName: heirName },
      before: { dispatcherName: leaverName },
      after: { dispatcherName: heirName },
    });
  }

  for (const { id } of await findHeldConcerns(
    tx.db,
    orgId,
    leaverId,
    role === 'cmu' ? 'escalated' : 'open',
  )) {
    const scene = await openConcernScene(tx, admin, id);
    await recordChange(
      scene,
      await moveConcern(scene, 'concern_reassigned', { assigneeId: heirId }),
    );
  }
}
