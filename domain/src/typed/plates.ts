import { codeKey } from './text';

const indianStates =
  'AN|AP|AR|AS|BR|CG|CH|DD|DL|DN|GA|GJ|HP|HR|JH|JK|KA|KL|LA|LD|MH|ML|MN|MP|MZ|NL|OD|OR|PB|PY|RJ|SK|TG|TN|TR|TS|UA|UK|UP|WB';

// Without series letters nothing says where the district ends, so such a plate is never padded.
const indianPlate = new RegExp(`^(${indianStates})(\\d{1,2})([A-Z]{1,3})(\\d{1,4})$`);

function respell(plate: string, spellDigits: (digits: string, width: number) => string): string {
  return codeKey(plate).replace(
    indianPlate,
    (_plate, state: string, district: string, series: string, serial: string) =>
      state + spellDigits(district, 2) + series + spellDigits(serial, 4),
  );
}

/** Plates with equal keys are the same truck. Indian ones take their zero-padded e-way-bill form. */
export const plateKey = (plate: string) =>
  respell(plate, (digits, width) => digits.padStart(width, '0'));

/** The ways to write a plate, or part of one: as typed, zero-padded and unpadded. */
export const plateSpellings = (plate: string) => [
  ...new Set([codeKey(plate), plateKey(plate), respell(plate, (digits) => String(Number(digits)))]),
];
