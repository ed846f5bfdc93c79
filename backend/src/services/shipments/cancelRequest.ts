import { cancelInput } from '@haulgate/domain';
import { shipmentStep } from './writePath';

export const cancelRequest = shipmentStep({
  step: 'cancel',
  input: cancelInput,
  apply: (_scene, { reason: note }) => ({ kind: 'cancelled', details: { note }, after: { note } }),
});
