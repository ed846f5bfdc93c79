import { z } from 'zod';
import { concernCategories, concernStates, severities, statuses } from '../vocabulary';
import { id, moment, text } from './common';

export const concernReply = z.strictObject({
  id,
  shipmentId: id,
  category: z.enum(concernCategories),
  severity: z.enum(severities),
  description: text,
  state: z.enum(concernStates),
  raisedBy: id,
  raisedByName: text,
  raisedAt: moment,
  assigneeId: id.nullable(),
  assigneeName: text.nullable(),
  escalatedAt: moment.nullable(),
  resolvedAt: moment.nullable(),
  resolutionNote: text.nullable(),
});
export type Concern = z.output<typeof concernReply>;

export const concernDetailReply = concernReply.extend({
  shipment: z.strictObject({
    reference: text,
    status: z.enum(statuses),
    createdBy: id,
    version: z.number(),
  }),
  comments: z.array(
    z.strictObject({
      id,
      concernId: id,
      authorId: id,
      authorName: text,
      body: text,
      createdAt: moment,
    }),
  ),
});
export type ConcernDetail = z.output<typeof concernDetailReply>;
