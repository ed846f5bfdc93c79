import { beforeEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { outcome, tally } from '../support/client';
import { act, addCrew, advance, aPlacement, readAll, shipmentIn, tryAct } from '../support/freight';
import { createTeam } from '../support/team';

const backend = await backendForFile();
let team, dispatcher, crew, shipment;

beforeEach(async () => {
  team = await createTeam(backend, { roles: ['bu', 'dispatcher'] });
  dispatcher = team.dispatcher;
  crew = await addCrew(dispatcher);
  shipment = await shipmentIn(team, 'acknowledged');
});

const tryGoLive = (fields = {}, target = shipment) =>
  tryAct(dispatcher, target, 'placement', aPlacement(crew, fields));
const tryEdit = ({ id, version }, fields) =>
  dispatcher.call('PUT', `/shipments/${id}/placement`, aPlacement(crew, { version, ...fields }));
const warningsOf = ({ body }) => body.warnings?.map(({ code }) => code) ?? [];

describe('going live', () => {
  test.each([
    ['driverId', undefined],
    ['rateAmount', 0],
    ['rateAmount', 10.005],
    ['rateAmount', 1e9],
    ['currency', 'ABC'],
    ['rateBasis', 'mile'],
  ])('refuses %s of %s', async (field, value) => {
    expect(Object.keys((await tryGoLive({ [field]: value })).body.fields)).toEqual([field]);
  });

  test.each([
    [
      { rateAmount: 0.01, rateBasis: 'trip', currency: 'usd' },
      { total: 0.01, currency: 'USD' },
    ],
    [
      { rateAmount: 2150, distanceKm: 500 },
      { total: 31_175, distanceKm: null },
    ],
    [{ rateAmount: 58, rateBasis: 'km' }, { total: null }],
    [
      { rateAmount: 999_999_999.99, rateBasis: 'km', distanceKm: 20_000 },
      { total: 19_999_999_999_800 },
    ],
  ])('with %j stores %j', async (fields, stored) => {
    expect((await tryGoLive(fields)).body.placement).toMatchObject(stored);
  });

  test.each(['vendor', 'vehicle', 'driver'])('refuses an inactive %s', async (kind) => {
    await dispatcher.patch(`/${kind}s/${crew[kind].id}`, { active: false });
    expect((await tryGoLive()).body.fields).toEqual({
      [`${kind}Id`]: expect.stringContaining('is not active'),
    });
  });

  test.each(['vehicle', 'driver'])("refuses another vendor's %s", async (kind) => {
    const other = await addCrew(dispatcher);
    const { body } = await tryGoLive({ [`${kind}Id`]: other[kind].id });
    expect(body.fields).toEqual({
      [`${kind}Id`]: expect.stringContaining(`does not belong to ${crew.vendor.name}`),
    });
  });
});

describe('warnings', () => {
  test('of two shipments taking one truck at once, exactly one gets vehicle_busy', async () => {
    const rival = await shipmentIn(team, 'acknowledged');
    const answers = await Promise.all([tryGoLive(), tryGoLive({}, rival)]);
    expect(tally(answers)).toEqual({ ok: 1, '422 needs_confirmation': 1 });
    expect(answers.flatMap(warningsOf)).toEqual(['vehicle_busy', 'driver_busy']);
  });

  test('an accepted warning is on the timeline and in the audit entry', async () => {
    await dispatcher.patch(`/vehicles/${crew.vehicle.id}`, { capacityKg: 9000 });
    expect(warningsOf(await tryGoLive({ acceptWarnings: ['vehicle_busy'] }))).toEqual([
      'over_capacity',
    ]);

    const { body } = await tryGoLive({ acceptWarnings: ['over_capacity', 'vehicle_busy'] });
    expect(body.timeline.at(-1).details.acceptedWarnings).toEqual([
      { code: 'over_capacity', message: expect.stringContaining('5,500 kg over') },
    ]);
    expect((await team.admin.get('/audit?action=placed')).items[0].after.acceptedWarnings).toBe(
      'over_capacity',
    );
  });

  test('a truck that has left is not free, and needs no confirmation', async () => {
    const { reference } = await shipmentIn(team, 'dispatched', { crew });
    expect((await dispatcher.get(`/vehicles/${crew.vehicle.id}`)).engagement).toMatchObject({
      reference,
      status: 'dispatched',
    });
    expect(outcome(await tryGoLive())).toBe('ok');
  });

  test.each([
    [{ rateAmount: 4000 }, []],
    [{ rateAmount: 4000.01 }, ['rate_unusual']],
    [{ rateAmount: 1000 }, []],
    [{ rateAmount: 999.99 }, ['rate_unusual']],
    [{ rateAmount: 29_000, rateBasis: 'trip' }, []],
    [{ rateAmount: 25, currency: 'USD' }, []],
  ])('against a median of 2,000 a ton, %j warns of %j', async (fields, expected) => {
    for (const rateAmount of [1900, 2000, 30_000])
      await shipmentIn(team, 'closed', { crew, placement: { rateAmount } });
    expect(warningsOf(await tryGoLive(fields))).toEqual(expected);
  });
});

describe('editing', () => {
  test('makes a snapshot, a timeline line, an audit entry and a notification; no change makes none', async () => {
    const live = (await tryGoLive()).body;
    expect((await tryEdit(live, {})).body).toEqual(live);

    const edited = (await tryEdit(live, { rateAmount: 2300 })).body;
    const change = { before: { rateAmount: 2150 }, after: { rateAmount: 2300 } };
    expect(edited.timeline.at(-1)).toMatchObject({ kind: 'placement_edited', details: change });
    expect((await team.admin.get('/audit?action=placement_edited')).items).toMatchObject([change]);
    expect((await team.bu.get('/notifications')).items[0].title).toBe(
      'Placement changed: SR-000001',
    );
    expect(await team.bu.get(`/snapshots/${edited.snapshots[1].id}`)).toMatchObject({
      data: { placement: { total: 33_350 } },
      previousData: { placement: { total: 31_175 } },
    });
  });

  test('after Received needs a reason, and the milestone keeps its time and plate', async () => {
    const received = await advance(team, shipment, 'received', { crew });
    const { vehicle } = await addCrew(dispatcher, { vendor: crew.vendor });
    expect((await tryEdit(received, { vehicleId: vehicle.id })).body.fields).toHaveProperty(
      'reason',
    );

    const { body } = await tryEdit(received, { vehicleId: vehicle.id, reason: 'rejected_at_gate' });
    expect(body).toMatchObject({
      receivedAt: received.receivedAt,
      registrationNo: vehicle.registrationNo,
    });
    expect(body.timeline.at(-2).details.registrationNo).toBe(crew.vehicle.registrationNo);
    expect(await dispatcher.get(`/vehicles/${crew.vehicle.id}`)).toMatchObject({
      engagement: null,
      inUse: true,
    });
  });

  test('as a correction takes up a mended plate', async () => {
    const live = (await tryGoLive()).body;
    await dispatcher.patch(`/vehicles/${crew.vehicle.id}`, { registrationNo: 'KA 01 OK 1' });
    expect((await tryEdit(live, {})).body).toEqual(live);
    await tryEdit(live, { reason: 'correction' });
    expect((await dispatcher.get('/shipments?q=ka01ok1')).items).toMatchObject([{ id: live.id }]);
  });

  test('warns and blocks only about what it changes', async () => {
    await shipmentIn(team, 'placed', { crew });
    const live = (await tryGoLive({ acceptWarnings: ['vehicle_busy', 'driver_busy'] })).body;
    await dispatcher.patch(`/drivers/${crew.driver.id}`, { active: false });
    expect(outcome(await tryEdit(live, { rateAmount: 2200 }))).toBe('ok');
  });

  test('renaming or deactivating a vendor changes no placement or snapshot, and blocks no milestone', async () => {
    const live = (await tryGoLive()).body;
    await dispatcher.patch(`/vendors/${crew.vendor.id}`, { name: 'Renamed', active: false });
    const received = await act(
      dispatcher,
      (await tryEdit(live, { rateAmount: 2200 })).body,
      'milestones/received',
    );

    const snapshots = await Promise.all(
      received.snapshots.map(({ id }) => dispatcher.get(`/snapshots/${id}`)),
    );
    const names = [received, ...snapshots.map(({ data }) => data)].map(
      ({ placement }) => placement.vendorName,
    );
    expect(names).toEqual(Array(4).fill(crew.vendor.name));
  });
});

test('the lane offers its last three distinct trucks, the same vehicle type first', async () => {
  const [second, third, fourth] = [
    await addCrew(dispatcher),
    await addCrew(dispatcher),
    await addCrew(dispatcher),
  ];
  await shipmentIn(team, 'closed', { crew });
  await shipmentIn(team, 'placed', { crew: second, request: { origin: ' PUNE ' } });
  await shipmentIn(team, 'closed', { crew, placement: { rateAmount: 2250 } });
  await shipmentIn(team, 'closed', { crew: third, request: { vehicleType: 'Trailer' } });
  await shipmentIn(team, 'closed', { crew: fourth, request: { vehicleType: 'Trailer' } });
  await shipmentIn(team, 'closed', { request: { origin: 'Hyderabad', destination: 'Pune' } });

  expect((await dispatcher.get(`/shipments/${shipment.id}/lane`)).items).toMatchObject([
    { vehicle: { id: crew.vehicle.id, engagement: null }, rateAmount: 2250 },
    { vehicle: { id: second.vehicle.id, engagement: { status: 'placed' } } },
    { vehicle: { id: fourth.vehicle.id }, vehicleType: 'Trailer' },
  ]);
});

test('the picker pages free trucks that fit first, then those that left, are busy, or are too small', async () => {
  const add = (registrationNo, fields) =>
    addCrew(dispatcher, { vehicle: { registrationNo, ...fields } });
  await add('A small', { capacityKg: 9000 });
  await shipmentIn(team, 'loaded', { crew: await add('B busy') });
  const left = await add('C left');
  await shipmentIn(team, 'dispatched', { crew: left });
  await add('D other', { type: 'Trailer' });
  await add('E retired', { active: false });
  await add('F free');

  const options = await readAll(dispatcher, `/shipments/${shipment.id}/vehicle-options?limit=1`);
  expect(options.map(({ registrationNo }) => registrationNo)).toEqual([
    'F FREE',
    crew.vehicle.registrationNo,
    'D OTHER',
    'C LEFT',
    'B BUSY',
    'A SMALL',
  ]);
  expect(options[3].lastDriver.id).toBe(left.driver.id);

  const drivers = await dispatcher.get(
    `/shipments/${shipment.id}/driver-options?vendorId=${left.vendor.id}`,
  );
  expect(drivers.items).toMatchObject([{ id: left.driver.id }]);
});
