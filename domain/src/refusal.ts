import type { z } from 'zod';
import { messages } from './messages';
import type { PlacementWarning } from './replies';

const statusByCode = {
  transition_not_allowed: 400,
  malformed_request: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  account_inactive: 403,
  forbidden: 403,
  https_required: 403,
  not_found: 404,
  version_conflict: 409,
  too_large: 413,
  invalid: 422,
  duplicate: 422,
  already_saved: 422,
  in_use: 422,
  open_concerns: 422,
  needs_confirmation: 422,
  no_cmu_user: 422,
  reopen_expired: 422,
  last_admin: 422,
  invalid_invitation: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof statusByCode;
export type FieldMessages = Record<string, string>;

export interface RefusalDetails {
  fields?: FieldMessages;
  existingId?: string;
  warnings?: PlacementWarning[];
}

export interface RefusalBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
}

/** A "no" whose message is fit to show. The backend sends it and the app throws it again. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return statusByCode[this.code];
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const forbidden = () => new Refusal('forbidden', 'Your role does not allow this.');

export const transitionNotAllowed = () =>
  new Refusal('transition_not_allowed', messages.transitionNotAllowed);

export const accountInactive = () => new Refusal('account_inactive', messages.accountInactive);

export const unauthenticated = () =>
  new Refusal('unauthenticated', 'Your sign-in has ended. Sign in again.');

export const invalidCredentials = () =>
  new Refusal('invalid_credentials', 'The email or password is wrong.');

export const invalid = (fields: FieldMessages) =>
  new Refusal('invalid', Object.values(fields).join(' '), { fields });

export function found<T>(record: T | null | undefined, noun: string): T {
  if (record === null || record === undefined) {
    throw new Refusal('not_found', `This ${noun} does not exist.`);
  }
  return record;
}

/** Parses input, or refuses it with the first message for each wrong field. */
export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input, {
    error: ({ path, input: value }) =>
      `${String(path?.[0] ?? 'The request')} is ${value === undefined ? 'missing' : 'not valid'}.`,
  });
  if (result.success) return result.data;

  const fields: FieldMessages = {};
  for (const { path, message } of result.error.issues) {
    if (path.length === 0) throw new Refusal('malformed_request', 'Send a JSON object.');
    fields[String(path[0])] ??= message;
  }
  throw invalid(fields);
}
