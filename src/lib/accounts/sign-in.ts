import type { RegisterForm, SignedInReply, SignInForm } from '@qr-attendance/rules';
import { hashPassword } from 'better-auth/crypto';

import type { Transaction } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { withAddressLock } from './address-lock';
import { authWithin } from './better-auth';
import { withPassword } from './password-check';
import { signToken } from './tokens';
import { userByEmail } from './users';

async function signedIn(
  tx: Transaction,
  email: string,
  token: string | null,
): Promise<SignedInReply> {
  const user = await userByEmail(tx, email);
  if (!token || !user) throw new Error('Better Auth signed nobody in');
  return { token: signToken(token), user };
}

export async function register(form: RegisterForm): Promise<SignedInReply> {
  const newHash = await hashPassword(form.password);
  return withAddressLock<SignedInReply>(form.email, async (tx) => {
    if (await userByEmail(tx, form.email)) {
      throw new ApiError(409, 'email_taken', 'This e-mail address already has an account');
    }
    const { token } = await authWithin(tx, { newHash }).api.signUpEmail({ body: form });
    return signedIn(tx, form.email, token);
  });
}

export async function signIn(form: SignInForm): Promise<SignedInReply> {
  const refusal = new ApiError(401, 'wrong_credentials', 'Wrong e-mail or password');
  return withPassword(form, refusal, async (tx, provenHash) => {
    const { token } = await authWithin(tx, { provenHash }).api.signInEmail({ body: form });
    return signedIn(tx, form.email, token);
  });
}
