import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { loadEnvironment, readListenerSettings, readSettings, SetupError } from './core/settings';
import { exitWith } from './core/exitWith';
import { requireCurrentSchema } from './database/migrate';
import { requestTimeouts } from './database/connect';
import { httpsOnly } from './middlewares/httpsOnly';
import { openContext } from './openContext';
import { requireRightAuditKey } from './services/audit/verifyAudit';

async function start(): Promise<void> {
  const environment = loadEnvironment();
  const settings = readSettings(environment);
  const { host, port, ...transport } = readListenerSettings(environment);
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  if (!existsSync(webRoot)) throw new SetupError('The web app is not built: run "npm run build".');

  const context = openContext(settings, requestTimeouts);
  await requireCurrentSchema(context.db);
  await requireRightAuditKey(context);
  const { databaseUrl } = settings;
  const app = await buildApp({
    ...transport,
    context,
    databaseUrl,
    webRoot,
    prepare: httpsOnly,
    logLevel: 'info',
  });

  async function stop(): Promise<void> {
    await app.close();
    await context.db.destroy();
    app.log.info('stopped');
  }
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.once(signal, () => void stop().catch(exitWith));

  await app.listen({ host, port }).catch((error: Error) => {
    throw new SetupError(`HOST or PORT is wrong: ${error.message}.`);
  });
}

await start().catch(exitWith);
