import type { Context } from '../../core/context';
import { SetupError } from '../../core/settings';
import { auditedTables, type AuditedTable } from '../../database/tables';
import { findFoundingEntries, readChains, type Chain } from '../../repositories/audit';
import { hashEntry, signHead } from './chain';

function chainProblems(key: string, table: AuditedTable, chain: Chain): string[] {
  const { entries, auditSeq, auditHead, subjectExists } = chain;
  const problems: string[] = [];
  const missing = (from: number, to: number) =>
    problems.push(
      from === to ? `entry ${from} was removed` : `entries ${from} to ${to} were removed`,
    );

  let seq = 0;
  let head: Buffer | null = null;
  for (const entry of entries) {
    const hash = Buffer.from(entry.hash, 'hex');
    if (entry.seq > seq + 1) {
      missing(seq + 1, entry.seq - 1);
      problems.push(`entry ${entry.seq} (${entry.id}) follows a gap and cannot be checked`);
    } else if (!hashEntry(key, head, entry).equals(hash)) {
      problems.push(`entry ${entry.seq} (${entry.id}) was edited or inserted`);
    }
    seq = entry.seq;
    head = signHead(key, hash);
  }

  if (!subjectExists) {
    // A deleted record has no row to keep its head, so the entry of its deletion seals the chain.
    if (!entries.at(-1)?.action.endsWith('_deleted'))
      problems.push('the record is gone, and no entry says so');
  } else if (auditSeq > seq) {
    missing(seq + 1, auditSeq);
  } else if (problems.length === 0 && !(head && auditHead?.equals(head))) {
    problems.push(`entry ${seq + 1} was removed, or the signed head was altered`);
  }

  const subject = [table, chain.subjectId, entries[0] && JSON.stringify(entries[0].subjectName)];
  return problems.map((problem) => `${subject.filter(Boolean).join(' ')}: ${problem}`);
}

/** Checks every chain against one consistent view, so it is safe while the server runs. */
export const verifyAudit = ({ db, auditKey }: Context) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const problems: string[] = [];
      let entryCount = 0;
      for (const table of auditedTables) {
        for await (const chain of readChains(tx, table)) {
          entryCount += chain.entries.length;
          problems.push(...chainProblems(auditKey, table, chain));
        }
      }
      return { entryCount, problems };
    });

/** Entries written under a wrong key could never be verified, or removed. */
export async function requireRightAuditKey({ db, auditKey }: Context): Promise<void> {
  const entries = await findFoundingEntries(db);
  if (
    entries.length === 0 ||
    entries.some((entry) => hashEntry(auditKey, null, entry).equals(entry.hash))
  )
    return;
  throw new SetupError("AUDIT_KEY is wrong: this database's audit log was written with another.");
}
