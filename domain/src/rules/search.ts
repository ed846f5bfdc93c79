import type { Shipment } from '../replies';
import { plateSpellings } from '../typed/plates';
import { latinDigits, searchKey } from '../typed/text';

// How a search is read, on the server and over the shipments that a device holds offline.

/** What to look for in plates, licences and phones. `%`, `_` and `\` are text that none holds. */
export const codeNeedles = (search: string) =>
  /[\\%_]/.test(search) ? [] : plateSpellings(search).filter(Boolean);

interface ReferenceSearch {
  /** Digits that may stand anywhere in a reference. */
  digits?: string;
  /** Runs of shipment numbers: "SR-0001" starts one, and "SR-128" also means SR-000128. */
  runs: [first: number, last: number][];
}

export function readReferenceSearch(search: string): ReferenceSearch {
  const [, prefix, digits] =
    /^#?(sr?|r)?[\s\p{Pd}]*(\d{1,9})?[.,:;]?$/u.exec(latinDigits(searchKey(search))) ?? [];
  if (!prefix) return { digits, runs: [] };
  if (!digits) return { runs: [[1, 999_999_999]] };

  const widths = digits.startsWith('0') ? [6] : [6, 7, 8, 9];
  const sizes = widths
    .filter((width) => width > digits.length)
    .map((width) => 10 ** (width - digits.length));
  return {
    runs: [1, ...sizes].map((size) => [Number(digits) * size, (Number(digits) + 1) * size - 1]),
  };
}

export function matchesSearch(
  { reference, origin, destination, registrationNo }: Shipment,
  search: string,
): boolean {
  const { digits, runs } = readReferenceSearch(search);
  const number = Number(reference.replace(/\D/g, ''));
  const plates = plateSpellings(registrationNo ?? '');
  return (
    runs.some(([first, last]) => number >= first && number <= last) ||
    (digits !== undefined && reference.includes(digits)) ||
    [origin, destination].some((place) => searchKey(place).includes(searchKey(search))) ||
    codeNeedles(search).some((needle) => plates.some((plate) => plate.includes(needle)))
  );
}
