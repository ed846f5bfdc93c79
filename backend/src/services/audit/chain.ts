import { createHmac } from 'node:crypto';
import type { Row } from '../../database/tables';

type EntryContent = Omit<Row<'auditEntries'>, 'hash'>;

// This is a stored format: entries written by any release must verify in every later one.

/** Binds an entry's content to everything before it in its subject's chain. */
export function hashEntry(key: string, headBefore: Buffer | null, entry: EntryContent): Buffer {
  const content = [
    headBefore?.toString('hex') ?? null,
    entry.orgId,
    entry.subjectTable,
    entry.subjectId,
    entry.seq,
    entry.id,
    entry.subjectName,
    entry.actorId,
    entry.actorName,
    entry.action,
    entry.before,
    entry.after,
    entry.at,
  ];
  return createHmac('sha256', key).update(JSON.stringify(content)).digest();
}

/** Signed apart from the entry, so that a head cannot be wound back by copying an older hash. */
export const signHead = (key: string, newestHash: Buffer): Buffer =>
  createHmac('sha256', key).update('head').update(newestHash).digest();
