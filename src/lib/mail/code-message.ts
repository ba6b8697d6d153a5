import { codeRules } from '@qr-attendance/rules';
import { escapeUTF8 } from 'entities/escape';

import type { Message } from './send-mail';

export type CodePurpose = 'confirm' | 'reset';

const PRODUCT = 'QR Attendance';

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
};

export function codeMessage(
  purpose: CodePurpose,
  recipient: { name: string; email: string },
  code: string,
): Message {
  const { title, action, unasked } = wording[purpose];
  // On one line, so that a name cannot pose as a paragraph of ours.
  const greeting = `Hello ${recipient.name.replace(/[\s\p{Cc}]+/gu, ' ')},`;
  const instruction = `Enter this code in ${PRODUCT} to ${action}:`;
  const lifetime = `It works once and expires in ${codeRules.lifetimeMinutes} minutes.`;
  const footer = `If you did not ask for this code, ignore this message. ${unasked}`;

  return {
    to: recipient.email,
    subject: `${code} is your ${PRODUCT} ${title}`,
    text: `${[greeting, instruction, code, lifetime, footer].join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;font:16px/1.5 system-ui,sans-serif">
<p>${escapeUTF8(greeting)}</p>
<p>${instruction}</p>
<p style="font:700 32px/1.5 ui-monospace,monospace;letter-spacing:4px;user-select:all">${code}</p>
<p>${lifetime}</p>
<p style="color:#5a5c63;font-size:14px">${footer}</p>
</body>
</html>`,
  };
}
