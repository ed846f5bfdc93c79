import { SetupError } from '@haulgate/backend/core/settings';
import { askServer, createDatabase, migrateDatabase, urlOf } from './databases';
import { loadDemoData } from './demoData';
import { openDevContext } from './devBackend';

const mark = 'Demo data made by npm run dev. Drop this database to start afresh.';

/** Demo logins go only into a database made a moment ago, which gets its name once it is whole. */
async function createDemoDatabase(name: string): Promise<void> {
  const draft = await createDatabase('draft');
  try {
    const context = openDevContext(draft.url);
    await loadDemoData({ ...context, announce: () => undefined }).finally(() =>
      context.db.destroy(),
    );
    await askServer(`comment on database ${draft.name} is '${mark}'`);
    await askServer(`alter database ${draft.name} rename to ${name}`);
  } finally {
    await draft.drop();
  }
}

export async function openDemoDatabase(name = 'haulgate_demo'): Promise<string> {
  const [existing] = await askServer<{ comment: string | null }>(
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [name],
  );
  if (!existing) await createDemoDatabase(name);
  else if (existing.comment === mark) await migrateDatabase(urlOf(name));
  else
    throw new SetupError(
      `The database ${name} was not made by npm run dev, so it is left alone. Rename it, or use another server.`,
    );
  return urlOf(name);
}
