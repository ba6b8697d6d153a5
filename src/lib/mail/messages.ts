import { codeRules, readableAddress } from '@qr-attendance/rules';
import { escapeUTF8 } from 'entities/escape';

export interface Message {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Whose deletion erases a filed copy. */
  accountId?: string;
}

export type CodePurpose = 'confirm' | 'reset' | 'change';

type Recipient = { id: string; name: string; email: string };
type Paragraph = { text: string; style?: string };

const PRODUCT = 'QR Attendance';
const CODE_STYLE = 'font:700 32px/1.5 ui-monospace,monospace;letter-spacing:4px;user-select:all';
const FOOTER_STYLE = 'color:#5a5c63;font-size:14px';

const wording: Record<CodePurpose, { title: string; action: string; unasked: string }> = {
  confirm: {
    title: 'confirmation code',
    action: 'confirm your e-mail address',
    unasked: 'Nothing is confirmed without the code.',
  },
  reset: {
    title: 'password reset code',
    action: 'set a new password',
    unasked: 'Your password stays as it is.',
  },
  change: {
    title: 'code for a new address',
    action: 'make this the e-mail address of your account',
    unasked: 'Nothing changes without the code.',
  },
};

function compose(to: string, subject: string, paragraphs: Paragraph[]): Message {
  const body = paragraphs.map(
    ({ text, style }) => `<p${style ? ` style="${style}"` : ''}>${escapeUTF8(text)}</p>`,
  );
  return {
    to,
    subject,
    text: `${paragraphs.map(({ text }) => text).join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;font:16px/1.5 system-ui,sans-serif">
${body.join('\n')}
</body>
</html>`,
  };
}

function letter({ id, name, email }: Recipient, subject: string, body: Paragraph[]): Message {
  // On one line, so that a name cannot pose as a paragraph of ours.
  const greeting = { text: `Hello ${name.replace(/[\s\p{Cc}]+/gu, ' ')},` };
  return { ...compose(email, subject, [greeting, ...body]), accountId: id };
}

export function codeMessage(purpose: CodePurpose, recipient: Recipient, code: string): Message {
  const { title, action, unasked } = wording[purpose];
  return letter(recipient, `${code} is your ${PRODUCT} ${title}`, [
    { text: `Enter this code in ${PRODUCT} to ${action}:` },
    { text: code, style: CODE_STYLE },
    { text: `It works once and expires in ${codeRules.lifetimeMinutes} minutes.` },
    {
      text: `If you did not ask for this code, ignore this message. ${unasked}`,
      style: FOOTER_STYLE,
    },
  ]);
}

export function addressChangedMessage(before: Recipient, newEmail: string): Message {
  return letter(before, `Your ${PRODUCT} e-mail address was changed`, [
    {
      text: `Your ${PRODUCT} account now has the address ${readableAddress(newEmail)}. This one no longer signs in or resets the password.`,
    },
    {
      text: 'If you did not change it, someone else knows your password. Change the password under My account on a device that is still signed in, then the address, or tell whoever runs the server.',
    },
  ]);
}

export function testMessage(to: string): Message {
  return compose(to, `${PRODUCT} mail test`, [
    { text: `${PRODUCT} can send mail, so its confirmation and reset codes will go out too.` },
  ]);
}
