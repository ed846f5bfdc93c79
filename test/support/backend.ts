import { CompiledQuery } from 'kysely';
import { createDatabase } from '../../dev/server/databases';
import { startDevBackend } from '../../dev/server/devBackend';
import { apiClient } from './client';
import { overHttp } from './http';

export const sqlOn =
  ({ db }) =>
  async (text, values = []) =>
    (await db.executeQuery(CompiledQuery.raw(text, values))).rows;

/** The real backend, on a throwaway database. */
export async function startBackend(options = {}) {
  const database = await createDatabase('test');
  const backend = await startDevBackend({ databaseUrl: database.url, ...options });
  const send = overHttp(backend.origin);
  return {
    ...backend,
    send,
    databaseUrl: database.url,
    stranger: apiClient(send),
    sql: sqlOn(backend.context),
    setClock(moment?) {
      backend.context.now = () => new Date(moment ?? Date.now());
    },
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}
