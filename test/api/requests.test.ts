import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { outcome } from '../support/client';
import { act, aRequest, shipmentIn } from '../support/freight';
import { createTeam } from '../support/team';

const backend = await backendForFile();
const { bu } = await createTeam(backend);
const textFields = ['origin', 'destination', 'material', 'vehicleType', 'notes'];

test.each([
  { weightKg: 1 },
  { weightKg: 100_000 },
  { weightKg: 1250.55 },
  { origin: '😀'.repeat(500), destination: 'ﷺ'.repeat(500) },
  { material: `<b>O'Neil "rods"</b> 100% \\ ; --` },
  ...textFields.map((field) => ({ [field]: 'x'.repeat(500) })),
])('a request at a bound is saved as sent (%#)', async (fields) => {
  expect(await bu.post('/shipments', aRequest(fields))).toMatchObject(fields);
});

test.each([
  ['weightKg', 0.99],
  ['weightKg', 100_000.01],
  ['weightKg', 10.005],
  ['weightKg', '500'],
  ['origin', ' \u200b '],
  ['destination', '  pUNE '],
  ['requiredDate', '2020-01-01'],
  ['requiredDate', '2099-02-30'],
  ['material', undefined],
  ...textFields.map((field) => [field, 'x'.repeat(501)]),
])('a request with a wrong %s is refused by that name (%#)', async (field, value) => {
  const answer = await bu.call('POST', '/shipments', aRequest({ [field]: value }));
  expect([outcome(answer), Object.keys(answer.body.fields)]).toEqual(['422 invalid', [field]]);
});

test('a create sent twice with one id makes one shipment', async () => {
  const team = await createTeam(backend);
  const request = aRequest({ id: randomUUID() });
  const [first, second] = await Promise.all([
    team.bu.post('/shipments', request),
    team.bu.post('/shipments', request),
  ]);

  expect(second).toEqual(first);
  expect(outcome(await team.bu.call('POST', '/shipments', { ...request, weightKg: 5 }))).toBe(
    '422 already_saved',
  );
  expect((await team.bu.get('/shipments')).items).toHaveLength(1);
});

test('references count up without gaps in each organization', async () => {
  const team = await createTeam(backend);
  const created = await Promise.all([1, 2, 3].map(() => team.bu.post('/shipments', aRequest())));
  expect(created.map(({ reference }) => reference).sort()).toEqual([
    'SR-000001',
    'SR-000002',
    'SR-000003',
  ]);
});

test("a request goes to the least busy dispatcher, and a dispatcher's own to themselves", async () => {
  const team = await createTeam(backend);
  await shipmentIn(team, 'loaded');
  const second = await team.add('dispatcher');
  await shipmentIn({ ...team, dispatcher: second }, 'dispatched');

  const request = await team.bu.post('/shipments', aRequest());
  expect(request.dispatcherId).toBe(second.id);
  expect((await second.post('/shipments', aRequest())).dispatcherId).toBe(second.id);
  expect((await act(team.dispatcher, request, 'acknowledge')).dispatcherId).toBe(
    team.dispatcher.id,
  );
});

test('with no dispatcher a request is saved and the admins are told', async () => {
  const team = await createTeam(backend, { roles: ['bu'] });
  expect((await team.bu.post('/shipments', aRequest())).dispatcherId).toBeNull();
  expect((await team.admin.get('/notifications')).items).toMatchObject([
    { title: 'No dispatcher to take it: SR-000001' },
  ]);
});

test('an edit changes only the fields sent, and one that changes nothing writes nothing', async () => {
  const { id } = await bu.post('/shipments', aRequest({ notes: 'Keep dry' }));
  const edited = await bu.patch(`/shipments/${id}`, { version: 1, weightKg: 900 });

  expect(edited).toMatchObject({ version: 2, weightKg: 900, notes: 'Keep dry' });
  expect(edited.timeline.at(-1).details).toEqual({
    before: { weightKg: 14_500 },
    after: { weightKg: 900 },
  });
  expect(await bu.patch(`/shipments/${id}`, { version: 2, origin: ' Pune' })).toEqual(edited);
  expect(
    outcome(await bu.call('PATCH', `/shipments/${id}`, { version: 2, origin: 'hyderabad' })),
  ).toBe('422 invalid');
  expect((await bu.patch(`/shipments/${id}`, { version: 2, notes: '' })).notes).toBeNull();
});

describe.each(['Asia/Kolkata', 'America/Los_Angeles'])('with the server in %s', (serverZone) => {
  test.each([
    ['Asia/Kolkata', '2027-01-10T18:30:00Z'],
    ['America/Los_Angeles', '2027-01-11T08:00:00Z'],
  ])('today ends at midnight in %s', async (timeZone, midnight) => {
    vi.stubEnv('TZ', serverZone);
    onTestFinished(() => vi.unstubAllEnvs());
    backend.setClock(Date.parse(midnight) - 1000);
    const team = await createTeam(backend, { timeZone, roles: ['bu'] });
    const forTheTenth = aRequest({ requiredDate: '2027-01-10' });
    const { id, requiredDate } = await team.bu.post('/shipments', forTheTenth);
    expect(requiredDate).toBe('2027-01-10');

    backend.setClock(midnight);
    expect(outcome(await team.bu.call('POST', '/shipments', forTheTenth))).toBe('422 invalid');
    const edited = await team.bu.patch(`/shipments/${id}`, {
      ...forTheTenth,
      version: 1,
      weightKg: 5,
    });
    expect(edited.requiredDate).toBe('2027-01-10');
  });
});
