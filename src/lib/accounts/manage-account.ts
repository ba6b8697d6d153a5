import type { ChangePasswordForm, User } from '@qr-attendance/rules';

import { eraseMailOf } from '@/lib/mail/outbox';

import { forgetAttempts } from './attempts';
import { withAuth } from './better-auth';
import { forgetCodes } from './codes';
import { hashToStore, withPassword, wrongPassword } from './password-check';
import { bearerHeaders, issuedToken, throwAsSignedOut } from './tokens';

/** Ends every login of the account and any change of address, and gives the caller a new token. */
export async function changePassword(
  request: Request,
  { id, email }: User,
  form: ChangePasswordForm,
): Promise<string> {
  const newHash = await hashToStore(form.newPassword);
  const credentials = { email, password: form.currentPassword };

  return withPassword(credentials, wrongPassword(), async (tx, provenHash) => {
    await tx.addressChange.deleteMany({ where: { userId: id } });
    return withAuth({ tx, newHash, provenHash }, ({ api }) =>
      api.changePassword({
        headers: bearerHeaders(request),
        body: { ...form, revokeOtherSessions: true },
        returnHeaders: true,
      }),
    ).then(issuedToken, throwAsSignedOut);
  });
}

/** Erases the account, its rooms, its filed mail, and its codes and limits. Only its id is kept. */
export async function deleteAccount(user: User, password: string): Promise<void> {
  const { id, email } = user;
  await withPassword({ email, password }, wrongPassword(), async (tx) => {
    // A sync locks the ledger before the rooms. The other order could deadlock with it.
    await tx.$executeRaw`SELECT FROM "Ledger" WHERE "ownerId" = ${id} FOR UPDATE`;
    await tx.user.deleteMany({ where: { id } });
    await tx.deletedAccount.createMany({ data: { id }, skipDuplicates: true });
    await forgetCodes(tx, email);
    await forgetAttempts(tx, [id, email]);
  });
  await eraseMailOf(user);
}
