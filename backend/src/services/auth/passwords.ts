import { hash, verify } from '@node-rs/argon2';

// The library's default algorithm is argon2id.
export const hashPassword = (password: string) =>
  hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Takes as long without a stored hash as with one, so that timing reveals no account. */
export async function isRightPassword(storedHash: string | null | undefined, password: string) {
  if (storedHash) return verify(storedHash, password);
  await hashPassword(password);
  return false;
}
