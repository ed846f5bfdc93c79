import { expect } from '@playwright/test';
import { aConcern, act, shipmentIn } from '../support/freight';
import { createTeam } from '../support/team';
import { at, test } from './fixtures';

test('the form suggests earlier places, and asks before discarding', async ({
  team,
  openPhone,
}) => {
  await shipmentIn(team, 'requested');
  const phone = await openPhone(team.bu);
  await phone.fillRequest({ Origin: 'hyd', Destination: ' HYDERABAD' });
  await expect(phone.button('Pune')).toHaveCount(0);
  await phone.button('Hyderabad').first().click();
  await phone.tap('Send request');
  await phone.sees('The destination must differ from the origin.');

  await phone.tap('Back', 'Keep editing');
  await expect(phone.field('Origin')).toHaveValue('Hyderabad');
  await phone.page.goBack();
  await phone.tap('Keep editing');
  await phone.tap('Today', 'Tomorrow');
  await phone.page.goBack();
  await phone.tap('Discard');
  await expect(phone.button('New request')).toBeVisible();
});

test('an empty form moves to its first error', async ({ team, openPhone }) => {
  const phone = await openPhone(team.bu);
  await phone.tap('New request', 'Send request');
  await expect(phone.page.getByRole('alert')).toHaveCount(6);
  await expect(phone.field('Origin')).toBeFocused();
});

test('an edit survives a conflict, and a request can be cancelled', async ({ team, openPhone }) => {
  const shipment = await shipmentIn(team, 'requested');
  const phone = await openPhone(team.bu, at(shipment));
  await phone.tap('Edit request');
  await phone.type({ Material: '<b>Wire</b> rods' });
  await act(
    team.cmu,
    await team.bu.patch(at(shipment), { version: 1, weightKg: 900 }),
    'concerns',
    aConcern,
  );
  await phone.tap('Save changes');
  await phone.sees('Shipment was updated, refreshing');
  await phone.tap('Save changes');
  await phone.sees('Material: Steel coils → <b>Wire</b> rods');

  await phone.tap('Cancel request');
  await phone.type({ 'Reason (optional)': 'Order withdrawn' });
  await phone.tap('Cancel request');
  await phone.sees('Cancelled');
  expect(await team.bu.get(at(shipment))).toMatchObject({ status: 'cancelled', weightKg: 900 });
});

test('a request whose reply was lost is not raised twice, even after a correction', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.bu);
  await phone.fillRequest();
  await phone.page.route(
    '**/api/v1/shipments',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Send request');
  await phone.sees(/^No answer from the server/);
  await phone.type({ 'Weight (kg)': '900' });
  await phone.tap('Send request');

  await phone.sees('SR-000001 sent');
  expect((await team.bu.get('/shipments')).items).toMatchObject([{ weightKg: 900 }]);
});

test('the second half of a double tap presses nothing that the first put under the thumb', async ({
  team,
  openPhone,
}) => {
  const shipments = [
    await shipmentIn(team, 'requested'),
    await shipmentIn(team, 'requested'),
    await shipmentIn(team, 'placed'),
  ];
  const phone = await openPhone(team.dispatcher);
  await phone.sees('SR-000002');
  // With its clock stopped, the page finds any two taps quick, however slow this machine is.
  await phone.page.evaluate(() => {
    const stoppedAt = performance.now();
    performance.now = () => stoppedAt;
  });
  async function doubleTap(name, whatAppears) {
    await phone.button(name).hover();
    for (const isSecond of [false, true]) {
      if (isSecond) await whatAppears();
      await phone.page.mouse.down();
      await phone.page.mouse.up();
    }
  }

  await doubleTap('Acknowledge SR-000001', () => phone.seesNo('SR-000001'));
  await phone.tab('Placed');
  await phone.tap(/^SR-000003/);
  await doubleTap('Mark received', () => phone.sees('Confirm'));
  await phone.tap('Dismiss');
  const statuses = await Promise.all(
    shipments.map(async (shipment) => (await team.bu.get(at(shipment))).status),
  );
  expect(statuses).toEqual(['acknowledged', 'requested', 'placed']);
});

for (const [timeZone, timezoneId, midnight] of [
  ['Asia/Kolkata', 'America/Los_Angeles', '2027-01-10T18:30:00Z'],
  ['America/Los_Angeles', 'Asia/Kolkata', '2027-01-11T08:00:00Z'],
]) {
  test(`today is the organization's in ${timeZone}, on a device in ${timezoneId}`, async ({
    backend,
    openPhone,
  }) => {
    const justBefore = Date.parse(midnight) - 120_000;
    backend.setClock(justBefore);
    const { bu } = await createTeam(backend, { timeZone });
    const phone = await openPhone(bu, '/', {
      timezoneId,
      prepare: (page) => page.clock.setSystemTime(justBefore),
    });
    await phone.fillRequest();
    await phone.tap('Today', 'Send request', /^SR-000001/);
    await phone.sees('Today, 10 Jan');
    expect((await bu.get('/shipments')).items[0].requiredDate).toBe('2027-01-10');

    await phone.page.clock.setSystemTime(new Date(midnight));
    await phone.tap('Back');
    await phone.sees('Overdue, 10 Jan');
  });
}

test.afterEach(({ backend }) => backend.setClock());
