import type { ServerMessage } from '@haulgate/domain';
import type { WebSocket } from 'ws';
import type { Caller, Context } from '../core/context';
import { collectDelivery } from '../services/notifications/collectDelivery';

const backlogLimitBytes = 1_000_000;

/** One signed-in socket. It has one delivery in flight at a time, and sends the next once that is confirmed. */
export class Device {
  private isDelivering = false;
  private mayHaveMore = false;
  private hasAnswered = true;

  constructor(
    private readonly context: Context,
    private readonly socket: WebSocket,
    readonly caller: Caller,
  ) {}

  send(message: ServerMessage): void {
    // A device that stopped reading would hold our memory. It catches up when it reconnects.
    if (this.socket.bufferedAmount > backlogLimitBytes) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  close(code: number): void {
    this.socket.close(code);
  }

  beat(): void {
    if (!this.hasAnswered) this.socket.terminate();
    this.hasAnswered = false;
    this.send({ type: 'ping' });
  }

  notePong(): void {
    this.hasAnswered = true;
  }

  deliver(): void {
    if (this.isDelivering) this.mayHaveMore = true;
    else void this.confirm([]);
  }

  async confirm(ids: string[]): Promise<void> {
    this.isDelivering = true;
    this.mayHaveMore = false;
    try {
      const delivery = await collectDelivery(this.context, this.caller, { ids });
      if (delivery.waiting > 0) return this.send({ type: 'delivery', ...delivery });
      this.isDelivering = false;
      if (this.mayHaveMore) this.deliver();
    } catch {
      // The database is away. The hub's sweep tries again.
      this.isDelivering = false;
    }
  }
}
