import { isReopenable, Refusal, versioned } from '@haulgate/domain';
import { findActiveIds, findLeastBusy } from '../../repositories/users';
import { concernStep, moveConcern } from './concernStep';

export const reopenConcern = concernStep({
  step: 'reopen',
  input: versioned,
  async apply(scene) {
    const { tx, shipment, concern, at } = scene;
    if (!isReopenable(concern.resolvedAt, new Date(at))) {
      throw new Refusal(
        'reopen_expired',
        'A concern can be reopened only within 7 days of its resolution.',
      );
    }
    // A closed shipment is never handed over, so its dispatcher may have left.
    const dispatcherIds = await findActiveIds(tx.db, shipment.orgId, 'dispatcher');
    const assigneeId =
      dispatcherIds.find((id) => id === shipment.dispatcherId) ??
      (await findLeastBusy(tx.db, shipment.orgId, 'dispatcher'))?.id ??
      null;
    return moveConcern(scene, 'concern_reopened', {
      state: 'open',
      assigneeId,
      escalatedAt: null,
      resolvedAt: null,
      resolutionNote: null,
    });
  },
});
