import { codeRules, deliveryField, resendWaitReply, type Delivery } from '@qr-attendance/rules';
import * as z from 'zod';

import { readStored } from '../store/storage';
import type { Workspace } from '../workspace/workspace';
import { plainPlace } from './leftovers';
import { isRefusal } from './problem';

const sentCode = z.object({
  /** Empty for a change of address that another device asked for. */
  email: z.string(),
  /** Null when the organizer brought a code that this device did not ask for. */
  delivery: deliveryField.nullable(),
  resendAt: z.number(),
});
export type SentCode = z.output<typeof sentCode>;

/** Where the device notes a code that waits to be entered, so that a reload asks for no other. */
export type CodeNote = {
  key: string;
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
};

// Well past a code's life, so that a latecomer is told "Code expired" rather than shown no field.
const NOTE_LIFETIME_MS = 60 * 60_000;
const RESET_KEY = 'qr-attendance/reset-code';

export const resetNote: CodeNote = { key: RESET_KEY, ...plainPlace(RESET_KEY) };

export function accountNote(
  { store }: Workspace,
  key: 'confirmation-code' | 'new-address-code',
): CodeNote {
  return {
    key,
    read: async () => (await store.withStorage((access) => access.getMany([key])))[0],
    write: (value) =>
      store.withStorage((access) =>
        value ? access.setMany([[key, value]]) : access.removeMany([key]),
      ),
  };
}

const watchers = new Set<{ key: string; tell(sent: SentCode | null): void }>();

/** The note only spares a second request, so a storage that fails must not stop the flow. */
export async function noteSentCode(note: CodeNote, sent: SentCode | null): Promise<void> {
  await note.write(sent && JSON.stringify(sent)).catch(() => {});
  for (const { key, tell } of watchers) if (key === note.key) tell(sent);
}

/** Tells what the note says now and after each change, as when a slow request ends behind a screen. */
export function watchSentCode(note: CodeNote, tell: (sent: SentCode | null) => void): () => void {
  const watcher = { key: note.key, tell };
  watchers.add(watcher);
  void note
    .read()
    .catch(() => null)
    .then((stored) => {
      const sent = readStored(sentCode, stored);
      if (!sent || Date.now() < sent.resendAt + NOTE_LIFETIME_MS) return tell(sent);
      return noteSentCode(note, null);
    });
  return () => void watchers.delete(watcher);
}

export function noteBroughtCode(note: CodeNote, email: string): Promise<void> {
  return noteSentCode(note, { email, delivery: null, resendAt: Date.now() });
}

/** Notes the code that `answer` says was sent. False if it is an earlier one and no new one went. */
export async function noteAnswer(
  note: CodeNote,
  email: string,
  answer: Promise<{ delivery: Delivery }>,
): Promise<boolean> {
  const noteWait = (delivery: Delivery, seconds: number = codeRules.resendSeconds): Promise<void> =>
    noteSentCode(note, { email, delivery, resendAt: Date.now() + seconds * 1000 });
  try {
    await noteWait((await answer).delivery);
    return true;
  } catch (error) {
    if (!isRefusal(error, 'resend_wait')) throw error;
    // A wait alone proves nothing: that mail may still be on its way, or its code used up.
    const { data: wait } = resendWaitReply.safeParse(error.reply?.body);
    if (!wait?.codeSent) throw error;
    await noteWait(wait.delivery, error.reply?.retryAfterSeconds);
    return false;
  }
}
