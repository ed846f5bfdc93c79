import {
  changedFields,
  invalid,
  needsEditReason,
  pick,
  placementInput,
  termsOf,
} from '@haulgate/domain';
import { findPlacement } from '../../repositories/placements';
import { shipmentStep } from '../shipments/writePath';
import { settleTerms, storePlacement, warningFacts } from './settleTerms';

export const editPlacement = shipmentStep({
  step: 'editPlacement',
  input: placementInput,
  async apply(scene, input) {
    const { reason } = input;
    const live = await findPlacement(scene.tx.db, scene.shipment);
    const before = termsOf(live);
    const { terms, acceptedWarnings } = await settleTerms(scene, input, before);
    if (changedFields(before, terms).length === 0) return null;
    if (!reason && needsEditReason(scene.shipment.status)) {
      throw invalid({ reason: 'Choose a reason: the truck was already received.' });
    }

    const placement = { ...pick(live, ['id', 'shipmentId', 'liveAt', 'createdBy']), ...terms };
    return {
      kind: 'placement_edited',
      patch: await storePlacement(scene, placement),
      details: { before, after: terms, reason, acceptedWarnings },
      before,
      after: { ...terms, reason, ...warningFacts(acceptedWarnings) },
    };
  },
});
