import { afterAll, expect, onTestFinished, test } from 'vitest';
import { outcome } from '../support/client';
import { databaseProxy } from '../support/databaseProxy';
import { aRequest, readAll } from '../support/freight';
import { releaseSite, viaProxy } from '../support/release';
import { openSocket } from '../support/socket';
import { createTeam } from '../support/team';

const site = await releaseSite();
afterAll(() => site.close());

test.each(['refusing', 'silent'])(
  'while PostgreSQL is %s the API answers 503, and then recovers',
  async (mode) => {
    const proxy = await databaseProxy(site.settings.DATABASE_URL);
    onTestFinished(() => proxy.close());
    const server = await site.start({ DATABASE_URL: proxy.url });
    const { bu } = await createTeam(server, { roles: ['bu'] });
    const device = await openSocket(server.origin, bu.tokens.accessToken, { headers: viaProxy() });

    proxy.become(mode);
    const answers = await Promise.all([
      bu.call('GET', '/health'),
      bu.call('POST', '/shipments', aRequest()),
      bu.call('POST', '/auth/refresh', bu.tokens),
    ]);
    expect(answers.map(outcome)).toEqual(Array(3).fill('503 unavailable'));
    expect((await fetch(`${server.origin}/health`, { headers: viaProxy() })).status).toBe(503);

    proxy.become('open');
    await expect.poll(() => device.ofType('ready')).toHaveLength(2);
    expect((await bu.post('/shipments', aRequest())).reference).toBe('SR-000001');
    await expect.poll(() => device.ofType('shipment_changed')).toHaveLength(1);
  },
);

test('with two processes and one killed during delivery, every notification arrives', async () => {
  const [survivor, victim] = [await site.start(), await site.start()];
  const { bu, dispatcher } = await createTeam(survivor);
  const connect = ({ origin }, confirms) =>
    openSocket(origin, dispatcher.tokens.accessToken, { confirms, headers: viaProxy() });
  const raise = (count) =>
    Promise.all(Array.from({ length: count }, () => bu.post('/shipments', aRequest())));
  await dispatcher.put('/me/push-token', { token: 'device' });

  const before = await connect(victim, false);
  await raise(1);
  await expect.poll(before.delivered).toHaveLength(1);
  const confirmed = before.delivered()[0].id;
  before.say({ type: 'confirm', ids: [confirmed] });
  const raising = raise(20);
  await expect.poll(() => before.ofType('delivery'), { interval: 1 }).toHaveLength(2);
  await victim.stop('SIGKILL');

  const after = await connect(survivor, true);
  await raising;
  const owed = (await readAll(dispatcher, '/notifications?limit=100'))
    .map(({ id }) => id)
    .filter((id) => id !== confirmed);
  expect(owed).toHaveLength(20);
  await expect
    .poll(() =>
      after
        .delivered()
        .map(({ id }) => id)
        .sort(),
    )
    .toEqual(owed.sort());
});
