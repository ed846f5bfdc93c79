import { concernDetailReply as reply } from '@haulgate/domain/replies';
import { commentOnConcern } from '../services/concerns/commentOnConcern';
import { readConcern } from '../services/concerns/concernStep';
import { escalateConcern } from '../services/concerns/escalateConcern';
import { raiseConcern } from '../services/concerns/raiseConcern';
import { reopenConcern } from '../services/concerns/reopenConcern';
import { resolveConcern } from '../services/concerns/resolveConcern';
import { route, stepRoute } from './route';

export const concernRoutes = [
  route(
    { call: 'GET /concerns/:id', summary: 'Read a concern', reply },
    ({ context, caller, id }) => readConcern(context, caller, id),
  ),
  stepRoute(
    { call: 'POST /shipments/:id/concerns', summary: 'Raise a concern', reply },
    raiseConcern,
  ),
  stepRoute({ call: 'POST /concerns/:id/comments', summary: 'Comment', reply }, commentOnConcern),
  stepRoute({ call: 'POST /concerns/:id/escalate', summary: 'Escalate', reply }, escalateConcern),
  stepRoute({ call: 'POST /concerns/:id/resolve', summary: 'Resolve', reply }, resolveConcern),
  stepRoute({ call: 'POST /concerns/:id/reopen', summary: 'Reopen', reply }, reopenConcern),
];
