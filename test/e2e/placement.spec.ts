import { expect } from '@playwright/test';
import { aConcern, act, addCrew, aPlacement, shipmentIn } from '../support/freight';
import { at, test as withPhones } from './fixtures';

const test = withPhones.extend({
  /** A crew that has carried Pune to Hyderabad before. */
  crew: async ({ team }, provide) => {
    const crew = await addCrew(team.admin, {
      vendorName: 'Old Roadlines',
      vehicle: { registrationNo: 'DL 1 AB 123' },
      driver: { name: 'Usual Driver' },
    });
    await shipmentIn(team, 'closed', { crew });
    await provide(crew);
  },
  shipment: async ({ team, crew }, provide) =>
    provide(await shipmentIn(team, 'acknowledged', { crew })),
  phone: async ({ team, shipment, openPhone }, provide) =>
    provide(await openPhone(team.dispatcher, at(shipment))),
});

test('a repeat lane goes live in three taps, and no rate is filled in unasked', async ({
  phone,
}) => {
  await phone.tap('Create placement');
  await expect(
    phone.button(/^Old Roadlines ₹2,150.00 per ton · .* DL 1 AB 123 · Free Use$/),
  ).toBeVisible();
  await expect(phone.field('Rate amount')).toHaveValue('');
  await phone.tap(/Use$/);
  await phone.sees('₹31,175.00 estimated');
  await phone.tap('Go live');

  await phone.sees('Placed');
  expect(phone.taps).toBe(3);
});

test('a known truck on a new lane goes live in six taps', async ({ team, crew, openPhone }) => {
  const shipment = await shipmentIn(team, 'acknowledged', { request: { destination: 'Kochi' } });
  const phone = await openPhone(team.dispatcher, at(shipment));
  await phone.tap('Create placement', /^Vehicle/);
  await phone.type({ Search: 'ab0123' });
  await phone.tap(/^DL 1 AB 123/);
  await phone.sees('Usual Driver drove it last');
  await phone.tap('Per ton');
  await phone.type({ 'Rate amount': '3,100' });
  await phone.tap('Go live');

  await phone.sees('Placed');
  expect(phone.taps).toBe(6);
  expect((await team.bu.get(at(shipment))).placement).toMatchObject(
    aPlacement(crew, { rateAmount: 3100 }),
  );
});

test('a new vendor, vehicle and driver are added inline without losing the form', async ({
  phone,
}) => {
  await phone.tap('Create placement', 'Per km', 'Currency: INR');
  await phone.type({ Search: 'usd' });
  await phone.tap('USD');
  await phone.type({ 'Rate amount': '3,9' });
  await phone.sees('Total unknown without the distance.');
  await phone.type({ 'Distance in km (optional)': '560 km' });
  await phone.addCrewInline();
  await phone.tap('Go live');

  for (const words of [
    'Placed',
    'KA 05 NW 777',
    'Fresh Carriers',
    'Fresh Driver',
    '$3.90 per km',
    '$2,184.00',
  ])
    await phone.sees(words);
});

test('a plate in another spelling offers the existing truck, to reactivate and move', async ({
  team,
  crew,
  phone,
}) => {
  await addCrew(team.admin, { vendorName: 'New Owner' });
  await team.admin.patch(`/vehicles/${crew.vehicle.id}`, { active: false });
  await phone.tap('Create placement', /Use$/);
  await phone.sees('Left out DL 1 AB 123: now inactive or with another vendor.');
  await phone.tap(/^Vendor/, /^New Owner/);
  await phone.sees('Cleared Usual Driver: not with New Owner.');

  await phone.tap(/^Vehicle/);
  await phone.type({ Search: 'dl01ab0123' });
  await phone.tap('Add a new vehicle');
  await phone.type({ 'Capacity (kg)': '18000' });
  await phone.tap('Save vehicle');
  await expect(phone.button('Reactivate and use')).toBeVisible();
  await phone.tap('Move to New Owner');
  await expect(phone.button(/^Vehicle DL 1 AB 123/)).toBeVisible();
  expect(await team.admin.get(`/vehicles/${crew.vehicle.id}`)).toMatchObject({
    active: true,
    vendor: { name: 'New Owner' },
  });
});

test('a driver deactivated while the form is open is refused, and the form keeps the rest', async ({
  team,
  crew,
  phone,
}) => {
  await phone.tap('Create placement');
  const checked = phone.page.waitForResponse(/placement-check.*driverId/);
  await phone.tap(/Use$/);
  await checked;
  await team.admin.patch(`/drivers/${crew.driver.id}`, { active: false });
  await phone.tap('Go live');

  await expect(phone.page.getByRole('alert')).toContainText('Usual Driver is not active.');
  await expect(phone.page.getByRole('listitem', { name: 'Driver: needed' })).toBeVisible();
  await expect(phone.field('Rate amount')).toHaveValue('2,150');
  await expect(phone.button(/^Vehicle DL 1 AB 123/)).toBeVisible();
});

test('an old draft comes back with what a colleague did meanwhile', async ({
  team,
  shipment,
  phone,
}) => {
  await phone.tap('Create placement');
  await phone.type({ 'Rate amount': '24000' });
  await act(
    await team.add('dispatcher', 'Colleague'),
    shipment,
    'placement',
    aPlacement(await addCrew(team.admin)),
  );
  await phone.sees('This shipment is now placed, so this cannot be saved.');
  await phone.tap('Back', 'Edit placement');
  for (const words of ['Placement live, by Colleague', 'At ₹24,000.00 per trip'])
    await phone.sees(words);
});

test('a Go live whose reply was lost ends on the placed shipment', async ({ phone }) => {
  await phone.page.route('**/api/**/placement', (route) => route.fetch().then(() => route.abort()));
  await phone.tap('Create placement', /Use$/, 'Go live');
  await expect(phone.button('Mark received')).toBeEnabled();
});

test('a warning shows as soon as it applies, and can be accepted', async ({
  team,
  crew,
  phone,
}) => {
  await phone.tap('Create placement', /Use$/);
  await shipmentIn(team, 'placed', { crew });
  await phone.sees('DL 1 AB 123 is already on SR-000003.');
  await phone.tap('Go live', 'Accept and go live');
  await phone.sees('Accepted: DL 1 AB 123 is already on SR-000003.');
});

test('a draft comes back after a restart and a conflict, and is never sent by itself', async ({
  team,
  shipment,
  phone,
}) => {
  await phone.tap('Create placement', /Use$/);
  await phone.type({ 'Rate amount': '2,200' });
  await phone.page.reload();
  await phone.sees('Your unsent draft is back.');
  await act(team.bu, shipment, 'concerns', aConcern);
  await phone.tap('Go live');
  await phone.sees('Shipment was updated, refreshing');
  await phone.sees('Concern raised, by Test bu');
  expect((await team.bu.get(at(shipment))).placement).toBeNull();

  await phone.tap('Go live');
  await phone.sees('₹2,200.00 per ton');
});

test("an edit is reviewed, needs a reason after Received, and keeps a colleague's change", async ({
  team,
  crew,
  openPhone,
}) => {
  await addCrew(team.admin, { vendor: crew.vendor, vehicle: { registrationNo: 'MH 14 CD 5678' } });
  const shipment = await shipmentIn(team, 'received', { crew });
  const phone = await openPhone(team.dispatcher, at(shipment));
  await phone.tap(
    'Edit placement',
    /^Vehicle DL/,
    /^MH 14 CD 5678/,
    'Review changes',
    'Save changes',
  );
  await phone.sees('DL 1 AB 123 → MH 14 CD 5678');
  await phone.sees(/^Choose a reason/);

  await team.dispatcher.put(
    `${at(shipment)}/placement`,
    aPlacement(crew, { version: shipment.version, rateAmount: 2400, reason: 'rate_change' }),
  );
  await phone.tap('Rejected at gate', 'Save changes');
  await phone.sees('Shipment was updated, refreshing');
  await phone.tap(
    'Review changes',
    'Save changes',
    /Rejected at gate Vehicle: DL 1 AB 123 → MH 14 CD 5678 View snapshot/,
  );
  await phone.sees('Vehicle, changed');
  await phone.sees('₹2,400.00 per ton');
  await phone.seesNo('Rate, changed');
});

test("after a conflict an edit keeps the colleague's truck, and its own rate whole", async ({
  team,
  crew,
  openPhone,
}) => {
  const spare = await addCrew(team.admin, {
    vendor: crew.vendor,
    driver: { name: 'Relief Driver' },
  });
  const shipment = await shipmentIn(team, 'placed', { crew });
  const phone = await openPhone(team.dispatcher, at(shipment));
  await phone.tap('Edit placement', /^Driver Usual/, /^Relief Driver/);
  await phone.type({ 'Rate amount': '2200' });
  const theirs = {
    version: shipment.version,
    vehicleId: spare.vehicle.id,
    rateAmount: 31_000,
    rateBasis: 'trip',
  };
  await team.dispatcher.put(`${at(shipment)}/placement`, aPlacement(crew, theirs));
  await phone.tap('Review changes', 'Save changes');
  await expect(phone.button(new RegExp(`^Vehicle ${spare.vehicle.registrationNo}`))).toBeVisible();
  await phone.tap('Review changes', 'Save changes');

  await phone.sees('₹2,200.00 per ton');
  expect((await team.bu.get(at(shipment))).placement).toMatchObject(
    aPlacement(spare, { rateAmount: 2200 }),
  );
});

test('the panel offers calls, and shares the truck without the rate', async ({
  team,
  crew,
  openPhone,
}) => {
  const shipment = await shipmentIn(team, 'placed', { crew });
  const prepare = (page) =>
    page.addInitScript(() => (navigator.share = async ({ text }) => (window.shared = text)));
  const phone = await openPhone(team.bu, at(shipment), { prepare });
  await phone.tap('Share truck details', 'Call driver or vendor');

  expect(await phone.page.evaluate(() => window.shared)).toBe(
    'SR-000002\nVehicle: DL 1 AB 123\nDriver: Usual Driver\nPhone: +91 00000 11111',
  );
  await expect(phone.button('Vendor Old Roadlines 020 5550 0100')).toBeVisible();
});

test('masters are searched, added, edited and deactivated, and deleted only if never used', async ({
  team,
  crew,
  openPhone,
}) => {
  const phone = await openPhone(team.admin, '/masters');
  await phone.tap(/^Old Roadlines/, 'Edit');
  await phone.type({ 'Vendor name': 'Renamed Lines' });
  await phone.tap('Save vendor', 'Drivers');
  await expect(phone.button(/^Usual Driver Free Renamed Lines/)).toBeVisible();
  await expect(phone.button('Delete vendor')).toHaveCount(0);

  await phone.tap('Add driver');
  await phone.type({ 'Driver name': 'By Mistake', Phone: '5550100', 'Licence number': 'X1' });
  await phone.tap('Save driver', 'Delete driver', 'Delete');
  await expect(phone.button('Add driver')).toBeVisible();
  await phone.seesNo('By Mistake');

  await phone.tap('Back', 'Vehicles');
  await phone.type({ Search: '1ab1' });
  await phone.tap(/^DL 1 AB 123/);
  await phone.page.getByRole('switch').click();
  await phone.sees('Inactive');
  expect((await team.admin.get(`/vehicles/${crew.vehicle.id}`)).active).toBe(false);
});
