import type { Caller, Context } from '../../core/context';
import type { Row } from '../../database/tables';
import { findHeldConcerns } from '../../repositories/concerns';
import { findOpenShipmentIds } from '../../repositories/shipments';
import { findLeastBusy } from '../../repositories/users';
import { moveConcern, openConcernScene } from '../concerns/concernStep';
import { openScene, recordChange } from '../shipments/writePath';

/** Gives a leaver's open shipments and concerns to the least busy colleague in their old role. */
export async function handOverWork(tx: Context, admin: Caller, leaver: Row<'users'>) {
  const { orgId, role } = leaver;
  if (role !== 'dispatcher' && role !== 'cmu') return;
  const { id: heirId = null, name: heirName = null } =
    (await findLeastBusy(tx.db, orgId, role)) ?? {};

  for (const shipmentId of await findOpenShipmentIds(tx.db, orgId, leaver.id)) {
    await recordChange(await openScene(tx, admin, shipmentId), {
      kind: 'reassigned',
      patch: { dispatcherId: heirId },
      details: { assigneeName: heirName },
      before: { dispatcherName: leaver.name },
      after: { dispatcherName: heirName },
    });
  }

  for (const concern of await findHeldConcerns(tx.db, orgId, leaver.id)) {
    const scene = await openConcernScene(tx, admin, concern.id);
    await recordChange(
      scene,
      await moveConcern(scene, 'concern_reassigned', { assigneeId: heirId }),
    );
  }
}
