import { routes } from '@haulgate/backend/routes/index';
import { aConcern, act, addCrew, aPlacement, aRequest, shipmentIn } from './freight';
import { newEmail, password } from './team';

const everyone = ['bu', 'dispatcher', 'cmu', 'admin'];
const participants = ['bu', 'dispatcher', 'cmu'];
const keepers = ['admin', 'dispatcher'];

const masterAccess = (kind) => ({
  [`GET /${kind}s`]: keepers,
  [`POST /${kind}s`]: keepers,
  [`GET /${kind}s/:id`]: keepers,
  [`PATCH /${kind}s/:id`]: keepers,
  [`DELETE /${kind}s/:id`]: keepers,
});

/** Who may call each route, stated apart from the code. A route that is missing here fails the tests. */
export const access = {
  'POST /auth/sign-in': 'public',
  'POST /auth/accept-invite': 'public',
  'POST /auth/refresh': 'public',
  'POST /auth/sign-out': 'public',
  'GET /health': 'public',
  'GET /openapi.json': 'public',
  'GET /me': everyone,
  'POST /me/password': everyone,
  'PUT /me/push-token': everyone,
  'POST /me/deliveries': everyone,
  'GET /notifications': everyone,
  'POST /notifications/read': everyone,
  'GET /suggestions': everyone,
  'GET /shipments': everyone,
  'GET /shipments/counts': everyone,
  'GET /shipments/details': everyone,
  'GET /shipments/:id': everyone,
  'GET /snapshots/:id': everyone,
  'GET /concerns/:id': everyone,
  'POST /shipments': ['bu', 'dispatcher'],
  'PATCH /shipments/:id': ['bu'],
  'POST /shipments/:id/cancel': ['bu', 'dispatcher'],
  'POST /shipments/:id/acknowledge': ['dispatcher'],
  'POST /shipments/:id/placement': ['dispatcher'],
  'PUT /shipments/:id/placement': ['dispatcher'],
  'POST /shipments/:id/milestones/received': ['dispatcher'],
  'POST /shipments/:id/milestones/loaded': ['dispatcher'],
  'POST /shipments/:id/milestones/dispatched': ['dispatcher'],
  'POST /shipments/:id/close': ['dispatcher', 'cmu'],
  'GET /shipments/:id/lane': keepers,
  'GET /shipments/:id/placement-check': keepers,
  'GET /shipments/:id/vehicle-options': keepers,
  'GET /shipments/:id/driver-options': keepers,
  'POST /shipments/:id/concerns': participants,
  'POST /concerns/:id/comments': participants,
  'POST /concerns/:id/escalate': participants,
  'POST /concerns/:id/resolve': ['dispatcher', 'cmu'],
  'POST /concerns/:id/reopen': participants,
  ...masterAccess('vendor'),
  ...masterAccess('vehicle'),
  ...masterAccess('driver'),
  'GET /users': ['admin'],
  'POST /users': ['admin'],
  'GET /users/:id': ['admin'],
  'PATCH /users/:id': ['admin'],
  'POST /users/:id/invite': ['admin'],
  'GET /audit': ['admin', 'cmu'],
  'GET /audit/people': ['admin', 'cmu'],
};

const statusFor = {
  'POST /shipments/:id/placement': 'acknowledged',
  'PUT /shipments/:id/placement': 'placed',
  'GET /snapshots/:id': 'placed',
  'POST /shipments/:id/milestones/received': 'placed',
  'POST /shipments/:id/milestones/loaded': 'received',
  'POST /shipments/:id/milestones/dispatched': 'loaded',
  'POST /shipments/:id/close': 'dispatched',
};

/** Makes the records that `call` needs in this team, and answers a valid id and input for it. */
export async function sampleFor(team, call) {
  const crew = await addCrew(team.admin);
  const shipment = await shipmentIn(team, statusFor[call] ?? 'requested', { crew });
  const collection = call.split('/')[1];
  let concern =
    collection === 'concerns' ? await act(team.bu, shipment, 'concerns', aConcern) : undefined;
  if (call.endsWith('reopen'))
    concern = await team.cmu.post(`/concerns/${concern.id}/resolve`, {
      version: 2,
      resolutionNote: 'Done',
    });
  const user = collection === 'users' ? await team.add('bu') : undefined;
  const records = { ...crew, shipment, concern, snapshot: shipment.snapshots[0], user };

  const known = {
    ...aRequest(),
    ...aPlacement(crew),
    ...aConcern,
    ...{
      name: newEmail('name'),
      email: newEmail('user'),
      role: 'bu',
      kind: 'place',
      token: 'device',
    },
    ...{
      password,
      currentPassword: password,
      newPassword: password,
      code: 'ABCD',
      body: 'Hello',
      resolutionNote: 'Done',
    },
    ...{ contactPhone: '5550100', phone: '5550100', type: 'Trailer', capacityKg: 9000 },
    ...{ registrationNo: newEmail('plate'), licenceNo: newEmail('licence') },
    version: (concern?.shipment ?? shipment).version,
    shipmentId: shipment.id,
    actorId: team.bu.id,
    ids:
      collection === 'shipments'
        ? shipment.id
        : [(await team.dispatcher.get('/notifications')).items[0].id],
  };
  const fields = Object.keys(routes.find((route) => route.call === call).input?.shape ?? {});
  const input = Object.fromEntries(
    fields.filter((field) => field in known).map((field) => [field, known[field]]),
  );
  return { id: records[collection.slice(0, -1)]?.id, input, fields };
}

export function sendSample(user, call, { id, input }) {
  const [method, pattern] = call.split(' ');
  const path = pattern.replace(':id', id);
  return method === 'GET'
    ? user.call(method, `${path}?${new URLSearchParams(input)}`)
    : user.call(method, path, input);
}

/** A digest of all that an organization has stored. */
export async function storedBy(backend, { admin }) {
  const tables = await backend.sql(
    `select table_name as name from information_schema.columns where column_name = 'org_id' order by 1`,
  );
  const digests = tables.map(
    ({ name }) =>
      `select md5(string_agg(t::text, '' order by t::text)) from ${name} t where org_id = $1`,
  );
  return backend.sql(digests.join(' union all '), [admin.orgId]);
}
