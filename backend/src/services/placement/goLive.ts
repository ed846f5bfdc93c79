import { placementInput } from '@haulgate/domain';
import { newId } from '../../core/keys';
import { shipmentStep } from '../shipments/writePath';
import { settleTerms, storePlacement, warningFacts } from './settleTerms';

export const goLive = shipmentStep({
  step: 'place',
  input: placementInput,
  async apply(scene, input) {
    const { caller, shipment, at } = scene;
    const { terms, acceptedWarnings } = await settleTerms(scene, input, null);
    const placement = {
      ...terms,
      id: newId(),
      shipmentId: shipment.id,
      liveAt: at,
      createdBy: caller.id,
    };
    return {
      kind: 'placed',
      patch: await storePlacement(scene, placement),
      details: { registrationNo: terms.registrationNo, acceptedWarnings },
      after: { ...terms, ...warningFacts(acceptedWarnings) },
    };
  },
});
