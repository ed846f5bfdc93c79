import { createHash, randomBytes } from 'node:crypto';
import { codeKey, codeNeedles, isPhone, phraseKey, searchKey } from '@haulgate/domain';
import { NIL, v5 } from 'uuid';

// Version 7 ids grow with time, which keeps inserts at the end of an index.
export { v7 as newId } from 'uuid';

export const newToken = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret: string) => createHash('sha256').update(secret).digest();

/** A key of fixed size, since 500 characters of text can outgrow an index entry. */
export const fingerprint = (key: string) => v5(key, NIL);

export const phraseTerm = (phrase: string) => fingerprint(phraseKey(phrase));

/** A phone is also looked for without its country code or leading zero. */
export const needles = (search: string) => [
  searchKey(search),
  ...codeNeedles(search),
  ...(isPhone(search) ? [codeKey(search).slice(-10)] : []),
];

/** Joined by a line break, which no search holds, so that a match never spans two parts. */
export const searchTextOf = (...parts: string[]) => parts.join('\n');
