import { expect } from '@playwright/test';
import { shipmentIn } from '../support/freight';
import { at, test } from './fixtures';

/** A registered phone whose socket the test can drop, block, or rob of its confirmations. */
async function onBadSignal(openPhone, user) {
  const signal = { isDown: false, losesConfirmations: false, deliveries: 0, drop: undefined };
  const prepare = (page) =>
    page.routeWebSocket(/live/, (socket) => {
      if (signal.isDown) return socket.close();
      const server = socket.connectToServer();
      signal.drop = () => Promise.all([socket.close(), server.close()]);
      socket.onMessage(
        (message) =>
          (signal.losesConfirmations && message.includes('confirm')) || server.send(message),
      );
      server.onMessage((message) => {
        if (message.includes('"delivery"')) signal.deliveries += 1;
        socket.send(message);
      });
    });
  const phone = await openPhone(user, '/', { prepare, showsAlerts: true });
  await phone.page.evaluate(() => {
    const { show } = window.localPush;
    window.shown = [];
    window.localPush.show = (alert) => window.shown.push(alert.title) && show(alert);
  });
  await expect.poll(async () => (await user.get('/me')).pushTokens).toHaveLength(1);
  return { phone, signal, shown: () => phone.page.evaluate(() => window.shown) };
}

test('a delivery that comes again alerts once', async ({ team, openPhone }) => {
  const { signal, shown } = await onBadSignal(openPhone, team.dispatcher);
  signal.losesConfirmations = true;
  await shipmentIn(team, 'requested');
  await expect.poll(shown).toHaveLength(1);
  await signal.drop();
  signal.losesConfirmations = false;
  await expect.poll(() => signal.deliveries).toBe(2);

  await shipmentIn(team, 'requested');
  await expect.poll(shown).toEqual(['New request: SR-000001', 'New request: SR-000002']);
});

test('a long backlog becomes one summary, which opens Notifications', async ({
  team,
  openPhone,
}) => {
  const { phone, signal, shown } = await onBadSignal(openPhone, team.dispatcher);
  signal.isDown = true;
  await signal.drop();
  for (let count = 0; count < 103; count += 1) await shipmentIn(team, 'requested');
  signal.isDown = false;
  await phone.setHidden(false);

  await phone.tap('Alert: 103 shipment updates', 'Mark all read');
  await expect(phone.button(/^Unread/)).toHaveCount(0);
  await shipmentIn(team, 'requested');
  await expect.poll(shown).toEqual(['103 shipment updates', 'New request: SR-000104']);
});

test('with permission denied a banner says so, and alerts show only in the list', async ({
  team,
  openPhone,
}) => {
  const prepare = (page) =>
    page.addInitScript(() => localStorage.setItem('local-push-permission', 'denied'));
  const phone = await openPhone(team.dispatcher, '/', { prepare, showsAlerts: true });
  await phone.sees(/Alerts will only appear inside the app/);
  const shipment = await shipmentIn(team, 'requested');

  await phone.tap('Notifications, 1 unread', /^Unread · New request: SR-000001/);
  await expect(phone.page).toHaveURL(at(shipment));
  await expect(phone.button(/^Alert:/)).toHaveCount(0);
  await expect.poll(async () => (await team.dispatcher.get('/notifications')).unreadCount).toBe(0);
});

test('an alert or a link opened before sign-in leads to its shipment afterwards', async ({
  team,
  openPhone,
}) => {
  const shipment = await shipmentIn(team, 'placed');
  const [alerted, linked] = [await openPhone(), await openPhone(undefined, at(shipment))];
  await alerted.page.evaluate((id) => window.localPush.fireOpen(id), shipment.id);
  for (const phone of [alerted, linked]) {
    await phone.signIn(team.dispatcher);
    await expect(phone.button('Mark received')).toBeVisible();
  }
});
