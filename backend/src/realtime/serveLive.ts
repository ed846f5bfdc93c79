import websocket from '@fastify/websocket';
import { Refusal } from '@haulgate/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../core/context';
import { acceptSocket } from './acceptSocket';
import { listen } from './announcements';
import { Hub } from './hub';

const messageLimitBytes = 8192;

export async function serveLive(
  app: FastifyInstance,
  url: string,
  context: Context,
  databaseUrl: string,
) {
  const hub = new Hub(context);
  const stopListening = await listen(databaseUrl, {
    onAnnouncement: (announcement) => hub.hear(announcement),
    onListening: () => hub.resynchronize(),
  });
  app.addHook('onClose', () => {
    hub.stop();
    return stopListening();
  });

  await app.register(websocket, {
    options: { maxPayload: messageLimitBytes },
    // A socket's errors are the device's doing, and ws has already closed it with the right code.
    errorHandler: () => undefined,
    // A phone with no signal never answers a polite close, and would hold up the stop.
    preClose(done) {
      app.websocketServer.clients.forEach((socket) => socket.terminate());
      app.websocketServer.close(() => done());
    },
  });
  app.route({
    method: 'GET',
    url,
    schema: { hide: true },
    wsHandler: (socket) => acceptSocket(context, hub, socket),
    handler() {
      throw new Refusal('malformed_request', 'This address takes a WebSocket.');
    },
  });
}
