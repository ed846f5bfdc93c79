import { expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { outcome } from '../support/client';
import { addCrew } from '../support/freight';
import { access, sampleFor, sendSample, storedBy } from '../support/routeSamples';
import { createTeam } from '../support/team';

const backend = await backendForFile();
const [ours, theirs] = [await createTeam(backend), await createTeam(backend)];
const leaver = await ours.add('admin');
await ours.admin.patch(`/users/${leaver.id}`, { active: false });
const guarded = Object.entries(access).filter(([, roles]) => roles !== 'public');

test('every registered route has its access stated, and is described in /openapi.json', async () => {
  const { paths } = await backend.stranger.get('/openapi.json');
  const registered = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  );
  expect(registered.sort()).toEqual(Object.keys(access).sort());
  expect(
    paths['/shipments'].post.requestBody.content['application/json'].schema.required,
  ).toContain('weightKg');
});

test.each(guarded)(
  '%s refuses the signed out, the deactivated and all roles but %j',
  async (call, roles) => {
    const sample = await sampleFor(ours, call);
    const before = await storedBy(backend, ours);

    expect(outcome(await sendSample(backend.stranger, call, sample))).toBe('401 unauthenticated');
    expect(outcome(await sendSample(leaver, call, sample))).toBe('403 account_inactive');
    for (const role of ['bu', 'dispatcher', 'cmu', 'admin'].filter(
      (name) => !roles.includes(name),
    )) {
      expect(outcome(await sendSample(ours[role], call, sample)), role).toBe('403 forbidden');
    }
    expect(await storedBy(backend, ours)).toEqual(before);

    const permitted = await sendSample(ours[roles[0]], call, sample);
    expect(outcome(permitted)).toBe(call === 'DELETE /vendors/:id' ? '422 in_use' : 'ok');
    expect(permitted.headers.get('cache-control')).toBe('no-store');
  },
);

test.each(guarded)(
  "%s reveals and changes nothing of another organization's",
  async (call, [role]) => {
    const [own, foreign] = [await sampleFor(ours, call), await sampleFor(theirs, call)];
    const before = await storedBy(backend, theirs);

    if (call.includes(':id'))
      expect(outcome(await sendSample(ours[role], call, foreign))).toBe('404 not_found');
    const idFields = own.fields.filter((field) => /^ids?$|Id$/.test(field));
    const attempts = idFields.map((field) => ({ [field]: foreign.input[field] ?? foreign.id }));
    for (const planted of [...attempts.toReversed(), {}]) {
      const answer = await sendSample(ours[role], call, {
        ...own,
        input: { ...own.input, ...planted },
      });
      expect(answer.status).toBeLessThan(500);
      expect(JSON.stringify(answer.body ?? '')).not.toContain(theirs.admin.orgId);
      const isForeignReference = !call.startsWith('GET') && Object.keys(planted)[0]?.endsWith('Id');
      if (isForeignReference) expect(outcome(answer)).toBe('422 invalid');
    }
    expect(await storedBy(backend, theirs)).toEqual(before);
  },
);

test('the database itself refuses a row that points into another organization', async () => {
  const [own, foreign] = [await addCrew(ours.admin), await addCrew(theirs.admin)];
  const crossing = backend.sql('update vehicles set vendor_id = $1 where id = $2', [
    foreign.vendor.id,
    own.vehicle.id,
  ]);
  await expect(crossing).rejects.toThrow('foreign key');
});
