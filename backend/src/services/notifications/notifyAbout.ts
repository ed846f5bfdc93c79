import { brief, laneName, type EventKind, type NotificationKind } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import type { Row } from '../../database/tables';
import { findConcernedIds } from '../../repositories/concerns';
import { insertNotifications } from '../../repositories/notifications';
import { findActiveIds } from '../../repositories/users';

const headlines: Record<EventKind, [NotificationKind, string]> = {
  requested: ['assignment', 'New request'],
  reassigned: ['assignment', 'Handed over'],
  request_edited: ['lifecycle', 'Request edited'],
  acknowledged: ['lifecycle', 'Acknowledged'],
  placed: ['lifecycle', 'Truck placed'],
  placement_edited: ['lifecycle', 'Placement changed'],
  received: ['lifecycle', 'Received'],
  loaded: ['lifecycle', 'Loaded'],
  dispatched: ['lifecycle', 'Dispatched'],
  closed: ['lifecycle', 'Closed'],
  cancelled: ['lifecycle', 'Cancelled'],
  concern_raised: ['concern', 'Concern raised'],
  concern_commented: ['concern', 'New comment'],
  concern_escalated: ['concern', 'Concern escalated'],
  concern_resolved: ['concern', 'Concern resolved'],
  concern_reopened: ['concern', 'Concern reopened'],
  concern_reassigned: ['concern', 'Concern handed over'],
};

interface ShipmentEvent {
  kind: EventKind;
  at: string;
  formerAssigneeId: string | null;
  before: Row<'shipments'>;
  after: Row<'shipments'>;
}

async function recipientsOf(
  { db }: Context,
  kind: NotificationKind,
  { before, after, formerAssigneeId }: ShipmentEvent,
) {
  const { orgId, id, createdBy, dispatcherId } = after;
  switch (kind) {
    case 'assignment':
      return dispatcherId ? [dispatcherId] : findActiveIds(db, orgId, 'admin');
    case 'lifecycle':
      // A dispatcher also hears when a colleague takes their request.
      return [createdBy, dispatcherId, before.dispatcherId];
    case 'concern':
      return [
        createdBy,
        dispatcherId,
        formerAssigneeId,
        ...(await findConcernedIds(db, orgId, id)),
      ];
  }
}

/** Alerts show on a locked screen, so they carry no note, rate or phone number. */
export async function notifyAbout(tx: Context, actor: Caller, event: ShipmentEvent): Promise<void> {
  const { id: shipmentId, orgId, reference, dispatcherId } = event.after;
  const [kind, headline] = headlines[event.kind];
  const isUnassigned = kind === 'assignment' && !dispatcherId;
  const recipientIds = [actor.id, ...(await recipientsOf(tx, kind, event))];
  const userIds = await insertNotifications(tx.db, actor, recipientIds, {
    shipmentId,
    kind,
    title: `${isUnassigned ? 'No dispatcher to take it' : headline}: ${reference}`,
    body: `${laneName(event.after)}, by ${brief(actor.name)}`,
    createdAt: event.at,
  });
  for (const userId of userIds) tx.announce({ type: 'notifications', orgId, userId });
}
