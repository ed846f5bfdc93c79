import { found } from '@haulgate/domain';
import type { ShipmentQuery, SuggestionQuery } from '@haulgate/domain/queries';
import type { Caller, Context } from '../../core/context';
import { findSnapshot } from '../../repositories/history';
import { findDetail } from '../../repositories/shipmentDetails';
import { countShipments, listShipments } from '../../repositories/shipmentLists';
import { suggestTerms } from '../../repositories/terms';

export const readShipment = async ({ db }: Context, { orgId }: Caller, id: string) =>
  found(await findDetail(db, { orgId, id }), 'shipment');

export async function readShipmentsById(
  { db }: Context,
  { orgId }: Caller,
  { ids }: { ids: string[] },
) {
  const details = await Promise.all(ids.map((id) => findDetail(db, { orgId, id })));
  return { items: details.flatMap((detail) => detail?.parse() ?? []), nextCursor: null };
}

export const readShipments = ({ db }: Context, caller: Caller, query: ShipmentQuery) =>
  listShipments(db, caller, query);

export const readCounts = ({ db }: Context, caller: Caller, { mine }: { mine: boolean }) =>
  countShipments(db, caller, mine);

export const readSuggestions = async (
  { db }: Context,
  { orgId }: Caller,
  query: SuggestionQuery,
) => ({
  items: await suggestTerms(db, orgId, query),
  nextCursor: null,
});

export const readSnapshot = async ({ db }: Context, { orgId }: Caller, id: string) =>
  found(await findSnapshot(db, orgId, id), 'snapshot');
