import { expect } from '@playwright/test';
import { shipmentIn } from '../support/freight';
import { password } from '../support/team';
import { at, test } from './fixtures';
import { asPhone } from './phone';

const notActive = 'Your account is not active. Contact your administrator.';

test('a user deactivated while signed in lands on sign-in, with the device cleared', async ({
  team,
  openPhone,
}) => {
  await shipmentIn(team, 'requested');
  const listening = await openPhone(team.dispatcher);
  const deaf = await openPhone(team.dispatcher, '/', {
    prepare: (page) => page.routeWebSocket(/live/, () => undefined),
  });
  await expect.poll(listening.stored).toContain('SR-000001');
  await expect.poll(deaf.stored).toContain('timeline');
  await team.admin.patch(`/users/${team.dispatcher.id}`, { active: false });

  await deaf.tap('Acknowledge SR-000001');
  for (const phone of [listening, deaf]) {
    await phone.sees(notActive);
    await expect.poll(phone.stored).toBe('{}');
  }
});

test('two tabs refresh together, and sign out together', async ({ backend, team, openPhone }) => {
  await shipmentIn(team, 'requested');
  const first = await openPhone(team.bu);
  await first.sees('SR-000001');
  const second = asPhone(await first.page.context().newPage());
  for (let round = 0; round < 3; round += 1) {
    await Promise.all(
      [first, second].map(({ page }) =>
        Promise.all([page.waitForResponse(/\/me$/), page.goto(backend.origin)]),
      ),
    );
  }
  await shipmentIn(team, 'requested');
  for (const tab of [first, second]) await tab.sees('SR-000002');

  await first.signOut();
  await expect(second.button('Sign in')).toBeVisible();
});

test('Profile changes the theme and the password', async ({ backend, team, openPhone }) => {
  const phone = await openPhone(team.cmu, '/profile');
  for (const words of ['CMU user', 'Test Works', 'Notifications are on for this device.'])
    await phone.sees(words);
  await phone.tap('Dark');
  await phone.page.reload();
  await expect(phone.button('Dark')).toHaveAttribute('aria-pressed', 'true');

  await phone.tap('Change password');
  await phone.type({ 'Current password': 'not this one', 'New password': 'a brand new password' });
  await phone.tap('Save password');
  await phone.sees('This is not your current password.');
  await phone.type({ 'Current password': password });
  await phone.tap('Save password');
  await phone.sees('Password changed');
  expect(
    await backend.stranger.post('/auth/sign-in', {
      email: team.cmu.email,
      password: 'a brand new password',
    }),
  ).toHaveProperty('accessToken');
});

test('a new role reaches an open app, and a new code resets a password', async ({
  team,
  openPhone,
}) => {
  const [admin, promoted] = [
    await openPhone(team.admin, `/users/${team.bu.id}`),
    await openPhone(team.bu, '/menu'),
  ];
  await admin.tap('CMU user', 'Change role');
  await expect(promoted.button(/^Audit log/)).toBeVisible();

  await admin.tap('Issue a new invitation');
  const code = await admin.text(/^(\w{4}-){3}\w{4}$/).textContent();
  const phone = await openPhone();
  await phone.tap('I have an invitation code');
  await phone.type({
    'Invitation code': code.toLowerCase().replaceAll('-', ' '),
    'New password': 'another long password',
  });
  await phone.tap('Set password and sign in');
  await expect(phone.button('Menu')).toBeVisible();
  await expect(promoted.button('Sign in')).toBeVisible();
});

test('the audit log opens from a shipment, reads as sentences, and filters', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.cmu, at(await shipmentIn(team, 'placed')));
  const entries = phone.page.locator('[aria-expanded]');
  await phone.tap('Audit log', /^Test dispatcher placed a truck on SR-000001/);
  await expect(entries).toHaveCount(3);
  for (const words of ['Acknowledged → Placed', '₹2,150.00 per ton']) await phone.sees(words);

  await phone.tap('SR-000001', 'Person', 'Test cmu CMU user', 'Action');
  await phone.type({ Search: 'signed in' });
  await phone.tap('Signed in');
  await expect(entries).toHaveText([/Test cmu signed in/]);
  await phone.tap('Dates');
  await phone.type({ Until: '2020-01-01' });
  await phone.tap('Apply');
  await phone.sees('No entry matches');
});

test('a sheet works from the keyboard, and gives the focus back', async ({ team, openPhone }) => {
  const phone = await openPhone(team.dispatcher, at(await shipmentIn(team, 'placed')));
  const { keyboard } = phone.page;
  await phone.button('Mark received').press('Enter');
  await phone.sees('Note (optional)');
  await keyboard.press('Tab');
  await expect(phone.button('Dismiss')).toBeFocused();
  await keyboard.press('Escape');
  await expect(phone.button('Mark received')).toBeFocused();
});

test('a screen that crashes offers a way back', async ({ team, openPhone, faults }) => {
  const shipment = await shipmentIn(team, 'closed');
  const prepare = (page) =>
    page.route(`**/api/v1${at(shipment)}`, (route) =>
      route.fulfill({ json: { ...shipment, concerns: null } }),
    );
  const phone = await openPhone(team.bu, at(shipment), { prepare });
  await phone.tap('Start again');
  expect(faults.splice(0)).toEqual([expect.stringContaining('TypeError')]);
  await expect(phone.button('New request')).toBeVisible();
});
