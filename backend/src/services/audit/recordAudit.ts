import type { AuditAction, Facts } from '@haulgate/domain';
import type { Context } from '../../core/context';
import { newId } from '../../core/keys';
import {
  insertAuditEntry,
  lockChainHead,
  saveChainHead,
  type ChainHead,
  type Subject,
} from '../../repositories/audit';
import { hashEntry, signHead } from './chain';

/** Null stands for the operator at the command line. */
export type AuditActor = { id: string; name: string } | null;

interface Happening {
  actor: AuditActor;
  action: AuditAction;
  before?: Facts;
  after?: Facts;
}

type NamedSubject = Subject & { name: string };

/** Appends to a chain whose subject is locked. The caller stores the head that this answers. */
export async function appendEntry(
  { db, auditKey }: Context,
  subject: NamedSubject,
  head: ChainHead,
  { actor, action, before, after, at }: Happening & { at: string },
): Promise<ChainHead> {
  const entry = {
    orgId: subject.orgId,
    id: newId(),
    subjectTable: subject.table,
    subjectId: subject.id,
    subjectName: subject.name,
    seq: head.auditSeq + 1,
    actorId: actor?.id ?? null,
    actorName: actor?.name ?? null,
    action,
    before: before ?? null,
    after: after ?? null,
    at,
  };
  const hash = hashEntry(auditKey, head.auditHead, entry);
  await insertAuditEntry(db, { ...entry, hash });
  return { auditSeq: entry.seq, auditHead: signHead(auditKey, hash) };
}

export async function recordAudit(tx: Context, subject: NamedSubject, happening: Happening) {
  const head = await lockChainHead(tx.db, subject);
  const at = tx.now().toISOString();
  await saveChainHead(tx.db, subject, await appendEntry(tx, subject, head, { ...happening, at }));
}

interface Account {
  orgId: string;
  id: string;
  name: string;
}

export const auditUser = (tx: Context, { orgId, id, name }: Account, happening: Happening) =>
  recordAudit(tx, { table: 'users', orgId, id, name }, happening);

/** For what users do to their own account, such as signing in. */
export const auditSelf = (tx: Context, user: Account, action: AuditAction) =>
  auditUser(tx, user, { actor: user, action });
