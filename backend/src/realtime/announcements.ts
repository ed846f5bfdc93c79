import { sql } from 'kysely';
import pg from 'pg';
import type { Announcement, Context } from '../core/context';
import type { Database } from '../database/connect';

const channel = 'haulgate';

/**
 * Sends announcements outside the write's transaction, where NOTIFY would make all commits queue.
 * One that is lost costs a delay only: the hub's sweep finds whatever is still undelivered.
 */
export function announcer(db: Database): Context['announce'] {
  return (...announcements) => {
    const payloads = announcements.map((announcement) => JSON.stringify(announcement));
    sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) payload`
      .execute(db)
      .catch(() => undefined);
  };
}

interface Hearing {
  onAnnouncement: (announcement: Announcement) => void;
  /** Listening has begun, or begun again after a gap in which announcements were missed. */
  onListening: () => void;
}

const checkEveryMs = 2000;

/** Listens until the answered function is called, and reconnects whenever the connection dies. */
export async function listen(
  connectionString: string,
  hearing: Hearing,
): Promise<() => Promise<void>> {
  let client: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function keepListening(): Promise<void> {
    const isNew = !client;
    client ??= new pg.Client({
      connectionString,
      connectionTimeoutMillis: 3000,
      query_timeout: 5000,
    })
      .on('error', () => undefined)
      .on('notification', ({ payload = '{}' }) =>
        hearing.onAnnouncement(JSON.parse(payload) as Announcement),
      );
    try {
      if (isNew) await client.connect();
      // Repeating it is harmless, and finds a connection that died without a word.
      await client.query(`listen ${channel}`);
      if (isNew) hearing.onListening();
    } catch {
      void client.end();
      client = undefined;
    }
    if (!isStopped) timer = setTimeout(() => void keepListening(), checkEveryMs);
  }

  await keepListening();
  return async () => {
    isStopped = true;
    clearTimeout(timer);
    await client?.end();
  };
}
