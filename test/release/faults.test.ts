import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { warningCodes } from '@haulgate/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { databaseProxy } from '../support/databaseProxy';
import { aConcern, addCrew, aPlacement, aRequest, nextPaths } from '../support/freight';
import { admin, releaseSite } from '../support/release';
import { createTeam } from '../support/team';

const actions = Number(process.env.FAULT_ACTIONS ?? 1200);
const faults = Number(process.env.FAULT_COUNT ?? 6);

const site = await releaseSite();
const proxy = await databaseProxy(site.settings.DATABASE_URL);
afterAll(() => site.close().finally(() => proxy.close()));

/** A write that suits the shipment as this user last saw it. */
function chooseWrite({ id, status, concerns }, roll, crews) {
  const placement = aPlacement(crews[roll % crews.length], {
    rateAmount: 2000 + roll,
    reason: 'correction',
    acceptWarnings: warningCodes,
  });
  const concern = concerns.find(({ state }) => state !== 'resolved');
  if (concern && roll < 50) {
    const step = roll % 2 ? 'comments' : 'resolve';
    return [
      'POST',
      `/concerns/${concern.id}/${step}`,
      { body: 'Any news?', resolutionNote: 'Done' },
    ];
  }
  if (roll >= 92) return ['POST', `/shipments/${id}/concerns`, aConcern];
  if (roll >= 85 && status === 'requested') return ['POST', `/shipments/${id}/cancel`, {}];
  if (roll >= 75 && status === 'placed') return ['PUT', `/shipments/${id}/placement`, placement];
  return ['POST', `/shipments/${id}/${nextPaths[status]}`, placement];
}

const statusEvents = `('requested', 'acknowledged', 'placed', 'received', 'loaded', 'dispatched', 'closed', 'cancelled')`;

// With one BU user and one dispatcher, every event notifies both.
const disagreements = `
  select s.reference from shipments s, lateral (
    select count(*) as events,
      count(*) filter (where kind <> 'concern_commented') as versions,
      count(*) filter (where kind in ('placed', 'placement_edited', 'received', 'loaded', 'dispatched', 'closed')) as snapshots,
      count(*) filter (where kind = 'concern_raised') as concerns,
      count(*) filter (where kind = 'concern_commented') as comments,
      (array_agg(kind order by seq desc) filter (where kind in ${statusEvents}))[1] as status,
      array_agg(kind order by seq) as kinds
    from timeline_events where org_id = s.org_id and shipment_id = s.id
  ) t
  where (s.version, s.status) is distinct from (t.versions, t.status)
    or t.kinds is distinct from array(select action from audit_entries where org_id = s.org_id and subject_table = 'shipments' and subject_id = s.id order by seq)
    or t.snapshots <> (select count(*) from snapshots where org_id = s.org_id and shipment_id = s.id)
    or t.concerns <> (select count(*) from concerns where org_id = s.org_id and shipment_id = s.id)
    or t.comments <> (select count(*) from concerns c join concern_comments m on (m.org_id, m.concern_id) = (c.org_id, c.id) where c.org_id = s.org_id and c.shipment_id = s.id)
    or (s.id, 2 * t.events) not in (select shipment_id, count(*) from notifications group by 1)
    or s.open_concern_count <> (select count(*) from concerns where org_id = s.org_id and shipment_id = s.id and state <> 'resolved')
    or s.vehicle_id is distinct from (select vehicle_id from placements where org_id = s.org_id and shipment_id = s.id)`;

test(
  `nothing is lost or half written in ${actions} actions with ${faults} faults`,
  { timeout: 120_000 + actions * 30 },
  async () => {
    let server = await site.start({ DATABASE_URL: proxy.url });
    const { bu, dispatcher } = await createTeam(server, { roles: ['bu', 'dispatcher'] });
    const crews = await Promise.all([1, 2, 3, 4, 5].map(() => addCrew(dispatcher)));
    const dice = fc.sample(fc.noBias(fc.record({ slot: fc.nat(15), roll: fc.nat(99) })), actions);
    const inHand = [];
    const confirmed = new Set();
    const statuses = {};

    async function takeTurn({ slot, roll }) {
      const seen = inHand[slot] && (await dispatcher.get(`/shipments/${inHand[slot]}`));
      const isNew = !seen || !nextPaths[seen.status];
      const [method, path, fields] = isNew
        ? ['POST', '/shipments', aRequest({ id: randomUUID() })]
        : chooseWrite(seen, roll, crews);
      const { status, body } = await (isNew ? bu : dispatcher).call(method, path, {
        ...fields,
        version: seen?.version,
      });
      statuses[status] = (statuses[status] ?? 0) + 1;
      if (status !== 200) return;
      if (isNew) inHand[slot] = body.id;
      // A reply's newest timeline event, comment or concern state is what it promised.
      confirmed.add(body.timeline?.at(-1).id ?? body.comments.at(-1)?.id ?? body.id);
      if (body.state === 'resolved') confirmed.add(`resolved ${body.id}`);
    }

    async function work() {
      for (let turn = dice.pop(); turn; turn = dice.pop()) {
        while (
          !(await takeTurn(turn).then(
            () => true,
            () => false,
          ))
        )
          await sleep(50);
      }
    }

    async function breakThings() {
      for (let fault = faults; fault > 0; fault -= 1) {
        while (dice.length > (actions * fault) / (faults + 1)) await sleep(3);
        if (fault % 2) proxy.cut();
        else
          server = await server
            .stop('SIGKILL')
            .then(() => site.start({ DATABASE_URL: proxy.url, PORT: server.port }));
      }
    }

    await Promise.all([breakThings(), ...Array.from({ length: 8 }, work)]);
    console.log('Answers by status:', statuses);

    const stored =
      await site.sql(`select id::text from timeline_events union all select id::text from concern_comments
    union all select id::text from concerns union all select 'resolved ' || id from concerns where state = 'resolved'`);
    stored.forEach(({ id }) => confirmed.delete(id));
    expect([...confirmed]).toEqual([]);
    expect(statuses[200]).toBeGreaterThan(actions / 2);
    expect(statuses[500]).toBeUndefined();
    expect(await site.sql(disagreements)).toEqual([]);
    expect((await admin(site.settings, 'verify-audit')).output).toContain('intact');
  },
);
