import { hashPassword, verifyPassword } from 'better-auth/crypto';
import pLimit from 'p-limit';

import { database, type Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { withAddressLock } from './address-lock';
import { Attempts, limitReached, type Limit } from './attempts';
import { MINUTE } from './durations';
import { authAddress } from './users';

export const wrongPasswords: Limit = { kind: 'wrong-password', max: 10, period: 15 * MINUTE };

// Node has four worker threads. With all of them hashing, a transaction in which Better Auth signs a
// token would wait behind every queued password, and keep the database from everybody.
const hashing = pLimit(2);

export function hashToStore(password: string): Promise<string> {
  return hashing(() => hashPassword(password));
}

export function wrongPassword(): ApiError {
  return new ApiError(403, 'wrong_password', 'Wrong password');
}

async function storedHash(tx: Transaction, email: string): Promise<string | undefined> {
  const where = { user: { email: authAddress(email) } };
  return (await tx.credential.findFirst({ where }))?.password;
}

async function triesLeft(attempts: Attempts): Promise<number> {
  const { left, wait } = await attempts.standing();
  if (wait) throw limitReached('too_many_tries', 'Too many wrong passwords', wait);
  return left;
}

async function matchingHash(email: string, password: string): Promise<string | undefined> {
  const hash = await storedHash(database(), email);
  if (hash) return (await hashing(() => verifyPassword({ hash, password }))) ? hash : undefined;
  // An unknown address takes as long as a wrong password.
  await hashToStore(password);
  return undefined;
}

/**
 * Runs `work` under the address's lock if the password is right, and otherwise counts a wrong one
 * and throws `refusal`. Every route that takes a password shares this one count.
 */
export async function withPassword<Result>(
  { email, password }: { email: string; password: string },
  refusal: ApiError,
  work: (tx: Transaction, provenHash: string) => Promise<Result>,
): Promise<Result> {
  // Spares the hashing while paused. The check that counts is the one under the lock.
  await triesLeft(new Attempts(database(), wrongPasswords, email));
  const provenHash = await matchingHash(email, password);

  return withAddressLock<Result>([email], async (tx) => {
    const attempts = new Attempts(tx, wrongPasswords, email);
    const left = await triesLeft(attempts);
    // The password may have been reset while it was being hashed.
    if (provenHash && provenHash === (await storedHash(tx, email))) {
      await attempts.clear();
      return work(tx, provenHash);
    }
    await attempts.record();
    if (left === 1) await attempts.prolong();
    return refusal;
  });
}
