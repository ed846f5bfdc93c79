import type { Status, TimelineEvent } from '@haulgate/domain';
import { Notice } from '../../components/Notice';
import { formatBriefMoment } from '../../format/times';
import { dotted } from '../../format/words';
import { changedFacts } from '../history/describeFacts';
import { eventLooks } from '../history/eventLooks';

/** What happened to a shipment while a form was open on it. */
export function ShipmentNews({ events }: { events: TimelineEvent[] }) {
  return events.map(({ id, kind, actorName, at, details }) => (
    <Notice
      key={id}
      tone="blue"
      text={`${eventLooks[kind].label}, by ${actorName}`}
      detail={dotted(
        formatBriefMoment(at),
        ...changedFacts(details).map(({ label, value }) => `${label}: ${value}`),
      )}
    />
  ));
}

export function Overtaken({ status }: { status: Status }) {
  return <Notice tone="amber" text={`This shipment is now ${status}, so this cannot be saved.`} />;
}
