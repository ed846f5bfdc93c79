import serveFiles from '@fastify/static';
import { Refusal } from '@haulgate/domain';
import type { FastifyInstance } from 'fastify';

export function refuseUnknownAddress(): never {
  throw new Refusal('not_found', 'Nothing is at this address.');
}

export async function serveWebApp(scope: FastifyInstance, root: string): Promise<void> {
  await scope.register(serveFiles, { root, preCompressed: true, cacheControl: false });

  scope.addHook('onRequest', (request, reply, done) => {
    // These files carry a hash of their content in their names.
    const isHashed = /^\/(_expo\/static|assets)\//.test(request.url);
    void reply.header(
      'cache-control',
      isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    done();
  });

  // The app reads its own links, such as /invite, so any path that is not a file gets its page.
  scope.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && !/^\/api\/|^[^?]*\./.test(request.url)
      ? reply.sendFile('index.html')
      : refuseUnknownAddress(),
  );
}
