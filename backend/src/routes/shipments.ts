import { milestones, newRequestInput } from '@haulgate/domain';
import {
  countsQuery,
  detailsQuery,
  shipmentQuery,
  suggestionQuery,
} from '@haulgate/domain/queries';
import {
  pageOf,
  shipmentDetailReply as reply,
  shipmentReply,
  snapshotReply,
  statusCountsReply,
} from '@haulgate/domain/replies';
import { z } from 'zod';
import { acknowledgeRequest } from '../services/shipments/acknowledgeRequest';
import { cancelRequest } from '../services/shipments/cancelRequest';
import { closeShipment } from '../services/shipments/closeShipment';
import { createRequest } from '../services/shipments/createRequest';
import { editRequest } from '../services/shipments/editRequest';
import { markMilestone } from '../services/shipments/markMilestone';
import {
  readCounts,
  readShipment,
  readShipments,
  readShipmentsById,
  readSnapshot,
  readSuggestions,
} from '../services/shipments/readShipments';
import { route, stepRoute } from './route';

export const shipmentRoutes = [
  route(
    {
      call: 'GET /shipments',
      summary: 'List or search shipments',
      input: shipmentQuery,
      reply: pageOf(shipmentReply),
    },
    ({ context, caller, input }) => readShipments(context, caller, input),
  ),
  route(
    {
      call: 'GET /shipments/counts',
      summary: 'Count open shipments by status',
      input: countsQuery,
      reply: statusCountsReply,
    },
    ({ context, caller, input }) => readCounts(context, caller, input),
  ),
  route(
    {
      call: 'GET /shipments/details',
      summary: 'Read several shipments in full',
      input: detailsQuery,
      reply: pageOf(reply),
    },
    ({ context, caller, input }) => readShipmentsById(context, caller, input),
  ),
  route(
    {
      call: 'GET /suggestions',
      summary: 'Suggest earlier places or vehicle types',
      input: suggestionQuery,
      reply: pageOf(z.string()),
    },
    ({ context, caller, input }) => readSuggestions(context, caller, input),
  ),
  route(
    {
      call: 'POST /shipments',
      summary: 'Raise a request',
      duty: 'createRequests',
      input: newRequestInput,
      reply,
    },
    ({ context, caller, input }) => createRequest(context, caller, input),
  ),
  route(
    { call: 'GET /shipments/:id', summary: 'Read a shipment in full', reply },
    ({ context, caller, id }) => readShipment(context, caller, id),
  ),
  route(
    { call: 'GET /snapshots/:id', summary: 'Read a snapshot', reply: snapshotReply },
    ({ context, caller, id }) => readSnapshot(context, caller, id),
  ),
  stepRoute({ call: 'PATCH /shipments/:id', summary: 'Edit a request', reply }, editRequest),
  stepRoute({ call: 'POST /shipments/:id/cancel', summary: 'Cancel', reply }, cancelRequest),
  stepRoute(
    { call: 'POST /shipments/:id/acknowledge', summary: 'Acknowledge', reply },
    acknowledgeRequest,
  ),
  ...milestones.map((name) =>
    stepRoute(
      { call: `POST /shipments/:id/milestones/${name}`, summary: `Mark ${name}`, reply },
      markMilestone(name),
    ),
  ),
  stepRoute({ call: 'POST /shipments/:id/close', summary: 'Close', reply }, closeShipment),
];
