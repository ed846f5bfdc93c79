import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { outcome, tally } from '../support/client';
import { addCrew, advance, shipmentIn } from '../support/freight';
import { createTeam } from '../support/team';

const backend = await backendForFile();
const team = await createTeam(backend);
const { admin } = team;
const crew = await addCrew(admin, {
  vendorName: 'Évora Road Lines',
  vehicle: { registrationNo: 'dl 1 ab 123' },
  driver: { name: 'Sample Driver', licenceNo: 'MH12 2019 77', phone: '(020) 555-0177' },
});

test('a plate is shown as typed, in capitals', () => {
  expect(crew.vehicle.registrationNo).toBe('DL 1 AB 123');
});

test.each([
  ['vendor', { name: 'évora  ROADLINES' }],
  ['vehicle', { registrationNo: 'DL01AB0123' }],
  ['driver', { licenceNo: 'mh12201977' }],
])('a %s in another spelling names the existing one', async (kind, spelling) => {
  const { body } = await admin.call('POST', `/${kind}s`, {
    ...crew[kind],
    id: undefined,
    ...spelling,
  });
  expect(body).toMatchObject({ code: 'duplicate', existingId: crew[kind].id });
});

test('another organization may use the same plate', async () => {
  const other = await createTeam(backend, { roles: [] });
  expect(
    (await addCrew(other.admin, { vehicle: { registrationNo: 'DL1AB123' } })).vehicle.orgId,
  ).toBe(other.admin.orgId);
});

test('one vendor added twice at once exists once', async () => {
  const vendor = { name: 'Twin', contactPhone: '5550100' };
  const answers = await Promise.all([1, 2].map(() => admin.call('POST', '/vendors', vendor)));
  expect(tally(answers)).toEqual({ ok: 1, '422 duplicate': 1 });
});

test.each([
  ['vehicle', 'b-12'],
  ['vehicle', '0123'],
  ['vehicle', 'DL01AB123'],
  ['vendor', 'evora'],
  ['vendor', 'roadlines'],
  ['driver', '555 0177'],
  ['driver', '+91 020 555 0177'],
  ['driver', 'mh12-2019'],
])('a %s is found by %s', async (kind, q) => {
  expect((await admin.get(`/${kind}s?q=${encodeURIComponent(q)}`)).items).toMatchObject([
    { id: crew[kind].id },
  ]);
});

test('a truck moves to another vendor only once it is dispatched', async () => {
  const mover = await addCrew(admin);
  const shipment = await shipmentIn(team, 'loaded', { crew: mover });
  const move = () =>
    admin.call('PATCH', `/vehicles/${mover.vehicle.id}`, { vendorId: crew.vendor.id });

  expect((await move()).body).toEqual({
    code: 'in_use',
    message: expect.stringContaining(shipment.reference),
  });
  await advance(team, shipment, 'dispatched');
  expect((await move()).body.vendor.name).toBe('Évora Road Lines');
});

test('only a record that was never used can be deleted', async () => {
  const [used, unused] = [await addCrew(admin), await addCrew(admin)];
  await shipmentIn(team, 'closed', { crew: used });
  const remove = async (records, kind) =>
    outcome(await admin.call('DELETE', `/${kind}s/${records[kind].id}`));

  expect(await remove(unused, 'vendor')).toBe('422 in_use');
  for (const kind of ['vehicle', 'driver', 'vendor']) {
    expect([await remove(used, kind), await remove(unused, kind)]).toEqual(['422 in_use', 'ok']);
  }
});

test('every change is audited once, retries and all', async () => {
  const vendor = { id: randomUUID(), name: 'Audited', contactPhone: '5550100', active: false };
  await admin.post('/vendors', vendor);
  await admin.post('/vendors', vendor);
  expect((await admin.patch(`/vendors/${vendor.id}`, { contactPhone: '5550199' })).active).toBe(
    false,
  );
  await admin.delete(`/vendors/${vendor.id}`);
  expect(outcome(await admin.call('POST', '/vendors', vendor))).toBe('422 already_saved');

  const entries = (await admin.get('/audit')).items.filter(
    ({ subjectName }) => subjectName === 'Audited',
  );
  expect(entries).toMatchObject([
    { action: 'vendor_deleted', after: null },
    {
      action: 'vendor_changed',
      before: { contactPhone: '5550100' },
      after: { contactPhone: '5550199' },
    },
    { action: 'vendor_added', before: null, actorName: 'Test admin' },
  ]);
});
