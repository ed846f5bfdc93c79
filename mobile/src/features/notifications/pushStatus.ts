import { create } from 'zustand';
import { api } from '../../api/client';
import { services } from '../../services/appServices';
import type { PushPermission } from '../../services/pushService';

export const usePushStatus = create<{ permission?: PushPermission; isBannerDismissed?: boolean }>(
  () => ({}),
);

/** Tells the server that this device takes alerts, if it does. It is safe to repeat. */
export async function registerDevice(): Promise<void> {
  const { push } = services();
  const token = (await push.readPermission()) === 'granted' ? await push.register() : null;
  usePushStatus.setState({ permission: token ? 'granted' : 'denied' });
  // Offline this fails, and is repeated when the live socket next connects.
  if (token) await api.put('/me/push-token', { token }).catch(() => undefined);
}

export async function askForAlerts(): Promise<PushPermission> {
  const permission = await services().push.requestPermission();
  await registerDevice();
  return permission;
}
