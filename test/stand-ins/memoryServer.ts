import { randomUUID } from 'node:crypto';
import {
  found,
  masterKinds,
  newMasterInput,
  parseInput,
  Refusal,
  requireDuty,
} from '@haulgate/domain';
import { fakeSignIn } from './fakeSignIn';
import { shipmentBook } from './shipmentBook';

function masterCalls(masters, kind) {
  const all = () => [...masters[kind].values()];
  return {
    [`GET /${kind}s`]: all,
    [`GET /shipments/:id/${kind}-options`]: all,
    [`POST /${kind}s`]({ user, body }) {
      requireDuty(user, 'manageMasters');
      const { id = randomUUID(), ...fields } = parseInput(newMasterInput[kind], body);
      const owned = fields.vendorId && {
        vendor: masters.vendor.get(fields.vendorId),
        engagement: null,
      };
      masters[kind].set(id, { ...fields, ...owned, id, orgId: user.orgId });
      return { ...masters[kind].get(id), inUse: false };
    },
  };
}

/** The spec's in-memory server, in the shape of the app's `Server`. */
export function memoryServer() {
  const accounts = fakeSignIn();
  const masters = Object.fromEntries(masterKinds.map((kind) => [kind, new Map()]));
  const publicCalls = { ...accounts.calls, 'GET /health': () => ({ status: 'ok' }) };
  const calls = Object.assign(
    {
      'GET /me': ({ user }) => user,
      'PUT /me/push-token': ({ user, body }) => void (user.pushTokens = [body.token]),
      'GET /notifications': () => ({ items: [], nextCursor: null, unreadCount: 0 }),
      'GET /suggestions': () => [],
      'GET /shipments/:id/lane': () => [],
    },
    shipmentBook(masters, accounts.profiles),
    ...masterKinds.map((kind) => masterCalls(masters, kind)),
  );

  function answer({ method, path, query = {}, body = {}, token }) {
    const [address, search] = path.split('?');
    const id = /[\da-f-]{36}/.exec(address)?.[0];
    const name = `${method} ${address.replace(id, ':id')}`;
    if (publicCalls[name]) return publicCalls[name](body);
    const user = accounts.identify(token);
    const reply = found(
      calls[name],
      'call',
    )({ user, id, body, query: { ...query, ...Object.fromEntries(new URLSearchParams(search)) } });
    return Array.isArray(reply) ? { items: reply, nextCursor: null } : reply;
  }

  const server = {
    calls,
    profiles: accounts.profiles,
    isReachable: true,
    received: [],
    socket: undefined,
    async send(call) {
      if (!server.isReachable) throw new Error('No network');
      server.received.push(call);
      try {
        const body = answer(call);
        return body ? { status: 200, body: JSON.parse(JSON.stringify(body)) } : { status: 204 };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { status: error.status, body: error.body };
      }
    },
    openSocket() {
      const said = [];
      server.socket = { said, send: (text) => said.push(JSON.parse(text)), close: () => undefined };
      return server.socket;
    },
  };
  return server;
}
