import type { Delivery, ResetConfirmForm } from '@qr-attendance/rules';

import { database } from '@/lib/database';
import { codeMessage } from '@/lib/mail/messages';
import { rehearseMail, sendMail } from '@/lib/mail/send-mail';

import { Attempts } from './attempts';
import { withAuth } from './better-auth';
import { sendCode, storeFor, tryCode, withCodeLock, type CodeOwner } from './codes';
import { hashToStore, wrongPasswords } from './password-check';
import { authAddress, userByEmail } from './users';

/**
 * An address without an account gets a code too, which is never sent, so that this answer and all
 * later ones are the same for both.
 */
export function requestReset(email: string): Promise<Delivery> {
  async function deliver(code: string): Promise<boolean> {
    const user = await userByEmail(database(), email);
    return user ? sendMail(codeMessage('reset', user, code)) : rehearseMail();
  }
  return sendCode({ purpose: 'reset', email }, { deliver, store: storeFor('reset', email) });
}

export async function resetPassword({ email, code, password }: ResetConfirmForm): Promise<void> {
  const newHash = await hashToStore(password);
  const owner: CodeOwner = { purpose: 'reset', email };
  const body = { email: authAddress(email), otp: code, password };

  await withCodeLock(owner, async (tx) => {
    const refusal = await tryCode(tx, owner, () =>
      withAuth({ tx, newHash }, ({ api }) => api.resetPasswordEmailOTP({ body })),
    );
    if (refusal) return refusal;
    await new Attempts(tx, wrongPasswords, email).clear();
    await tx.addressChange.deleteMany({ where: { user: { email: body.email } } });
  });
}
