import {
  codeRules,
  deliveryField,
  deliveryReply,
  userReply,
  type CodeForm,
  type Delivery,
  type ResetConfirmForm,
} from '@qr-attendance/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { CallError, isUnreachable } from '../api/call-error';
import { request } from '../api/request';
import { serverAddress } from '../api/server-address';
import { readStored } from '../store/stored-json';
import { emptyReply, passwordWorks, refreshUser } from './account-calls';
import { updateCredentials } from './account-state';
import { isCodeRefusal } from './problem';
import type { Workspace } from '../workspace/workspace';

const sentCode = z.object({ email: z.string(), delivery: deliveryField, resendAt: z.number() });
export type SentCode = z.output<typeof sentCode>;

/** How one kind of code is asked for, and where the device notes that it was. */
export type CodeFlow = {
  /** Null when no code is needed any more. */
  ask(email: string): Promise<{ delivery: Delivery } | null>;
  read(): Promise<string | null>;
  write(note: string | null): Promise<void>;
};

// Well past a code's life, so that a latecomer is told "Code expired" rather than shown no field.
const NOTE_LIFETIME_MS = 60 * 60_000;
const CONFIRMATION_KEY = 'confirmation-code';
const RESET_KEY = 'qr-attendance/reset-code';

export function confirmationFlow(workspace: Workspace): CodeFlow {
  const { storage } = workspace.store.device;
  return {
    ask: () =>
      workspace
        .call({ path: '/auth/verify-request', reply: deliveryReply })
        .catch(async (error: unknown) => {
          if (!(error instanceof CallError) || error.code !== 'already_verified') throw error;
          await refreshUser(workspace);
          return null;
        }),
    read: async () => (await storage.exclusive((access) => access.getMany([CONFIRMATION_KEY])))[0],
    write: (note) =>
      storage.exclusive((access) =>
        note ? access.setMany([[CONFIRMATION_KEY, note]]) : access.removeMany([CONFIRMATION_KEY]),
      ),
  };
}

export const resetFlow: CodeFlow = {
  ask: (email) =>
    request(serverAddress(), null, {
      path: '/auth/reset-request',
      body: { email },
      reply: deliveryReply,
    }),
  read: () => AsyncStorage.getItem(RESET_KEY),
  write: (note) =>
    note ? AsyncStorage.setItem(RESET_KEY, note) : AsyncStorage.removeItem(RESET_KEY),
};

/** The note only spares a second request, so a storage that fails must not stop the flow. */
export function noteSentCode(flow: CodeFlow, sent: SentCode | null): Promise<void> {
  return flow.write(sent && JSON.stringify(sent)).catch(() => {});
}

export async function recallSentCode(flow: CodeFlow): Promise<SentCode | null> {
  const sent = readStored(sentCode, await flow.read().catch(() => null));
  if (!sent || Date.now() < sent.resendAt + NOTE_LIFETIME_MS) return sent;
  await noteSentCode(flow, null);
  return null;
}

/** `fresh` is false when the server said to wait, which means that a code is already on its way. */
export async function askForCode(
  flow: CodeFlow,
  email: string,
): Promise<{ sent: SentCode | null; fresh: boolean }> {
  const waiting = (delivery: Delivery, seconds: number = codeRules.resendSeconds): SentCode => ({
    email,
    delivery,
    resendAt: Date.now() + seconds * 1000,
  });
  try {
    const reply = await flow.ask(email);
    return { sent: reply && waiting(reply.delivery), fresh: reply !== null };
  } catch (error) {
    if (!(error instanceof CallError) || error.code !== 'resend_wait') throw error;
    const { delivery } = deliveryReply.parse(error.reply?.body);
    return { sent: waiting(delivery, error.reply?.retryAfterSeconds), fresh: false };
  }
}

export async function confirmEmail(workspace: Workspace, body: CodeForm): Promise<void> {
  const { user } = await workspace.call({ path: '/auth/verify-confirm', body, reply: userReply });
  await updateCredentials(user.id, () => ({ user }));
  await noteSentCode(confirmationFlow(workspace), null);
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
  await noteSentCode(resetFlow, null);
}
