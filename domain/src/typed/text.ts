export const collapseSpaces = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Drops the invisible marks that come along when text is pasted from a chat or a contact. */
export const plainForm = (text: string) => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

// Upper case first, so that ß meets SS.
const foldCase = (text: string) => text.toUpperCase().toLowerCase().replace(/ς/g, 'σ');

/** Places and vehicle types with equal keys are the same. */
export const phraseKey = (text: string) => foldCase(collapseSpaces(plainForm(text)));

/** Vendor names with equal keys are the same. */
export const nameKey = (text: string) => phraseKey(text).replace(/ /g, '');

// Unicode does not decompose a stroke as it does an accent.
const unstroked: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd' };

/** What a search compares: no case and no accents. The vowel signs of other scripts stay. */
export const searchKey = (text: string) =>
  phraseKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđ]/g, (letter) => unstroked[letter] ?? letter)
    .normalize('NFC');

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Every script lays its digits out from zero to nine, so a digit's value is its place in the run. */
export const latinDigits = (text: string) =>
  text.replace(/(?!\d)\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let place = 0;
    while (isDigit(codePoint - place - 1)) place += 1;
    return String(place % 10);
  });

/** Codes such as licence numbers, compared without case, spaces or punctuation. */
export const codeKey = (text: string) =>
  latinDigits(plainForm(text))
    .toUpperCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Shortens one part of a line, so that a long one cannot push the others out of sight. */
export function brief(text: string): string {
  const characters = Array.from(text);
  return characters.length > 36 ? `${characters.slice(0, 35).join('').trimEnd()}…` : text;
}
