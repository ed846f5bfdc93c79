import { codeNeedles, plateKey, plateSpellings, searchKey } from '@haulgate/domain';
import type { SuggestionQuery } from '@haulgate/domain/queries';
import { sql } from 'kysely';
import { fingerprint, phraseTerm, searchTextOf } from '../core/keys';
import type { Database } from '../database/connect';
import { allOf, containsAny, selectItems } from '../database/fragments';
import type { TermKind } from '../database/tables';

export const plateTerm = (plate: string) => fingerprint(plateKey(plate));

export async function rememberTerms(db: Database, orgId: string, used: [TermKind, string][]) {
  const terms = used.map(([kind, name]) => ({
    orgId,
    kind,
    name,
    id: kind === 'plate' ? plateTerm(name) : phraseTerm(name),
    searchText: kind === 'plate' ? searchTextOf(...plateSpellings(name)) : searchKey(name),
  }));
  await db
    .insertInto('terms')
    // In one order everywhere, so that two writers cannot deadlock.
    .values(terms.toSorted((a, b) => (a.id + a.kind < b.id + b.kind ? -1 : 1)))
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'kind', 'id']).doUpdateSet({
        uses: sql`terms.uses + 1`,
        name: sql`case terms.name when lower(terms.name) then excluded.name else terms.name end`,
      }),
    )
    .execute();
}

export function suggestTerms(db: Database, orgId: string, { kind, q }: SuggestionQuery) {
  const typed = searchKey(q);
  return selectItems<string>(
    db,
    sql`select name as item from terms
      where org_id = ${orgId} and kind = ${kind} and ${allOf(typed && containsAny('search_text', [typed]))}
      order by starts_with(search_text, ${typed}) desc, uses desc, name limit 8`,
  );
}

/** A query for the places and plates that a search matches. */
export const matchingTerms = (orgId: string, search: string) => sql<{ id: string; kind: TermKind }>`
  select id, kind from terms
  where org_id = ${orgId} and kind = 'place' and ${containsAny('search_text', [searchKey(search)])}
  union all select id, kind from terms
  where org_id = ${orgId} and kind = 'plate' and ${containsAny('search_text', codeNeedles(search))}`;
