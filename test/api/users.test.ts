import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { smtpMailer } from '@haulgate/backend/core/mailer';
import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { outcome, tally } from '../support/client';
import { aConcern, act, actOnConcern, aRequest, shipmentIn, tryAct } from '../support/freight';
import { createTeam, newEmail, password } from '../support/team';

const backend = await backendForFile();
let team, admin;

beforeEach(async () => {
  team = await createTeam(backend);
  admin = team.admin;
});

const invite = (fields = {}, by = admin) =>
  by.post('/users', { name: 'Invitee', email: newEmail('new'), role: 'bu', ...fields });
const accept = (code) => backend.stranger.call('POST', '/auth/accept-invite', { code, password });

describe('an invitation', () => {
  test('accepted twice at once works once, as a code or as a link', async () => {
    const { inviteCode, inviteUrl } = await invite();
    const answers = await Promise.all([accept(inviteCode.toLowerCase()), accept(inviteUrl)]);
    expect(tally(answers)).toEqual({ ok: 1, '422 invalid_invitation': 1 });
  });

  test.each([
    ['7 days pass', () => backend.setClock(Date.now() + 7 * 86_400_000)],
    ['a new one is issued', (invitee) => admin.post(`/users/${invitee.id}/invite`)],
    [
      'its user is deactivated',
      (invitee) => admin.patch(`/users/${invitee.id}`, { active: false }),
    ],
    [
      'its issuer is demoted',
      (_invitee, issuer) => admin.patch(`/users/${issuer.id}`, { role: 'bu' }),
    ],
  ])('is void once %s', async (_cause, voidIt) => {
    const issuer = await team.add('admin');
    const invitee = await invite({}, issuer);
    await voidIt(invitee, issuer);
    expect(outcome(await accept(invitee.inviteCode))).toBe('422 invalid_invitation');
  });

  test('resets a password, and ends other sign-ins', async () => {
    await accept((await admin.post(`/users/${team.bu.id}/invite`)).inviteCode);
    expect(outcome(await team.bu.call('GET', '/me'))).toBe('401 unauthenticated');
  });

  test('is mailed through SMTP, and the admin is told when it is not', async () => {
    expect((await invite()).mail).toBe('not_configured');
    const inbox = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, { envelope }, done) {
        inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    backend.context.mailer = smtpMailer(
      `smtp://127.0.0.1:${smtp.server.address().port}`,
      'gate@test.example',
    );
    onTestFinished(() => (backend.context.mailer = null));

    const { mail, email, inviteUrl } = await invite({
      name: 'A", <other@test.example>\r\nBcc: spy@test.example',
    });
    expect(mail).toBe('sent');
    expect(inbox).toEqual([{ to: [email], raw: expect.stringContaining(inviteUrl) }]);

    await new Promise((resolve) => smtp.close(resolve));
    const unsent = await invite();
    expect([unsent.mail, outcome(await accept(unsent.inviteCode))]).toEqual(['failed', 'ok']);
  });
});

test('an email is unique among active accounts, and another organization learns no id', async () => {
  const other = await createTeam(backend, { roles: [] });
  const twin = { name: 'Twin', role: 'bu', email: team.bu.email.toUpperCase() };
  expect((await admin.call('POST', '/users', twin)).body).toMatchObject({
    code: 'duplicate',
    existingId: team.bu.id,
  });
  expect(Object.keys((await other.admin.call('POST', '/users', twin)).body)).toEqual([
    'code',
    'message',
    'fields',
  ]);

  await admin.patch(`/users/${team.bu.id}`, { active: false });
  await other.admin.post('/users', twin);
  expect(outcome(await admin.call('PATCH', `/users/${team.bu.id}`, { active: true }))).toBe(
    '422 duplicate',
  );
});

test('a new role counts from the next call', async () => {
  await admin.patch(`/users/${team.bu.id}`, { role: 'cmu' });
  expect(outcome(await team.bu.call('POST', '/shipments', aRequest()))).toBe('403 forbidden');
  expect(outcome(await team.bu.call('GET', '/audit'))).toBe('ok');
});

test.each([{ active: false }, { role: 'bu' }])(
  'the last admin cannot be given %j',
  async (change) => {
    expect(outcome(await admin.call('PATCH', `/users/${admin.id}`, change))).toBe('422 last_admin');
  },
);

test('two admins deactivating each other leave one active', async () => {
  const rival = await team.add('admin');
  const answers = await Promise.all([
    admin.call('PATCH', `/users/${rival.id}`, { active: false }),
    rival.call('PATCH', `/users/${admin.id}`, { active: false }),
  ]);
  expect(tally(answers)).toEqual({ ok: 1, '403 account_inactive': 1 });
});

test("a leaver's open shipments and concerns go to a colleague", async () => {
  const { bu, dispatcher, cmu } = team;
  const closed = await shipmentIn(team, 'closed');
  const open = await act(bu, await shipmentIn(team, 'placed'), 'concerns', aConcern);
  const escalated = await actOnConcern(
    bu,
    await act(bu, await shipmentIn(team, 'loaded'), 'concerns', aConcern),
    'escalate',
  );
  const [heir, cmuHeir] = [await team.add('dispatcher'), await team.add('cmu')];
  await admin.patch(`/users/${dispatcher.id}`, { active: false });
  await admin.patch(`/users/${cmu.id}`, { role: 'bu' });

  expect(await bu.get(`/shipments/${open.shipmentId}`)).toMatchObject({
    dispatcherId: heir.id,
    concerns: [{ assigneeId: heir.id }],
  });
  expect((await bu.get(`/concerns/${escalated.id}`)).assigneeId).toBe(cmuHeir.id);
  expect(await bu.get(`/shipments/${closed.id}`)).toEqual(closed);
  expect(
    (await heir.get('/notifications')).items.filter(({ kind }) => kind === 'assignment'),
  ).toHaveLength(2);
});

test('no work lands on a dispatcher who is deactivated at that moment', async () => {
  const leaver = await team.add('dispatcher');
  const waiting = await Promise.all([1, 2, 3, 4].map(() => shipmentIn(team, 'requested')));
  await Promise.all([
    ...waiting.map((shipment) => tryAct(leaver, shipment, 'acknowledge')),
    admin.patch(`/users/${leaver.id}`, { active: false }),
    ...waiting.map(() => team.bu.post('/shipments', aRequest())),
  ]);
  expect((await admin.get('/shipments')).items.map(({ dispatcherId }) => dispatcherId)).toEqual(
    Array(8).fill(team.dispatcher.id),
  );
});

test('someone who never joined takes no work from a colleague, and does not count as an admin', async () => {
  await shipmentIn(team, 'requested');
  await invite({ role: 'dispatcher' });
  await invite({ role: 'admin' });
  expect((await shipmentIn(team, 'requested')).dispatcherId).toBe(team.dispatcher.id);
  expect(outcome(await admin.call('PATCH', `/users/${admin.id}`, { role: 'bu' }))).toBe(
    '422 last_admin',
  );
});

test('work left with nobody goes to the next person in the role', async () => {
  const { bu, dispatcher, cmu } = team;
  const concern = await actOnConcern(
    bu,
    await act(bu, await shipmentIn(team, 'placed'), 'concerns', aConcern),
    'escalate',
  );
  for (const { id } of [dispatcher, cmu]) await admin.patch(`/users/${id}`, { active: false });
  const newcomer = await team.add('dispatcher');
  await admin.patch(`/users/${cmu.id}`, { active: true });
  expect(await bu.get(`/shipments/${concern.shipmentId}`)).toMatchObject({
    dispatcherId: newcomer.id,
    concerns: [{ assigneeId: cmu.id }],
  });
});
