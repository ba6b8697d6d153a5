import { codeRules, resendWaitMessage, type Delivery } from '@qr-attendance/rules';
import { isAPIError } from 'better-auth/api';
import { generateRandomString } from 'better-auth/crypto';

import { database, type Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';
import type { CodePurpose } from '@/lib/mail/messages';
import { mailDelivery } from '@/lib/mail/send-mail';

import { withAddressLock } from './address-lock';
import { Attempts, limitReached } from './attempts';
import { withAuth } from './better-auth';
import { DAY, fromNow, SECOND } from './durations';
import { authAddress } from './users';

/** Whose code it is. An address without an account is treated like one that has an account. */
export interface CodeOwner {
  purpose: CodePurpose;
  /** Where the code goes. */
  email: string;
  /** For a change of address, whose limits follow the account from one target to the next. */
  account?: { id: string; email: string };
}

const RESEND_WAIT = codeRules.resendSeconds * SECOND;
const otpTypes = { confirm: 'email-verification', reset: 'forget-password' } as const;

function wrongCodes(tx: Transaction, { purpose, email, account }: CodeOwner): Attempts {
  const limit = { kind: `${purpose}-wrong-code`, max: codeRules.tries, period: DAY };
  return new Attempts(tx, limit, account?.id ?? email);
}

/** Stands for the rest of the resend wait once its code is delivered, unless that is used or void. */
function deliveryMark(tx: Transaction, { purpose, email, account }: CodeOwner): Attempts {
  const limit = { kind: `${purpose}-delivered`, max: 1, period: RESEND_WAIT };
  return new Attempts(tx, limit, account ? `${account.id} ${email}` : email);
}

export function withCodeLock<Result>(
  { email, account }: CodeOwner,
  work: (tx: Transaction) => Promise<Result | ApiError>,
): Promise<Result> {
  return withAddressLock([email, account?.email ?? email], work);
}

export function newCode(): string {
  return generateRandomString(codeRules.digits, '0-9');
}

/** Starts the resend wait and uses one of the day's codes, or refuses. Gives the attempts' ids. */
async function reserveCode(tx: Transaction, owner: CodeOwner): Promise<string[]> {
  const { purpose, email, account } = owner;
  const subjects = account ? [account.id, email] : [email];
  const dailyLimit = { kind: `${purpose}-daily`, max: codeRules.perDay, period: DAY };
  const resendLimit = { kind: `${purpose}-resend`, max: 1, period: RESEND_WAIT };
  const reserved: string[] = [];

  for (const daily of subjects.map((subject) => new Attempts(tx, dailyLimit, subject))) {
    const { wait } = await daily.standing();
    if (wait) throw limitReached('too_many_codes', 'Too many codes for one day', wait);
    reserved.push(await daily.record());
  }
  for (const resend of subjects.map((subject) => new Attempts(tx, resendLimit, subject))) {
    const { wait } = await resend.standing();
    if (wait) {
      const codeSent = (await deliveryMark(tx, owner).standing()).left === 0;
      throw new ApiError(429, 'resend_wait', resendWaitMessage(codeRules.resendSeconds), {
        retryAfterSeconds: wait,
        // For a device that missed the reply to the request that sent the code.
        body: { delivery: mailDelivery(), codeSent },
      });
    }
    reserved.push(await resend.record());
  }
  return reserved;
}

interface CodeSteps {
  /** True once the mail server or the outbox has the message. */
  deliver: (code: string) => Promise<boolean>;
  store: (tx: Transaction, code: string) => Promise<unknown>;
}

/**
 * Sends a code and only then makes it the one that works, with a full set of tries. Mail that fails
 * so costs nothing: it neither voids the last code nor buys tries at it.
 */
export async function sendCode(owner: CodeOwner, { deliver, store }: CodeSteps): Promise<Delivery> {
  const reserved = await withCodeLock(owner, (tx) => reserveCode(tx, owner));
  const waitEndsAt = fromNow(RESEND_WAIT);
  const code = newCode();
  if (!(await deliver(code))) {
    await database().attempt.deleteMany({ where: { id: { in: reserved } } });
    throw new ApiError(502, 'mail_failed', 'The e-mail could not be sent. Try again.');
  }
  await withCodeLock(owner, async (tx) => {
    await store(tx, code);
    await wrongCodes(tx, owner).clear();
    await deliveryMark(tx, owner).record(waitEndsAt);
  });
  return mailDelivery();
}

/** The `store` step of a code that belongs to an address. */
export function storeFor(purpose: keyof typeof otpTypes, email: string): CodeSteps['store'] {
  const body = { email: authAddress(email), type: otpTypes[purpose] };
  return (tx, code) => withAuth({ tx, code }, ({ api }) => api.createVerificationOTP({ body }));
}

function codeVoid(): ApiError {
  const message = `Code incorrect. After ${codeRules.tries} wrong tries a new code is needed.`;
  return new ApiError(400, 'code_void', message);
}

/**
 * Runs the Better Auth call that takes a code, under the code's lock. Gives the refusal, or null if
 * the code was right. The tries are counted here, since Better Auth forgets a code that has none left.
 */
export async function tryCode(
  tx: Transaction,
  owner: CodeOwner,
  redeem: () => Promise<unknown>,
): Promise<ApiError | null> {
  const attempts = wrongCodes(tx, owner);
  const { left } = await attempts.standing();
  if (left === 0) return codeVoid();

  try {
    await redeem();
    await deliveryMark(tx, owner).clear();
    return null;
  } catch (error) {
    const reason = isAPIError(error) ? error.body?.code : undefined;
    if (reason === 'OTP_EXPIRED') return new ApiError(400, 'code_expired', 'Code expired');
    if (!['INVALID_OTP', 'TOO_MANY_ATTEMPTS', 'USER_NOT_FOUND'].includes(reason ?? '')) throw error;
    await attempts.record();
    const triesLeft = left - 1;
    if (triesLeft > 0)
      return new ApiError(400, 'code_incorrect', 'Code incorrect', { body: { triesLeft } });
    await deliveryMark(tx, owner).clear();
    return codeVoid();
  }
}

/** Ends the codes of an address that has no account: asked to send one there, Better Auth drops it. */
export async function forgetCodes(tx: Transaction, email: string): Promise<void> {
  for (const purpose of ['confirm', 'reset'] as const) {
    const body = { email: authAddress(email), type: otpTypes[purpose] };
    await withAuth({ tx }, ({ api }) => api.sendVerificationOTP({ body }));
    await deliveryMark(tx, { purpose, email }).clear();
  }
}
