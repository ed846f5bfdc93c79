import { z } from 'zod';
import { editReasons, eventKinds, openStatuses, statuses } from '../vocabulary';
import { facts, id, moment, text } from './common';
import { concernReply } from './concerns';
import { placementReply, warningReply } from './placement';

export const shipmentReply = z.strictObject({
  id,
  orgId: id,
  reference: text,
  status: z.enum(statuses),
  origin: text,
  destination: text,
  material: text,
  weightKg: z.number(),
  vehicleType: text,
  requiredDate: z.iso.date(),
  notes: text.nullable(),
  createdBy: id,
  dispatcherId: id.nullable(),
  /** The plate of the placed truck. */
  registrationNo: text.nullable(),
  createdAt: moment,
  acknowledgedAt: moment.nullable(),
  receivedAt: moment.nullable(),
  loadedAt: moment.nullable(),
  dispatchedAt: moment.nullable(),
  closedAt: moment.nullable(),
  openConcernCount: z.number(),
  version: z.number(),
});
export type Shipment = z.output<typeof shipmentReply>;

const eventDetails = z
  .strictObject({
    note: text.nullable(),
    registrationNo: text.nullable(),
    assigneeName: text.nullable(),
    reason: z.enum(editReasons).nullable(),
    acceptedWarnings: z.array(warningReply),
    before: facts,
    after: facts,
  })
  .partial();
export type EventDetails = z.output<typeof eventDetails>;

const timelineEvent = z.strictObject({
  id,
  kind: z.enum(eventKinds),
  at: moment,
  actorId: id,
  actorName: text,
  snapshotId: id.nullable(),
  concernId: id.nullable(),
  details: eventDetails,
});
export type TimelineEvent = z.output<typeof timelineEvent>;

const snapshotHeading = z.strictObject({
  id,
  shipmentId: id,
  trigger: z.enum(eventKinds),
  createdAt: moment,
});

export const shipmentDetailReply = shipmentReply.extend({
  createdByName: text,
  dispatcherName: text.nullable(),
  placement: placementReply.nullable(),
  concerns: z.array(concernReply),
  snapshots: z.array(snapshotHeading),
  timeline: z.array(timelineEvent),
});
export type ShipmentDetail = z.output<typeof shipmentDetailReply>;

const snapshotData = z.strictObject({ shipment: shipmentReply, placement: placementReply });
export type SnapshotData = z.output<typeof snapshotData>;

export const snapshotReply = snapshotHeading.extend({
  data: snapshotData,
  previousData: snapshotData.nullable(),
});
export type Snapshot = z.output<typeof snapshotReply>;

export const statusCountsReply = z.record(z.enum(openStatuses), z.number());
export type StatusCounts = z.output<typeof statusCountsReply>;
