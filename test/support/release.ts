import { execFile } from 'node:child_process';
import { createDatabase } from '../../dev/server/databases';
import { devAuditKey, openDevContext } from '../../dev/server/devBackend';
import { fromRoot } from '../../scripts/expo';
import { startRelease } from '../../scripts/releaseProcess';
import { sqlOn } from './backend';
import { overHttp } from './http';

export const viaProxy = (address = '198.51.100.1') => ({
  'x-forwarded-proto': 'https',
  'x-forwarded-for': address,
});

/** Runs `npm run admin`'s program. */
export const admin = (env, ...args) =>
  new Promise((resolve) => {
    const program = ['--import', 'tsx', fromRoot('backend/src/cli/admin.ts'), ...args];
    execFile(
      process.execPath,
      program,
      { env, cwd: fromRoot('backend') },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, output: (stdout + stderr).trim() }),
    );
  });

export const createOrgArgs = (email) => [
  ...['create-org', '--name', 'First Works', '--time-zone', 'Asia/Kolkata', '--currency', 'inr'],
  ...['--admin-name', 'First Admin', '--admin-email', email],
];

/** A throwaway database, and release backends on it that trust this test as their proxy. */
export async function releaseSite() {
  const database = await createDatabase('test');
  const context = openDevContext(database.url);
  const settings = {
    DATABASE_URL: database.url,
    AUDIT_KEY: devAuditKey,
    PUBLIC_URL: 'https://localhost',
    TRUSTED_PROXIES: '127.0.0.1',
  };
  const started = [];
  return {
    context,
    settings,
    sql: sqlOn(context),
    async start(overrides = {}, onLog?) {
      const server = await startRelease({ ...settings, ...overrides }, onLog);
      started.push(server);
      const origin = `http://127.0.0.1:${server.port}`;
      return { ...server, origin, context, send: overHttp(origin, { headers: viaProxy() }) };
    },
    async close() {
      await Promise.all(started.map((server) => server.stop('SIGKILL')));
      await context.db.destroy();
      await database.drop();
    },
  };
}
