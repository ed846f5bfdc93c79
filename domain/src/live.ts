import type { Delivery } from './replies';

/** What a device says on the live socket. `hello` comes first, so that no token is in a URL. */
export type DeviceMessage =
  { type: 'hello'; accessToken: string } | { type: 'confirm'; ids: string[] } | { type: 'pong' };

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'ping' }
  | { type: 'shipment_changed'; shipmentId: string; version: number }
  | { type: 'notifications_changed' }
  | { type: 'profile_changed' }
  | ({ type: 'delivery' } & Delivery);

export const heartbeatMs = 25_000;

export const closeCodes = {
  malformed: 4400,
  unauthenticated: 4401,
  accountInactive: 4403,
  tooMany: 4429,
  unavailable: 4503,
} as const;
