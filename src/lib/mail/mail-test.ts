import { emailField } from '@qr-attendance/rules';

import { readSettings } from '@/lib/settings';

import { testMessage } from './messages';
import { describeMailError, sendBySmtp, sender, type MailError } from './smtp';

/** Sends the operator's test message, without the database. Gives one line, or throws one. */
export async function testMail(address: string): Promise<string> {
  const { SMTP_URL } = readSettings();
  if (!SMTP_URL) throw new Error('SMTP_URL is not set, so mail is only filed in the outbox.');
  const { data: to } = emailField.safeParse(address);
  if (!to) throw new Error(`${JSON.stringify(address)} is not an e-mail address.`);

  await sendBySmtp(SMTP_URL, testMessage(to)).catch((error: MailError) => {
    throw new Error(`Mail could not be sent: ${describeMailError(error)}`);
  });
  return `${new URL(SMTP_URL).host} accepted a message from ${sender()} to ${to}. Check that it arrives.`;
}
