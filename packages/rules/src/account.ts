import punycode from 'punycode.js';
import * as z from 'zod';

import { personNameField } from './fields';
import { limits } from './limits';

export const codeRules = {
  digits: 6,
  lifetimeMinutes: 10,
  tries: 5,
  resendSeconds: 60,
  perDay: 10,
} as const;

export function resendWaitMessage(seconds: number): string {
  return `Wait ${seconds} s to resend`;
}

const NOT_AN_ADDRESS = 'Enter a valid e-mail address';
const LONGEST_ADDRESS = 254;
// zod's own pattern, with a last label that may be international too.
const ASCII_ADDRESS =
  /^(?:[\w'+-]+\.)*[\w'+-]*[\w+-]@(?:[a-z\d][a-z\d-]*\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)$/;
const DOMAIN_CHARACTERS = /^[\p{L}\p{M}\p{N}.。-]+$/u;

function withAsciiDomain(address: string): string {
  const normal = address.normalize('NFKC').toLowerCase();
  const domain = normal.slice(normal.indexOf('@') + 1);
  return DOMAIN_CHARACTERS.test(domain) ? punycode.toASCII(normal) : normal;
}

/** Gives an address's one stored spelling: lower case, with an international domain as `xn--…`. */
export const emailField = z
  .string()
  .trim()
  .max(LONGEST_ADDRESS, { error: NOT_AN_ADDRESS, abort: true })
  .overwrite(withAsciiDomain)
  .refine((address) => address.length <= LONGEST_ADDRESS && ASCII_ADDRESS.test(address), {
    error: NOT_AN_ADDRESS,
  });

/** A stored address as people write it. */
export function readableAddress(email: string): string {
  try {
    const readable = punycode.toUnicode(email);
    return withAsciiDomain(readable) === email ? readable : email;
  } catch {
    return email;
  }
}

const passwordField = z
  .string()
  .max(limits.passwordMax, { error: `Use at most ${limits.passwordMax} characters`, abort: true });

const newPasswordField = passwordField.min(
  limits.passwordMin,
  `Use at least ${limits.passwordMin} characters`,
);

const knownPasswordField = passwordField.min(1, 'Enter your password');

const DIGIT = /\p{Nd}/u;

/** Rewrites the digits of any script as 0 to 9. Unicode keeps each script's ten together, from zero. */
export function asciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const point = digit.codePointAt(0) ?? 0;
    let first = point;
    while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
    return String((point - first) % 10);
  });
}

const NOT_A_CODE = `Enter the ${codeRules.digits}-digit code`;
const LONGEST_TYPED_CODE = 64;

const codeField = z
  .string()
  .max(LONGEST_TYPED_CODE, { error: NOT_A_CODE, abort: true })
  // Right-to-left text pastes with invisible marks.
  .overwrite((code) => asciiDigits(code).replace(/[\s\p{Cf}]/gu, ''))
  .regex(new RegExp(`^\\d{${codeRules.digits}}$`), NOT_A_CODE);

export const registerForm = z.object({
  name: personNameField,
  email: emailField,
  password: newPasswordField,
});
export type RegisterForm = z.output<typeof registerForm>;

export const signInForm = z.object({ email: emailField, password: knownPasswordField });
export type SignInForm = z.output<typeof signInForm>;

export const changePasswordForm = z
  .object({ currentPassword: knownPasswordField, newPassword: newPasswordField })
  // Compared as they are hashed.
  .refine((form) => form.currentPassword.normalize('NFKC') !== form.newPassword.normalize('NFKC'), {
    path: ['newPassword'],
    error: 'Choose a password other than the current one',
  });
export type ChangePasswordForm = z.output<typeof changePasswordForm>;

export const deleteAccountForm = z.object({ password: knownPasswordField });
export type DeleteAccountForm = z.output<typeof deleteAccountForm>;

export const changeEmailForm = z.object({ email: emailField, password: knownPasswordField });
export type ChangeEmailForm = z.output<typeof changeEmailForm>;

export const codeForm = z.object({ code: codeField });
export type CodeForm = z.output<typeof codeForm>;

export const resetRequestForm = z.object({ email: emailField });

export const resetConfirmForm = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
});
export type ResetConfirmForm = z.output<typeof resetConfirmForm>;

export const userRow = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  plan: z.enum(['free', 'paid']),
  createdAt: z.string(),
});
export type User = z.output<typeof userRow>;

export const userReply = z.object({ user: userRow });

export const tokenReply = z.object({ token: z.string() });

export const signedInReply = z.object({ token: z.string(), user: userRow });
export type SignedInReply = z.output<typeof signedInReply>;

/** `outbox` means that the server has no mail set up and only filed the message. */
export const deliveryField = z.enum(['smtp', 'outbox']);
export type Delivery = z.output<typeof deliveryField>;

export const deliveryReply = z.object({ delivery: deliveryField });

/** `codeSent` is true only if the request that began the wait sent a code which still works. */
export const resendWaitReply = deliveryReply.extend({ codeSent: z.boolean() });

export const accountStatusRequest = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/, 'Not an id'),
});

/** `unknown` is no deletion: the server may have lost the account. */
export const accountStatusField = z.enum(['exists', 'deleted', 'unknown']);
export type AccountStatus = z.output<typeof accountStatusField>;

export const accountStatusReply = z.object({ status: accountStatusField });
