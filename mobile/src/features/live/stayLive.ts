import { keepSocketOpen } from '../../api/liveSocket';
import { refresh } from '../../api/queryClient';
import { reloadProfile } from '../auth/session';
import { refreshConcernsOf } from '../concerns/concernApi';
import { takeDelivery } from '../notifications/alerts';
import { askForAlerts, registerDevice } from '../notifications/pushStatus';
import { stockTabs } from '../shipments/stockForOffline';

/** Runs `work` at once, and then at most once a pause however often it is asked for. */
function paced(work: () => Promise<unknown>, pauseMs: number, signal: AbortSignal): () => void {
  let state: 'idle' | 'busy' | 'wantedAgain' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function run(): Promise<void> {
    state = 'busy';
    await work();
    if (!signal.aborted)
      timer = setTimeout(() => (state === 'wantedAgain' ? void run() : (state = 'idle')), pauseMs);
  }
  return () => (state === 'idle' ? void run() : (state = 'wantedAgain'));
}

// These are repeated at the next connection, so a failure needs no handling here.
const quietly = (work: () => Promise<unknown>) => void work().catch(() => undefined);

/** Keeps the signed-in user's screens, offline copy and alerts current. Answers how to stop. */
export function stayLive(): () => void {
  const ending = new AbortController();
  const refreshLists = paced(
    () => Promise.all([refresh('shipments'), refresh('masters')]),
    1000,
    ending.signal,
  );
  const refreshBell = paced(() => refresh('notifications'), 500, ending.signal);
  const restock = paced(stockTabs, 15_000, ending.signal);

  quietly(askForAlerts);
  const closeSocket = keepSocketOpen({
    onLost: () => quietly(reloadProfile),
    onMessage(message, reply) {
      switch (message.type) {
        case 'ready':
          // Anything may have changed while no socket was open.
          void refresh().then(restock);
          quietly(reloadProfile);
          return quietly(registerDevice);
        case 'shipment_changed':
          void refresh('shipment', message.shipmentId);
          void refreshConcernsOf(message.shipmentId);
          refreshLists();
          return restock();
        case 'notifications_changed':
          return refreshBell();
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
  };
}
