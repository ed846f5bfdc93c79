import { beforeEach, describe, expect, test } from 'vitest';
import { standInPassword } from '../stand-ins/fakeSignIn';
import { memoryServer } from '../stand-ins/memoryServer';
import { backendForFile } from '../support/backendForFile';
import { apiClient, outcome } from '../support/client';
import {
  aConcern,
  act,
  actOnConcern,
  addCrew,
  advance,
  aPlacement,
  aRequest,
  shipmentIn,
  tryAct,
} from '../support/freight';
import { checkAgainstContract } from '../support/http';
import { createTeam } from '../support/team';

const backend = await backendForFile();

async function standInTeam() {
  const server = memoryServer();
  async function send(call) {
    const answer = await server.send(call);
    if (answer.status === 200) checkAgainstContract(call.method, call.path, answer.body);
    return answer;
  }
  const team = {};
  for (const { role, email } of Object.values(server.profiles)) {
    const tokens = await apiClient(send).post('/auth/sign-in', {
      email,
      password: standInPassword,
    });
    team[role] = { ...apiClient(send, tokens.accessToken), email, tokens };
  }
  return team;
}

describe.each([
  ['the real backend', () => createTeam(backend)],
  ['the in-memory server', standInTeam],
])('%s', (_name, openTeam) => {
  let team, bu, dispatcher;
  beforeEach(async () => {
    team = await openTeam();
    ({ bu, dispatcher } = team);
  });

  test('signs in, refreshes and serves a profile', async () => {
    expect(
      outcome(await bu.call('POST', '/auth/sign-in', { email: bu.email, password: 'wrong' })),
    ).toBe('401 invalid_credentials');
    expect((await bu.post('/auth/refresh', bu.tokens)).expiresIn).toBe(900);
    expect(await bu.get('/me')).toMatchObject({ role: 'bu', organization: { currency: 'INR' } });
  });

  test('takes a request to closed', async () => {
    const { id } = await shipmentIn(team, 'requested');
    const shipment = await advance(
      team,
      await bu.patch(`/shipments/${id}`, { version: 1, weightKg: 10_000 }),
      'closed',
    );
    expect(shipment).toMatchObject({
      reference: 'SR-000001',
      version: 8,
      placement: { total: 21_500 },
      closedAt: expect.any(String),
    });
    expect(shipment.snapshots.map(({ trigger }) => trigger)).toEqual([
      'placed',
      'received',
      'loaded',
      'dispatched',
      'closed',
    ]);
  });

  test('refuses a wrong role, version, status or field', async () => {
    const stale = await shipmentIn(team, 'requested');
    const shipment = await act(dispatcher, stale, 'acknowledge');
    const smallTruck = await addCrew(dispatcher, { vehicle: { capacityKg: 900 } });
    const answers = [
      await tryAct(bu, shipment, 'placement'),
      await tryAct(dispatcher, stale, 'acknowledge'),
      await tryAct(dispatcher, shipment, 'milestones/loaded'),
      await bu.call('POST', '/shipments', aRequest({ weightKg: 0 })),
      await tryAct(dispatcher, shipment, 'placement', aPlacement(smallTruck)),
    ];
    expect(answers.map(outcome)).toEqual([
      '403 forbidden',
      '409 version_conflict',
      '400 transition_not_allowed',
      '422 invalid',
      '422 needs_confirmation',
    ]);
  });

  test('closes only once a concern is resolved', async () => {
    const concern = await actOnConcern(
      bu,
      await act(bu, await shipmentIn(team, 'dispatched'), 'concerns', aConcern),
      'escalate',
    );
    const close = async () =>
      outcome(await tryAct(dispatcher, await bu.get(`/shipments/${concern.shipmentId}`), 'close'));
    expect(await close()).toBe('422 open_concerns');
    await actOnConcern(
      team.cmu,
      await actOnConcern(bu, concern, 'comments', { body: 'Any news?' }),
      'resolve',
      { resolutionNote: 'Done' },
    );
    expect(await close()).toBe('ok');
  });

  test('lists by status, search and owner', async () => {
    await shipmentIn(team, 'placed');
    await dispatcher.post('/shipments', aRequest({ origin: 'Surat' }));
    const references = async (query) =>
      (await bu.get(`/shipments?${query}`)).items.map(({ reference }) => reference);
    expect([
      await references('status=placed,loaded'),
      await references('q=sura'),
      await references('mine=true'),
    ]).toEqual([['SR-000001'], ['SR-000002'], ['SR-000001']]);
    expect(await bu.get('/shipments/counts')).toMatchObject({ requested: 1, placed: 1, loaded: 0 });
  });
});
