import type { Actor } from '@haulgate/domain';
import type { Database } from '../database/connect';
import type { Mailer } from './mailer';

/** What backend processes tell each other, so that each can tell its own sockets. */
export type Announcement = { orgId: string } & (
  | { type: 'shipment'; shipmentId: string; version: number }
  | { type: 'notifications' | 'account'; userId: string }
);

export interface Context {
  db: Database;
  auditKey: string;
  publicUrl: string;
  mailer: Mailer | null;
  now: () => Date;
  announce: (...announcements: Announcement[]) => void;
}

/** The signed-in user, as read for this request. */
export interface Caller extends Actor {
  orgId: string;
  name: string;
  timeZone: string;
  sessionId: string;
}

/** Runs `work` in one transaction. Its announcements go out after the commit, or never. */
export async function transact<Result>(
  context: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  const held: Announcement[] = [];
  const announce: Context['announce'] = (...announcements) => void held.push(...announcements);
  const result = await context.db.transaction().execute((db) => work({ ...context, db, announce }));
  if (held.length > 0) context.announce(...held);
  return result;
}

export const fromNow = (context: Context, milliseconds: number) =>
  new Date(context.now().getTime() + milliseconds).toISOString();

export const dayMs = 86_400_000;
