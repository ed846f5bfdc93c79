import {
  masterName,
  type Crew,
  type Driver,
  type LanePlacement,
  type Vehicle,
  type VehicleOption,
  type Vendor,
} from '@haulgate/domain';
import { listed } from '../../format/words';

/** The crew after a choice, and a word on anything that the choice took away. */
export interface CrewChange {
  crew: Crew;
  note?: string;
}

const drivesFor = <Member extends Vehicle | Driver>(
  vendor: Vendor | null,
  member: Member | null | undefined,
) => (member && member.vendorId === vendor?.id ? member : null);

const ifActive = <Record extends { active: boolean }>(record: Record | null) =>
  record?.active ? record : null;

const namesLost = (before: Crew, after: Crew) =>
  listed(
    (['vendor', 'vehicle', 'driver'] as const).flatMap((part) =>
      before[part] && !after[part] ? [masterName(before[part])] : [],
    ),
  );

function underVendor(before: Crew, vendor: Vendor, chosen: Partial<Crew> = {}): CrewChange {
  const crew = {
    vendor,
    vehicle: drivesFor(vendor, before.vehicle),
    driver: drivesFor(vendor, before.driver),
    ...chosen,
  };
  const lost = namesLost(before, crew);
  return { crew, note: lost ? `Cleared ${lost}: not with ${vendor.name}.` : undefined };
}

export const chooseVendor = (before: Crew, vendor: Vendor) => underVendor(before, vendor);

export const chooseDriver = (before: Crew, driver: Driver) =>
  underVendor(before, driver.vendor, { driver });

/** A truck brings its vendor and its last driver, unless a driver of that vendor was picked by hand. */
export function chooseVehicle(
  before: Crew,
  vehicle: Vehicle & Partial<VehicleOption>,
  isDriverPicked: boolean,
) {
  const { vendor } = vehicle;
  const lastDriver = ifActive(drivesFor(vendor, vehicle.lastDriver));
  const keepsDriver = !lastDriver || (isDriverPicked && drivesFor(vendor, before.driver));
  return underVendor(before, vendor, keepsDriver ? { vehicle } : { vehicle, driver: lastDriver });
}

export function repeatCrew(before: Crew, earlier: LanePlacement): CrewChange {
  const vendor = ifActive(earlier.vendor);
  const crew = {
    vendor,
    vehicle: ifActive(drivesFor(vendor, earlier.vehicle)),
    driver: ifActive(drivesFor(vendor, earlier.driver)),
  };
  const lost = namesLost(earlier, crew);
  if (!vendor)
    return {
      crew: before,
      note: `${earlier.vendor.name} is no longer active, so only the rate was filled in.`,
    };
  return {
    crew,
    note: lost ? `Left out ${lost}: now inactive or with another vendor.` : undefined,
  };
}
