import { codeRules, type ChangeEmailForm, type Delivery, type User } from '@qr-attendance/rules';

import { database } from '@/lib/database';
import { ApiError } from '@/lib/http';
import { addressChangedMessage, codeMessage } from '@/lib/mail/messages';
import { sendMail } from '@/lib/mail/send-mail';

import { withAuth } from './better-auth';
import { forgetCodes, sendCode, tryCode, withCodeLock, type CodeOwner } from './codes';
import { fromNow, MINUTE } from './durations';
import { withPassword, wrongPassword } from './password-check';
import { bearerHeaders, throwAsSignedOut } from './tokens';
import { authAddress, refuseIfTaken } from './users';

/** Mails a code to the new address. The account stays as it is until that code is entered. */
export async function requestEmailChange(
  request: Request,
  user: User,
  { email, password }: ChangeEmailForm,
): Promise<Delivery> {
  await withPassword({ email: user.email, password }, wrongPassword(), async () => {});
  if (email === user.email)
    throw new ApiError(409, 'email_taken', 'This is already your e-mail address');
  await refuseIfTaken(database(), email);

  const call = { headers: bearerHeaders(request), body: { newEmail: authAddress(email) } };
  return sendCode(
    { purpose: 'change', email, account: user },
    {
      deliver: (code) => sendMail(codeMessage('change', { ...user, email }, code)),
      async store(tx, code) {
        await refuseIfTaken(tx, email);
        await withAuth({ tx, code }, ({ api }) => api.requestEmailChangeEmailOTP(call)).catch(
          throwAsSignedOut,
        );
        const change = { email, expiresAt: fromNow(codeRules.lifetimeMinutes * MINUTE) };
        await tx.addressChange.upsert({
          where: { userId: user.id },
          create: { userId: user.id, ...change },
          update: change,
        });
      },
    },
  );
}

function noSuchCode(): ApiError {
  return new ApiError(400, 'code_incorrect', 'Code incorrect');
}

/** Moves the account to the address that its latest code went to, and counts that as confirmed. */
export async function confirmEmailChange(request: Request, user: User, otp: string): Promise<User> {
  const change = await database().addressChange.findUnique({ where: { userId: user.id } });
  if (!change) throw noSuchCode();
  const { email } = change;
  const owner: CodeOwner = { purpose: 'change', email, account: user };
  const call = { headers: bearerHeaders(request), body: { newEmail: authAddress(email), otp } };

  await withCodeLock(owner, async (tx) => {
    const where = { userId: user.id, email };
    // Another device may have used the code, or asked for another, before the lock was ours.
    if ((await tx.addressChange.count({ where })) === 0) throw noSuchCode();
    await refuseIfTaken(tx, email);
    const refusal = await tryCode(tx, owner, async () => {
      await withAuth({ tx }, ({ api }) => api.changeEmailEmailOTP(call)).catch(throwAsSignedOut);
    });
    if (refusal) return refusal;
    await tx.addressChange.deleteMany({ where });
    await forgetCodes(tx, user.email);
  });

  // An unconfirmed address may be a stranger's. The change stands even if this mail fails.
  if (user.emailVerified) void sendMail(addressChangedMessage(user, email));
  return { ...user, email, emailVerified: true };
}
