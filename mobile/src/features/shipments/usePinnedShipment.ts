import type { ShipmentDetail } from '@haulgate/domain';
import { useState } from 'react';
import { usePinned } from '../../hooks/usePinned';
import { heldDetail } from './shipmentApi';

/** Pins a form to the shipment that it opened on. `news` is what has happened beyond the events already seen. */
export function usePinnedShipment(shipment: ShipmentDetail, eventsSeen = shipment.timeline.length) {
  const [firstUnseen] = useState(eventsSeen);
  const pinned = usePinned(shipment, () => heldDetail(shipment.id));
  return {
    ...pinned,
    news: shipment.timeline.slice(firstUnseen).filter(({ kind }) => kind !== 'concern_commented'),
  };
}
