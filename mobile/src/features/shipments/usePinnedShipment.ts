import type { ShipmentDetail } from '@haulgate/domain';
import { useState } from 'react';
import { usePinned } from '../../hooks/usePinned';
import { heldDetail } from './shipmentApi';

/** Pins a form to the shipment that it opened on. `news` is what others did, once a conflict has shown it. */
export function usePinnedShipment(shipment: ShipmentDetail) {
  const [eventsAtOpening] = useState(shipment.timeline.length);
  const pinned = usePinned(shipment, () => heldDetail(shipment.id));
  return { ...pinned, news: pinned.seen.timeline.slice(eventsAtOpening) };
}
