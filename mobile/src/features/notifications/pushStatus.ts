import { create } from 'zustand';
import { api } from '../../api/client';
import { services } from '../../services/appServices';
import type { PushPermission } from '../../services/pushService';

export const usePushStatus = create<{ permission?: PushPermission; isBannerDismissed?: boolean }>(
  () => ({}),
);

/** Tells the server that this device takes alerts, if it does. It is safe to repeat. */
export async function registerDevice(): Promise<void> {
  if (usePushStatus.getState().permission !== 'granted') return;
  const token = await services().push.register();
  if (token) await api.put('/me/push-token', { token });
  else usePushStatus.setState({ permission: 'denied' });
}

export async function askForAlerts(): Promise<PushPermission> {
  const permission = await services().push.requestPermission();
  usePushStatus.setState({ permission });
  // Offline this fails, and is repeated when the live socket next connects.
  await registerDevice().catch(() => undefined);
  return permission;
}
