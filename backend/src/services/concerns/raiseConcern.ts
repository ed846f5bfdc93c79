import {
  newConcernInput,
  parseInput,
  pick,
  requireStep,
  type ConcernDetail,
} from '@haulgate/domain';
import { transact } from '../../core/context';
import { newId } from '../../core/keys';
import { idLock, lockAlone, lockShared, rosterLock } from '../../database/locks';
import { findConcern, insertConcern } from '../../repositories/concerns';
import { requireRepeat } from '../requireRepeat';
import { openScene, recordChange, seenVersion, type UseCase } from '../shipments/writePath';
import { readConcern } from './concernStep';

const contentFields = ['category', 'severity', 'description'] as const;

export const raiseConcern: UseCase<ConcernDetail> = {
  input: newConcernInput,
  run: (context, caller, shipmentId, body) =>
    transact(context, async (tx) => {
      const { orgId } = caller;
      await lockShared(tx.db, rosterLock(orgId));
      const scene = await openScene(tx, caller, shipmentId);
      const { shipment, at } = scene;
      const origin = { shipmentId, raisedBy: caller.id };

      // A retry carries the version that its own first try advanced, so it is known before that check.
      const sent = newConcernInput.safeParse(body).data;
      if (sent?.id) await lockAlone(tx.db, idLock(sent.id));
      const saved = sent?.id ? await findConcern(tx.db, orgId, sent.id) : undefined;
      if (sent && saved) {
        requireRepeat(saved, { ...origin, ...pick(sent, contentFields) }, 'concern');
        return saved;
      }

      requireStep('raiseConcern', caller, shipment, seenVersion(body));
      const { id = newId(), ...input } = parseInput(newConcernInput, body);
      const content = pick(input, contentFields);
      const assigneeId = shipment.dispatcherId;
      await insertConcern(tx.db, {
        ...origin,
        ...content,
        orgId,
        id,
        assigneeId,
        state: 'open',
        raisedAt: at,
      });
      await recordChange(scene, {
        kind: 'concern_raised',
        concernId: id,
        patch: { openConcernCount: shipment.openConcernCount + 1 },
        details: { note: content.description },
        after: content,
      });
      return readConcern(tx, caller, id);
    }),
};
