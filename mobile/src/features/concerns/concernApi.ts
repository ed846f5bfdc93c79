import type { ConcernDetail, ConcernFields, Shipment } from '@haulgate/domain';
import { api } from '../../api/client';
import { createOrAmend } from '../../api/creates';
import { isRefusal } from '../../api/failures';
import { queryClient, recordQuery, refresh } from '../../api/queryClient';
import { reloadShipment } from '../shipments/shipmentApi';

export const concernQuery = (id: string) =>
  recordQuery<ConcernDetail>({ topic: ['concerns', id], path: `/concerns/${id}`, isKept: true });

export const heldConcern = (id: string) => queryClient.getQueryData(concernQuery(id).queryKey);

export const refreshConcernsOf = (shipmentId: string) =>
  Promise.all(
    queryClient
      .getQueriesData<ConcernDetail>({ queryKey: ['concerns'] })
      .flatMap(([, concern]) =>
        concern?.shipmentId === shipmentId ? refresh('concerns', concern.id) : [],
      ),
  );

async function write(shipmentId: string, path: string, body: object): Promise<ConcernDetail> {
  try {
    const concern = await api.post<ConcernDetail>(path, body);
    queryClient.setQueryData(concernQuery(concern.id).queryKey, concern);
    void refresh('shipments');
    // The step advanced the shipment's version, which the user's next step must carry.
    await refresh('shipment', shipmentId);
    return concern;
  } catch (error) {
    if (isRefusal(error, 'version_conflict'))
      await Promise.all([reloadShipment(shipmentId), refreshConcernsOf(shipmentId)]);
    throw error;
  }
}

export const addComment = (
  concern: Pick<ConcernDetail, 'id' | 'shipmentId'>,
  comment: { id?: string; body: string },
) => write(concern.shipmentId, `/concerns/${concern.id}/comments`, comment);

/** A concern cannot be edited, so words changed after an unseen first try join it as a comment. */
export const raiseConcern = (
  { id: shipmentId, version }: Shipment,
  id: string,
  fields: ConcernFields,
) =>
  createOrAmend(
    write(shipmentId, `/shipments/${shipmentId}/concerns`, { ...fields, id, version }),
    () => addComment({ id, shipmentId }, { body: fields.description }),
  );

export const moveConcern = (
  { id, shipmentId, shipment }: ConcernDetail,
  step: 'escalate' | 'resolve' | 'reopen',
  body: object = {},
) => write(shipmentId, `/concerns/${id}/${step}`, { ...body, version: shipment.version });
