import type { Delivery } from '@haulgate/domain';
import { api } from '../../api/client';
import { services } from '../../services/appServices';
import { oneAtATime } from '../../services/oneAtATime';
import { userStorage } from '../../services/userStorage';
import { useAccount } from '../../store/account';
import { restoreSession } from '../auth/session';

const mostSeparateAlerts = 5;
const rememberedAlerts = 300;

interface AlertMemory {
  /** A delivery comes again if its confirmation was lost, and must not alert again. */
  ids: string[];
  /** How many undelivered notifications a summary has already spoken for. */
  summedUp: number;
}

async function raiseAlerts({ items, waiting }: Delivery, era: number): Promise<void> {
  const storage = userStorage();
  const memory = (await storage.read<AlertMemory>('alerts')) ?? { ids: [], summedUp: 0 };
  if (era !== useAccount.getState().era) return;

  const unseen = items.filter(({ id }) => !memory.ids.includes(id));
  const toCome = waiting - items.length;
  const untold = unseen.length + toCome - memory.summedUp;
  const needsSummary = untold > mostSeparateAlerts;
  const summary = {
    id: `summary-${items[0]?.id}`,
    title: `${untold} shipment updates`,
    body: 'They came while you were away.',
    shipmentId: null,
  };
  for (const alert of needsSummary ? [summary] : unseen.slice(memory.summedUp)) {
    // One that cannot be shown is still in the list, and must not hold up the rest.
    await services()
      .push.show(alert)
      .catch(() => undefined);
  }

  await storage.write('alerts', {
    ids: [...memory.ids, ...unseen.map(({ id }) => id)].slice(-rememberedAlerts),
    summedUp: needsSummary
      ? toCome
      : Math.max(0, Math.min(toCome, memory.summedUp - unseen.length)),
  } satisfies AlertMemory);
}

/** Alerts for a delivery, and answers the ids to confirm. */
export async function takeDelivery(delivery: Delivery): Promise<string[]> {
  const { era } = useAccount.getState();
  // The socket, the background task and other tabs can all be handed the same delivery.
  await oneAtATime('alerts', () => raiseAlerts(delivery, era)).catch(() => undefined);
  return delivery.items.map(({ id }) => id);
}

/** Collects what is owed to this device with no socket and no screen, as a background task must. */
export async function catchUp(): Promise<void> {
  await restoreSession();
  let ids: string[] = [];
  while (useAccount.getState().profile) {
    const delivery = await api.post<Delivery>('/me/deliveries', { ids });
    if (delivery.waiting === 0) return;
    ids = await takeDelivery(delivery);
  }
}
