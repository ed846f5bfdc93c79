import { createHash, randomBytes } from 'node:crypto';
import { phraseKey, plateSpellings, searchKey } from '@haulgate/domain';
import { NIL, v5 } from 'uuid';

// Version 7 ids grow with time, which keeps inserts at the end of an index.
export { v7 as newId } from 'uuid';

export const newToken = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret: string) => createHash('sha256').update(secret).digest();

/** A key of fixed size, since 500 characters of text can outgrow an index entry. */
export const fingerprint = (key: string) => v5(key, NIL);

export const phraseTerm = (phrase: string) => fingerprint(phraseKey(phrase));

/** What to look for in plates, licences and phones. `%`, `_` and `\` are text that none holds. */
export const codeNeedles = (search: string) =>
  /[\\%_]/.test(search) ? [] : plateSpellings(search).filter(Boolean);

export const needles = (search: string) => [searchKey(search), ...codeNeedles(search)];

/** Joined by a line break, which no search holds, so that a match never spans two parts. */
export const searchTextOf = (...parts: string[]) => parts.join('\n');
