import { messages } from '../messages';
import { forbidden, Refusal, transitionNotAllowed } from '../refusal';
import type { Concern, Shipment } from '../replies';
import { concernStates, openStatuses, type ConcernState, type Status } from '../vocabulary';
import type { Actor } from './permissions';

type ShipmentState = Pick<Shipment, 'status' | 'createdBy' | 'version'>;
type ConcernStanding = Pick<Concern, 'state' | 'assigneeId'>;
type Party = 'creator' | 'assignee' | Actor['role'];

/** For each party, the states from which it may take the step; and the state that it leads to. */
interface Step<State> {
  from: Partial<Record<Party, readonly State[]>>;
  to?: State;
}

const participants = <State>(states: readonly State[]) => ({
  creator: states,
  dispatcher: states,
  cmu: states,
});

export type ShipmentStep =
  | 'edit'
  | 'cancel'
  | 'acknowledge'
  | 'place'
  | 'editPlacement'
  | 'received'
  | 'loaded'
  | 'dispatched'
  | 'close'
  | 'raiseConcern';

const shipmentSteps: Record<ShipmentStep, Step<Status>> = {
  edit: { from: { creator: ['requested'] } },
  cancel: {
    from: { creator: ['requested'], dispatcher: ['requested', 'acknowledged'] },
    to: 'cancelled',
  },
  acknowledge: { from: { dispatcher: ['requested'] }, to: 'acknowledged' },
  place: { from: { dispatcher: ['acknowledged'] }, to: 'placed' },
  editPlacement: { from: { dispatcher: ['placed', 'received'] } },
  received: { from: { dispatcher: ['placed'] }, to: 'received' },
  loaded: { from: { dispatcher: ['received'] }, to: 'loaded' },
  dispatched: { from: { dispatcher: ['loaded'] }, to: 'dispatched' },
  close: { from: { dispatcher: ['dispatched'], cmu: ['dispatched'] }, to: 'closed' },
  raiseConcern: { from: participants(openStatuses) },
};

export type ConcernStep = 'comment' | 'escalate' | 'resolve' | 'reopen';

const unresolved = ['open', 'escalated'] as const;

const concernSteps: Record<ConcernStep, Step<ConcernState>> = {
  comment: { from: participants(concernStates) },
  escalate: { from: participants(['open']) },
  resolve: { from: { assignee: unresolved, dispatcher: unresolved, cmu: unresolved } },
  reopen: { from: participants(['resolved']) },
};

function statesOpenTo<State>(
  { from }: Step<State>,
  actor: Actor,
  shipment: ShipmentState,
  concern?: ConcernStanding,
): State[] {
  const parties: Party[] = [actor.role];
  if (shipment.createdBy === actor.id) parties.push('creator');
  if (concern?.assigneeId === actor.id) parties.push('assignee');
  return parties.flatMap((party) => from[party] ?? []);
}

// The version comes before the transition, so that the loser of a race hears that it lost.
function requireOpen<State>(open: State[], state: State, isStale: boolean): void {
  if (open.length === 0) throw forbidden();
  if (isStale) throw new Refusal('version_conflict', messages.versionConflict);
  if (!open.includes(state)) throw transitionNotAllowed();
}

export const mayTakeStep = (step: ShipmentStep, actor: Actor, shipment: ShipmentState) =>
  statesOpenTo(shipmentSteps[step], actor, shipment).includes(shipment.status);

/** Refuses the step unless it may be taken on the version seen. Answers the status after it. */
export function requireStep(
  step: ShipmentStep,
  actor: Actor,
  shipment: ShipmentState,
  seenVersion = shipment.version,
): Status {
  const open = statesOpenTo(shipmentSteps[step], actor, shipment);
  requireOpen(open, shipment.status, seenVersion !== shipment.version);
  return shipmentSteps[step].to ?? shipment.status;
}

export const mayTakeConcernStep = (
  step: ConcernStep,
  actor: Actor,
  shipment: ShipmentState,
  concern: ConcernStanding,
) => statesOpenTo(concernSteps[step], actor, shipment, concern).includes(concern.state);

export function requireConcernStep(
  step: ConcernStep,
  actor: Actor,
  shipment: ShipmentState,
  concern: ConcernStanding,
  seenVersion = shipment.version,
): void {
  const open = statesOpenTo(concernSteps[step], actor, shipment, concern);
  requireOpen(open, concern.state, seenVersion !== shipment.version);
}
