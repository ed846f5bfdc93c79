import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { apiClient, outcome, tally } from '../support/client';
import { aConcern, act, actOnConcern, shipmentIn, tryAct } from '../support/freight';
import { createTeam, password } from '../support/team';

const backend = await backendForFile();
let team, bu, dispatcher, cmu;

beforeEach(async () => {
  team = await createTeam(backend);
  ({ bu, dispatcher, cmu } = team);
});

const resolution = { resolutionNote: 'Replacement is at the gate' };
const raise = async (status = 'requested') =>
  act(bu, await shipmentIn(team, status), 'concerns', aConcern);
const shipmentOf = (concern) => bu.get(`/shipments/${concern.shipmentId}`);
const tryStep = (user, concern, path, body = {}) =>
  user.call('POST', `/concerns/${concern.id}/${path}`, {
    version: concern.shipment.version,
    ...body,
  });

test.each([
  ['comments', { body: 'Any news?' }, ['open', 'escalated', 'resolved']],
  ['escalate', {}, ['open']],
  ['resolve', resolution, ['open', 'escalated']],
  ['reopen', {}, ['resolved']],
])('%s, in every state by every role', async (path, body, from) => {
  const people = { creator: bu, otherBu: await team.add('bu'), dispatcher, cmu, admin: team.admin };
  const permitted = path === 'resolve' ? ['dispatcher', 'cmu'] : ['creator', 'dispatcher', 'cmu'];
  for (const [state, leadIn] of Object.entries({
    open: null,
    escalated: 'escalate',
    resolved: 'resolve',
  })) {
    for (const [who, user] of Object.entries(people)) {
      const raised = await raise();
      const concern = leadIn ? await actOnConcern(dispatcher, raised, leadIn, resolution) : raised;
      const ifPermitted = from.includes(state) ? 'ok' : '400 transition_not_allowed';
      expect(outcome(await tryStep(user, concern, path, body)), `${who}, ${state}`).toBe(
        permitted.includes(who) ? ifPermitted : '403 forbidden',
      );
    }
  }
});

test('every step is on the timeline, audited and notified; a comment keeps the version', async () => {
  let concern = await raise();
  expect(concern).toMatchObject({ assigneeId: dispatcher.id, shipment: { version: 2 } });
  concern = await dispatcher.post(`/concerns/${concern.id}/comments`, {
    body: 'Rate is 2150, call 5550100',
  });
  expect(concern).toMatchObject({
    comments: [{ authorName: 'Test dispatcher' }],
    shipment: { version: 2 },
  });
  concern = await actOnConcern(bu, concern, 'escalate');
  expect(concern).toMatchObject({ state: 'escalated', assigneeId: cmu.id });
  expect(
    (await tryStep(cmu, concern, 'resolve', { resolutionNote: ' ' })).body.fields,
  ).toHaveProperty('resolutionNote');
  concern = await actOnConcern(
    bu,
    await actOnConcern(cmu, concern, 'resolve', resolution),
    'reopen',
  );
  expect(concern).toMatchObject({ state: 'open', assigneeId: dispatcher.id });

  const steps = ['raised', 'commented', 'escalated', 'resolved', 'reopened'].map(
    (step) => `concern_${step}`,
  );
  const shipment = await shipmentOf(concern);
  const audit = await cmu.get(`/audit?shipmentId=${shipment.id}`);
  expect(shipment).toMatchObject({ version: 5, openConcernCount: 1 });
  expect(shipment.timeline.slice(1).map(({ kind }) => kind)).toEqual(steps);
  expect(audit.items.slice(0, -1).map(({ action }) => action)).toEqual(steps.toReversed());

  const heard = async (user) =>
    (await user.get('/notifications')).items.filter(({ kind }) => kind === 'concern');
  expect([
    (await heard(bu)).length,
    (await heard(dispatcher)).length,
    (await heard(cmu)).length,
  ]).toEqual([5, 5, 3]);
  expect((await heard(bu)).map(({ title, body }) => title + body).join()).not.toMatch(
    /2150|5550100/,
  );
});

test('escalation picks the least loaded CMU user, and says so when there is none', async () => {
  await actOnConcern(bu, await raise(), 'escalate');
  const second = await team.add('cmu');
  expect((await actOnConcern(bu, await raise(), 'escalate')).assigneeId).toBe(second.id);

  for (const { id } of [cmu, second]) await team.admin.patch(`/users/${id}`, { active: false });
  expect((await tryStep(bu, await raise(), 'escalate')).body.message).toMatch(/no active CMU user/);
});

test('reopening works for 168 hours, and leaves a closed shipment closed', async () => {
  const concern = await actOnConcern(cmu, await raise('dispatched'), 'resolve', resolution);
  const { version } = await act(cmu, await shipmentOf(concern), 'close');
  const deadline = Date.parse(concern.resolvedAt) + 168 * 3_600_000;

  backend.setClock(deadline + 1);
  const { accessToken } = await backend.stranger.post('/auth/sign-in', {
    email: bu.email,
    password,
  });
  const aWeekOn = apiClient(backend.send, accessToken);
  expect(outcome(await tryStep(aWeekOn, concern, 'reopen', { version }))).toBe(
    '422 reopen_expired',
  );
  backend.setClock(deadline);
  expect((await tryStep(aWeekOn, concern, 'reopen', { version })).body).toMatchObject({
    state: 'open',
    shipment: { status: 'closed' },
  });
});

test('Close against Raise concern never closes over a concern', async () => {
  for (let round = 0; round < 10; round += 1) {
    const shipment = await shipmentIn(team, 'dispatched');
    const rivals = [
      () => tryAct(bu, shipment, 'concerns', aConcern),
      () => tryAct(cmu, shipment, 'close'),
    ];
    const answers = await Promise.all(
      (round % 2 ? rivals : rivals.toReversed()).map((start) => start()),
    );
    const { status, openConcernCount } = await bu.get(`/shipments/${shipment.id}`);

    expect(tally(answers)).toEqual({ ok: 1, '409 version_conflict': 1 });
    expect(['closed 0', 'dispatched 1']).toContain(`${status} ${openConcernCount}`);
  }
  expect(outcome(await tryAct(cmu, await shipmentOf(await raise('dispatched')), 'close'))).toBe(
    '422 open_concerns',
  );
});

test('a concern or comment sent again after a lost reply exists once', async () => {
  const shipment = await shipmentIn(team, 'requested');
  const [concern, comment] = [
    { ...aConcern, id: randomUUID() },
    { body: 'Hello', id: randomUUID() },
  ];
  expect(await act(bu, shipment, 'concerns', concern)).toEqual(
    await act(bu, shipment, 'concerns', concern),
  );
  await bu.post(`/concerns/${concern.id}/comments`, comment);
  expect((await bu.post(`/concerns/${concern.id}/comments`, comment)).comments).toHaveLength(1);
});
