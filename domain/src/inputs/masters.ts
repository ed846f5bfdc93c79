import { z } from 'zod';
import { code, id, kilograms, line, phone } from './fields';

const active = z.boolean();
const vendorId = id('Choose a vendor.');

export const masterFields = {
  vendor: z.object({ name: line('vendor name'), contactPhone: phone, active }),
  vehicle: z.object({
    vendorId,
    registrationNo: code('registration number'),
    type: line('vehicle type'),
    capacityKg: kilograms('capacity'),
    active,
  }),
  driver: z.object({
    vendorId,
    name: line('driver name'),
    phone,
    licenceNo: code('licence number'),
    active,
  }),
};

export type MasterFields = {
  [Kind in keyof typeof masterFields]: z.output<(typeof masterFields)[Kind]>;
};

const whenNew = { id: id().optional(), active: active.default(true) };

export const newMasterInput = {
  vendor: masterFields.vendor.extend(whenNew),
  vehicle: masterFields.vehicle.extend(whenNew),
  driver: masterFields.driver.extend(whenNew),
};
