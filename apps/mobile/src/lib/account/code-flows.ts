import {
  deliveryReply,
  userReply,
  type ChangeEmailForm,
  type CodeForm,
  type ResetConfirmForm,
} from '@qr-attendance/rules';

import { isUnreachable } from '../api/call-error';
import { request } from '../api/request';
import { serverAddress } from '../api/server-address';
import type { Workspace } from '../workspace/workspace';
import { passwordWorks, refreshUser } from './account-calls';
import { accountState, updateCredentials } from './account-state';
import { isCodeRefusal, isRefusal } from './problem';
import { accountNote, noteAnswer, noteSentCode, resetNote } from './sent-codes';
import { emptyReply } from './upkeep';

// Each `request…` is true if a new code went out.

export async function requestConfirmation(workspace: Workspace, email: string): Promise<boolean> {
  const answer = workspace.call({ path: '/auth/verify-request', reply: deliveryReply });
  try {
    return await noteAnswer(accountNote(workspace, 'confirmation-code'), email, answer);
  } catch (error) {
    if (!isRefusal(error, 'already_verified')) throw error;
    await refreshUser(workspace);
    return false;
  }
}

export async function confirmEmail(workspace: Workspace, body: CodeForm): Promise<void> {
  const { user } = await workspace.call({ path: '/auth/verify-confirm', body, reply: userReply });
  await updateCredentials(user.id, () => ({ user }));
  await noteSentCode(accountNote(workspace, 'confirmation-code'), null);
}

export async function requestEmailChange(
  workspace: Workspace,
  body: ChangeEmailForm,
): Promise<boolean> {
  const answer = workspace.call({ path: '/auth/change-email', body, reply: deliveryReply });
  const fresh = await noteAnswer(accountNote(workspace, 'new-address-code'), body.email, answer);
  // Two code fields would invite typing one's code into the other.
  await noteSentCode(accountNote(workspace, 'confirmation-code'), null);
  return fresh;
}

/** Succeeds once the account no longer has `oldEmail`, also if a lost reply used the code up. */
export async function confirmEmailChange(
  workspace: Workspace,
  body: CodeForm,
  oldEmail: string,
): Promise<void> {
  try {
    const call = { path: '/auth/change-email-confirm', body, reply: userReply };
    const { user } = await workspace.call(call);
    await updateCredentials(user.id, () => ({ user }));
  } catch (error) {
    await refreshUser(workspace).catch(() => {});
    const user = accountState.getState().credentials?.user;
    if (user?.id !== workspace.userId || user.email === oldEmail) throw error;
  }
}

export function requestReset(email: string): Promise<boolean> {
  const call = { path: '/auth/reset-request', body: { email }, reply: deliveryReply };
  return noteAnswer(resetNote, email, request(serverAddress(), null, call));
}

/** The code of a reset whose reply never came, and which may so have been used up by it. */
let unansweredCode: string | undefined;

export async function resetPassword(body: ResetConfirmForm): Promise<void> {
  try {
    await request(serverAddress(), null, { path: '/auth/reset-confirm', body, reply: emptyReply });
  } catch (error) {
    if (isUnreachable(error)) unansweredCode = body.code;
    const usedUp = isCodeRefusal(error) && unansweredCode === body.code;
    if (!usedUp || !(await passwordWorks(body))) throw error;
  }
}
