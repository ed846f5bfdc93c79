import { randomUUID } from 'node:crypto';
import * as domain from '@haulgate/domain';
import { concernBook } from './concernBook';

/** The in-memory server's shipments. Every rule is domain's; this only keeps the results. */
export function shipmentBook(masters, profiles) {
  const { dispatcher } = profiles;
  const shipments = new Map();
  const detail = (id) => domain.found(shipments.get(id), 'shipment');
  const crewOf = (ids) =>
    Object.fromEntries(
      domain.masterKinds.map((kind) => [kind, masters[kind].get(ids[`${kind}Id`]) ?? null]),
    );

  function record(shipment, user, kind, details = {}) {
    const at = new Date().toISOString();
    const snapshotId = domain.takesSnapshot(kind) ? randomUUID() : null;
    if (snapshotId)
      shipment.snapshots.push({
        id: snapshotId,
        shipmentId: shipment.id,
        trigger: kind,
        createdAt: at,
      });
    if (`${kind}At` in shipment) shipment[`${kind}At`] = at;
    shipment.timeline.push({
      id: randomUUID(),
      kind,
      at,
      actorId: user.id,
      actorName: user.name,
      snapshotId,
      concernId: null,
      details,
    });
    shipment.version += 1;
    return shipment;
  }

  function create({ user, body }) {
    const { id = randomUUID(), ...request } = domain.parseInput(domain.newRequestInput, body);
    domain.requireDuty(user, 'createRequests');
    domain.requireNoProblems(
      domain.requestProblems(request, domain.dayIn(user.organization.timeZone, new Date())),
    );
    const unset = [
      'placement',
      'registrationNo',
      'acknowledgedAt',
      'receivedAt',
      'loadedAt',
      'dispatchedAt',
      'closedAt',
    ];
    shipments.set(id, {
      ...{
        ...request,
        id,
        orgId: user.orgId,
        reference: domain.formatReference(shipments.size + 1),
        status: 'requested',
      },
      ...{
        createdBy: user.id,
        createdByName: user.name,
        dispatcherId: dispatcher.id,
        dispatcherName: dispatcher.name,
      },
      ...{
        createdAt: new Date().toISOString(),
        version: 0,
        openConcernCount: 0,
        concerns: [],
        snapshots: [],
        timeline: [],
      },
      ...Object.fromEntries(unset.map((field) => [field, null])),
    });
    return record(detail(id), user, 'requested');
  }

  const step =
    (name, schema, apply?, kind?) =>
    ({ user, id, body }) => {
      const shipment = detail(id);
      const status = domain.requireStep(name, user, shipment, body.version);
      const input = domain.parseInput(schema, body);
      Object.assign(shipment, apply?.(shipment, input, user), { status });
      return record(shipment, user, kind ?? status, { note: input.note });
    };

  function place({ id, weightKg, placement: live }, input, user) {
    const crew = crewOf(input);
    domain.requireNoProblems(domain.crewBlockers({ ...crew, live }));
    domain.requireAccepted(
      domain.placementWarnings({ ...crew, rate: input, weightKg, laneTotals: [], live }),
      input.acceptWarnings,
    );
    const terms = domain.draftTerms(crew, input, weightKg, live, input.reason);
    const placement = {
      id: randomUUID(),
      shipmentId: id,
      liveAt: new Date().toISOString(),
      createdBy: user.id,
      ...live,
      ...terms,
    };
    return { placement, registrationNo: terms.registrationNo };
  }

  function edit(shipment, edits, user) {
    const request = domain.pick({ ...shipment, ...edits }, domain.requestFieldNames);
    domain.requireNoProblems(
      domain.requestProblems(
        request,
        domain.dayIn(user.organization.timeZone, new Date()),
        shipment,
      ),
    );
    return request;
  }

  const listed = ({ user, query: { status, q, mine } }) =>
    [...shipments.values()].filter(
      (shipment) =>
        (!status || status.split(',').includes(shipment.status)) &&
        (!q || domain.matchesSearch(shipment, q)) &&
        (!mine || [shipment.createdBy, shipment.dispatcherId].includes(user.id)),
    );
  const asRow = ({
    createdByName,
    dispatcherName,
    placement,
    concerns,
    snapshots,
    timeline,
    ...row
  }) => row;

  return {
    'GET /shipments': (call) => listed(call).map(asRow),
    'GET /shipments/counts': ({ user, query }) =>
      Object.fromEntries(
        domain.openStatuses.map((status) => [
          status,
          listed({ user, query: { ...query, status } }).length,
        ]),
      ),
    'GET /shipments/details': ({ query }) => query.ids.split(',').map(detail),
    'GET /shipments/:id': ({ id }) => detail(id),
    'GET /shipments/:id/placement-check': ({ query }) => ({ ...crewOf(query), laneTotals: [] }),
    'POST /shipments': create,
    'PATCH /shipments/:id': step('edit', domain.requestEditInput, edit, 'request_edited'),
    'POST /shipments/:id/cancel': step('cancel', domain.cancelInput),
    'POST /shipments/:id/acknowledge': step('acknowledge', domain.versioned),
    'POST /shipments/:id/placement': step('place', domain.placementInput, place),
    'PUT /shipments/:id/placement': step(
      'editPlacement',
      domain.placementInput,
      place,
      'placement_edited',
    ),
    ...Object.fromEntries(
      domain.milestones.map((name) => [
        `POST /shipments/:id/milestones/${name}`,
        step(name, domain.milestoneInput),
      ]),
    ),
    'POST /shipments/:id/close': step('close', domain.versioned, domain.requireNoOpenConcerns),
    ...concernBook({ detail, record }, profiles),
  };
}
