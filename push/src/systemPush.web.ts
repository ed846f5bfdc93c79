import type { PushService } from '@haulgate/mobile/src/services/pushService';
import { alertOpener } from './alertOpener';

/** Notifications through our own service worker. It never subscribes to a browser maker's relay. */
export function systemPush(): PushService {
  const { open, onOpen } = alertOpener();
  // Missing in some private windows and in-app browsers.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const registered = workers?.register('/worker.js').catch(() => undefined);
  const active = async () => (await registered) && workers?.ready;
  if (workers)
    workers.onmessage = ({ data }: MessageEvent<{ shipmentId: string | null }>) =>
      open(data.shipmentId);

  return {
    onOpen,

    async requestPermission() {
      const isGranted =
        'Notification' in window && (await Notification.requestPermission()) === 'granted';
      return isGranted ? 'granted' : 'denied';
    },

    readPermission: () =>
      Promise.resolve(
        'Notification' in window && Notification.permission === 'granted' ? 'granted' : 'denied',
      ),

    register: async () => ((await active()) ? 'browser' : null),

    async unregister() {
      const showing = await (await registered)?.getNotifications();
      showing?.forEach((notification) => notification.close());
    },

    async show({ id, title, body, shipmentId }) {
      await (
        await active()
      )?.showNotification(title, { tag: id, body, icon: '/icon.png', data: { shipmentId } });
    },
  };
}
