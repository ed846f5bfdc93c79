import { closeCodes, heartbeatMs } from '@haulgate/domain';
import type { Announcement, Context } from '../core/context';
import { readStandings } from '../services/auth/identifyCaller';
import type { Device } from './device';

const socketsPerUser = 10;
const sweepEveryMs = 5000;

/** The devices that are connected to this process. */
export class Hub {
  private readonly byOrganization = new Map<string, Set<Device>>();
  private readonly timers = [
    setInterval(() => this.all().forEach((device) => device.beat()), heartbeatMs),
    setInterval(() => void this.sweep(this.all()), sweepEveryMs),
  ];

  constructor(private readonly context: Context) {}

  /** Answers false when the user already has all the sockets that they may. */
  add(device: Device): boolean {
    const { orgId, id } = device.caller;
    if (this.ofUser(orgId, id).length >= socketsPerUser) return false;
    this.byOrganization.set(
      orgId,
      (this.byOrganization.get(orgId) ?? new Set<Device>()).add(device),
    );
    return true;
  }

  remove(device: Device): void {
    this.byOrganization.get(device.caller.orgId)?.delete(device);
  }

  hear(announcement: Announcement): void {
    if (announcement.type === 'shipment') {
      const { orgId, shipmentId, version } = announcement;
      this.byOrganization
        .get(orgId)
        ?.forEach((device) => device.send({ type: 'shipment_changed', shipmentId, version }));
      return;
    }
    const devices = this.ofUser(announcement.orgId, announcement.userId);
    if (announcement.type === 'account') {
      devices.forEach((device) => device.send({ type: 'profile_changed' }));
      void this.sweep(devices);
      return;
    }
    for (const device of devices) {
      device.send({ type: 'notifications_changed' });
      device.deliver();
    }
  }

  /** Has every device reload, after a gap in which this process heard nothing. */
  resynchronize(): void {
    this.all().forEach((device) => device.send({ type: 'ready' }));
  }

  stop(): void {
    this.timers.forEach(clearInterval);
  }

  /** Catches what no announcement told us, as when a process dies between its commit and its NOTIFY. */
  private async sweep(devices: Device[]): Promise<void> {
    if (devices.length === 0) return;
    const sessionIds = devices.map((device) => device.caller.sessionId);
    const standings = await readStandings(this.context, sessionIds).catch(() => null);
    if (!standings) return;
    for (const device of devices) {
      const standing = standings.get(device.caller.sessionId);
      if (!standing) device.close(closeCodes.unauthenticated);
      else if (!standing.active) device.close(closeCodes.accountInactive);
      else if (standing.hasWaiting) device.deliver();
    }
  }

  private all(): Device[] {
    return [...this.byOrganization.values()].flatMap((devices) => [...devices]);
  }

  private ofUser(orgId: string, userId: string): Device[] {
    return [...(this.byOrganization.get(orgId) ?? [])].filter(({ caller }) => caller.id === userId);
  }
}
