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

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address')
  .pipe(z.email('Enter a valid e-mail address'));

const newPasswordField = z
  .string()
  .min(limits.passwordMin, `Use at least ${limits.passwordMin} characters`)
  .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters`);

const knownPasswordField = z.string().min(1, 'Enter your password');

const codeField = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${codeRules.digits}}$`), `Enter the ${codeRules.digits}-digit code`);

export const registerForm = z.object({
  name: personNameField,
  email: emailField,
  password: newPasswordField,
});
export type RegisterForm = z.output<typeof registerForm>;

export const signInForm = z.object({ email: emailField, password: knownPasswordField });
export type SignInForm = z.output<typeof signInForm>;

export const changePasswordForm = z.object({
  currentPassword: knownPasswordField,
  newPassword: newPasswordField,
});
export type ChangePasswordForm = z.output<typeof changePasswordForm>;

export const deleteAccountForm = z.object({ password: knownPasswordField });
export type DeleteAccountForm = z.output<typeof deleteAccountForm>;

export const confirmEmailForm = z.object({ code: codeField });
export type ConfirmEmailForm = z.output<typeof confirmEmailForm>;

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
