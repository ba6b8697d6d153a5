import type { Delivery, User } from '@qr-attendance/rules';

import { ApiError } from '@/lib/http';
import { codeMessage } from '@/lib/mail/messages';
import { sendMail } from '@/lib/mail/send-mail';

import { withAuth } from './better-auth';
import { sendCode, storeFor, tryCode, withCodeLock, type CodeOwner } from './codes';
import { signedOut } from './tokens';
import { authAddress, userById } from './users';

export async function requestConfirmation(user: User): Promise<Delivery> {
  const { email } = user;
  if (user.emailVerified) {
    throw new ApiError(409, 'already_verified', 'This e-mail address is already confirmed');
  }
  return sendCode(
    { purpose: 'confirm', email },
    {
      deliver: (code) => sendMail(codeMessage('confirm', user, code)),
      store: storeFor('confirm', email),
    },
  );
}

export async function confirmEmail({ id, email }: User, otp: string): Promise<User> {
  const owner: CodeOwner = { purpose: 'confirm', email };
  return withCodeLock<User>(owner, async (tx) => {
    const user = await userById(tx, id);
    if (!user) throw signedOut();
    // So a try that is repeated after a lost reply succeeds too.
    if (user.emailVerified) return user;

    const body = { email: authAddress(email), otp };
    const refusal = await tryCode(tx, owner, () =>
      withAuth({ tx }, ({ api }) => api.verifyEmailOTP({ body })),
    );
    return refusal ?? { ...user, emailVerified: true };
  });
}
