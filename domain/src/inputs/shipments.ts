import { z } from 'zod';
import { day, id, kilograms, line, optionalParagraph, versioned } from './fields';

export const requestFields = z.object({
  origin: line('origin'),
  destination: line('destination'),
  material: line('material'),
  weightKg: kilograms('weight'),
  vehicleType: line('vehicle type'),
  requiredDate: day('Choose the required date.'),
  notes: optionalParagraph('notes'),
});
export type RequestFields = z.output<typeof requestFields>;

export const requestFieldNames = requestFields.keyof().options;

export const newRequestInput = requestFields.extend({
  id: id().optional(),
  notes: requestFields.shape.notes.default(null),
});
export type NewRequest = z.output<typeof newRequestInput>;

export const requestEditInput = requestFields.partial().extend(versioned.shape);
export const cancelInput = versioned.extend({ reason: optionalParagraph('reason').default(null) });
export const milestoneInput = versioned.extend({ note: optionalParagraph('note').default(null) });
