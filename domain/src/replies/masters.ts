import { z } from 'zod';
import { statuses } from '../vocabulary';
import { id, moment, text } from './common';

/** The unclosed shipment that a truck or driver is on. One that holds it wins over one that left. */
const engagementReply = z.strictObject({
  shipmentId: id,
  reference: text,
  status: z.enum(statuses),
  dispatchedAt: moment.nullable(),
});
export type Engagement = z.output<typeof engagementReply>;

const record = z.strictObject({ id, orgId: id, active: z.boolean() });
const vendor = record.extend({ name: text, contactPhone: text });
const owned = record.extend({ vendorId: id, vendor, engagement: engagementReply.nullable() });
const vehicle = owned.extend({ registrationNo: text, type: text, capacityKg: z.number() });
const driver = owned.extend({ name: text, phone: text, licenceNo: text });

export const masterReplies = { vendor, vehicle, driver };
export type Vendor = z.output<typeof vendor>;
export type Vehicle = z.output<typeof vehicle>;
export type Driver = z.output<typeof driver>;

export interface Masters {
  vendor: Vendor;
  vehicle: Vehicle;
  driver: Driver;
}

export const vehicleOptionReply = vehicle.extend({ lastDriver: driver.nullable() });
export type VehicleOption = z.output<typeof vehicleOptionReply>;

const usage = { inUse: z.boolean() };

/** A single record also says whether it is in use, and so past deleting. */
export const masterRecordReplies = {
  vendor: vendor.extend(usage),
  vehicle: vehicle.extend(usage),
  driver: driver.extend(usage),
};
export type MasterRecord<Kind extends keyof Masters = keyof Masters> = Masters[Kind] & {
  inUse: boolean;
};
