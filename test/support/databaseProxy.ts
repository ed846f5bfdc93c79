import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Stands between a backend and PostgreSQL, so that a test can cut the line without touching the server. */
export async function databaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const sockets = new Set();
  let mode = 'open';

  function relay(from, to) {
    sockets.add(from);
    from.on('data', (bytes) => mode === 'open' && to.write(bytes));
    from.on('error', () => undefined);
    from.on('close', () => sockets.delete(from) && to.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refusing') return client.destroy();
    const database = connect(target);
    relay(client, database);
    relay(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.search = '';
  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: url.href,
    cut,
    /** 'open', 'refusing', or 'silent' to swallow all that is sent. */
    become(next) {
      mode = next;
      if (next !== 'silent') cut();
    },
    close() {
      server.close();
      cut();
    },
  };
}
