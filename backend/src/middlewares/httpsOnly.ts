import { Refusal } from '@haulgate/domain';
import type { FastifyInstance } from 'fastify';

/** Fastify reports https for our own TLS, or when a trusted proxy says so. */
export function httpsOnly(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    done(
      request.protocol === 'https'
        ? undefined
        : new Refusal('https_required', 'Haulgate answers only over HTTPS.'),
    );
  });
}
