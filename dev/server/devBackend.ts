import cors from '@fastify/cors';
import { buildApp } from '@haulgate/backend/app';
import { requestTimeouts } from '@haulgate/backend/database/connect';
import { openContext } from '@haulgate/backend/openContext';

export const devAuditKey = 'an audit key for development and tests only';

export const openDevContext = (databaseUrl: string, publicUrl = 'http://localhost') =>
  openContext({ databaseUrl, publicUrl, auditKey: devAuditKey, mailer: null }, requestTimeouts);

interface DevBackendOptions {
  databaseUrl: string;
  host?: string;
  port?: number;
  /** Where Expo serves the app, when that is not this server. */
  appOrigins?: string[];
  webRoot?: string;
}

/** The backend's dev entry: the real server over plain HTTP. */
export async function startDevBackend({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  appOrigins,
  webRoot,
}: DevBackendOptions) {
  const context = openDevContext(databaseUrl);
  const app = await buildApp({
    context,
    databaseUrl,
    webRoot,
    logLevel: 'error',
    prepare: (server) =>
      appOrigins &&
      server.register(cors, {
        origin: appOrigins,
        credentials: true,
        methods: 'GET,HEAD,POST,PUT,PATCH,DELETE',
      }),
  });
  const origin = `http://localhost:${new URL(await app.listen({ host, port })).port}`;
  context.publicUrl = appOrigins?.[0] ?? origin;

  async function stop(): Promise<void> {
    app.server.closeAllConnections();
    await app.close();
    await context.db.destroy();
  }
  return { app, context, origin, stop };
}
