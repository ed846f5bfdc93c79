import type { EventKind, Status } from '@haulgate/domain';
import { Tag, type TagProps } from '../../components/Tag';
import { wordFor } from '../../format/words';

export const eventLooks: Record<EventKind, TagProps> = {
  requested: { label: 'Requested', icon: 'time-outline', tone: 'amber' },
  request_edited: { label: 'Request edited', icon: 'create-outline', tone: 'amber' },
  acknowledged: { label: 'Acknowledged', icon: 'checkmark', tone: 'blue' },
  reassigned: { label: 'Handed over', icon: 'people-outline', tone: 'blue' },
  placed: { label: 'Placement live', icon: 'truck-outline', tone: 'primary' },
  placement_edited: { label: 'Placement changed', icon: 'swap-horizontal', tone: 'primary' },
  received: { label: 'Received', icon: 'enter-outline', tone: 'teal' },
  loaded: { label: 'Loaded', icon: 'cube-outline', tone: 'teal' },
  dispatched: { label: 'Dispatched', icon: 'navigate-outline', tone: 'green' },
  closed: { label: 'Closed', icon: 'archive-outline', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'close-circle-outline', tone: 'neutral' },
  concern_raised: { label: 'Concern raised', icon: 'alert-circle-outline', tone: 'red' },
  concern_commented: { label: 'Comment', icon: 'chatbubble-outline', tone: 'neutral' },
  concern_escalated: { label: 'Concern escalated', icon: 'arrow-up-circle-outline', tone: 'red' },
  concern_resolved: { label: 'Concern resolved', icon: 'checkmark-done', tone: 'green' },
  concern_reopened: { label: 'Concern reopened', icon: 'refresh', tone: 'red' },
  concern_reassigned: { label: 'Concern handed over', icon: 'people-outline', tone: 'neutral' },
};

export function StatusTag({ status }: { status: Status }) {
  return <Tag {...eventLooks[status]} label={wordFor(status)} />;
}
