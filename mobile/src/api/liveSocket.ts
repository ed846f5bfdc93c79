import { heartbeatMs, type DeviceMessage, type ServerMessage } from '@haulgate/domain';
import { AppState } from 'react-native';
import { services } from '../services/appServices';
import { onBackOnline } from '../store/connection';
import { withToken } from './client';
import { timeoutMs, type Server } from './server';

interface Listeners {
  onMessage: (message: ServerMessage, reply: (message: DeviceMessage) => void) => void;
  /** The socket broke or was refused. An ordinary call will tell why. */
  onLost: () => void;
}

const backoffMs = (failures: number) =>
  Math.min(30_000, 250 * 2 ** failures) * (0.5 + Math.random() / 2);

/** Keeps one socket open until the answered function is called. */
export function keepSocketOpen({ onMessage, onLost }: Listeners): () => void {
  let socket: ReturnType<Server['openSocket']> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(delayMs: number, next: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(next, delayMs);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
  }

  function retryLater(): void {
    hangUp();
    onLost();
    failures += 1;
    // Android runs no timer in the background, so there the first try cannot wait for one.
    if (failures === 1 && AppState.currentState === 'background') connect();
    else after(backoffMs(failures), connect);
  }

  function connect(): void {
    hangUp();
    const opened = (socket = services().server.openSocket());
    function say(message: DeviceMessage): void {
      if (socket === opened) opened.send(JSON.stringify(message));
    }
    after(timeoutMs, retryLater);
    opened.onclose = retryLater;
    opened.onopen = () => {
      // If no token can be had, the timer above tries again.
      withToken((accessToken) => Promise.resolve(say({ type: 'hello', accessToken }))).catch(
        () => undefined,
      );
    };
    opened.onmessage = ({ data }: MessageEvent<string>) => {
      failures = 0;
      after(heartbeatMs + timeoutMs, retryLater);
      const message = JSON.parse(data) as ServerMessage;
      if (message.type === 'ping') say({ type: 'pong' });
      else onMessage(message, say);
    };
  }

  connect();
  const stopWatchingNetwork = onBackOnline(connect);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active' && !socket) connect();
  });
  return () => {
    hangUp();
    stopWatchingNetwork();
    foreground.remove();
  };
}
