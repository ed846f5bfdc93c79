import { sql, type RawBuilder } from 'kysely';
import type { Database } from './connect';

/**
 * SQL for a reply object: `fields` are columns of `alias`, and `computed` maps further fields to
 * expressions. PostgreSQL builds replies so that a screen's data takes one round trip.
 */
export function jsonObject<Reply>(
  alias: string,
  fields: readonly (keyof Reply & string)[],
  computed: { [Field in keyof Reply]?: string } = {},
): string {
  const columns = fields.map((field) => {
    const column = `${alias}.${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`;
    return [field, /[._]at$/.test(column) ? `iso(${column})` : column];
  });
  const selected = [...columns, ...Object.entries<string | undefined>(computed)].map(
    ([field, expression]) => `${expression} as "${field}"`,
  );
  return `(select to_json(reply) from (select ${selected.join(', ')}) reply)`;
}

export const jsonArray = (item: string, source: string) =>
  `array_to_json(array(select ${item} from ${source}))`;

/** For the vocabulary's own words, never for input: a partial index needs to see the literal. */
export const literals = (words: readonly string[]) => words.map((word) => `'${word}'`).join(', ');

export type Condition = RawBuilder<unknown>;

export const allOf = (...conditions: (Condition | false | '' | null | undefined)[]): Condition =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

/** The primary key of a row that an organization owns. */
export const hasKey = (orgId: string, id: string) => sql<boolean>`org_id = ${orgId} and id = ${id}`;

/** An array whose length the planner cannot see. If it could, it would plan each call anew. */
export const arrayOf = (type: 'uuid' | 'bytea', values: readonly unknown[]) =>
  sql`(select ${values}::${sql.raw(type)}[])::${sql.raw(type)}[]`;

/** A condition that `column` holds one of `texts`, in which `%`, `_` and `\` are plain text. */
export function containsAny(column: string, texts: string[]): Condition {
  const patterns = texts.map((text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`${sql.raw(column)} like any(${patterns})`;
}

/** Runs a query whose one column is called `item`. */
export async function selectItems<Item>(db: Database, query: RawBuilder<unknown>): Promise<Item[]> {
  const { rows } = await query.$castTo<{ item: Item }>().execute(db);
  return rows.map((row) => row.item);
}

export const selectItem = async <Item>(db: Database, query: RawBuilder<unknown>) =>
  (await selectItems<Item>(db, query)).at(0);
