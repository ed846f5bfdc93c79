import {
  crewBlockers,
  masterKinds,
  placementWarnings,
  type Crew,
  type Driver,
  type LanePlacement,
  type MasterKind,
  type ShipmentDetail,
  type Vehicle,
  type VehicleOption,
  type Vendor,
} from '@haulgate/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useMe } from '../../store/account';
import {
  chooseDriver,
  chooseVehicle,
  chooseVendor,
  repeatCrew,
  type CrewChange,
} from './crewChoices';
import { editDraft, useDrafts, type Draft } from './drafts';
import { checkQuery } from './placementApi';
import { asTypedRate, readRate, type TypedRate } from './typedRate';

export const liveRules = ['vendor', 'vehicle', 'driver', 'rate'] as const;

/** The placement form's values: the draft over the live placement, if any, with the rules applied. */
export function usePlacementForm({ id, weightKg, timeline, placement: live }: ShipmentDetail) {
  const { currency } = useMe().organization;
  const draft = useDrafts((drafts) => drafts[id]);
  const [note, setNote] = useState<string>();

  const startingRate: TypedRate = live
    ? asTypedRate(live)
    : { amount: '', rateBasis: 'trip', currency, distance: '' };
  const typedRate = draft?.rate ?? startingRate;
  const reading = readRate(typedRate);

  const idOf = (part: MasterKind) =>
    draft?.changedParts?.includes(part) ? draft.crew?.[part]?.id : live?.[`${part}Id`];
  const chosenIds = {
    vendorId: idOf('vendor'),
    vehicleId: idOf('vehicle'),
    driverId: idOf('driver'),
  };
  const check = useQuery({
    ...checkQuery(id, { ...chosenIds, currency: typedRate.currency }),
    placeholderData: keepPreviousData,
  });
  // The server's copy knows of a driver deactivated, or a truck taken, since it was picked.
  const copies = [check.data, draft?.crew];
  const recordOf = <Part extends MasterKind>(part: Part) =>
    copies.find((copy) => copy?.[part]?.id === idOf(part))?.[part] ?? null;
  const crew: Crew = {
    vendor: recordOf('vendor'),
    vehicle: recordOf('vehicle'),
    driver: recordOf('driver'),
  };
  const laneTotals = (!check.isPlaceholderData && check.data?.laneTotals) || [];

  const keep = (edits: Draft) => editDraft(id, { ...edits, eventsSeen: timeline.length });

  function apply(change: CrewChange, edits: Draft = {}): void {
    setNote(change.note);
    const changedParts = masterKinds.filter(
      (part) => change.crew[part]?.id !== live?.[`${part}Id`],
    );
    keep({ ...edits, crew: change.crew, changedParts });
  }

  return {
    crew,
    note,
    typedRate,
    reading,
    check,
    hasDraft: draft !== undefined,
    isCrewKnown: !live || check.data !== undefined || draft?.crew !== undefined,
    isLastDriver: draft?.driverSource === 'lastDriver',
    blockers: {
      ...crewBlockers({ ...crew, live }),
      rate: reading.amountProblem ?? reading.distanceProblem,
    },
    warnings: placementWarnings({ ...crew, rate: reading.rate, weightKg, laneTotals, live }),
    setRate: (edits: Partial<TypedRate>) => keep({ rate: { ...typedRate, ...edits } }),
    setVendor: (chosen: Vendor) => apply(chooseVendor(crew, chosen)),
    setDriver: (chosen: Driver) => apply(chooseDriver(crew, chosen), { driverSource: 'picked' }),
    setVehicle: (chosen: Vehicle & Partial<VehicleOption>) => {
      const change = chooseVehicle(crew, chosen, draft?.driverSource === 'picked');
      const isLastDriver = chosen.lastDriver && change.crew.driver === chosen.lastDriver;
      const source = draft?.driverSource === 'picked' ? 'picked' : undefined;
      apply(change, { driverSource: isLastDriver ? 'lastDriver' : source });
    },
    repeat: (earlier: LanePlacement) =>
      apply(repeatCrew(crew, earlier), { rate: asTypedRate(earlier), driverSource: undefined }),
    clear: () => {
      setNote(undefined);
      editDraft(id, null);
    },
  };
}

export type PlacementFormState = ReturnType<typeof usePlacementForm>;
