import { collapseSpaces, latinDigits, plainForm } from './text';

export type Reading = { value: number; problem?: never } | { value?: never; problem: string };

const tooManyDecimals = { problem: 'Use at most 2 decimals.' };
const notANumber = { problem: 'Enter a number, such as 14500.' };

// Groups of three (1,250,000), or of two before the last three (12,50,000).
const groupedDigits = /^[1-9]\d{0,2}([., '])(?:\d{3}\1)*\d{3}$|^[1-9]\d?([., '])(?:\d{2}\2)+\d{3}$/;

const tidy = (text: string) =>
  collapseSpaces(latinDigits(plainForm(text)))
    .replace(/[’٬]/g, "'")
    .replace(/٫/g, '.');

const groupsWith = (separator: string, locale: string | undefined) =>
  new Intl.NumberFormat(locale).format(10_000_000).includes(separator);

/** Reads digits and separators. `shift` moves the point right, for a unit such as the ton. */
function readDigits(text: string, locale: string | undefined, shift = 0): Reading {
  if (/^[-−] ?[\d.,]/.test(text)) return { problem: 'Enter a number above 0.' };

  const [, lead, separator, tail] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text) ?? [];
  if (separator && !groupsWith(separator, locale)) {
    return {
      problem: `The “${separator}” in ${text} could mark thousands or decimals. Type ${lead}${tail}, or use at most 2 decimals.`,
    };
  }

  const parts = groupedDigits.test(text) ? null : /^(.*)([.,])(\d*)$/.exec(text);
  const [, whole = text, point, fraction = ''] = parts ?? [];
  if (!/^[\d., ']*$/.test(whole) || !/\d/.test(text)) return notANumber;
  // Read as a point, the comma in 1,25000 would make 1.25 of it.
  const isStrayPoint =
    point && (whole.includes(point) || (fraction.length > 2 && groupsWith(point, locale)));
  if (isStrayPoint || !(/^\d*$/.test(whole) || groupedDigits.test(whole))) {
    return { problem: `The separators in ${text} are out of place. Type it without them.` };
  }
  if (fraction.replace(/0$/, '').length > 2 + shift) return tooManyDecimals;
  return { value: Number(`0${whole.replace(/\D/g, '')}.${fraction}0e${shift}`) };
}

function namesCurrency(sign: string, currency: string): boolean {
  if (sign.toUpperCase() === currency) return true;
  if (/^rs\.?$/i.test(sign)) return ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'].includes(currency);
  const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  return new Intl.NumberFormat('en', options).format(0).includes(sign);
}

const signedAmount = /^(\p{Sc}|rs\.?|[a-z]{3})? ?([-−\d., ']+?) ?(\p{Sc}|rs\.?|[a-z]{3})?$/iu;

/** Reads money as typed, such as `₹45,000/-`. `locale` defaults to the device's. */
export function readAmount(text: string, currency: string, locale?: string): Reading {
  const [, before, digits, after] = signedAmount.exec(tidy(text).replace(/ ?\/[-=]/, '')) ?? [];
  // The dot in ₹.450 may be an abbreviation's, as in Rs.450.
  if (!digits || (before && /^[.,]/.test(digits))) return notANumber;
  const foreignSign = [before, after].find((sign) => sign && !namesCurrency(sign, currency));
  if (foreignSign) {
    return { problem: `The amount says ${foreignSign}, but the currency is ${currency}.` };
  }
  return readDigits(digits.trim(), locale);
}

/** Reads a weight in kilograms. `14.5 t` is 14,500. */
export function readWeight(text: string, locale?: string): Reading {
  const typed = tidy(text);
  const tons = / ?(mts?|t|tons?|tonnes?)\.?$/i;
  return tons.test(typed)
    ? readDigits(typed.replace(tons, ''), locale, 3)
    : readDigits(typed.replace(/ ?(kgs?|kilos?|kilograms?)\.?$/i, ''), locale);
}

export const readDistance = (text: string, locale?: string): Reading =>
  readDigits(tidy(text).replace(/ ?kms?\.?$/i, ''), locale);
