import { difference, pick, requestEditInput, requestFieldNames } from '@haulgate/domain';
import { admitRequest } from './admitRequest';
import { shipmentStep } from './writePath';

export const editRequest = shipmentStep({
  step: 'edit',
  input: requestEditInput,
  async apply({ tx, caller, shipment }, edits) {
    const saved = pick(shipment, requestFieldNames);
    const request = pick({ ...saved, ...edits }, requestFieldNames);
    const changes = difference(saved, request);
    if (!changes) return null;
    const patch = await admitRequest(tx, caller, request, saved);
    return { kind: 'request_edited', patch, details: changes, ...changes };
  },
});
