import {
  signedInReply,
  tokenReply,
  userReply,
  type ChangePasswordForm,
  type DeleteAccountForm,
  type RegisterForm,
  type SignedInReply,
  type SignInForm,
} from '@qr-attendance/rules';
import { shallow } from 'zustand/vanilla/shallow';

import { CallError, isUnreachable, NO_CONNECTION } from '../api/call-error';
import { request } from '../api/request';
import { serverAddress } from '../api/server-address';
import { whenCachedForOffline } from '../offline-cache';
import type { Workspace } from '../workspace/workspace';
import { accountState, enterAccount, leaveAccount, updateCredentials } from './account-state';
import { deletionNews, forgetCopy, signOuts } from './leftovers';
import { isRefusal } from './problem';
import { askStatus, emptyReply, eraseDeletedAccount, keepUp, noteOpenCopy, revoke } from './upkeep';

// Also gives a server that is still at work on the lost call the time to finish it.
const FIND_OUT_AFTER_MS = 3000;

function logIn({ email, password }: SignInForm): Promise<SignedInReply> {
  const body = { email, password };
  return request(serverAddress(), null, { path: '/auth/login', body, reply: signedInReply });
}

/** Notes what must be settled with the server once the open account is closed. */
async function setAside(): Promise<void> {
  const { user, token } = accountState.getState().credentials ?? {};
  if (!user || !token) return noteOpenCopy();
  // A full storage must not bar signing out, which frees it.
  await noteOpenCopy().catch(() => {});
  await signOuts.revise((waiting) => [...waiting, { userId: user.id, token }]);
}

async function enterBy(answer: Promise<SignedInReply>): Promise<void> {
  // Whoever sees their rooms may go offline at once.
  const [credentials] = await Promise.all([answer, whenCachedForOffline()]);
  if (accountState.getState().credentials?.user.id !== credentials.user.id) await setAside();
  await enterAccount(credentials);
  await forgetCopy(credentials.user.id);
  await deletionNews.write(null);
  void keepUp();
}

export function signIn(form: SignInForm): Promise<void> {
  return enterBy(logIn(form));
}

/** The address of a registration whose reply never came, and which may so have made the account. */
let unansweredAddress: string | undefined;

export function createAccount(body: RegisterForm): Promise<void> {
  const call = { path: '/auth/register', body, reply: signedInReply };
  return enterBy(
    request(serverAddress(), null, call).catch((error: unknown) => {
      if (isUnreachable(error)) unansweredAddress = body.email;
      if (!isRefusal(error, 'email_taken') || unansweredAddress !== body.email) throw error;
      return logIn(body).catch(() => Promise.reject(error));
    }),
  );
}

/** Works offline too. The token is revoked and the store erased once the server answers. */
export async function signOut(): Promise<void> {
  await setAside();
  await leaveAccount('never');
  void keepUp();
}

/** Tries a password without entering the account. */
export async function passwordWorks(form: SignInForm): Promise<boolean> {
  const reply = await logIn(form).catch(() => null);
  if (reply) revoke(reply.token).catch(() => {});
  return reply !== null;
}

type Errand<Result> = {
  attempt(): Promise<Result>;
  /** Gives the lost result, or throws if the attempt had no effect. */
  findOut(): Promise<Result>;
  onDoubt(): void;
};

/** For a call that cannot be repeated: if its reply is lost, asks until the outcome is known. */
async function seeThrough<Result>({ sync }: Workspace, errand: Errand<Result>): Promise<Result> {
  if (!sync.activity.getState().connected) throw new CallError('no_connection', NO_CONNECTION);
  for (let ask = errand.attempt; ; ask = errand.findOut) {
    try {
      return await ask();
    } catch (error) {
      if (!isUnreachable(error)) throw error;
    }
    errand.onDoubt();
    await new Promise((resolve) => setTimeout(resolve, FIND_OUT_AFTER_MS));
  }
}

export async function changePassword(
  workspace: Workspace,
  { email, ...body }: ChangePasswordForm & { email: string },
  onDoubt: () => void,
): Promise<void> {
  const { userId, call } = workspace;
  const { token } = await seeThrough(workspace, {
    attempt: () => call({ path: '/auth/change-password', body, reply: tokenReply }),
    findOut: () =>
      refreshUser(workspace).then(
        () => Promise.reject(new CallError('not_done', 'The password was not changed. Try again.')),
        // A change would have revoked this token.
        (refusal: unknown) => {
          if (!isRefusal(refusal, 'signed_out')) throw refusal;
          return logIn({ email, password: body.newPassword }).catch((error: unknown) => {
            throw isUnreachable(error) ? error : refusal;
          });
        },
      ),
    onDoubt,
  });
  // This also undoes the expiry that a sync, in flight with the old token, may have noted.
  await updateCredentials(userId, () => ({ token }));
}

export async function deleteAccount(
  workspace: Workspace,
  body: DeleteAccountForm,
  onDoubt: () => void,
): Promise<void> {
  const { userId, call } = workspace;
  await seeThrough<unknown>(workspace, {
    attempt: () => call({ method: 'DELETE', path: '/me', body, reply: emptyReply }),
    async findOut() {
      if ((await askStatus(userId)) !== 'deleted')
        throw new CallError('not_done', 'Nothing was deleted. Try again.');
    },
    onDoubt,
  });
  await eraseDeletedAccount(userId);
}

/** Takes up a plan, a confirmation or an address that came about elsewhere. */
export async function refreshUser({ userId, call }: Workspace): Promise<void> {
  const before = accountState.getState().credentials?.user;
  const { user } = await call({ method: 'GET', path: '/me', reply: userReply });
  if (shallow(user, before)) return;
  // A slow answer must not undo what has been learnt since it was asked for.
  await updateCredentials(userId, (known) => (shallow(known.user, before) ? { user } : {}));
}
