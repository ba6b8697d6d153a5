import type { User } from '@qr-attendance/rules';
import { afterEach, vi } from 'vitest';

import { POST as accountStatus } from '@/app/auth/account-status/route';
import { POST as changeEmailConfirm } from '@/app/auth/change-email-confirm/route';
import { POST as changeEmail } from '@/app/auth/change-email/route';
import { POST as changePassword } from '@/app/auth/change-password/route';
import { POST as login } from '@/app/auth/login/route';
import { POST as logout } from '@/app/auth/logout/route';
import { POST as register } from '@/app/auth/register/route';
import { POST as resetConfirm } from '@/app/auth/reset-confirm/route';
import { POST as resetRequest } from '@/app/auth/reset-request/route';
import { POST as verifyConfirm } from '@/app/auth/verify-confirm/route';
import { POST as verifyRequest } from '@/app/auth/verify-request/route';
import { DELETE as deleteMe, GET as me } from '@/app/me/route';

const handlers = {
  accountStatus,
  changeEmail,
  changeEmailConfirm,
  changePassword,
  deleteMe,
  login,
  logout,
  me,
  register,
  resetConfirm,
  resetRequest,
  verifyConfirm,
  verifyRequest,
};

export interface Answer {
  status: number;
  retryAfter: number | null;
  body: {
    token: string;
    user: User;
    code?: string;
    message?: string;
    triesLeft?: number;
    codeSent?: boolean;
  };
}

export async function call(
  name: keyof typeof handlers,
  { token, network, ...body }: Record<string, string> = {},
): Promise<Answer> {
  const headers = new Headers();
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (network) headers.set('x-client-address', network);
  const response = await handlers[name](
    new Request(`http://localhost/${name}`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    }),
  );
  const retryAfter = Number(response.headers.get('retry-after')) || null;
  return { status: response.status, retryAfter, body: await response.json() };
}

export const ana = { name: 'Ana Lima', email: 'ana@example.com', password: 'correct horse' };

export async function registered(person = ana): Promise<string> {
  return (await call('register', person)).body.token;
}

export function inParallel(count: number, send: (n: number) => Promise<Answer>): Promise<Answer[]> {
  return Promise.all(Array.from({ length: count }, (_, n) => send(n)));
}

/** How many answers had each error code, with `ok` for success. */
export function countByCode(answers: Answer[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { body } of answers) counts[body.code ?? 'ok'] = (counts[body.code ?? 'ok'] ?? 0) + 1;
  return counts;
}

/** Moves the clock on and stops it there until the test ends. */
export function advanceClock(milliseconds: number): void {
  vi.setSystemTime(Date.now() + milliseconds);
}

afterEach(() => void vi.useRealTimers());
