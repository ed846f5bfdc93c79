import {
  found,
  parseInput,
  requireConcernStep,
  type ConcernDetail,
  type ConcernStep,
  type EventKind,
} from '@haulgate/domain';
import type { z } from 'zod';
import { transact, type Caller, type Context } from '../../core/context';
import { lockShared, rosterLock } from '../../database/locks';
import type { Row } from '../../database/tables';
import { findConcern, updateConcern } from '../../repositories/concerns';
import {
  openScene,
  recordChange,
  seenVersion,
  type Change,
  type Scene,
  type UseCase,
} from '../shipments/writePath';

export interface ConcernScene extends Scene {
  concern: ConcernDetail;
}

export const readConcern = async ({ db }: Context, { orgId }: Caller, id: string) =>
  found(await findConcern(db, orgId, id), 'concern');

export async function openConcernScene(
  tx: Context,
  caller: Caller,
  id: string,
): Promise<ConcernScene> {
  const { shipmentId } = await readConcern(tx, caller, id);
  const scene = await openScene(tx, caller, shipmentId);
  // Read again: it may have moved while we waited for the shipment's lock.
  return { ...scene, concern: await readConcern(tx, caller, id) };
}

/** Makes a use case that changes a concern through its shipment's write path. */
export function concernStep<Input extends z.ZodType>(definition: {
  step: ConcernStep;
  input: Input;
  apply: (scene: ConcernScene, input: z.output<Input>) => Promise<Change | null>;
}): UseCase<ConcernDetail> {
  const { step, input, apply } = definition;
  return {
    input,
    run: (context, caller, concernId, body) =>
      transact(context, async (tx) => {
        await lockShared(tx.db, rosterLock(caller.orgId));
        const scene = await openConcernScene(tx, caller, concernId);
        const version = step === 'comment' ? undefined : seenVersion(body);
        requireConcernStep(step, caller, scene.shipment, scene.concern, version);
        const change = await apply(scene, parseInput(input, body));
        if (change) await recordChange(scene, change);
        return readConcern(tx, caller, concernId);
      }),
  };
}

/** Updates the concern, and answers the change that this is to its shipment. */
export async function moveConcern(
  { tx, caller, shipment, concern }: ConcernScene,
  kind: EventKind,
  patch: Partial<Row<'concerns'>>,
): Promise<Change> {
  await updateConcern(tx.db, caller.orgId, concern.id, patch);
  const moved = await readConcern(tx, caller, concern.id);
  const factsOf = ({ category, state, assigneeName, resolutionNote }: ConcernDetail) => ({
    category,
    state,
    assigneeName,
    resolutionNote,
  });
  const openCount = ({ state }: ConcernDetail) => (state === 'resolved' ? 0 : 1);
  return {
    kind,
    concernId: concern.id,
    formerAssigneeId: concern.assigneeId,
    patch: { openConcernCount: shipment.openConcernCount + openCount(moved) - openCount(concern) },
    details:
      moved.state === 'resolved'
        ? { note: moved.resolutionNote }
        : { assigneeName: moved.assigneeName },
    before: factsOf(concern),
    after: factsOf(moved),
  };
}
