import { versioned } from '@haulgate/domain';
import { confirmCaller } from '../auth/identifyCaller';
import { shipmentStep } from './writePath';

export const acknowledgeRequest = shipmentStep({
  step: 'acknowledge',
  input: versioned,
  assigns: true,
  async apply({ tx, caller, at }) {
    await confirmCaller(tx, caller);
    return {
      kind: 'acknowledged',
      patch: { dispatcherId: caller.id, acknowledgedAt: at },
      after: { dispatcherName: caller.name },
    };
  },
});
