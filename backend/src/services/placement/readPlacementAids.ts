import { found } from '@haulgate/domain';
import type { OptionQuery, PlacementCheckQuery } from '@haulgate/domain/queries';
import type { Caller, Context } from '../../core/context';
import { listCrewOptions } from '../../repositories/crewOptions';
import type { CrewPart } from '../../repositories/masterJson';
import { findPlacementCheck, findRecentOnLane } from '../../repositories/placements';
import { findShipment } from '../../repositories/shipments';

const shipmentOf = async ({ db }: Context, { orgId }: Caller, id: string) =>
  found(await findShipment(db, orgId, id), 'shipment');

export const readLane = async (context: Context, caller: Caller, id: string) => ({
  items: await findRecentOnLane(context.db, await shipmentOf(context, caller, id)),
  nextCursor: null,
});

export const readCrewOptions = async (
  context: Context,
  caller: Caller,
  id: string,
  part: CrewPart,
  query: OptionQuery,
) => listCrewOptions(context.db, await shipmentOf(context, caller, id), part, query);

export const readPlacementCheck = async (
  context: Context,
  caller: Caller,
  id: string,
  chosen: PlacementCheckQuery,
) => findPlacementCheck(context.db, await shipmentOf(context, caller, id), chosen);
