import {
  found,
  parseInput,
  requireStep,
  takesSnapshot,
  versioned,
  type EventDetails,
  type EventKind,
  type Facts,
  type ShipmentDetail,
  type ShipmentStep,
} from '@haulgate/domain';
import type { z } from 'zod';
import { transact, type Caller, type Context } from '../../core/context';
import type { JsonText } from '../../core/jsonText';
import { newId } from '../../core/keys';
import { lockShared, rosterLock } from '../../database/locks';
import type { Row } from '../../database/tables';
import { insertSnapshot, insertTimelineEvent } from '../../repositories/history';
import { lockShipment, updateShipment } from '../../repositories/shipments';
import { appendEntry } from '../audit/recordAudit';
import { notifyAbout } from '../notifications/notifyAbout';
import { readShipment } from './readShipments';

/** A locked shipment, who is changing it, and the server's time. */
export interface Scene {
  tx: Context;
  caller: Caller;
  shipment: Row<'shipments'>;
  at: string;
}

/** What a use case did. The write path turns it into all that must be written with it. */
export interface Change {
  kind: EventKind;
  patch?: Partial<Row<'shipments'>>;
  concernId?: string;
  /** Whoever held the concern until now also hears of the change. */
  formerAssigneeId?: string | null;
  /** For the timeline. */
  details?: EventDetails;
  /** For the audit entry. A change of status is added to them. */
  before?: Facts;
  after?: Facts;
}

export async function openScene(tx: Context, caller: Caller, shipmentId: string): Promise<Scene> {
  const shipment = found(await lockShipment(tx.db, caller.orgId, shipmentId), 'shipment');
  // Read after the lock, and never before the last change, so that no timeline runs backwards.
  const at = new Date(Math.max(tx.now().getTime(), Date.parse(shipment.updatedAt))).toISOString();
  return { tx, caller, shipment, at };
}

/** The only writer of a shipment: version, audit entry, snapshot, timeline and notifications. */
export async function recordChange(scene: Scene, change: Change): Promise<void> {
  const { tx, caller, shipment, at } = scene;
  const { orgId, id: shipmentId } = shipment;
  const { kind, patch = {}, details = {}, concernId = null, formerAssigneeId = null } = change;
  const status = patch.status ?? shipment.status;
  const hasMoved = status !== shipment.status;
  const version = shipment.version + (kind === 'concern_commented' ? 0 : 1);

  const subject = { table: 'shipments', orgId, id: shipmentId, name: shipment.reference } as const;
  const head = await appendEntry(tx, subject, shipment, {
    actor: caller,
    action: kind,
    before: hasMoved ? { status: shipment.status, ...change.before } : change.before,
    after: hasMoved ? { status, ...change.after } : change.after,
    at,
  });
  const statusAt = hasMoved ? at : shipment.statusAt;
  await updateShipment(tx.db, shipment, {
    ...patch,
    ...head,
    version,
    statusAt,
    updatedAt: at,
  });

  const position = { orgId, shipmentId, seq: head.auditSeq };
  const snapshotId = takesSnapshot(kind) ? newId() : null;
  if (snapshotId)
    await insertSnapshot(tx.db, { ...position, id: snapshotId, trigger: kind, createdAt: at });
  const actor = { actorId: caller.id, actorName: caller.name };
  await insertTimelineEvent(tx.db, {
    ...position,
    ...actor,
    id: newId(),
    kind,
    at,
    snapshotId,
    concernId,
    details,
  });
  await notifyAbout(tx, caller, {
    kind,
    at,
    formerAssigneeId,
    before: shipment,
    after: { ...shipment, ...patch },
  });
  tx.announce({ type: 'shipment', orgId, shipmentId, version });
}

/** The body is parsed last, since a stale version or a wrong status outranks a wrong field. */
export const seenVersion = (body: unknown) => versioned.safeParse(body).data?.version;

export interface UseCase<Reply> {
  input: z.ZodType;
  run: (context: Context, caller: Caller, id: string, body: unknown) => Promise<Reply>;
}

interface StepDefinition<Input extends z.ZodType> {
  step: ShipmentStep;
  input: Input;
  /** Set when the step gives someone work, so that it cannot cross with their deactivation. */
  assigns?: boolean;
  /** Answers null when nothing changed. */
  apply: (scene: Scene, input: z.output<Input>) => Change | null | Promise<Change | null>;
}

/** Makes a use case that locks the shipment and checks role, version and transition before it runs. */
export function shipmentStep<Input extends z.ZodType>(
  definition: StepDefinition<Input>,
): UseCase<JsonText<ShipmentDetail>> {
  const { step, input, assigns, apply } = definition;
  return {
    input,
    run: (context, caller, shipmentId, body) =>
      transact(context, async (tx) => {
        if (assigns) await lockShared(tx.db, rosterLock(caller.orgId));
        const scene = await openScene(tx, caller, shipmentId);
        const status = requireStep(step, caller, scene.shipment, seenVersion(body));
        const change = await apply(scene, parseInput(input, body));
        if (change) await recordChange(scene, { ...change, patch: { ...change.patch, status } });
        return readShipment(tx, caller, shipmentId);
      }),
  };
}
