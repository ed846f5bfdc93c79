import { Refusal, type RefusalCode } from '@haulgate/domain';

export class Unreachable extends Error {
  constructor() {
    super('No answer from the server. Check your connection and try again.');
  }
}

export const isRefusal = <Code extends RefusalCode>(
  error: unknown,
  ...codes: Code[]
): error is Refusal & { code: Code } =>
  error instanceof Refusal && codes.some((code) => code === error.code);

export const wordsFor = (error: unknown) =>
  error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : 'Something went wrong. Try again.';
