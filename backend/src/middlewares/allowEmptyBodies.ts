import type { FastifyInstance } from 'fastify';

/** Many clients declare JSON on every call, those with no body too. */
export function allowEmptyBodies(scope: FastifyInstance): void {
  scope.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding'])
      delete headers['content-type'];
    done();
  });
}
