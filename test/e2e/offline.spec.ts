import { expect } from '@playwright/test';
import { shipmentIn } from '../support/freight';
import { createTeam } from '../support/team';
import { at, test } from './fixtures';

const banner = 'Offline, showing last loaded data';

test('starting with no server shows the cache, not sign-in, however often it fails', async ({
  team,
  openPhone,
}) => {
  await shipmentIn(team, 'requested');
  const phone = await openPhone(team.dispatcher);
  await expect.poll(phone.stored).toContain('timeline');
  await phone.page.route('**/api/**', (route) => route.abort());

  for (let start = 0; start < 2; start += 1) {
    await phone.page.goto('/');
    await phone.tap(/^SR-000001/);
    await phone.sees(banner);
    await phone.sees('Steel coils');
  }
  await phone.page.unroute('**/api/**');
  await phone.tap('Acknowledge');
  await expect(phone.button('Create placement')).toBeVisible();
});

test('an action that timed out keeps its note, and is never sent later', async ({
  team,
  openPhone,
}) => {
  const shipment = await shipmentIn(team, 'placed');
  const phone = await openPhone(team.dispatcher, at(shipment));
  let sent = 0;
  await phone.page.route('**/milestones/*', () => (sent += 1));
  await phone.tap('Mark received');
  await phone.type({ 'Note (optional)': 'Gate 2' });
  await phone.tap('Confirm');

  await expect(phone.text(banner)).toBeVisible({ timeout: 30_000 });
  await phone.page.context().setOffline(true);
  await phone.button('Confirm').click({ force: true });
  await phone.page.context().setOffline(false);
  await phone.seesNo(banner);
  await expect(phone.field('Note (optional)')).toHaveValue('Gate 2');
  await Promise.all([phone.page.waitForResponse(/push-token/), phone.page.reload()]);
  expect([sent, (await team.bu.get(at(shipment))).status]).toEqual([1, 'placed']);
});

test('signing out offline clears the device, and the next user sees nothing of the first', async ({
  backend,
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.dispatcher, at(await shipmentIn(team, 'acknowledged')));
  const context = phone.page.context();
  await phone.tap('Create placement');
  await phone.type({ 'Rate amount': '98765' });
  await phone.tap('Back', 'Back');
  await expect.poll(phone.stored).toMatch(/(?=.*98765)(?=.*Steel coils)/);
  await context.setOffline(true);
  await phone.signOut();

  await expect.poll(phone.stored).toBe('{"sign-out-pending":"yes"}');
  expect((await context.request.post('/api/v1/auth/refresh', { data: {} })).status()).toBe(401);
  await context.setOffline(false);
  await expect
    .poll(async () => (await team.admin.get('/audit?action=signed_out')).items)
    .toHaveLength(1);

  await phone.signIn((await createTeam(backend)).dispatcher);
  await phone.sees('No shipments yet. Create your first request.');
  await expect.poll(phone.stored).toContain('cache');
  expect(await phone.stored()).not.toMatch(new RegExp(`98765"|Steel coils|${team.dispatcher.id}`));
});
