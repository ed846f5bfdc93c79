import { invalid, Refusal } from '../refusal';
import type { Shipment } from '../replies';
import { brief, phraseKey } from '../typed/text';
import { isOneOf, milestones, undispatchedStatuses, type EventKind } from '../vocabulary';

export const formatReference = (number: number) => `SR-${String(number).padStart(6, '0')}`;

export const laneName = ({ origin, destination }: Pick<Shipment, 'origin' | 'destination'>) =>
  `${brief(origin)} → ${brief(destination)}`;

/** Tab and bell counts stop here, so that counting costs the same however long a queue grows. */
export const countLimit = 100;

export const takesSnapshot = (kind: EventKind) =>
  isOneOf(['placed', 'placement_edited', ...milestones, 'closed'], kind);

export const isOverdue = (shipment: Pick<Shipment, 'status' | 'requiredDate'>, today: string) =>
  shipment.requiredDate < today && isOneOf(undispatchedStatuses, shipment.status);

type Plan = Pick<Shipment, 'origin' | 'destination' | 'requiredDate'>;

/** The rules that span a request's fields. An edit checks the date only if it changed. */
export function requestProblems(request: Plan, today: string, saved?: Plan) {
  const problems: Partial<Record<keyof Plan, string>> = {};
  if (phraseKey(request.origin) === phraseKey(request.destination)) {
    problems.destination = 'The destination must differ from the origin.';
  }
  if (request.requiredDate < today && request.requiredDate !== saved?.requiredDate) {
    problems.requiredDate = 'The required date must be today or later.';
  }
  return problems;
}

export function requireNoProblems(problems: Record<string, string>): void {
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

export function requireNoOpenConcerns({ openConcernCount }: Pick<Shipment, 'openConcernCount'>) {
  if (openConcernCount === 0) return;
  const concerns = openConcernCount === 1 ? 'open concern' : `${openConcernCount} open concerns`;
  throw new Refusal('open_concerns', `Resolve the ${concerns} before closing this shipment.`);
}

const reopenWindowMs = 168 * 3_600_000;

export const isReopenable = (resolvedAt: string | null, now: Date) =>
  resolvedAt !== null && now.getTime() - Date.parse(resolvedAt) <= reopenWindowMs;
