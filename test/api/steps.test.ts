import { statuses } from '@haulgate/domain';
import { describe, expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { outcome, tally } from '../support/client';
import { aConcern, act, addCrew, aPlacement, shipmentIn, tryAct } from '../support/freight';
import { createTeam } from '../support/team';

const backend = await backendForFile();
const team = await createTeam(backend);
const { bu, dispatcher, admin } = team;
const people = { creator: bu, otherBu: await team.add('bu'), dispatcher, cmu: team.cmu, admin };
const unclosed = ['requested', 'acknowledged', 'placed', 'received', 'loaded', 'dispatched'];
const anyPlacement = aPlacement(await addCrew(admin), {
  reason: 'correction',
  acceptWarnings: ['vehicle_busy', 'driver_busy'],
});

describe.each([
  ['PATCH', '', { material: 'Wire' }, { creator: ['requested'] }],
  ['POST', '/cancel', {}, { creator: ['requested'], dispatcher: ['requested', 'acknowledged'] }],
  ['POST', '/acknowledge', {}, { dispatcher: ['requested'] }],
  ['POST', '/placement', anyPlacement, { dispatcher: ['acknowledged'] }],
  ['PUT', '/placement', anyPlacement, { dispatcher: ['placed', 'received'] }],
  ['POST', '/milestones/received', {}, { dispatcher: ['placed'] }],
  ['POST', '/milestones/loaded', {}, { dispatcher: ['received'] }],
  ['POST', '/milestones/dispatched', {}, { dispatcher: ['loaded'] }],
  ['POST', '/close', {}, { dispatcher: ['dispatched'], cmu: ['dispatched'] }],
  ['POST', '/concerns', aConcern, { creator: unclosed, dispatcher: unclosed, cmu: unclosed }],
])('%s /shipments/:id%s', (method, path, body, allowed) => {
  test.each(statuses)('while %s, by every role', async (status) => {
    let shipment;
    for (const [who, user] of Object.entries(people)) {
      shipment ??= await shipmentIn(team, status);
      const answer = await user.call(method, `/shipments/${shipment.id}${path}`, {
        ...body,
        version: shipment.version,
      });

      const refusal = allowed[who] ? '400 transition_not_allowed' : '403 forbidden';
      expect(outcome(answer), who).toBe(allowed[who]?.includes(status) ? 'ok' : refusal);
      if (answer.status === 200) shipment = undefined;
      else expect(await user.get(`/shipments/${shipment.id}`)).toEqual(shipment);
    }
  });
});

test('a shipment taken to closed has its timeline, snapshots, audit entries and notifications', async () => {
  const shipment = await shipmentIn(team, 'closed');
  const kinds = [...unclosed, 'closed'];
  const times = shipment.timeline.map(({ at }) => at);

  expect(shipment.version).toBe(7);
  expect(shipment.timeline.map(({ kind }) => kind)).toEqual(kinds);
  expect(shipment.snapshots.map(({ trigger }) => trigger)).toEqual(kinds.slice(2));
  expect([
    shipment.receivedAt,
    shipment.loadedAt,
    shipment.dispatchedAt,
    shipment.closedAt,
  ]).toEqual(times.slice(3));

  const audit = await admin.get(`/audit?shipmentId=${shipment.id}`);
  expect(audit.items.map(({ action }) => action)).toEqual(kinds.toReversed());
  const heardBy = async (user) =>
    (await user.get('/notifications')).items
      .filter(({ shipmentId }) => shipmentId === shipment.id)
      .map(({ kind, read }) => `${kind} ${read}`);
  expect(await heardBy(bu)).toEqual([...Array(6).fill('lifecycle false'), 'assignment true']);
  expect(await heardBy(dispatcher)).toEqual([
    ...Array(6).fill('lifecycle true'),
    'assignment false',
  ]);
});

test('twenty simultaneous "Mark received" calls give one success', async () => {
  const shipment = await shipmentIn(team, 'placed');
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => tryAct(dispatcher, shipment, 'milestones/received')),
  );

  expect(tally(answers)).toEqual({ ok: 1, '409 version_conflict': 19 });
  expect(answers.find(({ status }) => status === 409).body.message).toBe(
    'Shipment was updated, refreshing',
  );
  expect((await admin.get(`/audit?shipmentId=${shipment.id}&action=received`)).items).toHaveLength(
    1,
  );
  expect(
    (await bu.get(`/shipments/${shipment.id}`)).snapshots.map(({ trigger }) => trigger),
  ).toEqual(['placed', 'received']);
});

test('checks run in order: role, version, transition, fields', async () => {
  const stale = await shipmentIn(team, 'requested');
  const current = await act(dispatcher, stale, 'acknowledge');
  const badNote = { note: 7 };

  expect(outcome(await tryAct(bu, stale, 'milestones/loaded', badNote))).toBe('403 forbidden');
  expect(outcome(await tryAct(dispatcher, stale, 'milestones/loaded', badNote))).toBe(
    '409 version_conflict',
  );
  expect((await tryAct(dispatcher, current, 'milestones/loaded', badNote)).body.message).toBe(
    'Action not allowed in current status',
  );
  expect(outcome(await tryAct(dispatcher, current, 'cancel', { version: undefined }))).toBe(
    '422 invalid',
  );
});

test("times are the server's, and a clock set back cannot reverse a timeline", async () => {
  const placed = await shipmentIn(team, 'placed');
  backend.setClock(Date.now() - 60_000);
  const received = await act(dispatcher, placed, 'milestones/received', {
    at: '2001-01-01T00:00:00Z',
    note: ' Gate 2 ',
  });

  expect(received.receivedAt).toBe(placed.placement.liveAt);
  expect(received.timeline.at(-1).details).toEqual({
    note: 'Gate 2',
    registrationNo: placed.registrationNo,
  });
});

test('a failure late in the write path leaves nothing behind', async () => {
  const shipment = await shipmentIn(team, 'placed');
  await backend.sql(
    `alter table notifications add constraint jam check (title not like 'Received%') not valid`,
  );
  const answer = await tryAct(dispatcher, shipment, 'milestones/received');
  await backend.sql('alter table notifications drop constraint jam');

  expect(answer.body).toEqual({ code: 'internal', message: 'Something went wrong on the server.' });
  expect(await bu.get(`/shipments/${shipment.id}`)).toEqual(shipment);
  expect((await admin.get(`/audit?shipmentId=${shipment.id}`)).items).toHaveLength(3);
});
