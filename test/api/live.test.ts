import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { apiClient } from '../support/client';
import { act, shipmentIn } from '../support/freight';
import { openSocket } from '../support/socket';
import { createTeam, password } from '../support/team';

const backend = await backendForFile();
let team, dispatcher;

const register = (user) => user.put('/me/push-token', { token: randomUUID() });
const connect = ({ tokens }, options?) => openSocket(backend.origin, tokens.accessToken, options);
const titles = (device) => () => device.delivered().map(({ title }) => title);

beforeEach(async () => {
  team = await createTeam(backend);
  dispatcher = team.dispatcher;
  await register(dispatcher);
});

test('a change reaches the whole organization, an alert only its recipient, and neither anyone else', async () => {
  const outsider = await connect((await createTeam(backend, { roles: [] })).admin);
  const [assigned, watching] = [await connect(dispatcher), await connect(team.cmu)];
  const { id } = await shipmentIn(team, 'requested');

  await expect.poll(titles(assigned)).toEqual(['New request: SR-000001']);
  expect(watching.ofType('shipment_changed')).toEqual([
    { type: 'shipment_changed', shipmentId: id, version: 1 },
  ]);
  expect([watching.delivered(), outsider.delivered(), outsider.ofType('shipment_changed')]).toEqual(
    [[], [], []],
  );
});

test('an alert is owed to a device until that device confirms it', async () => {
  await shipmentIn(team, 'requested');
  const forgetful = await connect(dispatcher, { confirms: false });
  await expect.poll(titles(forgetful)).toHaveLength(1);
  forgetful.socket.terminate();

  await expect.poll(titles(await connect(dispatcher))).toEqual(['New request: SR-000001']);
  await expect.poll(() => dispatcher.post('/me/deliveries')).toEqual({ items: [], waiting: 0 });
});

test('a device that registers several times at once is audited once', async () => {
  const { bu, admin } = team;
  await Promise.all(Array.from({ length: 8 }, () => bu.put('/me/push-token', { token: 'phone' })));
  const { items } = await admin.get(`/audit?action=device_registered&actorId=${bu.id}`);
  expect(items).toHaveLength(1);
});

test('only the device that acted stays silent', async () => {
  const shipment = await shipmentIn(team, 'requested');
  const { accessToken } = await backend.stranger.post('/auth/sign-in', {
    email: dispatcher.email,
    password,
  });
  const tablet = apiClient(backend.send, accessToken);
  await register(tablet);
  await act(dispatcher, shipment, 'acknowledge');

  expect((await dispatcher.post('/me/deliveries')).items).toMatchObject([{ kind: 'assignment' }]);
  expect((await tablet.post('/me/deliveries')).items).toMatchObject([
    { title: 'Acknowledged: SR-000001', read: true },
  ]);
});

test('an alert whose announcement was lost still arrives', async () => {
  const device = await connect(dispatcher);
  const { announce } = backend.context;
  backend.context.announce = () => undefined;
  await shipmentIn(team, 'requested').finally(() => (backend.context.announce = announce));
  await expect.poll(titles(device)).toEqual(['New request: SR-000001']);
});

test('notifications are marked read one by one or all at once, and only by their owner', async () => {
  await Promise.all([1, 2, 3].map(() => shipmentIn(team, 'requested')));
  const ids = (await dispatcher.get('/notifications')).items.map(({ id }) => id);
  await team.bu.post('/notifications/read', { ids });

  expect((await dispatcher.post('/notifications/read', { ids: ids.slice(0, 1) })).unreadCount).toBe(
    2,
  );
  expect((await dispatcher.post('/notifications/read')).unreadCount).toBe(0);
});

describe('the socket closes', () => {
  test.each([
    ['at sign-out', () => backend.stranger.post('/auth/sign-out', dispatcher.tokens), 4401],
    ['at deactivation', () => team.admin.patch(`/users/${dispatcher.id}`, { active: false }), 4403],
  ])('%s, and the registration ends', async (_when, end, code) => {
    await shipmentIn(team, 'requested');
    const device = await connect(dispatcher, { confirms: false });
    await end();

    expect(await device.closed).toBe(code);
    const leftovers = await backend.sql(
      `select from sessions where user_id = $1 and push_token is not null
       union all select from notifications where user_id = $1 and undelivered_to <> '{}'`,
      [dispatcher.id],
    );
    expect(leftovers).toEqual([]);
  });

  test('on a wrong token', async () => {
    expect(await (await openSocket(backend.origin, 'wrong')).closed).toBe(4401);
  });

  test.each([
    ['nonsense', ['{'], 4400],
    ['a message over 8 kB', ['x'.repeat(8193)], 1009],
    ['too many messages', Array(500).fill('{"type":"pong"}'), 4429],
  ])('on %s', async (_what, messages, code) => {
    const { socket, closed } = await connect(dispatcher);
    messages.forEach((message) => socket.send(message));
    expect(await closed).toBe(code);
  });

  test("when it is a user's eleventh", async () => {
    for (let count = 0; count < 10; count += 1) await connect(dispatcher);
    expect(await (await connect(dispatcher)).closed).toBe(4429);
  });
});
