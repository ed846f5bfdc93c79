import { isOneOf, rateBases, roles, type Facts } from '@haulgate/domain';
import type { Fact } from '../../components/FactGrid';
import { formatKg, formatMoney, formatQuantity, formatRate } from '../../format/numbers';
import { formatDay, formatMoment } from '../../format/times';
import { roleNames, wordFor } from '../../format/words';

type Show = (value: string, facts: Facts) => string;

const asWeight: Show = (value) => formatKg(Number(value));

const asRate: Show = (value, { rateBasis, currency }) =>
  isOneOf(rateBases, rateBasis)
    ? formatRate({ rateAmount: Number(value), rateBasis, currency: String(currency) })
    : value;

/** The stored fields that people read, in reading order. Ids are left out: a name stands beside each. */
const readable: Record<string, [label: string, show?: Show]> = {
  status: ['Status', wordFor],
  name: ['Name'],
  email: ['Email'],
  role: ['Role', (role) => (isOneOf(roles, role) ? roleNames[role] : role)],
  timeZone: ['Time zone'],
  origin: ['Origin'],
  destination: ['Destination'],
  material: ['Material'],
  weightKg: ['Weight', asWeight],
  vehicleType: ['Vehicle type'],
  requiredDate: ['Required', formatDay],
  notes: ['Notes'],
  dispatcherName: ['Dispatcher'],
  registrationNo: ['Vehicle'],
  type: ['Type'],
  capacityKg: ['Capacity', asWeight],
  vendorName: ['Vendor'],
  vendorPhone: ['Vendor phone'],
  driverName: ['Driver'],
  driverPhone: ['Driver phone'],
  driverLicenceNo: ['Driver licence'],
  contactPhone: ['Phone'],
  phone: ['Phone'],
  licenceNo: ['Licence'],
  rateAmount: ['Rate', asRate],
  distanceKm: ['Distance', (value) => `${formatQuantity(Number(value))} km`],
  total: ['Total', (value, { currency }) => formatMoney(Number(value), String(currency))],
  receivedAt: ['Received', formatMoment],
  loadedAt: ['Loaded', formatMoment],
  dispatchedAt: ['Dispatched', formatMoment],
  closedAt: ['Closed', formatMoment],
  reason: ['Reason', wordFor],
  acceptedWarnings: ['Accepted warnings', (codes) => codes.split(',').map(wordFor).join(', ')],
  category: ['Category', wordFor],
  severity: ['Severity', wordFor],
  state: ['State', wordFor],
  assigneeName: ['Assignee'],
  description: ['Description'],
  resolutionNote: ['Resolution'],
  comment: ['Comment'],
  note: ['Note'],
  active: ['Active', (value) => (value === 'true' ? 'Yes' : 'No')],
};

/** Stored values as labelled fields. One that differs from `before` carries its old value. */
export function describeFacts(after: Facts, before?: Facts | null): Fact[] {
  return Object.entries(readable).flatMap(([field, [label, show = String]]) => {
    const textIn = (facts: Facts) => {
      const stored = facts[field] ?? null;
      return stored === null ? undefined : show(String(stored), facts);
    };
    const value = textIn(after);
    const was = before && field in before ? textIn(before) : value;
    if (was !== value) return [{ label, value: value ?? 'None', was: was ?? 'None' }];
    return value === undefined ? [] : [{ label, value }];
  });
}

export const changedFacts = ({ before, after = {} }: { before?: Facts; after?: Facts }) =>
  describeFacts(after, before).filter((fact) => fact.was !== undefined);
