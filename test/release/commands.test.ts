import { execFileSync } from 'node:child_process';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { askServer, createEmptyDatabase } from '../../dev/server/databases';
import { openDemoDatabase } from '../../dev/server/demoDatabase';
import { demoOrganizations, demoPassword } from '../../dev/server/demoLogins';
import { apiClient } from '../support/client';
import { advance, readAll, shipmentIn } from '../support/freight';
import { admin, createOrgArgs, releaseSite } from '../support/release';
import { createTeam } from '../support/team';

const site = await releaseSite();
afterAll(() => site.close());

async function emptyDatabase() {
  const database = await createEmptyDatabase('test');
  onTestFinished(() => database.drop());
  return { ...database, settings: { ...site.settings, DATABASE_URL: database.url } };
}

test('migrate, create-org and invite take an empty database to a first sign-in', async () => {
  const { settings } = await emptyDatabase();
  const link = /\nhttps:\/\/localhost\/invite#[\w-]+$/;

  expect((await admin(settings, 'migrate')).output).toMatch(/^Applied 0001-accounts/);
  expect((await admin(settings, ...createOrgArgs('first@test.example'))).output).toMatch(link);
  const [again, invited, unknown, help] = await Promise.all([
    admin(settings, 'migrate'),
    admin(settings, 'invite', '--email', ' First@test.example'),
    admin(settings, 'invite', '--email', 'nobody@test.example'),
    admin({}, '--help'),
  ]);
  expect(again.output).toBe('The schema is up to date.');
  expect(invited.output).toMatch(link);
  expect(unknown).toEqual({ exitCode: 1, output: 'No account has the email nobody@test.example.' });
  expect(help.output).toMatch(/migrate.*create-org.*invite.*verify-audit/s);
});

test('a dump restored as the docs say works and verifies, until an entry is altered', async () => {
  const team = await createTeam(await site.start());
  const shipment = await shipmentIn(team, 'received');
  const { url, settings } = await emptyDatabase();
  const input = execFileSync('pg_dump', ['--format=custom', site.settings.DATABASE_URL]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', url], { input });

  const dispatcher = apiClient(
    (await site.start(settings)).send,
    team.dispatcher.tokens.accessToken,
  );
  expect(await dispatcher.get(`/shipments/${shipment.id}`)).toEqual(shipment);
  await advance({ dispatcher }, shipment, 'closed');
  expect(await admin(settings, 'verify-audit')).toEqual({
    exitCode: 0,
    output: expect.stringContaining('intact'),
  });

  const tampering = `alter table audit_entries disable trigger append_only; update audit_entries set actor_name = 'Someone' where action = 'loaded'`;
  execFileSync('psql', ['--command', tampering, url]);
  expect(await admin(settings, 'verify-audit')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/"SR-000001": entry 5 .* was edited/),
  });
});

test('demo data is loaded once, and never into a database that dev did not make', async () => {
  const foreign = await emptyDatabase();
  await expect(openDemoDatabase(foreign.name)).rejects.toThrow('was not made by npm run dev');

  const name = `${foreign.name}_demo`;
  onTestFinished(() => askServer(`drop database ${name} with (force)`));
  await openDemoDatabase(name);
  const { send } = await site.start({ DATABASE_URL: await openDemoDatabase(name) });
  const { accessToken } = await apiClient(send).post('/auth/sign-in', {
    ...demoOrganizations[1].logins[0],
    password: demoPassword,
  });
  const shipments = await readAll(apiClient(send, accessToken), '/shipments?limit=100');
  expect([shipments.length, new Set(shipments.map(({ status }) => status)).size]).toEqual([26, 8]);
});
