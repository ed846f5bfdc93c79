import { changedFields, pick } from '../facts';
import { rateTotal, toHundredths, type Rate } from '../money';
import { Refusal } from '../refusal';
import type {
  Driver,
  Engagement,
  PlacementTerms,
  PlacementWarning,
  Vehicle,
  Vendor,
} from '../replies';
import { brief } from '../typed/text';
import {
  holdingStatuses,
  isOneOf,
  type EditReason,
  type MasterKind,
  type Status,
  type WarningCode,
} from '../vocabulary';

/** Who carries a shipment. */
export interface Crew {
  vendor: Vendor | null;
  vehicle: Vehicle | null;
  driver: Driver | null;
}

export interface Proposal extends Crew {
  rate: Rate | null;
  weightKg: number;
  /** The totals of the lane's last placements for this vehicle type and currency. */
  laneTotals: number[];
  /** The live terms, when this is an edit. What an edit leaves alone is not checked again. */
  live: PlacementTerms | null;
}

export const rateOf = (terms: Rate): Rate =>
  pick(terms, ['rateAmount', 'rateBasis', 'currency', 'distanceKm']);

export const needsEditReason = (status: Status) => status === 'received';

/** The live rules: what stops this crew from carrying, by part. */
export function crewBlockers({ live, ...crew }: Crew & Pick<Proposal, 'live'>) {
  const { vendor } = crew;
  const blockers: Partial<Record<MasterKind, string>> = {};
  const keepsVendor = vendor !== null && vendor.id === live?.vendorId;

  if (!vendor) blockers.vendor = 'Choose a vendor.';
  else if (!vendor.active && !keepsVendor) blockers.vendor = `${brief(vendor.name)} is not active.`;

  for (const part of ['vehicle', 'driver'] as const) {
    const member = crew[part];
    if (!member) {
      blockers[part] = `Choose a ${part}.`;
      continue;
    }
    if (keepsVendor && member.id === live[`${part}Id`]) continue;
    const name = brief(masterName(member));
    if (!member.active) blockers[part] = `${name} is not active.`;
    else if (vendor && member.vendorId !== vendor.id) {
      blockers[part] = `${name} does not belong to ${brief(vendor.name)}.`;
    }
  }
  return blockers;
}

export const masterName = (record: Vendor | Vehicle | Driver) =>
  'registrationNo' in record ? record.registrationNo : record.name;

export const isHeld = (engagement: Engagement) => isOneOf(holdingStatuses, engagement.status);

export const excessKg = (vehicle: Pick<Vehicle, 'capacityKg'>, weightKg: number) =>
  Math.max(0, Number(toHundredths(weightKg) - toHundredths(vehicle.capacityKg)) / 100);

const figures = new Intl.NumberFormat('en');

function compareWithLane(total: number, laneTotals: number[]): string | null {
  if (laneTotals.length < 3) return null;
  const sorted = [...laneTotals].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const twiceMedian =
    toHundredths(sorted[Math.floor(middle)] ?? 0) + toHundredths(sorted[Math.ceil(middle)] ?? 0);
  const usual = `this lane's usual ${figures.format(Math.round(Number(twiceMedian) / 200))}`;
  if (toHundredths(total) > twiceMedian) return `more than twice ${usual}`;
  return toHundredths(total) * 4n < twiceMedian ? `less than half ${usual}` : null;
}

/** What a dispatcher should know, and may accept, before going live. */
export function placementWarnings(proposal: Proposal): PlacementWarning[] {
  const { vehicle, rate, weightKg, laneTotals, live } = proposal;
  const warnings: PlacementWarning[] = [];

  for (const part of ['vehicle', 'driver'] as const) {
    const member = proposal[part];
    if (member?.engagement && isHeld(member.engagement) && member.id !== live?.[`${part}Id`]) {
      const message = `${brief(masterName(member))} is already on ${member.engagement.reference}.`;
      warnings.push({ code: `${part}_busy`, message });
    }
  }

  if (vehicle && vehicle.id !== live?.vehicleId && weightKg > vehicle.capacityKg) {
    const excess = figures.format(excessKg(vehicle, weightKg));
    const message = `The load is ${excess} kg over the capacity of ${vehicle.registrationNo}.`;
    warnings.push({ code: 'over_capacity', message });
  }

  if (rate && (!live || changedFields(live, rateOf(rate)).length > 0)) {
    const total = rateTotal(rate, weightKg);
    const comparison = total !== null && compareWithLane(total, laneTotals);
    if (comparison) {
      const message = `The total is ${comparison} ${rate.currency}. Check the amount and its basis.`;
      warnings.push({ code: 'rate_unusual', message });
    }
  }
  return warnings;
}

export function requireAccepted(warnings: PlacementWarning[], accepted: WarningCode[]): void {
  if (warnings.every(({ code }) => accepted.includes(code))) return;
  const message = warnings.map((warning) => warning.message).join(' ');
  throw new Refusal('needs_confirmation', message, { warnings });
}

const vendorTerms = ['vendorId', 'vendorName', 'vendorPhone'] as const;
const vehicleTerms = ['vehicleId', 'registrationNo'] as const;
const driverTerms = ['driverId', 'driverName', 'driverPhone', 'driverLicenceNo'] as const;

export const termsOf = (placement: PlacementTerms): PlacementTerms => ({
  ...pick(placement, [...vendorTerms, ...vehicleTerms, ...driverTerms, 'total']),
  ...rateOf(placement),
});

/**
 * The placement's own copy of its crew and rate. An edit keeps the copies that it leaves alone,
 * unless it is a correction, which takes up a plate or a phone that was mended in the master lists.
 */
export function draftTerms(
  { vendor, vehicle, driver }: { vendor: Vendor; vehicle: Vehicle; driver: Driver },
  rate: Rate,
  weightKg: number,
  before: PlacementTerms | null,
  reason: EditReason | null,
): PlacementTerms {
  const live = reason === 'correction' ? null : before;
  return {
    vendorId: vendor.id,
    vendorName: vendor.name,
    vendorPhone: vendor.contactPhone,
    vehicleId: vehicle.id,
    registrationNo: vehicle.registrationNo,
    driverId: driver.id,
    driverName: driver.name,
    driverPhone: driver.phone,
    driverLicenceNo: driver.licenceNo,
    ...(live?.vendorId === vendor.id && pick(live, vendorTerms)),
    ...(live?.vehicleId === vehicle.id && pick(live, vehicleTerms)),
    ...(live?.driverId === driver.id && pick(live, driverTerms)),
    ...rateOf(rate),
    total: rateTotal(rate, weightKg),
  };
}
