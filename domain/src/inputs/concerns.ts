import { z } from 'zod';
import { concernCategories, severities } from '../vocabulary';
import { id, paragraph, versioned } from './fields';

export const concernFields = z.object({
  category: z.enum(concernCategories, { error: 'Choose a category.' }),
  severity: z.enum(severities, { error: 'Choose a severity.' }),
  description: paragraph('description'),
});
export type ConcernFields = z.output<typeof concernFields>;

export const newConcernInput = concernFields.extend({ ...versioned.shape, id: id().optional() });
export const commentInput = z.object({ id: id().optional(), body: paragraph('comment') });
export const resolutionInput = versioned.extend({ resolutionNote: paragraph('resolution note') });
