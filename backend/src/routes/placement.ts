import { optionQuery, placementCheckQuery } from '@haulgate/domain/queries';
import {
  lanePlacementReply,
  masterReplies,
  pageOf,
  placementCheckReply,
  shipmentDetailReply as reply,
  vehicleOptionReply,
} from '@haulgate/domain/replies';
import { editPlacement } from '../services/placement/editPlacement';
import { goLive } from '../services/placement/goLive';
import {
  readCrewOptions,
  readLane,
  readPlacementCheck,
} from '../services/placement/readPlacementAids';
import { route, stepRoute } from './route';

const duty = 'manageMasters';
const optionReplies = { vehicle: vehicleOptionReply, driver: masterReplies.driver };

export const placementRoutes = [
  stepRoute({ call: 'POST /shipments/:id/placement', summary: 'Go live', reply }, goLive),
  stepRoute(
    { call: 'PUT /shipments/:id/placement', summary: 'Edit the placement', reply },
    editPlacement,
  ),
  route(
    {
      call: 'GET /shipments/:id/lane',
      summary: 'List recent placements on this lane',
      duty,
      reply: pageOf(lanePlacementReply),
    },
    ({ context, caller, id }) => readLane(context, caller, id),
  ),
  route(
    {
      call: 'GET /shipments/:id/placement-check',
      summary: 'Read what the live rules and warnings depend on',
      duty,
      input: placementCheckQuery,
      reply: placementCheckReply,
    },
    ({ context, caller, id, input }) => readPlacementCheck(context, caller, id, input),
  ),
  ...(['vehicle', 'driver'] as const).map((part) =>
    route(
      {
        call: `GET /shipments/:id/${part}-options`,
        summary: `List ${part}s for this load, best first`,
        duty,
        input: optionQuery,
        reply: pageOf(optionReplies[part]),
      },
      ({ context, caller, id, input }) => readCrewOptions(context, caller, id, part, input),
    ),
  ),
];
