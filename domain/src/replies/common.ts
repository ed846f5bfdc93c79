import { z } from 'zod';

export const id = z.uuid();
export const moment = z.iso.datetime();
export const text = z.string();
export const facts = z.record(text, z.union([text, z.number(), z.boolean(), z.null()]));

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.strictObject({ items: z.array(item), nextCursor: text.nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const noContentReply = z.null();

export const refusalReply = z.looseObject({
  code: text,
  message: text,
  fields: z.record(text, text).optional(),
});
