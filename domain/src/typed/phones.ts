import { latinDigits, plainForm } from './text';

/** The number as a dialler takes it. */
export const dialString = (phone: string) =>
  latinDigits(plainForm(phone))
    // "+44 (0) 20" shows a trunk zero that must not be dialled.
    .replace(/^(\s*\+[\d\s-]+)\(0\)/, '$1')
    .replace(/[\s().\p{Pd}]/gu, '');

export const isPhone = (phone: string) => /^\+?\d{7,15}$/.test(dialString(phone));
