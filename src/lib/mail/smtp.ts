import { once } from 'node:events';

import { createTransport } from 'nodemailer';

import { readSettings } from '@/lib/settings';

import type { Message } from './messages';

// The app gives up after 15 s, and should hear of a failure before that.
const TIMEOUT_MS = 10_000;

const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** What nodemailer and Node add to a failure. */
export type MailError = Error & { code?: string; command?: string };

export function sender(): string {
  return readSettings().MAIL_FROM ?? 'QR Attendance <no-reply@localhost>';
}

/** A password never crosses a network in the clear, even if the server offers no STARTTLS. */
export function needsTls(smtpUrl: string): boolean {
  const { password, hostname } = new URL(smtpUrl);
  return password !== '' && !LOCAL_HOSTS.includes(hostname);
}

function transportTo(url: string): ReturnType<typeof createTransport> {
  return createTransport({ url, requireTLS: needsTls(url), socketTimeout: 2 * TIMEOUT_MS });
}

/** Resolves once the server has accepted the message. */
export async function sendBySmtp(url: string, { to, subject, text, html }: Message): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  await transportTo(url).sendMail({ from: sender(), to, subject, text, html, signal });
}

/** Connects and signs in, and sends nothing. */
export async function greetSmtp(url: string): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const late = once(signal, 'abort').then(() => signal.throwIfAborted());
  await Promise.race([transportTo(url).verify(), late]);
}

/** One line for the operator, with what to check. It never holds the password or the message. */
export function describeMailError({ name, code, command, message }: MailError): string {
  if (name === 'AbortError' || name === 'TimeoutError')
    return `The mail server did not answer within ${TIMEOUT_MS / 1000} s. Check the host and port in SMTP_URL, and the firewall.`;
  if (/wrong version number|packet length too long/.test(message))
    return 'This port does not start with TLS. Use smtp:// in SMTP_URL, or port 465.';

  const cause = message.replace(/\s+/g, ' ').replace(/[ .]+$/, '');
  if (code === 'EAUTH')
    return `${cause}. Check the user and the password in SMTP_URL; most providers want an app password.`;
  if (command === 'MAIL FROM') return `${cause}. Check MAIL_FROM, and the user in SMTP_URL.`;
  if (/certificate/i.test(cause))
    return `${cause}. Check the host in SMTP_URL; a private authority goes in NODE_EXTRA_CA_CERTS.`;
  return command === 'CONN' ? `${cause}. Check the host and port in SMTP_URL.` : `${cause}.`;
}
