import {
  holdingStatuses,
  type Driver,
  type Engagement,
  type Vehicle,
  type VehicleOption,
  type Vendor,
} from '@haulgate/domain';
import { jsonObject, literals } from '../database/fragments';

// SQL for master records as the API answers them. Each function takes the alias of the record's
// row, and `own`: SQL for the id of a shipment that does not count as keeping the record busy.

export type CrewPart = 'vehicle' | 'driver';

/** A FROM clause for the unclosed shipments, called `engaged`, that name a truck or driver. */
export const engagements = (part: CrewPart, alias: string, own: string) => `shipments engaged
  where engaged.org_id = ${alias}.org_id and engaged.${part}_id = ${alias}.id
    and engaged.status in (${literals([...holdingStatuses, 'dispatched'])})
    and engaged.id is distinct from ${own}`;

const engagementJson = jsonObject<Engagement>('engaged', ['reference', 'status', 'dispatchedAt'], {
  shipmentId: 'engaged.id',
});

const recordFields = ['id', 'orgId', 'active'] as const;
const vehicleFields = [
  ...recordFields,
  'vendorId',
  'registrationNo',
  'type',
  'capacityKg',
] as const;

const vendor = (alias: string) =>
  jsonObject<Vendor>(alias, [...recordFields, 'name', 'contactPhone']);

const standing = (part: CrewPart, alias: string, own: string) => ({
  vendor: `(
    select ${vendor('owner')} from vendors owner
    where owner.org_id = ${alias}.org_id and owner.id = ${alias}.vendor_id
  )`,
  engagement: `(
    select ${engagementJson} from (
      select * from ${engagements(part, alias, own)}
      order by engaged.dispatched_at desc nulls first limit 1
    ) engaged
  )`,
});

const vehicle = (alias: string, own = 'null') =>
  jsonObject<Vehicle>(alias, vehicleFields, standing('vehicle', alias, own));

const driver = (alias: string, own = 'null') =>
  jsonObject<Driver>(
    alias,
    [...recordFields, 'vendorId', 'name', 'phone', 'licenceNo'],
    standing('driver', alias, own),
  );

export const masterJson = { vendor, vehicle, driver };

export const vehicleOptionJson = (alias: string, own: string) =>
  jsonObject<VehicleOption>(alias, vehicleFields, {
    ...standing('vehicle', alias, own),
    lastDriver: `(
      select ${driver('last_driver', own)} from drivers last_driver
      where last_driver.org_id = ${alias}.org_id and last_driver.id = ${alias}.last_driver_id
    )`,
  });
