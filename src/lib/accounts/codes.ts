import { codeRules, resendWaitMessage } from '@qr-attendance/rules';
import { isAPIError } from 'better-auth/api';
import { generateRandomString } from 'better-auth/crypto';

import type { Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';
import type { CodePurpose } from '@/lib/mail/code-message';
import { mailDelivery } from '@/lib/mail/send-mail';

import { Attempts, limitReached } from './attempts';
import { authWithin } from './better-auth';
import { DAY, SECOND } from './durations';

// Everything here runs under the address's lock, and treats an address without an account alike.

const otpTypes = { confirm: 'email-verification', reset: 'forget-password' } as const;

function wrongCodes(tx: Transaction, purpose: CodePurpose, email: string): Attempts {
  const limit = { kind: `${purpose}-wrong-code`, max: codeRules.tries, period: DAY };
  return new Attempts(tx, limit, email);
}

export function newCode(): string {
  return generateRandomString(codeRules.digits, '0-9');
}

/** Starts the resend wait and uses one of the day's codes, or refuses. Gives the attempts' ids. */
export async function reserveCode(
  tx: Transaction,
  purpose: CodePurpose,
  email: string,
): Promise<string[]> {
  const dailyLimit = { kind: `${purpose}-daily`, max: codeRules.perDay, period: DAY };
  const daily = new Attempts(tx, dailyLimit, email);
  const { wait: capWait } = await daily.standing();
  if (capWait) throw limitReached('too_many_codes', 'Too many codes for one day', capWait);

  const period = codeRules.resendSeconds * SECOND;
  const resend = new Attempts(tx, { kind: `${purpose}-resend`, max: 1, period }, email);
  const { wait } = await resend.standing();
  if (wait) {
    throw new ApiError(429, 'resend_wait', resendWaitMessage(codeRules.resendSeconds), {
      retryAfterSeconds: wait,
      // For a device that missed the reply to the request that sent the code.
      body: { delivery: mailDelivery() },
    });
  }
  return [await daily.record(), await resend.record()];
}

/** Makes `code` the only one that works, with a full set of tries. */
export async function storeCode(
  tx: Transaction,
  purpose: CodePurpose,
  email: string,
  code: string,
): Promise<void> {
  const body = { email, type: otpTypes[purpose] };
  await authWithin(tx, { code }).api.createVerificationOTP({ body });
  await wrongCodes(tx, purpose, email).clear();
}

function codeVoid(): ApiError {
  const message = `Code incorrect. After ${codeRules.tries} wrong tries a new code is needed.`;
  return new ApiError(400, 'code_void', message);
}

/** Runs the Better Auth call that takes a code. Gives the refusal, or null if the code was right. */
export async function tryCode(
  tx: Transaction,
  purpose: CodePurpose,
  email: string,
  redeem: () => Promise<unknown>,
): Promise<ApiError | null> {
  const attempts = wrongCodes(tx, purpose, email);
  const { left } = await attempts.standing();
  if (left === 0) return codeVoid();

  try {
    await redeem();
    return null;
  } catch (error) {
    if (!isAPIError(error) || error.statusCode >= 500) throw error;
    if (error.body?.code === 'OTP_EXPIRED')
      return new ApiError(400, 'code_expired', 'Code expired');
    await attempts.record();
    const triesLeft = left - 1;
    if (triesLeft === 0) return codeVoid();
    return new ApiError(400, 'code_incorrect', 'Code incorrect', { body: { triesLeft } });
  }
}

export async function forgetCodes(tx: Transaction, email: string): Promise<void> {
  const { internalAdapter } = await authWithin(tx).$context;
  for (const type of Object.values(otpTypes)) {
    await internalAdapter.deleteVerificationByIdentifier(`${type}-otp-${email}`);
  }
}
