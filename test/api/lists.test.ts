import { matchesSearch, shiftDay } from '@haulgate/domain';
import { describe, expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import {
  aConcern,
  act,
  actOnConcern,
  addCrew,
  advance,
  aRequest,
  readAll,
  shipmentIn,
  tomorrow,
} from '../support/freight';
import { createTeam } from '../support/team';

const backend = await backendForFile();

const numberOf = ({ reference }) => Number(reference.slice(3));
const numbers = async (user, query) =>
  (await readAll(user, `/shipments?limit=2&${new URLSearchParams(query)}`)).map(numberOf);

test('open tabs page by required date, and later ones by what moved last', async () => {
  const team = await createTeam(backend);
  const made = [];
  for (const [status, days] of [
    ['loaded', 3],
    ['received', 1],
    ['loaded', 1],
    ['received', 0],
    ['received', 2],
  ]) {
    made.push(
      await shipmentIn(team, status, { request: { requiredDate: shiftDay(tomorrow(), days) } }),
    );
  }
  expect(await numbers(team.bu, { status: 'received,loaded' })).toEqual([4, 2, 3, 5, 1]);

  for (const index of [2, 0, 1]) await advance(team, made[index], 'closed');
  await shipmentIn(team, 'cancelled');
  expect(await numbers(team.bu, { status: 'closed,cancelled' })).toEqual([6, 2, 1, 3]);
  expect(await numbers(team.bu, {})).toEqual([6, 5, 4, 3, 2, 1]);
  expect(await team.bu.get('/shipments/counts')).toEqual({
    requested: 0,
    acknowledged: 0,
    placed: 0,
    received: 2,
    loaded: 0,
    dispatched: 0,
  });
});

test('Mine is what I created, dispatch, or hold a concern on', async () => {
  const team = await createTeam(backend);
  const { bu, dispatcher, cmu } = team;
  await act(bu, await shipmentIn(team, 'requested'), 'concerns', aConcern);
  const own = await dispatcher.post('/shipments', aRequest());
  const escalated = await actOnConcern(
    dispatcher,
    await act(dispatcher, own, 'concerns', aConcern),
    'escalate',
  );

  expect(await numbers(bu, { mine: true })).toEqual([1]);
  expect(await numbers(dispatcher, { mine: true, status: 'requested' })).toEqual([1, 2]);
  expect((await dispatcher.get('/shipments/counts?mine=true')).requested).toBe(2);
  expect(await numbers(cmu, { mine: true, q: 'pune' })).toEqual([2]);
  expect(await numbers(cmu, { concerns: 'unresolved' })).toEqual([2, 1]);
  expect(await numbers(cmu, { concerns: 'escalated' })).toEqual([2]);

  await actOnConcern(cmu, escalated, 'resolve', { resolutionNote: 'Done' });
  expect(await numbers(cmu, { mine: true })).toEqual([]);
});

describe('search', async () => {
  const team = await createTeam(backend);
  const crew = await addCrew(team.admin, { vehicle: { registrationNo: 'DL 7 AB 789' } });
  await shipmentIn(team, 'closed', { crew, request: { origin: 'São Paulo' } });
  await shipmentIn(team, 'requested', { request: { destination: 'Yard 100%_a\\b' } });
  await shipmentIn(team, 'cancelled', { request: { origin: 'पुणे', destination: 'Pune' } });

  test.each([
    ['SR-000002', [2]],
    ['sr 2', [2]],
    ['SR-000001.', [1]],
    ['0003', [3]],
    ['SR-0000', [3, 2, 1]],
    ['  SAO  paulo', [1]],
    ['pune', [3, 2]],
    ['पुणे', [3]],
    ['dl07ab0789', [1]],
    ['ab-78', [1]],
    ['%', [2]],
    ['_', [2]],
    ['\\', [2]],
    ['p_ne', []],
    ['nowhere', []],
    ['SR-999999999', []],
  ])('for %s finds %j', async (q, expected) => {
    expect(await numbers(team.cmu, { q })).toEqual(expected);
    const offline = (await team.cmu.get('/shipments')).items.filter((row) => matchesSearch(row, q));
    expect(offline.map(numberOf)).toEqual(expected);
  });

  test('keeps to a status when one is given', async () => {
    expect(await numbers(team.cmu, { q: 'pune', status: 'requested' })).toEqual([2]);
  });

  test('suggests earlier places, most used first, and vehicle types', async () => {
    expect((await team.bu.get('/suggestions?kind=place&q=p')).items).toEqual(['Pune', 'São Paulo']);
    expect((await team.bu.get('/suggestions?kind=vehicleType')).items).toEqual([
      '32 ft multi-axle',
    ]);
  });
});

test('a search that matches very many places still finds every shipment once', async () => {
  const { bu } = await createTeam(backend);
  await bu.post('/shipments', aRequest());
  for (let depot = 0; depot < 55; depot += 1) {
    await bu.post(
      '/shipments',
      aRequest({ origin: `Depot ${depot} east`, destination: `Depot ${depot} west` }),
    );
  }
  expect(await numbers(bu, { q: 'depot' })).toEqual(
    Array.from({ length: 55 }, (_, index) => 56 - index),
  );
});
