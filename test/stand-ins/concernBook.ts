import { randomUUID } from 'node:crypto';
import * as domain from '@haulgate/domain';

/** The in-memory server's concerns. */
export function concernBook({ detail, record }, { dispatcher, cmu }) {
  const threads = new Map();
  const heldBy = ({ id, name }) => ({ assigneeId: id, assigneeName: name });
  const now = () => new Date().toISOString();
  const asOpen = {
    state: 'open',
    ...heldBy(dispatcher),
    escalatedAt: null,
    resolvedAt: null,
    resolutionNote: null,
  };

  function read({ id }) {
    const { concern, comments } = domain.found(threads.get(id), 'concern');
    return {
      ...concern,
      comments,
      shipment: domain.pick(detail(concern.shipmentId), [
        'reference',
        'status',
        'createdBy',
        'version',
      ]),
    };
  }

  function recount(concern, user, kind) {
    const shipment = record(detail(concern.shipmentId), user, kind);
    shipment.timeline.at(-1).concernId = concern.id;
    shipment.openConcernCount = shipment.concerns.filter(
      ({ state }) => state !== 'resolved',
    ).length;
    return read(concern);
  }

  const move =
    (name, kind, change) =>
    ({ user, id, body }) => {
      const seen = read({ id });
      domain.requireConcernStep(name, user, seen.shipment, seen, body.version);
      return recount(Object.assign(threads.get(id).concern, change(body)), user, kind);
    };

  return {
    'GET /concerns/:id': read,
    'POST /shipments/:id/concerns'({ user, id: shipmentId, body }) {
      domain.requireStep('raiseConcern', user, detail(shipmentId), body.version);
      const {
        id = randomUUID(),
        version,
        ...fields
      } = domain.parseInput(domain.newConcernInput, body);
      const concern = {
        ...fields,
        ...asOpen,
        id,
        shipmentId,
        raisedBy: user.id,
        raisedByName: user.name,
        raisedAt: now(),
      };
      threads.set(id, { concern, comments: [] });
      detail(shipmentId).concerns.push(concern);
      return recount(concern, user, 'concern_raised');
    },
    'POST /concerns/:id/comments'({ user, id, body }) {
      const comment = {
        id: randomUUID(),
        concernId: id,
        authorId: user.id,
        authorName: user.name,
        createdAt: now(),
      };
      read({ id }).comments.push({ ...comment, ...domain.parseInput(domain.commentInput, body) });
      return read({ id });
    },
    'POST /concerns/:id/escalate': move('escalate', 'concern_escalated', () => ({
      state: 'escalated',
      escalatedAt: now(),
      ...heldBy(cmu),
    })),
    'POST /concerns/:id/resolve': move('resolve', 'concern_resolved', (body) => ({
      state: 'resolved',
      resolvedAt: now(),
      resolutionNote: domain.parseInput(domain.resolutionInput, body).resolutionNote,
    })),
    'POST /concerns/:id/reopen': move('reopen', 'concern_reopened', () => asOpen),
  };
}
