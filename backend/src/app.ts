import { randomUUID } from 'node:crypto';
import cookies from '@fastify/cookie';
import swagger from '@fastify/swagger';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import pino from 'pino';
import type { Context } from './core/context';
import { allowEmptyBodies } from './middlewares/allowEmptyBodies';
import { sendError } from './middlewares/errors';
import { logRequests } from './middlewares/logRequests';
import { apiHeaders, pageHeaders } from './middlewares/securityHeaders';
import { serveLive } from './realtime/serveLive';
import { routes } from './routes';
import { registerRoutes } from './routes/route';
import { refuseUnknownAddress, serveWebApp } from './routes/webApp';

const apiPrefix = '/api/v1';

interface AppOptions {
  context: Context;
  databaseUrl: string;
  /** The entry point's own hooks, which run before all others. */
  prepare: (app: FastifyInstance) => unknown;
  tls?: { cert: Buffer; key: Buffer };
  trustedProxies?: string[];
  webRoot?: string;
  logLevel: 'info' | 'error';
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { context, tls, trustedProxies, webRoot } = options;
  const app: FastifyInstance = fastify({
    https: tls ?? null,
    trustProxy: trustedProxies,
    bodyLimit: 64 * 1024,
    requestTimeout: 30_000,
    logger: { level: options.logLevel, stream: pino.destination({ sync: false }) },
    genReqId: () => randomUUID(),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    // A monitor pointed at plain /health must get the real check, not the web app's page.
    rewriteUrl: ({ url = '/' }) => url.replace(/^\/(health|openapi\.json)\b/, `${apiPrefix}/$1`),
  });
  app.setErrorHandler(sendError);
  app.removeContentTypeParser('text/plain');
  logRequests(app);
  await options.prepare(app);

  await serveLive(app, `${apiPrefix}/live`, context, options.databaseUrl);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Haulgate', version: '1' },
      servers: [{ url: apiPrefix }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  await app.register(
    async (api) => {
      apiHeaders(api);
      allowEmptyBodies(api);
      await api.register(cookies);
      registerRoutes(api, context, routes);
      api.all('/*', { schema: { hide: true } }, refuseUnknownAddress);
    },
    { prefix: apiPrefix },
  );

  if (webRoot) {
    await app.register(async (web) => {
      await pageHeaders(web);
      await serveWebApp(web, webRoot);
    });
  }
  return app;
}
