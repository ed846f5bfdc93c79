import { requireNoOpenConcerns, versioned } from '@haulgate/domain';
import { shipmentStep } from './writePath';

export const closeShipment = shipmentStep({
  step: 'close',
  input: versioned,
  apply({ shipment, at }) {
    requireNoOpenConcerns(shipment);
    return { kind: 'closed', patch: { closedAt: at } };
  },
});
