import {
  crewBlockers,
  draftTerms,
  invalid,
  masterKinds,
  placementWarnings,
  requireAccepted,
  type Placement,
  type PlacementInput,
  type PlacementTerms,
  type PlacementWarning,
} from '@haulgate/domain';
import { lockMaster } from '../../repositories/masters';
import { findPlacementCheck, savePlacement } from '../../repositories/placements';
import { plateTerm, rememberTerms } from '../../repositories/terms';
import type { Scene } from '../shipments/writePath';

/** Checks the live rules and the warnings, and answers the terms that pass them. */
export async function settleTerms(
  { tx, shipment }: Scene,
  input: PlacementInput,
  live: PlacementTerms | null,
) {
  // A shipment's version cannot see another shipment taking the same truck, so lock the crew too.
  for (const kind of masterKinds) await lockMaster(tx.db, shipment.orgId, kind, input[`${kind}Id`]);
  const { vendor, vehicle, driver, laneTotals } = await findPlacementCheck(tx.db, shipment, input);

  const blockers = Object.entries(crewBlockers({ vendor, vehicle, driver, live }));
  if (!vendor || !vehicle || !driver || blockers.length > 0) {
    throw invalid(Object.fromEntries(blockers.map(([part, message]) => [`${part}Id`, message])));
  }

  const crew = { vendor, vehicle, driver };
  const { weightKg } = shipment;
  const acceptedWarnings = placementWarnings({ ...crew, rate: input, weightKg, laneTotals, live });
  requireAccepted(acceptedWarnings, input.acceptWarnings);
  return { terms: draftTerms(crew, input, weightKg, live, input.reason), acceptedWarnings };
}

/** Stores the placement, and answers the columns that the shipment copies from it. */
export async function storePlacement({ tx, shipment }: Scene, placement: Placement) {
  const { vehicleId, driverId, registrationNo } = placement;
  await savePlacement(tx.db, shipment, placement);
  await rememberTerms(tx.db, shipment.orgId, [['plate', registrationNo]]);
  return { vehicleId, driverId, registrationNo, plateTerm: plateTerm(registrationNo) };
}

export const warningFacts = (warnings: PlacementWarning[]) => ({
  acceptedWarnings: warnings.map(({ code }) => code).join() || null,
});
