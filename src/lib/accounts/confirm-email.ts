import type { Delivery, User } from '@qr-attendance/rules';

import { database } from '@/lib/database';
import { ApiError } from '@/lib/http';
import { codeMessage } from '@/lib/mail/code-message';
import { mailDelivery, sendMail } from '@/lib/mail/send-mail';

import { withAddressLock } from './address-lock';
import { authWithin } from './better-auth';
import { newCode, reserveCode, storeCode, tryCode } from './codes';
import { signedOut } from './tokens';
import { userByEmail } from './users';

export async function requestConfirmation(user: User): Promise<Delivery> {
  const { email } = user;
  if (user.emailVerified) {
    throw new ApiError(409, 'already_verified', 'This e-mail address is already confirmed');
  }

  const reserved = await withAddressLock(email, (tx) => reserveCode(tx, 'confirm', email));
  const code = newCode();
  if (!(await sendMail(codeMessage('confirm', user, code)))) {
    await database().attempt.deleteMany({ where: { id: { in: reserved } } });
    throw new ApiError(502, 'mail_failed', 'The e-mail could not be sent. Try again.');
  }
  // Stored only now: failed mail costs nothing, so it must neither void the last code nor buy tries.
  await withAddressLock(email, (tx) => storeCode(tx, 'confirm', email, code));
  return mailDelivery();
}

export async function confirmEmail({ email }: User, otp: string): Promise<User> {
  return withAddressLock<User>(email, async (tx) => {
    const user = await userByEmail(tx, email);
    if (!user) throw signedOut();
    // So a try that is repeated after a lost reply succeeds too.
    if (user.emailVerified) return user;

    const refusal = await tryCode(tx, 'confirm', email, () =>
      authWithin(tx).api.verifyEmailOTP({ body: { email, otp } }),
    );
    return refusal ?? { ...user, emailVerified: true };
  });
}
