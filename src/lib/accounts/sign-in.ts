import type { RegisterForm, SignedInReply, SignInForm } from '@qr-attendance/rules';

import type { Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { withAddressLock } from './address-lock';
import { withAuth } from './better-auth';
import { forgetCodes } from './codes';
import { hashToStore, withPassword } from './password-check';
import { issuedToken } from './tokens';
import { authAddress, refuseIfTaken, toUser } from './users';

type NewLogin = { headers: Headers; response: { user: { id: string } } };

async function signedIn(tx: Transaction, login: NewLogin): Promise<SignedInReply> {
  const user = await tx.user.findUniqueOrThrow({ where: { id: login.response.user.id } });
  return { token: issuedToken(login), user: toUser(user) };
}

export async function register(form: RegisterForm): Promise<SignedInReply> {
  const newHash = await hashToStore(form.password);
  const body = { ...form, email: authAddress(form.email) };
  return withAddressLock<SignedInReply>([form.email], async (tx) => {
    await refuseIfTaken(tx, form.email);
    // A reset that was asked for before the account existed sent nothing.
    await forgetCodes(tx, form.email);
    const login = await withAuth({ tx, newHash }, ({ api }) =>
      api.signUpEmail({ body, returnHeaders: true }),
    );
    return signedIn(tx, login);
  });
}

export async function signIn(form: SignInForm): Promise<SignedInReply> {
  const refusal = new ApiError(401, 'wrong_credentials', 'Wrong e-mail or password');
  const body = { ...form, email: authAddress(form.email) };
  return withPassword(form, refusal, async (tx, provenHash) => {
    const login = await withAuth({ tx, provenHash }, ({ api }) =>
      api.signInEmail({ body, returnHeaders: true }),
    );
    return signedIn(tx, login);
  });
}
