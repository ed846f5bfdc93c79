export const roles = ['bu', 'dispatcher', 'cmu', 'admin'] as const;
export type Role = (typeof roles)[number];

export const milestones = ['received', 'loaded', 'dispatched'] as const;
export type Milestone = (typeof milestones)[number];

/** While a shipment is in one of these, its truck and driver are taken. */
export const holdingStatuses = ['placed', 'received', 'loaded'] as const;
export const undispatchedStatuses = ['requested', 'acknowledged', ...holdingStatuses] as const;
export const openStatuses = [...undispatchedStatuses, 'dispatched'] as const;
export const statuses = [...openStatuses, 'closed', 'cancelled'] as const;
export type Status = (typeof statuses)[number];

export const rateBases = ['trip', 'ton', 'km'] as const;
export type RateBasis = (typeof rateBases)[number];

export const editReasons = [
  'no_show',
  'breakdown',
  'rejected_at_gate',
  'driver_change',
  'rate_change',
  'correction',
] as const;
export type EditReason = (typeof editReasons)[number];

export const warningCodes = [
  'vehicle_busy',
  'driver_busy',
  'over_capacity',
  'rate_unusual',
] as const;
export type WarningCode = (typeof warningCodes)[number];

export const concernCategories = ['delay', 'damage', 'documentation', 'rate', 'other'] as const;

export const severities = ['low', 'medium', 'high'] as const;

export const concernStates = ['open', 'escalated', 'resolved'] as const;
export type ConcernState = (typeof concernStates)[number];

export const notificationKinds = ['assignment', 'lifecycle', 'concern'] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const masterKinds = ['vendor', 'vehicle', 'driver'] as const;
export type MasterKind = (typeof masterKinds)[number];

/** A change of status is named after the status that it leads to. */
export const eventKinds = [
  ...statuses,
  'request_edited',
  'placement_edited',
  'reassigned',
  'concern_raised',
  'concern_commented',
  'concern_escalated',
  'concern_resolved',
  'concern_reopened',
  'concern_reassigned',
] as const;
export type EventKind = (typeof eventKinds)[number];

export const auditActions = [
  ...eventKinds,
  'vendor_added',
  'vendor_changed',
  'vendor_deleted',
  'vehicle_added',
  'vehicle_changed',
  'vehicle_deleted',
  'driver_added',
  'driver_changed',
  'driver_deleted',
  'organization_created',
  'user_added',
  'user_changed',
  'invitation_issued',
  'invitation_accepted',
  'password_changed',
  'signed_in',
  'signed_out',
  'sign_in_revoked',
  'device_registered',
  'notifications_read',
] as const;
export type AuditAction = (typeof auditActions)[number];

export function isOneOf<T extends string>(values: readonly T[], value: unknown): value is T {
  return values.some((candidate) => candidate === value);
}
