import { setTimeout as sleep } from 'node:timers/promises';

import type { Delivery, ResetConfirmForm } from '@qr-attendance/rules';
import { hashPassword } from 'better-auth/crypto';

import { codeMessage } from '@/lib/mail/code-message';
import { mailDelivery, sendMail } from '@/lib/mail/send-mail';

import { withAddressLock } from './address-lock';
import { Attempts } from './attempts';
import { authWithin } from './better-auth';
import { newCode, reserveCode, storeCode, tryCode } from './codes';
import { wrongPasswords } from './password-check';
import { userByEmail } from './users';

// Long enough to cover the work of composing a message, which only a real account causes.
const REPLY_DELAY_MS = 250;

/**
 * An address without an account gets a code too, which is never sent, so that this answer and all
 * later ones are the same for both. For that reason it neither waits for the mail nor reports on it.
 */
export async function requestReset(email: string): Promise<Delivery> {
  const delay = sleep(REPLY_DELAY_MS);
  const code = newCode();
  const user = await withAddressLock(email, async (tx) => {
    await reserveCode(tx, 'reset', email);
    await storeCode(tx, 'reset', email, code);
    return userByEmail(tx, email);
  });
  if (user) void sendMail(codeMessage('reset', user, code));
  await delay;
  return mailDelivery();
}

export async function resetPassword({ email, code, password }: ResetConfirmForm): Promise<void> {
  const newHash = await hashPassword(password);
  await withAddressLock(email, async (tx) => {
    const refusal = await tryCode(tx, 'reset', email, () =>
      authWithin(tx, { newHash }).api.resetPasswordEmailOTP({
        body: { email, otp: code, password },
      }),
    );
    if (!refusal) await new Attempts(tx, wrongPasswords, email).clear();
    return refusal;
  });
}
