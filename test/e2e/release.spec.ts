import { expect } from '@playwright/test';
import { createEmptyDatabase } from '../../dev/server/databases';
import { localCertificate, startRelease } from '../../scripts/releaseProcess';
import { admin, createOrgArgs } from '../support/release';
import { password } from '../support/team';
import { test as withPhones } from './fixtures';

const test = withPhones.extend({
  /** What an operator has after migrate, npm start and create-org: the first admin's link. */
  firstLink: async ({}, provide) => {
    const database = await createEmptyDatabase('test');
    const settings = {
      ...(await localCertificate()).settings,
      DATABASE_URL: database.url,
      AUDIT_KEY: 'k'.repeat(32),
    };
    await admin(settings, 'migrate');
    const server = await startRelease(settings);
    const { output } = await admin(
      { ...settings, PUBLIC_URL: `https://localhost:${server.port}` },
      ...createOrgArgs('first@test.example'),
    );
    await provide(output.split('\n').at(-1));
    await server.stop('SIGKILL');
    await database.drop();
  },
});

test('the release build goes from an empty database to a dispatched shipment over HTTPS', async ({
  firstLink,
  openPhone,
}) => {
  test.slow();
  async function join(link) {
    const phone = await openPhone(undefined, link, {
      origin: new URL(link).origin,
      permissions: ['notifications'],
      reducedMotion: 'no-preference',
    });
    await phone.type({ 'New password': password });
    await phone.tap('Set password and sign in');
    await phone.sees('No shipments yet. Create your first request.');
    expect(phone.page.url()).not.toContain('#');
    return phone;
  }

  const first = await join(firstLink);
  await first.tap('Menu', /^Users/);
  async function invite(role, email) {
    await first.tap('Invite user', role);
    await first.type({ Name: `First ${role}`, Email: email });
    await first.tap('Send invitation');
    await first.sees('No mail server is set up, so share this link yourself.');
    const link = await first.text(/^https:/).textContent();
    await first.tap('Done');
    return join(link);
  }
  const [bu, dispatcher] = [
    await invite('BU user', 'bu@test.example'),
    await invite('Dispatcher', 'gate@test.example'),
  ];

  await test.step('the core job', async () => {
    await bu.fillRequest();
    await bu.tap('Send request');
    await bu.setHidden(true);
    await dispatcher.tap(/^SR-000001/, 'Acknowledge', 'Create placement');
    await dispatcher.addCrewInline();
    await dispatcher.type({ 'Rate amount': '33000' });
    await dispatcher.tap(
      'Go live',
      'Mark received',
      'Confirm',
      'Mark loaded',
      'Confirm',
      'Mark dispatched',
      'Confirm',
    );
    await expect(dispatcher.button('Close')).toBeVisible();
  });

  await test.step('check 9: a real notification opens its shipment', async () => {
    const [worker] = bu.page.context().serviceWorkers();
    const titles = () =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(({ title }) => title),
      );
    // Chromium drops a notification that is listed in the instant before it shows.
    await expect
      .poll(() =>
        bu.page.evaluate(
          () =>
            Object.entries(localStorage)
              .find(([key]) => key.endsWith(':alerts'))?.[1]
              .match(/[\da-f-]{36}/g).length,
        ),
      )
      .toBe(5);
    await expect.poll(titles).toContain('Dispatched: SR-000001');
    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      // waitUntil and focus refuse an event that no person caused.
      const click = Object.assign(
        new self.NotificationEvent('notificationclick', { notification }),
        { waitUntil: (work) => work.catch(() => undefined) },
      );
      self.dispatchEvent(click);
    });
    await expect(bu.page).toHaveURL(dispatcher.page.url());
    await bu.sees('Fresh Carriers');
  });

  await test.step('check 10: it opens with no network', async () => {
    await expect.poll(dispatcher.stored).toMatch(/kind\W+dispatched/);
    await dispatcher.page.context().setOffline(true);
    await dispatcher.page.reload();
    await dispatcher.sees('Offline, showing last loaded data');
    await dispatcher.sees('KA 05 NW 777');
    await expect(dispatcher.button('Close')).toBeDisabled();
  });
});
