import { invalid, type Page } from '@haulgate/domain';
import type { PageQuery } from '@haulgate/domain/queries';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { JsonText } from '../core/jsonText';
import type { Database } from './connect';
import type { Condition } from './fragments';

const afterYearZero = (text: string) => !text.startsWith('0000');

export const keyTypes = {
  id: z.uuid(),
  number: z.int32(),
  day: z.iso.date().refine(afterYearZero),
  moment: z.iso
    .datetime({ offset: true })
    .regex(/[+-](0\d|1[0-4]):\d\d$/)
    .max(29)
    .refine(afterYearZero),
  text: z.string().regex(/^[^\0\p{Cs}]*$/u),
};

/** The order of a list: its key columns with their types. A cursor is the key of a page's last row. */
export interface Ordering {
  keys: Record<string, z.ZodType>;
  descending?: boolean;
}

const encodeCursor = (key: unknown[]) => Buffer.from(JSON.stringify(key)).toString('base64url');

export function decodeCursor(cursor: string, types: z.ZodType[]): unknown[] {
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    const key = z.array(z.unknown()).length(types.length).parse(JSON.parse(text));
    return types.map((type, index) => type.parse(key[index]));
  } catch {
    throw invalid({
      cursor: 'This cursor is not from this list. Start again from its first page.',
    });
  }
}

const keyColumns = ({ keys }: Ordering) => sql.raw(Object.keys(keys).join(', '));

export const orderBy = ({ keys, descending }: Ordering) =>
  sql.raw(
    `order by ${Object.keys(keys)
      .map((key) => (descending ? `${key} desc` : key))
      .join(', ')}`,
  );

export const afterKey = (ordering: Ordering, key: unknown[] | undefined): Condition =>
  key
    ? sql`(${keyColumns(ordering)}) ${sql.raw(ordering.descending ? '<' : '>')} (${sql.join(key)})`
    : sql`true`;

/** Ends a WHERE clause: the rows of one page, and one more to tell whether another follows. */
export function pageWindow(ordering: Ordering, { cursor, limit }: PageQuery): RawBuilder<unknown> {
  const key = cursor ? decodeCursor(cursor, Object.values(ordering.keys)) : undefined;
  return sql`and ${afterKey(ordering, key)} ${orderBy(ordering)} ${limitTo(limit + 1)}`;
}

/** With a parameter for a limit, PostgreSQL expects a tenth of the table and plans every call anew. */
export const limitTo = (count: number) => sql`limit ${sql.lit(count)}`;

export interface Keyed<Item> {
  item: Item;
  key: unknown[];
}

export async function selectKeyed<Item>(
  db: Database,
  item: RawBuilder<unknown>,
  ordering: Ordering,
  source: RawBuilder<unknown>,
): Promise<Keyed<Item>[]> {
  const { rows } = await sql<Keyed<Item>>`
    select ${item} as item, json_build_array(${keyColumns(ordering)}) as key from ${source}
  `.execute(db);
  return rows;
}

export function toPage<Item>(rows: Keyed<Item>[], limit: number): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => row.item),
    nextCursor: last ? encodeCursor(last.key) : null,
  };
}

/** One page of `item` from `source`, which is a table and a WHERE clause. */
export async function selectPage<Item>(
  db: Database,
  list: { item: string; source: RawBuilder<unknown>; ordering: Ordering },
  query: PageQuery,
): Promise<Page<Item>> {
  const source = sql`${list.source} ${pageWindow(list.ordering, query)}`;
  return toPage(
    await selectKeyed<Item>(db, sql.raw(list.item), list.ordering, source),
    query.limit,
  );
}

/** One page from rows that may repeat, kept as text: for the one list that every screen reads. */
export async function mergePage<Item>(
  db: Database,
  item: string,
  source: RawBuilder<unknown>,
  ordering: Ordering,
  limit: number,
): Promise<JsonText<Page<Item>>> {
  const [keys, size] = [keyColumns(ordering), sql.lit(limit)];
  const { rows } = await sql<{ items: string; last: unknown[] | null }>`
    select array_to_string((array_agg(item))[1 : ${size}], ',') as items,
      case when count(*) > ${size} then (array_agg(key))[${size}] end as last
    from (
      select distinct on (${keys}) ${sql.raw(item)} as item, json_build_array(${keys}) as key
      from ${source} ${orderBy(ordering)} ${limitTo(limit + 1)}
    ) page`.execute(db);
  const { items, last } = rows[0] ?? {};
  return new JsonText(
    `{"items":[${items ?? ''}],"nextCursor":${JSON.stringify(last ? encodeCursor(last) : null)}}`,
  );
}
