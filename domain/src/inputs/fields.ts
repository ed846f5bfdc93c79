import { z } from 'zod';
import { currencies, hasAtMostTwoDecimals } from '../money';
import { isPhone } from '../typed/phones';
import { codeKey, collapseSpaces, plainForm } from '../typed/text';

const textLimit = 500;

// PostgreSQL cannot store a NUL or half of a surrogate pair, and nobody can read a control code.
export const isStorable = (text: string) => !/[^\P{Cc}\s]|\p{Cs}/u.test(text);

export const characterCount = (text: string) => Array.from(text).length;

const isVisible = (text: string) => plainForm(text).trim() !== '';

/** Text that may be empty. `tidy` decides what happens to its white space. */
export const anyText = (noun: string, tidy = collapseSpaces, limit = textLimit) =>
  z
    .string({ error: `Enter the ${noun} as text.` })
    .overwrite((text) => tidy(text).normalize('NFC'))
    .refine(isStorable, `The ${noun} holds a character that cannot be saved.`)
    .refine(
      (text) => characterCount(text) <= limit,
      `Keep the ${noun} to ${limit} characters or fewer.`,
    );

const keepLines = (text: string) => text.replace(/\r\n?/g, '\n').trim();

export const line = (noun: string) => anyText(noun).refine(isVisible, `Enter the ${noun}.`);

export const paragraph = (noun: string) =>
  anyText(noun, keepLines).refine(isVisible, `Enter the ${noun}.`);

export const optionalParagraph = (noun: string) =>
  anyText(noun, keepLines)
    .nullable()
    .transform((text) => text || null);

export const code = (noun: string) =>
  anyText(noun, (text) => collapseSpaces(text).toUpperCase()).refine(
    (text) => codeKey(text) !== '',
    `Enter the ${noun}.`,
  );

export const phone = line('phone number').refine(
  isPhone,
  'Enter a phone number of 7 to 15 digits.',
);

export const email = anyText('email', (text) => plainForm(text).trim().toLowerCase(), 254)
  .min(1, 'Enter the email.')
  .regex(z.regexes.email, 'Enter an email such as name@example.com.');

export const currency = z
  .string({ error: 'Choose a currency.' })
  .trim()
  .toUpperCase()
  .refine((text) => currencies.includes(text), 'Choose an ISO currency code, such as INR.');

export const quantity = (noun: string, min: number, max: number, rangeMessage: string) =>
  z
    .number({ error: `Enter the ${noun} as a number.` })
    .min(min, rangeMessage)
    .max(max, rangeMessage)
    .refine(hasAtMostTwoDecimals, `The ${noun} can have at most 2 decimals.`);

export const kilograms = (noun: string) =>
  quantity(noun, 1, 100_000, `The ${noun} must be from 1 to 100,000 kg.`);

export const day = (message: string) =>
  z.iso.date({ error: message }).refine((text) => text >= '1900', message);

export const id = (message?: string) => z.uuid({ error: message }).toLowerCase();

export const versioned = z.object({ version: z.number().int().min(0) });
