import { expect } from '@playwright/test';
import { act, addCrew, shipmentIn, tryAct } from '../support/freight';
import { at, test } from './fixtures';

test('check 1: a deactivated user is told so, and stays on sign-in', async ({
  team,
  openPhone,
}) => {
  const admin = await openPhone(team.admin);
  await admin.tap('Menu', /^Users/, /Test bu/);
  await admin.page.getByRole('switch').click();
  await admin.tap('Deactivate');
  await expect(admin.page.getByRole('switch')).not.toBeChecked();

  const phone = await openPhone();
  await phone.signIn(team.bu);
  await phone.sees('Your account is not active. Contact your administrator.');
  await expect(phone.button('Sign in')).toBeVisible();
});

test('check 2: a new request appears under Requested, and the dispatcher gets a push', async ({
  team,
  openPhone,
}) => {
  const dispatcher = await openPhone(team.dispatcher, '/', { showsAlerts: true });
  await expect
    .poll(async () => (await team.dispatcher.get('/me')).pushTokens)
    .toEqual(['local-push-token']);
  const bu = await openPhone();
  await bu.signIn(team.bu);
  await bu.sees('No shipments yet. Create your first request.');
  await bu.fillRequest();
  await bu.tap('Send request');

  await expect(
    bu.button(/SR-000001 Requested Pune → Hyderabad Steel coils · 14,500/),
  ).toBeVisible();
  await expect(dispatcher.button('Alert: New request: SR-000001')).toBeVisible();
  await expect(dispatcher.button('Notifications, 1 unread')).toBeVisible();
  await expect(dispatcher.page.getByRole('tab', { name: 'Requested, 1' })).toBeVisible();
  expect((await team.dispatcher.get('/notifications')).items).toMatchObject([
    { kind: 'assignment' },
  ]);
});

test('check 3: a weight of 0 shows an inline error, and nothing is saved', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.bu);
  await phone.fillRequest({ 'Weight (kg)': '0' });
  await phone.tap('Send request');

  await phone.sees('The weight must be from 1 to 100,000 kg.');
  await expect(phone.field('Weight (kg)')).toBeFocused();
  expect((await team.bu.get('/shipments')).items).toEqual([]);
});

test("check 4: Acknowledge shows the server's time and is audited", async ({ team, openPhone }) => {
  const shipment = await shipmentIn(team, 'requested');
  const phone = await openPhone(team.dispatcher, '/', {
    prepare: (page) => page.clock.setSystemTime(Date.now() + 3 * 3_600_000),
  });
  await phone.tap(/^SR-000001/, 'Acknowledge');
  await expect(phone.button('Create placement')).toBeVisible();

  const { status, acknowledgedAt } = await team.bu.get(at(shipment));
  const serverTime = new Date(acknowledgedAt).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Kolkata',
    timeStyle: 'short',
  });
  expect(status).toBe('acknowledged');
  await phone.sees(new RegExp(`^Acknowledged(Yesterday )?${serverTime}$`));
  expect((await team.admin.get('/audit?action=acknowledged')).items).toMatchObject([
    { shipmentId: shipment.id },
  ]);
});

async function placeAllButTheDriver(team, openPhone) {
  const { vehicle, driver } = await addCrew(team.admin);
  const shipment = await shipmentIn(team, 'acknowledged');
  const phone = await openPhone(team.dispatcher, at(shipment));
  await phone.tap('Create placement', /^Vehicle/, new RegExp(vehicle.registrationNo));
  await phone.type({ 'Rate amount': '₹45,000/-' });
  return { phone, shipment, driver };
}

test('check 5: Go live without a driver is refused with a message', async ({ team, openPhone }) => {
  const { phone, shipment } = await placeAllButTheDriver(team, openPhone);
  await phone.tap('Go live');
  await expect(phone.page.getByRole('alert')).toContainText('Choose a driver.');
  expect((await team.bu.get(at(shipment))).status).toBe('acknowledged');
});

test('check 6: a complete placement goes live, with one snapshot', async ({ team, openPhone }) => {
  const { phone, driver } = await placeAllButTheDriver(team, openPhone);
  await phone.tap(/^Driver Choose/, new RegExp(`^${driver.name}`), 'Go live');
  await phone.sees('Placed');
  await phone.sees('₹45,000.00 per trip');
  await expect(phone.text('View snapshot')).toHaveCount(1);
});

test('check 7: Mark loaded is not on offer before Received, and a direct call is refused', async ({
  team,
  openPhone,
}) => {
  const shipment = await shipmentIn(team, 'placed');
  const phone = await openPhone(team.dispatcher, at(shipment));
  await expect(phone.button('Mark received')).toBeVisible();
  await expect(phone.button('Mark loaded')).toHaveCount(0);
  expect((await tryAct(team.dispatcher, shipment, 'milestones/loaded')).body.message).toBe(
    'Action not allowed in current status',
  );
});

test('check 8: Close is refused until an escalated concern is resolved with a note', async ({
  team,
  openPhone,
}) => {
  const bu = await openPhone(team.bu, at(await shipmentIn(team, 'dispatched')));
  await bu.tap('Raise concern', 'Damage', 'High');
  await bu.type({ Description: 'Two coils are dented' });
  await bu.tap('Raise concern', /^Concern: damage, high/, 'Escalate');
  await bu.sees('Test cmu');

  const cmu = await openPhone(team.cmu);
  await cmu.tap('Escalated', /^SR-000001/, 'Close');
  await cmu.sees('Resolve the open concern before closing this shipment.');
  await cmu.tap(/^Damage Escalated/);
  await cmu.type({ 'Add a comment': 'Asking the vendor' });
  await cmu.tap('Send comment');
  await bu.sees('Asking the vendor');
  await cmu.tap('Resolve', 'Resolve');
  await cmu.sees('Enter the resolution note.');
  await cmu.type({ 'Resolution note': 'The vendor will credit both' });
  await cmu.tap('Resolve');
  await expect(cmu.button('Reopen')).toBeVisible();
  await cmu.tap('Back', 'Close');
  await cmu.sees('Closed');

  await bu.tap('Reopen');
  await bu.sees('Open');
});

test('check 9: a push arrives in the background, and tapping it opens the shipment', async ({
  team,
  openPhone,
}) => {
  const shipment = await shipmentIn(team, 'requested');
  const phone = await openPhone(team.bu, '/', { showsAlerts: true });
  await expect.poll(async () => (await team.bu.get('/me')).pushTokens).toHaveLength(1);
  await phone.setHidden(true);
  await act(team.dispatcher, shipment, 'acknowledge');

  await phone.tap('Alert: Acknowledged: SR-000001');
  await expect(phone.page).toHaveURL(at(shipment));
  await phone.sees('Timeline');
});

test('check 10: offline, cached data shows under the banner with actions disabled', async ({
  team,
  openPhone,
}) => {
  await shipmentIn(team, 'requested');
  const { placement } = await shipmentIn(team, 'placed', { request: { origin: 'Nagpur' } });
  const phone = await openPhone(team.dispatcher);
  await expect.poll(phone.stored).toContain(placement.driverName);
  await phone.page.context().setOffline(true);

  await phone.sees('Offline, showing last loaded data');
  await phone.sees(/^Loaded: \w+ \d\d:\d\d$/);
  for (const name of ['Acknowledge SR-000001', 'New request'])
    await expect(phone.button(name)).toBeDisabled();
  await phone.tap('Mine');
  await phone.sees('SR-000001');
  await phone.type({ Search: 'nagp' });
  await phone.tap(/^SR-000002/);
  await phone.sees(placement.driverName);
  for (const name of ['Mark received', 'Raise concern', 'Edit placement'])
    await expect(phone.button(name)).toBeDisabled();

  await phone.page.context().setOffline(false);
  await expect(phone.button('Mark received')).toBeEnabled();
  await phone.seesNo('Offline, showing last loaded data');
});

test('check 11: of two dispatchers marking received, one is told and sees the view refresh', async ({
  team,
  openPhone,
}) => {
  const shipment = await shipmentIn(team, 'placed');
  const [winner, loser] = [
    await openPhone(team.dispatcher, at(shipment)),
    await openPhone(await team.add('dispatcher'), at(shipment)),
  ];
  await loser.tap('Mark received');
  await winner.tap('Mark received', 'Confirm');
  // The live update has reached the screen under the loser's sheet.
  await expect(loser.page.getByText('Mark loaded')).toBeAttached();
  await loser.tap('Confirm');

  await loser.sees('Shipment was updated, refreshing');
  await expect(loser.button('Mark loaded')).toBeVisible();
  expect((await team.bu.get(at(shipment))).version).toBe(shipment.version + 1);
});
