import {
  signedInReply,
  tokenReply,
  userReply,
  type ChangePasswordForm,
  type DeleteAccountForm,
  type RegisterForm,
  type SignInForm,
} from '@qr-attendance/rules';
import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { request } from '../api/request';
import { serverAddress } from '../api/server-address';
import { whenCachedForOffline } from '../offline-cache';
import { accountState, enterAccount, leaveAccount, updateCredentials } from './account-state';
import type { Workspace } from '../workspace/workspace';

export const emptyReply = z.object({});

async function enterBy(path: string, body: object): Promise<void> {
  const [credentials] = await Promise.all([
    request(serverAddress(), null, { path, body, reply: signedInReply }),
    // Whoever sees their rooms may go offline at once.
    whenCachedForOffline(),
  ]);
  await enterAccount(credentials);
}

function revoke(token: string): void {
  request(serverAddress(), token, { path: '/auth/logout', reply: emptyReply }).catch(() => {});
}

export function signIn(form: SignInForm): Promise<void> {
  return enterBy('/auth/login', form);
}

export function createAccount(form: RegisterForm): Promise<void> {
  return enterBy('/auth/register', form);
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const token = accountState.getState().credentials?.token;
  await leaveAccount('unless-ops-wait');
  if (token) revoke(token);
}

/** Tries a password without entering the account. */
export async function passwordWorks({ email, password }: SignInForm): Promise<boolean> {
  const login = { path: '/auth/login', body: { email, password }, reply: tokenReply };
  const reply = await request(serverAddress(), null, login).catch(() => null);
  if (reply) revoke(reply.token);
  return reply !== null;
}

export async function changePassword(
  { userId, call }: Workspace,
  body: ChangePasswordForm,
): Promise<void> {
  const { token } = await call({ path: '/auth/change-password', body, reply: tokenReply });
  // This also undoes the expiry that a sync, in flight with the old token, may have noted.
  await updateCredentials(userId, () => ({ token }));
}

export async function deleteAccount({ call }: Workspace, body: DeleteAccountForm): Promise<void> {
  await call({ method: 'DELETE', path: '/me', body, reply: emptyReply });
  await leaveAccount('always');
}

/** Takes up a plan or a confirmation that came about elsewhere. */
export async function refreshUser({ userId, call }: Workspace): Promise<void> {
  const before = accountState.getState().credentials?.user;
  const { user } = await call({ method: 'GET', path: '/me', reply: userReply });
  if (shallow(user, before)) return;
  // A slow answer must not undo what has been learnt since it was asked for.
  await updateCredentials(userId, (known) => (shallow(known.user, before) ? { user } : {}));
}
