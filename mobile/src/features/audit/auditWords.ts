import { brief, eventKinds, isOneOf, type AuditAction, type AuditEntry } from '@haulgate/domain';
import type { TagProps } from '../../components/Tag';
import { wordFor } from '../../format/words';
import { eventLooks } from '../history/eventLooks';

/** What the actor did. A # stands for the subject's name. */
const deeds: Record<AuditAction, string> = {
  requested: 'raised #',
  request_edited: 'edited the request #',
  acknowledged: 'acknowledged #',
  reassigned: 'handed over #',
  placed: 'placed a truck on #',
  placement_edited: 'changed the placement of #',
  received: 'marked # received',
  loaded: 'marked # loaded',
  dispatched: 'marked # dispatched',
  closed: 'closed #',
  cancelled: 'cancelled #',
  concern_raised: 'raised a concern on #',
  concern_commented: 'commented on a concern on #',
  concern_escalated: 'escalated a concern on #',
  concern_resolved: 'resolved a concern on #',
  concern_reopened: 'reopened a concern on #',
  concern_reassigned: 'handed over a concern on #',
  vendor_added: 'added the vendor #',
  vendor_changed: 'changed the vendor #',
  vendor_deleted: 'deleted the vendor #',
  vehicle_added: 'added the vehicle #',
  vehicle_changed: 'changed the vehicle #',
  vehicle_deleted: 'deleted the vehicle #',
  driver_added: 'added the driver #',
  driver_changed: 'changed the driver #',
  driver_deleted: 'deleted the driver #',
  organization_created: 'created the organization #',
  user_added: 'added the user #',
  user_changed: 'changed the account of #',
  invitation_issued: 'issued an invitation to #',
  invitation_accepted: 'accepted an invitation and signed in',
  password_changed: 'changed their password',
  signed_in: 'signed in',
  signed_out: 'signed out',
  sign_in_revoked: 'was signed out because an old token was used again',
  device_registered: 'turned on alerts for a device',
  notifications_read: 'marked notifications as read',
};

export const sentenceFor = ({ actorName, action, subjectName }: AuditEntry) =>
  `${brief(actorName ?? 'The operator')} ${deeds[action].split('#').join(brief(subjectName))}`;

export function lookOf(action: AuditAction): TagProps {
  if (isOneOf(eventKinds, action)) return eventLooks[action];
  const isMaster = /^(vendor|vehicle|driver)_/.test(action);
  return {
    label: wordFor(action),
    icon: isMaster ? 'albums-outline' : 'key-outline',
    tone: isMaster ? 'primary' : 'neutral',
  };
}
