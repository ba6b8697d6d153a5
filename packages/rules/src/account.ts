import * as z from 'zod';

import { personNameField } from './fields';
import { limits } from './limits';

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address')
  .pipe(z.email('Enter a valid e-mail address'));

export const newPasswordField = z
  .string()
  .min(limits.passwordMin, `Use at least ${limits.passwordMin} characters`)
  .max(limits.passwordMax, `Use at most ${limits.passwordMax} characters`);

export const registerForm = z.object({
  name: personNameField,
  email: emailField,
  password: newPasswordField,
});

export const userRow = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  plan: z.enum(['free', 'paid']),
  createdAt: z.string(),
});
export type User = z.output<typeof userRow>;
