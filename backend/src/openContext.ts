import type pg from 'pg';
import type { Context } from './core/context';
import { connect } from './database/connect';
import { announcer } from './realtime/announcements';

type Settings = Pick<Context, 'auditKey' | 'publicUrl' | 'mailer'> & { databaseUrl: string };

export function openContext(
  { databaseUrl, ...settings }: Settings,
  limits?: pg.PoolConfig,
): Context {
  const db = connect(databaseUrl, limits);
  return { ...settings, db, announce: announcer(db), now: () => new Date() };
}
