import { beforeEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { apiClient, outcome, tally } from '../support/client';
import { createTeam, password } from '../support/team';

const backend = await backendForFile();
const { stranger } = backend;
const dayMs = 86_400_000;
let admin, bu;

beforeEach(async () => {
  ({ admin, bu } = await createTeam(backend, { roles: ['bu'] }));
});

const signIn = (fields = {}) =>
  stranger.call('POST', '/auth/sign-in', { email: bu.email, password, ...fields });
const refresh = ({ refreshToken }) => stranger.call('POST', '/auth/refresh', { refreshToken });
const me = async ({ accessToken }) =>
  outcome(await apiClient(backend.send, accessToken).call('GET', '/me'));

test('a wrong email and a wrong password look the same, and an email may be typed loosely', async () => {
  const wrongPassword = await signIn({ password: 'not the password' });
  expect(outcome(wrongPassword)).toBe('401 invalid_credentials');
  expect((await signIn({ email: 'nobody@test.example' })).body).toEqual(wrongPassword.body);
  expect(outcome(await signIn({ email: ` ${bu.email.toUpperCase()} ` }))).toBe('ok');
});

test('a deactivated user hears so only with a token or the right password', async () => {
  await admin.patch(`/users/${bu.id}`, { active: false });
  expect(await me(bu.tokens)).toBe('403 account_inactive');
  expect(outcome(await refresh(bu.tokens))).toBe('403 account_inactive');
  expect((await signIn()).body.message).toBe(
    'Your account is not active. Contact your administrator.',
  );
  expect(outcome(await signIn({ password: 'not the password' }))).toBe('401 invalid_credentials');

  await admin.patch(`/users/${bu.id}`, { active: true });
  expect([await me(bu.tokens), outcome(await signIn())]).toEqual(['401 unauthenticated', 'ok']);
});

test('signing out ends both tokens', async () => {
  await stranger.post('/auth/sign-out', { refreshToken: bu.tokens.refreshToken });
  expect([await me(bu.tokens), outcome(await refresh(bu.tokens))]).toEqual(
    Array(2).fill('401 unauthenticated'),
  );
});

describe('refresh', () => {
  test('survives a lost reply, and ends the sign-in when a superseded token returns', async () => {
    await refresh(bu.tokens);
    const second = (await refresh(bu.tokens)).body;
    const third = (await refresh(second)).body;
    expect(await me(third)).toBe('ok');

    expect(outcome(await refresh(bu.tokens))).toBe('401 unauthenticated');
    expect([await me(third), outcome(await refresh(third))]).toEqual(
      Array(2).fill('401 unauthenticated'),
    );
  });

  test.each([0, 1])(
    'from two tabs at once keeps both, whichever reply (%d) is stored',
    async (kept) => {
      const replies = await Promise.all([refresh(bu.tokens), refresh(bu.tokens)]);
      expect(await Promise.all(replies.map(({ body }) => me(body)))).toEqual(['ok', 'ok']);
      expect(outcome(await refresh(replies[kept].body))).toBe('ok');
    },
  );

  test('is needed after 15 minutes, and fails after 7 days unused', async () => {
    backend.setClock(Date.now() + 15 * 60_000);
    expect(await me(bu.tokens)).toBe('401 unauthenticated');
    backend.setClock(Date.now() + 7 * dayMs);
    expect(outcome(await refresh(bu.tokens))).toBe('401 unauthenticated');
  });

  test('keeps a sign-in for 30 days at most', async () => {
    const outcomes = [];
    let tokens = bu.tokens;
    for (const day of [6, 12, 18, 24, 29, 30]) {
      backend.setClock(Date.now() + day * dayMs);
      const answer = await refresh(tokens);
      outcomes.push(outcome(answer));
      tokens = answer.body;
    }
    expect(outcomes).toEqual([...Array(5).fill('ok'), '401 unauthenticated']);
  });

  test("from a browser needs the HttpOnly cookie and the page's own", async () => {
    const { body, headers } = await signIn({ useCookie: true });
    const [hidden, companion] = headers.getSetCookie();
    const refreshWith = (...cookies) =>
      stranger.call(
        'POST',
        '/auth/refresh',
        {},
        { cookie: cookies.map((cookie) => cookie.split(';')[0]).join('; ') },
      );

    expect(body).not.toHaveProperty('refreshToken');
    expect(hidden).toMatch(/HttpOnly; SameSite=Strict/);
    expect(outcome(await refreshWith(hidden))).toBe('401 unauthenticated');
    expect(Object.keys((await refreshWith(hidden, companion)).body)).toEqual([
      'accessToken',
      'expiresIn',
    ]);
  });
});

test('changing the password needs the current one, and ends other sign-ins', async () => {
  const elsewhere = (await signIn()).body;
  const change = (fields) =>
    bu.call('POST', '/me/password', {
      currentPassword: password,
      newPassword: 'x'.repeat(12),
      ...fields,
    });

  expect((await change({ currentPassword: 'wrong' })).body.fields).toHaveProperty(
    'currentPassword',
  );
  for (const length of [11, 129])
    expect((await change({ newPassword: 'x'.repeat(length) })).body.fields).toHaveProperty(
      'newPassword',
    );
  await change();
  expect([await me(bu.tokens), await me(elsewhere)]).toEqual(['ok', '401 unauthenticated']);
  expect(outcome(await signIn({ password: 'x'.repeat(12) }))).toBe('ok');
});

test('a burst of guesses gets ten tries, until the password is reset', async () => {
  const answers = await Promise.all(
    Array.from({ length: 25 }, (_, guess) => signIn({ password: `guess ${guess}` })),
  );
  expect(tally(answers)).toEqual({ '401 invalid_credentials': 10, '429 rate_limited': 15 });
  expect(outcome(await signIn({ email: admin.email }))).toBe('ok');

  const { inviteCode } = await admin.post(`/users/${bu.id}/invite`);
  await stranger.post('/auth/accept-invite', { code: inviteCode, password });
  expect(outcome(await signIn())).toBe('ok');
});

test('passwords are argon2id, and no secret is stored or audited as it is', async () => {
  const { inviteCode } = await admin.post(`/users/${bu.id}/invite`);
  const dump = async (table) => JSON.stringify(await backend.sql(`select t::text from ${table} t`));
  const stored = (
    await Promise.all(
      ['users', 'sessions', 'token_pairs', 'invitations', 'audit_entries'].map(dump),
    )
  ).join();

  expect(await dump('users')).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  expect(await dump('audit_entries')).not.toContain('argon2');
  for (const secret of [
    password,
    inviteCode,
    inviteCode.replaceAll('-', ''),
    bu.tokens.accessToken,
    bu.tokens.refreshToken,
  ]) {
    expect(stored).not.toContain(secret);
  }
});
