import { z } from 'zod';
import { auditActions, notificationKinds } from '../vocabulary';
import { facts, id, moment, pageOf, text } from './common';

export const auditEntryReply = z.strictObject({
  id,
  orgId: id,
  shipmentId: id.nullable(),
  /** Null when the operator acted from the command line. */
  actorId: id.nullable(),
  actorName: text.nullable(),
  action: z.enum(auditActions),
  subjectName: text,
  before: facts.nullable(),
  after: facts.nullable(),
  at: moment,
});
export type AuditEntry = z.output<typeof auditEntryReply>;

const notification = z.strictObject({
  id,
  userId: id,
  shipmentId: id,
  kind: z.enum(notificationKinds),
  title: text,
  body: text,
  read: z.boolean(),
  createdAt: moment,
});
export type UserNotification = z.output<typeof notification>;

export const notificationPageReply = pageOf(notification).extend({ unreadCount: z.number() });
export type NotificationPage = z.output<typeof notificationPageReply>;

/** The oldest notifications that a device has not confirmed, and how many wait in all. */
export const deliveryReply = z.strictObject({
  items: z.array(notification),
  waiting: z.number(),
});
export type Delivery = z.output<typeof deliveryReply>;
