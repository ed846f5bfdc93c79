import { forbidden } from '../refusal';
import type { Role } from '../vocabulary';

export interface Actor {
  id: string;
  role: Role;
}

const rolesByDuty = {
  createRequests: ['bu', 'dispatcher'],
  manageMasters: ['admin', 'dispatcher'],
  manageUsers: ['admin'],
  readAudit: ['admin', 'cmu'],
} satisfies Record<string, Role[]>;

/** Work that a role alone decides. Shipments and concerns have rules of their own. */
export type Duty = keyof typeof rolesByDuty;

export const hasDuty = (actor: Actor, duty: Duty) =>
  rolesByDuty[duty].some((role) => role === actor.role);

export function requireDuty(actor: Actor, duty: Duty): void {
  if (!hasDuty(actor, duty)) throw forbidden();
}
