// Query strings. Only servers read them, so they stay out of the app's bundle.
import { z } from 'zod';
import { anyText, currency, day, id } from './inputs/fields';
import { auditActions, statuses } from './vocabulary';

const flag = z.stringbool();
const q = anyText('search').default('');

const listOf = <const T extends readonly string[]>(values: T) =>
  z
    .string()
    .transform((text) => [...new Set(text.split(',').map((value) => value.trim()))])
    .pipe(z.array(z.string().pipe(z.enum(values))));

export const pageQuery = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number({ error: 'limit must be a whole number from 1 to 100.' })
    .int()
    .min(1)
    .max(100)
    .default(30),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q });
export type SearchQuery = z.output<typeof searchQuery>;

export const shipmentQuery = searchQuery.extend({
  status: listOf(statuses).optional(),
  mine: flag.default(false),
  concerns: z.enum(['unresolved', 'escalated']).optional(),
});
export type ShipmentQuery = z.output<typeof shipmentQuery>;

export const countsQuery = shipmentQuery.pick({ mine: true });

export const detailsQuery = z.object({
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(id()).max(100, 'Send at most 100 ids.')),
});

export const suggestionQuery = z.object({ kind: z.enum(['place', 'vehicleType']), q });
export type SuggestionQuery = z.output<typeof suggestionQuery>;

export const optionQuery = searchQuery.extend({ vendorId: id().optional() });
export type OptionQuery = z.output<typeof optionQuery>;

export const masterQuery = optionQuery.extend({ active: flag.optional() });
export type MasterQuery = z.output<typeof masterQuery>;

export const placementCheckQuery = z
  .object({ vendorId: id(), vehicleId: id(), driverId: id(), currency })
  .partial();
export type PlacementCheckQuery = z.output<typeof placementCheckQuery>;

const dayOrMoment = (name: string) => {
  const error = `${name} must be a date or an ISO 8601 time.`;
  const moment = z.iso
    .datetime({ offset: true })
    .refine((text) => text >= '1900' && text < '9999', error);
  return z.union([day(error), moment], { error }).optional();
};

export const auditQuery = pageQuery.extend({
  shipmentId: id().optional(),
  actorId: id().optional(),
  action: z.enum(auditActions).optional(),
  from: dayOrMoment('from'),
  to: dayOrMoment('to'),
});
export type AuditQuery = z.output<typeof auditQuery>;
