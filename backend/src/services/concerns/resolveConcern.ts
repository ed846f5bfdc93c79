import { resolutionInput } from '@haulgate/domain';
import { concernStep, moveConcern } from './concernStep';

export const resolveConcern = concernStep({
  step: 'resolve',
  input: resolutionInput,
  apply: (scene, { resolutionNote }) =>
    moveConcern(scene, 'concern_resolved', {
      state: 'resolved',
      resolvedAt: scene.at,
      resolutionNote,
    }),
});
