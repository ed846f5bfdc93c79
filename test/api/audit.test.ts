import { verifyAudit } from '@haulgate/backend/services/audit/verifyAudit';
import { describe, expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { addCrew, readAll, shipmentIn } from '../support/freight';
import { createTeam, password } from '../support/team';

const backend = await backendForFile();
const team = await createTeam(backend);

describe.each(['audit_entries', 'snapshots', 'timeline_events'])('%s', (table) => {
  test.each([`update ${table} set seq = seq`, `delete from ${table}`, `truncate ${table} cascade`])(
    'refuses %s',
    (statement) => expect(backend.sql(statement)).rejects.toThrow('append-only'),
  );
});

test('an untouched log verifies, deleted records included, and only under its key', async () => {
  await shipmentIn(team, 'closed', { request: { notes: 'Zoë 😀\n"quoted" \\' } });
  await team.admin.delete(`/drivers/${(await addCrew(team.admin)).driver.id}`);
  const { entryCount, problems } = await verifyAudit(backend.context);

  expect(problems).toEqual([]);
  expect(entryCount).toBe((await readAll(team.admin, '/audit?limit=4')).length);
  expect(
    (await verifyAudit({ ...backend.context, auditKey: 'another key' })).problems,
  ).toHaveLength(entryCount);
});

test('the log filters by person, action and days in the time zone of the organization', async () => {
  backend.setClock('2027-03-01T18:29:00Z');
  const { admin, bu } = await createTeam(backend, { roles: ['bu'] });
  backend.setClock('2027-03-01T18:31:00Z');
  await backend.stranger.post('/auth/sign-in', { email: bu.email, password });
  const actions = async (query) =>
    (await admin.get(`/audit?${query}`)).items.map(({ action }) => action);

  expect(await actions(`actorId=${bu.id}`)).toEqual(['signed_in', 'invitation_accepted']);
  expect(await actions('from=2027-03-02')).toEqual(['signed_in']);
  expect(await actions(`to=2027-03-01&actorId=${bu.id}`)).toEqual(['invitation_accepted']);
  expect(await actions('action=user_added&to=2027-03-01T18:30:00Z')).toEqual([
    'user_added',
    'user_added',
  ]);
});

const forgedEntry = `insert into audit_entries
  select org_id, subject_table, subject_id, 5, gen_random_uuid(), subject_name, actor_id, actor_name, 'loaded', before, after, at, hash
  from audit_entries where subject_id = ID and seq = 4`;

test.each([
  [
    'an edited entry',
    `update audit_entries set after = '{"rateAmount":1}' where subject_id = ID and seq = 3`,
    /entry 3 \(.{36}\) was edited/,
  ],
  [
    'a moved time',
    `update audit_entries set at = at - interval '1 ms' where subject_id = ID and seq = 4`,
    /entry 4 \(.{36}\) was edited/,
  ],
  ['an inserted entry', forgedEntry, /entry 5 \(.{36}\) was edited or inserted/],
  [
    'a removed entry',
    'delete from audit_entries where subject_id = ID and seq = 2',
    /entry 2 was removed/,
  ],
  [
    'the newest entry removed',
    'delete from audit_entries where subject_id = ID and seq = 4',
    /entry 4 was removed/,
  ],
  [
    'a whole chain removed',
    'delete from audit_entries where subject_id = ID',
    /entries 1 to 4 were removed/,
  ],
  [
    'the newest entry removed with the head wound back',
    `delete from audit_entries where subject_id = ID and seq = 4;
     update shipments set audit_seq = 3, audit_head = (select hash from audit_entries where subject_id = ID and seq = 3) where id = ID`,
    /entry 4 was removed, or the signed head was altered/,
  ],
])('with the triggers off, %s is named', async (_what, tampering, named) => {
  const { id } = await shipmentIn(team, 'received');
  await backend.sql(`alter table audit_entries disable trigger append_only;
    ${tampering.replaceAll('ID', `'${id}'`)}; alter table audit_entries enable trigger append_only`);

  const { problems } = await verifyAudit(backend.context);
  expect(problems.find((problem) => problem.includes(id))).toMatch(named);
});
