import { Refusal } from '@haulgate/domain';
import type { RateLimiterRes } from 'rate-limiter-flexible';
import { subscriberOf } from '../../core/addresses';
import type { Context } from '../../core/context';
import { fingerprint } from '../../core/keys';
import { failedAttempts } from '../../repositories/failedAttempts';

// Failures in 15 minutes. Each count belongs to an address, so a stranger locks out nobody else.
const limitPerTarget = 10;
const limitPerAddress = { password: 500, invitation: 50 };

function tooMany({ msBeforeNext }: RateLimiterRes): Refusal {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
  return new Refusal('rate_limited', `Too many failed attempts. Try again in ${minutes} min.`);
}

interface Guess {
  secret: keyof typeof limitPerAddress;
  /** The email or code that the guess is aimed at. */
  target: string;
  address: string;
}

function keysOf({ secret, target, address }: Guess) {
  const source = `${secret}:${subscriberOf(address)}`;
  return { byAddress: fingerprint(source), byTarget: fingerprint(`${source}:${target}`) };
}

export const forgiveGuesses = ({ db }: Context, guess: Guess) =>
  failedAttempts(db).delete(keysOf(guess).byTarget);

/** Runs `check` unless this address has guessed wrong too often. A falsy answer is a wrong guess. */
export async function throttled<Answer>(
  { db }: Context,
  guess: Guess,
  check: () => Promise<Answer>,
): Promise<Answer> {
  const attempts = failedAttempts(db);
  const { byAddress, byTarget } = keysOf(guess);

  const fromAddress = await attempts.get(byAddress);
  if (fromAddress && fromAddress.consumedPoints >= limitPerAddress[guess.secret])
    throw tooMany(fromAddress);
  // Counted before the check, or a burst of guesses would all start under the limit.
  const atTarget = await attempts.penalty(byTarget);
  if (atTarget.consumedPoints > limitPerTarget) throw tooMany(atTarget);

  const answer = await check();
  await (answer ? attempts.delete(byTarget) : attempts.penalty(byAddress));
  return answer;
}
