import type { Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { fromNow, SECOND } from './durations';
import { keyedHash } from './keyed-hash';

/** At most `max` attempts in any `period` milliseconds. `kind` is stored, so it never changes. */
export interface Limit {
  kind: string;
  max: number;
  period: number;
}

/** One address's or account's use of one limit. Exact only under `withAddressLock` for it. */
export class Attempts {
  private readonly key: { subject: string; kind: string };

  constructor(
    private readonly tx: Transaction,
    private readonly limit: Limit,
    subject: string,
  ) {
    this.key = { subject: keyedHash(subject), kind: limit.kind };
  }

  /** How many attempts remain and, once none does, the seconds until one is free. */
  async standing(): Promise<{ left: number; wait: number }> {
    const now = new Date();
    const { _count, _min } = await this.tx.attempt.aggregate({
      where: { ...this.key, expiresAt: { gt: now } },
      _count: true,
      _min: { expiresAt: true },
    });
    const left = Math.max(0, this.limit.max - _count);
    const freeAt = (left === 0 && _min.expiresAt) || now;
    return { left, wait: Math.ceil((freeAt.getTime() - now.getTime()) / SECOND) };
  }

  /** Gives the attempt's id, by which it can be taken back. */
  async record(expiresAt = fromNow(this.limit.period)): Promise<string> {
    const data = { ...this.key, expiresAt };
    return (await this.tx.attempt.create({ data })).id;
  }

  /** Makes the attempts so far last a whole period from now. */
  async prolong(): Promise<void> {
    const data = { expiresAt: fromNow(this.limit.period) };
    await this.tx.attempt.updateMany({
      where: { ...this.key, expiresAt: { gt: new Date() } },
      data,
    });
  }

  async clear(): Promise<void> {
    await this.tx.attempt.deleteMany({ where: this.key });
  }
}

export async function forgetAttempts(tx: Transaction, subjects: string[]): Promise<void> {
  await tx.attempt.deleteMany({ where: { subject: { in: subjects.map(keyedHash) } } });
}

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes > 60) return `${Math.ceil(minutes / 60)} hours`;
  return minutes === 1 ? '1 minute' : `${minutes} minutes`;
}

export function limitReached(code: string, reason: string, seconds: number): ApiError {
  const message = `${reason}. Try again in ${describeWait(seconds)}.`;
  return new ApiError(429, code, message, { retryAfterSeconds: seconds });
}
