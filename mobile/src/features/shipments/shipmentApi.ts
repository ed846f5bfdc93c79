import type {
  Page,
  RequestFields,
  Shipment,
  ShipmentDetail,
  Snapshot,
  StatusCounts,
} from '@haulgate/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from '../../api/client';
import { createOrAmend } from '../../api/creates';
import { isRefusal } from '../../api/failures';
import { listQuery, queryClient, recordQuery, refresh } from '../../api/queryClient';

export type ShipmentFilter = {
  status?: string;
  q?: string;
  mine?: true;
  concerns?: 'unresolved' | 'escalated';
};

export const shipmentsQuery = (query: ShipmentFilter) =>
  listQuery<Page<Shipment>>({ topic: ['shipments'], path: '/shipments', query, isKept: !query.q });

export const countsQuery = (mine: ShipmentFilter['mine']) =>
  recordQuery<StatusCounts>({
    topic: ['shipments'],
    path: '/shipments/counts',
    query: { mine },
    isKept: true,
  });

export const shipmentQuery = (id: string) =>
  recordQuery<ShipmentDetail>({ topic: ['shipment', id], path: `/shipments/${id}`, isKept: true });

export const snapshotQuery = (id: string) =>
  recordQuery<Snapshot>({ topic: ['snapshots'], path: `/snapshots/${id}`, isKept: true });

export const suggestionsQuery = (kind: 'place' | 'vehicleType', q: string) =>
  recordQuery<Page<string>>({ topic: ['suggestions'], path: '/suggestions', query: { kind, q } });

export const everyShipmentList = { queryKey: ['shipments', '/shipments'] };

export const heldDetail = (id: string) => queryClient.getQueryData(shipmentQuery(id).queryKey);

/** Replies can overtake each other, so an older one never replaces a newer. */
export function holdDetail(detail: ShipmentDetail): void {
  if ((heldDetail(detail.id)?.timeline.length ?? 0) > detail.timeline.length) return;
  queryClient.setQueryData(shipmentQuery(detail.id).queryKey, detail);
}

function adopt(detail: ShipmentDetail): ShipmentDetail {
  void queryClient.cancelQueries(shipmentQuery(detail.id));
  holdDetail(detail);
  // On a slow link the lists take a while to reload. Until then the row must not offer the step again.
  queryClient.setQueriesData<InfiniteData<Page<Shipment>>>(everyShipmentList, (list) => {
    const isThis = ({ id }: Shipment) => id === detail.id;
    if (!list?.pages.some((page) => page.items.some(isThis))) return undefined;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.map((row) => (isThis(row) ? detail : row)),
    }));
    return { ...list, pages };
  });
  void refresh('shipments');
  void refresh('masters');
  return detail;
}

export const reloadShipment = async (id: string) =>
  adopt(await api.get<ShipmentDetail>(`/shipments/${id}`));

/** Takes a step on the version that the user saw. If that was stale, the view reloads before this fails. */
export async function takeStep(
  { id, version }: Pick<Shipment, 'id' | 'version'>,
  path: string,
  body: object = {},
  write = api.post,
) {
  try {
    return adopt(await write<ShipmentDetail>(`/shipments/${id}${path}`, { ...body, version }));
  } catch (error) {
    if (isRefusal(error, 'version_conflict')) await reloadShipment(id);
    throw error;
  }
}

export const editRequest = (seen: Shipment, request: RequestFields) =>
  takeStep(seen, '', request, api.patch);

export const createRequest = (id: string, request: RequestFields) =>
  createOrAmend(api.post<ShipmentDetail>('/shipments', { ...request, id }).then(adopt), async () =>
    editRequest(await reloadShipment(id), request),
  );
