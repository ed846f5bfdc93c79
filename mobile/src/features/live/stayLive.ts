import { AppState } from 'react-native';
import { keepSocketOpen } from '../../api/liveSocket';
import { refresh } from '../../api/queryClient';
import { reloadProfile } from '../auth/session';
import { refreshConcernsOf } from '../concerns/concernApi';
import { takeDelivery } from '../notifications/alerts';
import { askForAlerts, registerDevice, usePushStatus } from '../notifications/pushStatus';
import { stockTabs } from '../shipments/stockForOffline';

/** Runs `work` after `delayMs`, once for all the times that it is asked for meanwhile. */
function batched(
  work: () => Promise<unknown>,
  delayMs: () => number,
  signal: AbortSignal,
): () => void {
  let isWanted = false;
  let isWorking = false;

  async function workWhileWanted(): Promise<void> {
    isWorking = true;
    while (isWanted) {
      await new Promise((resolve) => setTimeout(resolve, delayMs()));
      isWanted = false;
      if (!signal.aborted) await work();
    }
    isWorking = false;
  }
  return () => {
    isWanted = true;
    if (!isWorking) void workWhileWanted();
  };
}

/** Every device hears of every change at the same instant, and must not ask about it at the same instant. */
const between = (soonestMs: number, latestMs: number) => () =>
  soonestMs + Math.random() * (latestMs - soonestMs);

// These are repeated at the next connection, so a failure needs no handling here.
const quietly = (work: () => Promise<unknown>) => void work().catch(() => undefined);

/** Keeps the signed-in user's screens, offline copy and alerts current. Answers how to stop. */
export function stayLive(): () => void {
  const ending = new AbortController();
  const { signal } = ending;
  const refreshLists = batched(
    () => Promise.all([refresh('shipments'), refresh('masters')]),
    between(200, 2000),
    signal,
  );
  const refreshMine = batched(
    () => Promise.all([refresh('notifications'), refresh('shipments')]),
    () => 0,
    signal,
  );
  const restock = batched(stockTabs, between(5000, 20_000), signal);

  quietly(askForAlerts);
  // Alerts may have been turned on or off in the system's settings.
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && quietly(registerDevice),
  );
  const closeSocket = keepSocketOpen({
    onLost: () => quietly(reloadProfile),
    onMessage(message, reply) {
      switch (message.type) {
        case 'ready':
          // Anything may have changed while no socket was open.
          void refresh().then(() => (signal.aborted ? undefined : stockTabs()));
          quietly(reloadProfile);
          return quietly(registerDevice);
        case 'shipment_changed':
          void refresh('shipment', message.shipmentId);
          void refreshConcernsOf(message.shipmentId);
          refreshLists();
          return restock();
        case 'notifications_changed':
          return refreshMine();
        case 'profile_changed':
          return quietly(reloadProfile);
        case 'delivery':
          return void takeDelivery(message).then((ids) => reply({ type: 'confirm', ids }));
      }
    },
  });

  return () => {
    ending.abort();
    closeSocket();
    foreground.remove();
    usePushStatus.setState({}, true);
  };
}
