import { readDatabaseUrl } from '@haulgate/backend/core/settings';
import { Agent, fetch as fetchWith } from 'undici';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase } from '../../dev/server/databases';
import { localCertificate } from '../../scripts/releaseProcess';
import { apiClient, outcome, tally } from '../support/client';
import { overHttp } from '../support/http';
import { releaseSite, viaProxy } from '../support/release';
import { openSocket } from '../support/socket';
import { createTeam, password } from '../support/team';

const site = await releaseSite();
const certificate = await localCertificate();
afterAll(() => site.close());

test.each([
  [{ DATABASE_URL: undefined }, /^DATABASE_URL is missing/],
  [{ DATABASE_URL: 'mysql://localhost/haulgate' }, /^DATABASE_URL is wrong/],
  [
    { DATABASE_URL: site.settings.DATABASE_URL.replace('haulgate_test', 'absent') },
    /^The database in DATABASE_URL cannot be reached/,
  ],
  [{ AUDIT_KEY: 'x'.repeat(31) }, /^AUDIT_KEY is wrong/],
  [{ PUBLIC_URL: 'http://localhost' }, /^PUBLIC_URL is wrong: set it to the https address/],
  [{ PORT: '70000' }, /^PORT is wrong/],
  [{ TRUSTED_PROXIES: 'everyone' }, /^TRUSTED_PROXIES is wrong/],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, /^TRUSTED_PROXIES is wrong/],
  [{ DATABASE_URL: 'postgres://localhost/a?sslrootcert=absent.pem' }, /^DATABASE_URL is wrong/],
  [{ TRUSTED_PROXIES: '' }, /^TLS_CERT_FILE is missing/],
  [{ ...certificate.settings, TLS_KEY_FILE: 'absent.pem' }, /^TLS_KEY_FILE is wrong/],
  [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM is missing/],
])('a wrong setting stops the start with one sentence (%#)', async (settings, sentence) => {
  const { message } = await site.start(settings).catch((error) => error);
  expect(message.split('\n')).toEqual([expect.stringMatching(sentence)]);
});

test('a schema that is behind stops the start', async () => {
  const empty = await createEmptyDatabase('test');
  onTestFinished(() => empty.drop());
  await expect(site.start({ DATABASE_URL: empty.url })).rejects.toThrow('npm run admin -- migrate');
});

test('a key other than the one that wrote the audit log stops the start', async () => {
  await createTeam(await site.start(), { roles: [] });
  await expect(site.start({ AUDIT_KEY: 'x'.repeat(32) })).rejects.toThrow(/^AUDIT_KEY is wrong/);
});

test('a database on another host gets verified TLS, and cannot opt out', () => {
  const read = (DATABASE_URL) => readDatabaseUrl({ DATABASE_URL });
  expect(read('postgres://db.example/haulgate?sslmode=require')).toBe(
    'postgres://db.example/haulgate?sslmode=verify-full',
  );
  expect(read('postgres://localhost/haulgate?host=db.example')).toContain('sslmode=verify-full');
  expect(read('postgres://[::1]/haulgate')).toBe('postgres://[::1]/haulgate');
  expect(() => read('postgres://db.example/haulgate?sslmode=disable')).toThrow(
    'needs verified TLS',
  );
});

test('with a certificate it serves the app and the API over HTTPS alone', async () => {
  const { port } = await site.start({ ...certificate.settings, TRUSTED_PROXIES: '' });
  const dispatcher = new Agent({ connect: { ca: certificate.pem } });
  const page = await fetchWith(`https://localhost:${port}/invite`, { dispatcher });

  expect(await page.text()).toContain('<title>Haulgate</title>');
  expect(page.headers.get('content-security-policy')).toContain(
    "default-src 'self';script-src 'self';",
  );
  expect(page.headers.get('strict-transport-security')).toContain('max-age=31536000');
  expect((await fetchWith(`https://localhost:${port}/api/v1/health`, { dispatcher })).status).toBe(
    200,
  );
  await expect(fetch(`http://127.0.0.1:${port}/api/v1/health`)).rejects.toThrow();
});

test('behind a proxy it accepts only what a trusted proxy marks as HTTPS', async () => {
  const [trusting, wary] = [await site.start(), await site.start({ TRUSTED_PROXIES: '127.0.0.2' })];
  const statusOf = async ({ origin }, path, headers?) =>
    (await fetch(origin + path, { headers })).status;
  for (const path of ['/', '/api/v1/health']) {
    expect([
      await statusOf(trusting, path, viaProxy()),
      await statusOf(trusting, path),
      await statusOf(wary, path, viaProxy()),
    ]).toEqual([200, 403, 403]);
  }
  await expect(openSocket(trusting.origin)).rejects.toThrow('403');
});

test('it logs JSON with request ids and no secrets, and stops cleanly on SIGTERM', async () => {
  let log = '';
  const server = await site.start({}, (text) => (log += text));
  const { admin } = await createTeam(server, { roles: [] });
  const { headers } = await admin.call('POST', '/auth/sign-in', {
    email: admin.email,
    password,
    useCookie: true,
  });
  await admin.get('/shipments?q=a-private-search');
  await openSocket(server.origin, admin.tokens.accessToken, { headers: viaProxy() });

  expect(headers.getSetCookie()[0]).toMatch(/HttpOnly; Secure; SameSite=Strict/);
  expect(await server.stop('SIGTERM')).toBe(0);
  const lines = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({
      reqId: expect.any(String),
      route: '/api/v1/auth/sign-in',
      status: 200,
    }),
  );
  for (const secret of [
    password,
    admin.tokens.accessToken,
    admin.tokens.refreshToken,
    'a-private-search',
  ])
    expect(log).not.toContain(secret);
});

test('throttling spans processes, and slows neither the real user nor an office', async () => {
  const servers = [await site.start(), await site.start()];
  const { admin, bu } = await createTeam(servers[0], { roles: ['bu'] });
  const from = (address, turn) =>
    apiClient(
      overHttp(servers[turn % 2].origin, { headers: viaProxy(`${address}:${5000 + turn}`) }),
    );
  async function repeat(times, address, path, body) {
    const answers = [];
    for (let turn = 0; turn < times; turn += 1)
      answers.push(await from(address, turn).call('POST', path, body(turn)));
    return tally(answers);
  }

  expect(
    await repeat(12, '203.0.113.9', '/auth/sign-in', () => ({
      email: bu.email,
      password: 'wrong',
    })),
  ).toEqual({ '401 invalid_credentials': 10, '429 rate_limited': 2 });
  expect(
    outcome(
      await from('203.0.113.1', 0).call('POST', '/auth/sign-in', { email: bu.email, password }),
    ),
  ).toBe('ok');
  expect(
    await repeat(30, '203.0.113.9', '/auth/sign-in', () => ({ email: admin.email, password })),
  ).toEqual({ ok: 30 });
  expect(
    await repeat(52, '203.0.113.9', '/auth/accept-invite', (turn) => ({
      code: `C${turn}`,
      password,
    })),
  ).toEqual({ '422 invalid_invitation': 50, '429 rate_limited': 2 });
});
