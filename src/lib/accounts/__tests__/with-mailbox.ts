import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';

import { openMailbox, type Mailbox } from '@/lib/testing/mailbox';

export let mailbox: Mailbox;

/** Call at the top of a test file: the server's mail goes to `mailbox`, emptied for each test. */
export function withMailbox(): void {
  beforeAll(async () => {
    mailbox = await openMailbox();
    vi.stubEnv('SMTP_URL', `smtp://${mailbox.host}`);
  });
  beforeEach(() => {
    mailbox.behaviour = 'accept';
    mailbox.received = [];
  });
  afterAll(() => mailbox.close());
}

/** Call in a test or a `beforeEach` that makes mail fail on purpose. */
export function muteMailFailures(): void {
  onTestFinished(vi.spyOn(console, 'error').mockImplementation(() => {}).mockRestore);
}

/** The code in the message that `request` causes. */
export async function codeFrom(request: () => Promise<unknown>): Promise<string> {
  const before = mailbox.received.length;
  await request();
  return mailbox.received.slice(before).find(({ code }) => code)!.code;
}
