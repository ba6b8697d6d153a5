import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { simpleParser } from 'mailparser';
import type { SMTPServerOptions } from 'smtp-server';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { readSettings } from '@/lib/settings';
import { openMailbox } from '@/lib/testing/mailbox';
import { createScratch } from '@/lib/testing/scratch';

import { testMail } from '../mail-test';
import { codeMessage } from '../messages';
import { mailDelivery, rehearseMail, sendMail } from '../send-mail';
import { needsTls } from '../smtp';

const message = codeMessage(
  'confirm',
  { id: 'ana', name: 'Ana Lima', email: 'ana@example.com' },
  '012345',
);

const PASSWORD = 'p@ss/word';
const LOGIN = `mailer:${encodeURIComponent(PASSWORD)}`;
// smtp-server's own certificate is self-signed.
const ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';

const withPassword: SMTPServerOptions = {
  authOptional: false,
  onAuth: ({ username, password }, _session, done) =>
    password === PASSWORD ? done(null, { user: username }) : done(new Error('Wrong password')),
};

async function mailboxAt(url: string, options?: SMTPServerOptions) {
  const mailbox = await openMailbox(options);
  onTestFinished(mailbox.close);
  vi.stubEnv('SMTP_URL', url.replace('HOST', mailbox.host));
  return mailbox;
}

let printed: string[];
beforeEach(() => {
  printed = [];
  for (const level of ['log', 'error'] as const) {
    vi.spyOn(console, level).mockImplementation((line) => printed.push(line));
  }
  vi.stubEnv('MAIL_FROM', 'Attendance <attendance@example.org>');
});
afterEach(() => void vi.unstubAllEnvs());

describe('the message', () => {
  it('gives the code, its lifetime and a line for strangers, in text and HTML', async () => {
    const mailbox = await mailboxAt('smtp://HOST');
    await sendMail(message);
    const [mail] = mailbox.to('ana@example.com');
    expect([mail.code, mail.from?.value[0].address]).toEqual(['012345', 'attendance@example.org']);
    for (const part of [mail.text, mail.html]) {
      expect(part).toMatch(/012345[^]*10 minutes[^]*did not ask/);
    }
    expect(printed).toEqual([]);
  });

  it('keeps a name with markup and line breaks as text', async () => {
    const mailbox = await mailboxAt('smtp://HOST');
    const name = '<b>Zoë</b> & 李\r\nBcc: eve@example.com\n\n999999\n.';
    await sendMail(codeMessage('reset', { id: 'zoe', name, email: 'zoe@example.com' }, '012345'));
    const [mail] = mailbox.received;
    expect([mail.recipients, mail.code]).toEqual([['zoe@example.com'], '012345']);
    expect(mail.text).toContain('Hello <b>Zoë</b> & 李 Bcc: eve@example.com 999999 .,');
    expect(mail.html).toContain('Hello &lt;b&gt;Zoë&lt;/b&gt; &amp; 李');
  });
});

describe('SMTP', () => {
  it.each([
    ['smtps', { secure: true }],
    ['smtp', { hideSTARTTLS: false }],
  ])('signs in over TLS with %s', async (scheme, tls) => {
    const url = `${scheme}://${LOGIN}@HOST${ANY_CERTIFICATE}`;
    const mailbox = await mailboxAt(url, { ...withPassword, ...tls });
    expect([await sendMail(message), mailDelivery()]).toEqual([true, 'smtp']);
    expect(mailbox.received).toMatchObject([{ overTls: true, code: '012345' }]);
  });

  it.each([
    ['a wrong password', `smtps://mailer:other-word@HOST${ANY_CERTIFICATE}`, { secure: true }],
    ['an untrusted certificate', `smtps://${LOGIN}@HOST`, { secure: true }],
    [
      'a server without the TLS that the URL requires',
      `smtp://${LOGIN}@HOST?requireTLS=true`,
      { disabledCommands: ['STARTTLS'], allowInsecureAuth: true },
    ],
  ])('fails on %s, and logs neither password nor code', async (_cause, url, options) => {
    const mailbox = await mailboxAt(url, { ...withPassword, ...options });
    expect(await sendMail(message)).toBe(false);
    expect(mailbox.received).toEqual([]);
    expect(printed.at(-1)).toMatch(/^Mail could not be sent: /);
    expect(printed.join()).not.toMatch(/other-word|p@ss|p%40ss|012345/);
  });

  it('requires TLS for a password that would leave the machine', () => {
    expect(needsTls('smtp://mailer:word@mail.example.org:587')).toBe(true);
    expect(needsTls('smtp://mailer:word@localhost:25')).toBe(false);
    expect(needsTls('smtp://mail.example.org:25')).toBe(false);
  });

  it("gives up on a silent server before the app's 15 s", { timeout: 15_000 }, async () => {
    await mailboxAt('smtp://HOST', { onConnect() {} });
    expect(await Promise.all([sendMail(message), rehearseMail()])).toEqual([false, false]);
    expect(printed).toEqual(Array(2).fill(expect.stringContaining('did not answer within 10 s')));
  });

  it.each(['mail.example.org', 'https://mail.example.org', 'smtp://mailer:a/b@mail.example.org'])(
    'refuses the setting %s',
    (SMTP_URL) => expect(() => readSettings({ SMTP_URL })).toThrow(/^SMTP_URL: Must look like/),
  );
});

describe('the mail test', () => {
  const refuse = (_address: unknown, _session: unknown, done: (error: Error) => void) =>
    done(new Error('Not yours'));

  it('sends one message and says who took it', async () => {
    const mailbox = await mailboxAt(`smtp://${LOGIN}@HOST`, {
      ...withPassword,
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
    });
    expect(await testMail(' Ana@example.com')).toBe(
      `${mailbox.host} accepted a message from Attendance <attendance@example.org> to ana@example.com. Check that it arrives.`,
    );
    expect(mailbox.received).toMatchObject([{ subject: 'QR Attendance mail test' }]);
  });

  it.each([
    [
      /Invalid login.*app password/,
      `smtps://mailer:other-word@HOST${ANY_CERTIFICATE}`,
      { secure: true },
    ],
    [/certificate.*NODE_EXTRA_CA_CERTS/, 'smtps://HOST', { secure: true }],
    [/does not start with TLS/, 'smtps://HOST', {}],
    [/Not yours.*MAIL_FROM/, 'smtp://HOST', { authOptional: true, onMailFrom: refuse }],
    [/recipients.*Not yours/, 'smtp://HOST', { authOptional: true, onRcptTo: refuse }],
    [/SMTP_URL is not set/, '', {}],
  ])('gives the cause in one line: %s', async (cause, url, options) => {
    await mailboxAt(url, { ...withPassword, ...options });
    const line = await testMail('ana@example.com').catch((error: Error) => error.message);
    expect(line).toMatch(cause);
    expect(line).not.toMatch(/\n|other-word/);
  });

  it('names a closed port, and an address that is none', async () => {
    await (await mailboxAt('smtp://HOST')).close();
    await expect(testMail('ana@example.com')).rejects.toThrow(/ECONNREFUSED.*host and port/);
    await expect(testMail('ana\n')).rejects.toThrow('"ana\\n" is not an e-mail address.');
  });
});

it('files the message and prints the code without SMTP_URL', async () => {
  const { env, remove } = await createScratch();
  onTestFinished(remove);
  vi.stubEnv('DATA_DIR', env.DATA_DIR);
  vi.stubEnv('SMTP_URL', '');
  expect([await sendMail(message), mailDelivery()]).toEqual([true, 'outbox']);

  const outbox = path.join(env.DATA_DIR, 'outbox');
  const files = await readdir(outbox);
  expect(files).toEqual([expect.stringMatching(/\.eml$/)]);
  const mail = await simpleParser(await readFile(path.join(outbox, files[0])));
  expect(mail.text).toBe(message.text);
  expect(printed).toEqual([expect.stringMatching(/ana@example\.com.*\.eml.*012345/)]);
});
