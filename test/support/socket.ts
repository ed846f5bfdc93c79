import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A device on the live socket, which records what it hears. */
export async function openSocket(origin, accessToken?, { confirms = true, ...options } = {}) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/v1/live`, options);
  const say = (message) => socket.send(JSON.stringify(message));
  const heard = [];
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => undefined));
  socket.on('message', (data) => {
    const message = JSON.parse(data);
    heard.push(message);
    if (message.type === 'ping') say({ type: 'pong' });
    if (confirms && message.type === 'delivery')
      say({ type: 'confirm', ids: message.items.map(({ id }) => id) });
  });

  await once(socket, 'open');
  if (accessToken) {
    say({ type: 'hello', accessToken });
    await Promise.race([once(socket, 'message'), closed]);
  }
  const ofType = (type) => heard.filter((message) => message.type === type);
  const delivered = () => ofType('delivery').flatMap(({ items }) => items);
  return { socket, say, closed, ofType, delivered };
}
