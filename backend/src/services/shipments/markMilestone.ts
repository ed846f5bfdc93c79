import { milestoneInput, type Milestone } from '@haulgate/domain';
import { shipmentStep } from './writePath';

export const markMilestone = (milestone: Milestone) =>
  shipmentStep({
    step: milestone,
    input: milestoneInput,
    apply({ shipment, at }, { note }) {
      // The truck can still be swapped after Received, so each milestone names its own plate.
      const facts = { note, registrationNo: shipment.registrationNo };
      return { kind: milestone, patch: { [`${milestone}At`]: at }, details: facts, after: facts };
    },
  });
