import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

// The app's own files, so that it opens with no network. Nothing from the API is cached here.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/api\//] }),
);

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function openShipment(shipmentId: string | null): Promise<unknown> {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page)
    return self.clients.openWindow(shipmentId ? `/shipments/${shipmentId}` : '/notifications');
  page.postMessage({ shipmentId });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  const { shipmentId } = event.notification.data as { shipmentId: string | null };
  event.notification.close();
  event.waitUntil(openShipment(shipmentId));
});
