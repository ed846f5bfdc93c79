import type { Role } from '@haulgate/domain';

/** One of the vocabulary's own words, for reading: `rejected_at_gate` becomes "Rejected at gate". */
export const wordFor = (term: string) =>
  term.charAt(0).toUpperCase() + term.slice(1).replace(/_/g, ' ');

export const roleNames: Record<Role, string> = {
  bu: 'BU user',
  dispatcher: 'Dispatcher',
  cmu: 'CMU user',
  admin: 'Admin',
};

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const listed = (words: string[]) =>
  words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`
    : words.join();
