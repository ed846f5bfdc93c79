import { routes } from '@haulgate/backend/routes/index';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backendForFile } from '../support/backendForFile';
import { outcome } from '../support/client';
import { aRequest } from '../support/freight';
import { access, sampleFor, sendSample, storedBy } from '../support/routeSamples';
import { createTeam } from '../support/team';

const backend = await backendForFile();
const team = await createTeam(backend);
const callerOf = (call) => team[access[call][0]] ?? backend.stranger;
const callsWith = (isWanted) => routes.filter(isWanted).map(({ call }) => call);

const around = (poison) =>
  fc.tuple(fc.string(), fc.string()).map(([start, end]) => `a${start}${poison}${end}z`);
const wrongInAQuery = fc.oneof(around('\0'), fc.constant('9'.repeat(600)));
const wrongInABody = fc.oneof(
  wrongInAQuery,
  around('\ud800'),
  fc.constantFrom(1e308, -1e308, 2 ** 53, -1, 1.005),
  fc.dictionary(fc.constantFrom('a', 'length', 'toString'), fc.integer()),
  fc.array(fc.array(fc.integer()), { minLength: 1 }),
);

test.each(callsWith(({ input }) => input))(
  '%s names any wrong field and stores nothing',
  async (call) => {
    const sample = await sampleFor(team, call);
    const before = await storedBy(backend, team);
    for (const field of sample.fields) {
      await fc.assert(
        fc.asyncProperty(call.startsWith('GET') ? wrongInAQuery : wrongInABody, async (value) => {
          const answer = await sendSample(callerOf(call), call, {
            ...sample,
            input: { ...sample.input, [field]: value },
          });
          expect([outcome(answer), Object.keys(answer.body?.fields ?? {})]).toEqual([
            '422 invalid',
            [field],
          ]);
        }),
        { numRuns: 12 },
      );
    }
    expect(await storedBy(backend, team)).toEqual(before);
  },
);

test.each(callsWith(({ call }) => call.includes(':id')))(
  '%s answers 404 to a bad id',
  async (call) => {
    for (const id of ['1', '%00', "'or'1", '00000000-0000-4000-8000-000000000000']) {
      expect(outcome(await sendSample(callerOf(call), call, { id, input: {} }))).toBe(
        '404 not_found',
      );
    }
  },
);

const keyParts = fc.oneof(
  fc.constantFrom(
    '0000-01-01',
    '2027-02-30',
    '2027-01-07',
    '0000-01-01T00:00:00+00:00',
    '2027-01-07T00:00:00+23:59',
    '2027-01-07T00:00:00+00:00',
  ),
  fc.constantFrom('\0', '\ud800', null, 2 ** 31, 1.5, 1),
  fc.uuid(),
);

test.each(callsWith(({ input }) => input?.shape.cursor))(
  '%s survives forged cursors',
  async (call) => {
    const { id } = await sampleFor(team, call);
    await fc.assert(
      fc.asyncProperty(
        fc.array(keyParts, { minLength: 1, maxLength: 3 }),
        fc.constantFrom({}, { status: 'placed' }, { status: 'closed' }),
        async (key, filter) => {
          const cursor = Buffer.from(JSON.stringify(key)).toString('base64url');
          const { status, body } = await sendSample(callerOf(call), call, {
            id,
            input: { cursor, ...filter },
          });
          expect(status === 200 || 'cursor' in body.fields).toBe(true);
        },
      ),
    );
  },
);

test.each([
  'from=2027-02-30',
  'to=0000-01-01',
  'from=2027-01-07T25:00:00Z',
  'limit=101',
  'limit=0',
])('GET /audit?%s is refused', async (query) => {
  expect(Object.keys((await team.admin.call('GET', `/audit?${query}`)).body.fields)).toEqual([
    query.split('=')[0],
  ]);
});

test.each([
  ['broken JSON', '{"origin":', 'application/json', '400 malformed_request'],
  ['an array', '[]', 'application/json', '400 malformed_request'],
  ['another media type', 'origin=Pune', 'text/plain', '400 malformed_request'],
  [
    'more than 64 kB',
    JSON.stringify(aRequest({ notes: 'x'.repeat(65_536) })),
    'application/json',
    '413 too_large',
  ],
])('a body of %s is refused', async (_what, body, type, expected) => {
  const headers = { 'content-type': type, authorization: `Bearer ${team.bu.tokens.accessToken}` };
  const response = await fetch(`${backend.origin}/api/v1/shipments`, {
    method: 'POST',
    body,
    headers,
  });
  expect(outcome({ status: response.status, body: await response.json() })).toBe(expected);
});

test('an unknown or undecodable address gets a coded error', async () => {
  expect(outcome(await team.bu.call('GET', '/nothing'))).toBe('404 not_found');
  expect(outcome(await team.bu.call('GET', '/shipments/%E0%A4%A'))).toBe('400 malformed_request');
});

test('a blank filter, or a JSON content type with no body, counts as none', async () => {
  expect(outcome(await team.bu.call('GET', '/shipments?status=&mine=&q='))).toBe('ok');
  const headers = { 'content-type': 'application/json' };
  expect(outcome(await team.bu.call('POST', '/notifications/read', undefined, headers))).toBe('ok');
});
