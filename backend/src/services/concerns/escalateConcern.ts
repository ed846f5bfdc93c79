import { Refusal, versioned } from '@haulgate/domain';
import { findLeastBusy } from '../../repositories/users';
import { concernStep, moveConcern } from './concernStep';

export const escalateConcern = concernStep({
  step: 'escalate',
  input: versioned,
  async apply(scene) {
    const assignee = await findLeastBusy(scene.tx.db, scene.caller.orgId, 'cmu');
    if (!assignee) {
      throw new Refusal(
        'no_cmu_user',
        'There is no active CMU user to escalate to. Ask your administrator to add one.',
      );
    }
    return moveConcern(scene, 'concern_escalated', {
      state: 'escalated',
      escalatedAt: scene.at,
      assigneeId: assignee.id,
    });
  },
});
