import { codeRules } from '@qr-attendance/rules';
import * as z from 'zod';

import { CallError, CONNECT_TO_CONTINUE, isUnreachable, NO_CONNECTION } from '../api/call-error';
import { describeStorageError } from '../store/storage';

/** What went wrong, and the way forward. */
export type Problem = { title: string; detail?: string; code?: string };

const incorrectCode = z.object({ triesLeft: z.number() });

export function describeProblem(error: unknown): Problem {
  if (!(error instanceof CallError)) return { title: describeStorageError(error) };
  if (isUnreachable(error)) {
    const detail = error.code === 'no_connection' ? CONNECT_TO_CONTINUE : error.message;
    return { title: NO_CONNECTION, detail };
  }
  switch (error.code) {
    case 'code_incorrect': {
      const left = incorrectCode.safeParse(error.reply?.body).data?.triesLeft;
      const detail = left ? `${left} ${left === 1 ? 'try' : 'tries'} left` : undefined;
      return { title: error.message, detail };
    }
    case 'code_void':
      return {
        title: 'Code incorrect',
        detail: `After ${codeRules.tries} wrong tries a new code is needed.`,
      };
    case 'code_expired':
      return {
        title: error.message,
        detail: `A code lasts ${codeRules.lifetimeMinutes} minutes. Ask for a new one.`,
      };
    case 'signed_out':
      return { title: 'Sign in again to continue', code: error.code };
    default:
      return { title: error.message, code: error.code };
  }
}

/** True when the typed code is of no more use, unlike after a lost connection. */
export function isCodeRefusal(error: unknown): boolean {
  return error instanceof CallError && error.code.startsWith('code_');
}

export function isRefusal(error: unknown, code: string): error is CallError {
  return error instanceof CallError && error.code === code;
}
