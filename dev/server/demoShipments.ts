import type { Caller, Context } from '@haulgate/backend/core/context';
import { commentOnConcern } from '@haulgate/backend/services/concerns/commentOnConcern';
import { escalateConcern } from '@haulgate/backend/services/concerns/escalateConcern';
import { raiseConcern } from '@haulgate/backend/services/concerns/raiseConcern';
import { markRead } from '@haulgate/backend/services/notifications/markRead';
import { goLive } from '@haulgate/backend/services/placement/goLive';
import { acknowledgeRequest } from '@haulgate/backend/services/shipments/acknowledgeRequest';
import { cancelRequest } from '@haulgate/backend/services/shipments/cancelRequest';
import { closeShipment } from '@haulgate/backend/services/shipments/closeShipment';
import { createRequest } from '@haulgate/backend/services/shipments/createRequest';
import { markMilestone } from '@haulgate/backend/services/shipments/markMilestone';
import { dayIn, found, milestones, shiftDay, type Role, type Status } from '@haulgate/domain';
import { demoLanes } from './demoFleet';

export type Team = Record<Role, Caller>;

export interface Truck {
  type: string;
  crew: { vendorId: string; vehicleId: string; driverId: string };
}

interface Story {
  lane: number;
  hoursAgo: number;
  dueInDays: number;
  status: Status;
  concern?: 'open' | 'escalated';
}

const past = Array.from({ length: 15 }, (_, index): Story => ({
  lane: index % demoLanes.length,
  hoursAgo: (18 - index) * 24,
  dueInDays: 1,
  status: 'closed',
}));

const present: Story[] = [
  { lane: 4, hoursAgo: 60, dueInDays: 2, status: 'cancelled' },
  { lane: 2, hoursAgo: 48, dueInDays: 1, status: 'requested' },
  { lane: 2, hoursAgo: 30, dueInDays: 1, status: 'dispatched', concern: 'escalated' },
  { lane: 1, hoursAgo: 26, dueInDays: 1, status: 'dispatched' },
  { lane: 3, hoursAgo: 24, dueInDays: 1, status: 'loaded', concern: 'open' },
  { lane: 4, hoursAgo: 9, dueInDays: 1, status: 'received' },
  { lane: 2, hoursAgo: 6, dueInDays: 1, status: 'placed' },
  { lane: 0, hoursAgo: 4, dueInDays: 1, status: 'acknowledged' },
  { lane: 1, hoursAgo: 3, dueInDays: 2, status: 'acknowledged' },
  { lane: 1, hoursAgo: 1, dueInDays: 1, status: 'requested' },
  { lane: 0, hoursAgo: 0.1, dueInDays: 0, status: 'requested' },
];

async function tell(context: Context, { bu, dispatcher }: Team, fleet: Truck[], story: Story) {
  let time = Date.now() - story.hoursAgo * 3_600_000;
  const then = { ...context, now: () => new Date(time) };
  const { request, ratePerTon } = found(demoLanes[story.lane], 'lane');
  const requiredDate = shiftDay(dayIn(bu.timeZone, then.now()), story.dueInDays);
  let shipment = (await createRequest(then, bu, { ...request, requiredDate, notes: null })).parse();

  const steps =
    story.status === 'cancelled'
      ? [cancelRequest]
      : [acknowledgeRequest, goLive, ...milestones.map(markMilestone), closeShipment];
  for (const step of steps) {
    if (shipment.status === story.status) break;
    time += 47 * 60_000;
    const rate = { rateAmount: ratePerTon, rateBasis: 'ton', currency: 'INR' };
    const placement = step === goLive && { ...takeTurn(fleet, request.vehicleType).crew, ...rate };
    const body = { version: shipment.version, ...placement };
    shipment = (await step.run(then, dispatcher, shipment.id, body)).parse();
  }
  if (!story.concern) return;

  time += 12 * 60_000;
  const concern = await raiseConcern.run(then, bu, shipment.id, {
    version: shipment.version,
    category: 'documentation',
    severity: story.concern === 'open' ? 'medium' : 'high',
    description: 'The weight on the invoice does not match the weighbridge slip.',
  });
  await commentOnConcern.run(then, dispatcher, concern.id, {
    body: 'Asked the gate to weigh it again.',
  });
  if (story.concern === 'escalated')
    await escalateConcern.run(then, bu, concern.id, concern.shipment);
}

/** The truck of this type that has waited longest. It goes to the back of the line. */
function takeTurn(fleet: Truck[], type: string): Truck {
  const truck = found(
    fleet.find((candidate) => candidate.type === type),
    'truck',
  );
  fleet.push(...fleet.splice(fleet.indexOf(truck), 1));
  return truck;
}

export async function addDemoShipments(context: Context, team: Team, fleet: Truck[]) {
  for (const story of past) await tell(context, team, fleet, story);
  for (const member of Object.values(team)) await markRead(context, member, {});
  for (const story of present) await tell(context, team, fleet, story);
}
