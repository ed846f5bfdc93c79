import {
  isOneOf,
  matchesSearch,
  openStatuses,
  type Page,
  type Shipment,
  type ShipmentDetail,
} from '@haulgate/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { keptPages } from '../../services/offlineCopy';
import {
  everyShipmentList,
  heldDetail,
  holdDetail,
  shipmentsQuery,
  type ShipmentFilter,
} from './shipmentApi';
import { tabFilter, tabNames } from './statusTabs';

type ShipmentList = InfiniteData<Page<Shipment>>;

const underWay = new Set<string>();

/** Loads the details of a list's open shipments, so that they open at once and with no signal. */
export async function stockDetails(list: ShipmentList | undefined): Promise<void> {
  const editionOf = ({ id, version }: Shipment) => `${id} ${version}`;
  for (const page of list?.pages.slice(0, keptPages) ?? []) {
    const wanted = page.items.filter(
      (row) =>
        isOneOf(openStatuses, row.status) &&
        (heldDetail(row.id)?.version ?? 0) < row.version &&
        !underWay.has(editionOf(row)),
    );
    if (wanted.length === 0) continue;
    wanted.forEach((row) => underWay.add(editionOf(row)));
    const ids = wanted.map(({ id }) => id).join();
    const reply = await api
      .get<Page<ShipmentDetail>>('/shipments/details', { ids })
      .catch(() => undefined);
    reply?.items.forEach(holdDetail);
    wanted.forEach((row) => underWay.delete(editionOf(row)));
  }
}

/** Brings every tab up to date, visited or not. */
export const stockTabs = () =>
  Promise.allSettled(
    tabNames.map(async (name) =>
      stockDetails(await queryClient.fetchInfiniteQuery(shipmentsQuery(tabFilter(name)))),
    ),
  );

/** For a list that was never loaded: the shipments in other lists on this device that fit its filter. */
export function heldShipments(
  { q, status, mine, concerns }: ShipmentFilter,
  myId: string,
): Shipment[] {
  const rows = queryClient
    .getQueriesData<ShipmentList>(everyShipmentList)
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .sort((a, b) => a.version - b.version);
  return [...new Map(rows.map((row) => [row.id, row])).values()].filter((row) => {
    const unresolved =
      heldDetail(row.id)?.concerns.filter(({ state }) => state !== 'resolved') ?? [];
    return (
      (!q || matchesSearch(row, q)) &&
      (!status || status.split(',').includes(row.status)) &&
      (!mine ||
        [
          row.createdBy,
          row.dispatcherId,
          ...unresolved.map(({ assigneeId }) => assigneeId),
        ].includes(myId)) &&
      (!concerns || unresolved.some(({ state }) => concerns === 'unresolved' || state === concerns))
    );
  });
}
