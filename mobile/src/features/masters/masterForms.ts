import { codeKey, isPhone, masterFields, readWeight, type MasterKind } from '@haulgate/domain';
import type { ZodType } from 'zod';
import { typedNumber } from '../../components/form/typedNumber';
import type { TextFieldProps } from '../../components/TextField';
import type { Master, MasterEdits } from './masterApi';

export type TypedMaster = Partial<Record<Exclude<keyof MasterEdits, 'active'>, string>>;

interface MasterForm {
  schema: ZodType<MasterEdits, TypedMaster>;
  fields: (TextFieldProps & { name: keyof TypedMaster })[];
}

const asName = { autoCapitalize: 'words', autoCorrect: false } as const;
const asCode = { autoCapitalize: 'characters', autoCorrect: false } as const;
const { vendor, vehicle, driver } = masterFields;

export const masterForms: Record<MasterKind, MasterForm> = {
  vendor: {
    schema: vendor.omit({ active: true }),
    fields: [
      { name: 'name', label: 'Vendor name', ...asName },
      { name: 'contactPhone', label: 'Phone', inputMode: 'tel' },
    ],
  },
  vehicle: {
    schema: vehicle
      .omit({ active: true })
      .extend({ capacityKg: typedNumber('capacity', readWeight, vehicle.shape.capacityKg) }),
    fields: [
      { name: 'registrationNo', label: 'Registration number', ...asCode },
      { name: 'capacityKg', label: 'Capacity (kg)', inputMode: 'decimal' },
      { name: 'type', label: 'Vehicle type' },
    ],
  },
  driver: {
    schema: driver.omit({ active: true }),
    fields: [
      { name: 'name', label: 'Driver name', ...asName },
      { name: 'phone', label: 'Phone', inputMode: 'tel' },
      { name: 'licenceNo', label: 'Licence number', ...asCode },
    ],
  },
};

export function typedValues(kind: MasterKind, values: Master | MasterEdits): TypedMaster {
  const known: MasterEdits = values;
  const typed = Object.fromEntries(
    masterForms[kind].fields.map(({ name }) => [name, String(known[name] ?? '')]),
  );
  return kind === 'vendor' ? typed : { ...typed, vendorId: known.vendorId ?? '' };
}

/** A new record starts from the text that was just searched for. */
export function startFromSearch(text: string): MasterEdits {
  const registrationNo = text.toUpperCase();
  if (isPhone(text)) return { registrationNo, phone: text, contactPhone: text };
  return /\d{6}/.test(codeKey(text))
    ? { registrationNo, licenceNo: registrationNo }
    : { registrationNo, name: text };
}
