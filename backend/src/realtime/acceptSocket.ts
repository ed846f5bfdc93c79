import { closeCodes, idField, Refusal, type DeviceMessage } from '@haulgate/domain';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import type { Context } from '../core/context';
import { identifyCaller } from '../services/auth/identifyCaller';
import { Device } from './device';
import type { Hub } from './hub';

const helloWithinMs = 10_000;
const messagesPerSecond = 200;

const deviceMessage: z.ZodType<DeviceMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), accessToken: z.string() }),
  z.object({ type: z.literal('confirm'), ids: z.array(idField()).max(100) }),
  z.object({ type: z.literal('pong') }),
]);

function readMessage(data: RawData): DeviceMessage | undefined {
  try {
    return deviceMessage.parse(JSON.parse((data as Buffer).toString()));
  } catch {
    return undefined;
  }
}

function closeCodeFor(error: unknown): number {
  if (!(error instanceof Refusal)) return closeCodes.unavailable;
  return error.code === 'account_inactive'
    ? closeCodes.accountInactive
    : closeCodes.unauthenticated;
}

/** Speaks the socket's protocol: one hello, then confirmations and pongs. Anything else closes it. */
export function acceptSocket(context: Context, hub: Hub, socket: WebSocket): void {
  const helloTimer = setTimeout(() => socket.close(closeCodes.unauthenticated), helloWithinMs);
  let device: Device | undefined;
  let hasSaidHello = false;
  let pace = { second: 0, count: 0 };

  async function greet(accessToken: string): Promise<void> {
    hasSaidHello = true;
    clearTimeout(helloTimer);
    const greeted = new Device(context, socket, await identifyCaller(context, accessToken));
    if (socket.readyState !== socket.OPEN) return;
    if (!hub.add(greeted)) return socket.close(closeCodes.tooMany);
    device = greeted;
    device.send({ type: 'ready' });
    device.deliver();
  }

  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    const second = Math.floor(performance.now() / 1000);
    pace = { second, count: second === pace.second ? pace.count + 1 : 1 };
    const message = readMessage(data);

    if (pace.count > messagesPerSecond) socket.close(closeCodes.tooMany);
    else if (message?.type === 'hello' && !hasSaidHello) {
      greet(message.accessToken).catch((error) => socket.close(closeCodeFor(error)));
    } else if (message?.type === 'confirm' && device) void device.confirm(message.ids);
    else if (message?.type === 'pong' && device) device.notePong();
    else socket.close(closeCodes.malformed);
  });

  socket.on('close', () => {
    clearTimeout(helloTimer);
    if (device) hub.remove(device);
  });
}
