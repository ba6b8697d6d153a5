import type { ChangePasswordForm, User } from '@qr-attendance/rules';
import { isAPIError } from 'better-auth/api';
import { hashPassword } from 'better-auth/crypto';

import { ApiError } from '@/lib/http';

import { forgetAttempts } from './attempts';
import { authWithin } from './better-auth';
import { forgetCodes } from './codes';
import { withPassword } from './password-check';
import { signedOut, signToken } from './tokens';

function wrongPassword(): ApiError {
  return new ApiError(403, 'wrong_password', 'Wrong password');
}

/** Ends every login of the account, and gives the caller a new token. */
export async function changePassword(
  request: Request,
  { email }: User,
  form: ChangePasswordForm,
): Promise<string> {
  const newHash = await hashPassword(form.newPassword);
  const credentials = { email, password: form.currentPassword };

  return withPassword(credentials, wrongPassword(), async (tx, provenHash) => {
    const { token } = await authWithin(tx, { newHash, provenHash })
      .api.changePassword({
        headers: new Headers({ authorization: request.headers.get('authorization') ?? '' }),
        body: { ...form, revokeOtherSessions: true },
      })
      .catch((error: unknown) => {
        throw isAPIError(error) && error.statusCode === 401 ? signedOut() : error;
      });
    if (!token) throw new Error('Better Auth gave no new token');
    return signToken(token);
  });
}

/** Erases the account, its rooms, and the codes and limits kept for its address. */
export async function deleteAccount({ id, email }: User, password: string): Promise<void> {
  await withPassword({ email, password }, wrongPassword(), async (tx) => {
    // A sync locks the ledger before the rooms. The other order could deadlock with it.
    await tx.$executeRaw`SELECT FROM "Ledger" WHERE "ownerId" = ${id} FOR UPDATE`;
    await tx.user.deleteMany({ where: { id } });
    await tx.deletedAccount.createMany({ data: { id }, skipDuplicates: true });
    await forgetCodes(tx, email);
    await forgetAttempts(tx, email);
  });
}
