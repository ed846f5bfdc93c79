import { readReferenceSearch } from '@haulgate/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connect';
import { arrayOf, type Condition } from '../database/fragments';
import { limitTo } from '../database/paging';
import { planEachTime } from '../database/pool';
import { matchingTerms } from './terms';

/** A search that matches more places and plates than this is sure to fill a page from recent rows. */
const broadSearchTerms = 100;

const termColumns = [
  ['place', 's.origin_term'],
  ['place', 's.destination_term'],
  ['plate', 's.plate_term'],
] as const;

function referenceMatches(orgId: string, search: string): Condition[] {
  const { digits, runs } = readReferenceSearch(search);
  if (!digits) return runs.map(([first, last]) => sql`s.number between ${first} and ${last}`);

  const holdsDigits = sql`substr(reference, 4) like ${`%${digits}%`} ${sql.raw(planEachTime)}`;
  // One or two digits turn up within a few hundred rows. More are rare, and need the trigram index.
  if (digits.length < 3) return [holdsDigits];
  return [
    sql`s.number = any(array(select number from shipments where org_id = ${orgId} and ${holdsDigits}))`,
  ];
}

/**
 * Queries whose union is one page of a search. The text is first looked up among the few places
 * and plates; each of those then reads its own newest shipments, however old or many they are.
 */
export async function searchBranches(
  db: Database,
  orgId: string,
  search: string,
  branch: (match: Condition) => RawBuilder<unknown>,
): Promise<RawBuilder<unknown>[]> {
  const matching = matchingTerms(orgId, search);
  const { rows: terms } = await sql<{
    id: string;
    kind: string;
  }>`${matching} ${limitTo(broadSearchTerms + 1)}`.execute(db);
  const branches = referenceMatches(orgId, search).map(branch);

  if (terms.length > broadSearchTerms) {
    const matches = termColumns.map(
      ([kind, column]) =>
        sql`${sql.raw(column)} in (select id from (${matching}) t where kind = ${kind})`,
    );
    return [...branches, branch(sql`(${sql.join(matches, sql` or `)})`)];
  }

  for (const [kind, column] of termColumns) {
    const ids = terms.filter((term) => term.kind === kind).map((term) => term.id);
    if (ids.length === 0) continue;
    const newestOfTerm = branch(sql`${sql.raw(column)} = term`);
    branches.push(
      sql`(select s.* from unnest(${arrayOf('uuid', ids)}) term, lateral ${newestOfTerm} s)`,
    );
  }
  return branches;
}
