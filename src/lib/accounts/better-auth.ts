import { AsyncLocalStorage } from 'node:async_hooks';

import { codeRules, limits } from '@qr-attendance/rules';
import type { Auth, BetterAuthOptions } from 'better-auth';
import { prismaAdapter } from 'better-auth/adapters/prisma';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';

import { signingSecret, type Transaction } from '@/lib/database';

import { LOGIN_LIFETIME, SECOND } from './durations';
import { keyedHash } from './keyed-hash';

/**
 * The transaction of one use of Better Auth, and the slow steps that were done before it began.
 * The embedded database runs one transaction at a time, so hashing a password or sending mail
 * inside one would hold up everybody's sync.
 */
interface Scope {
  tx: Transaction;
  /** The hash of the password to store. */
  newHash?: string;
  /** The stored hash that the caller's password was found to match. */
  provenHash?: string;
  /** The code to store. */
  code?: string;
}

type Options = BetterAuthOptions & {
  plugins: [ReturnType<typeof bearer>, ReturnType<typeof emailOTP>];
};

const scopes = new AsyncLocalStorage<Scope>();

function required<Value>(value: Value | undefined): Value {
  if (!value) throw new Error('Better Auth asked for a value that was not prepared');
  return value;
}

const scope = (): Scope => required(scopes.getStore());

/** Its handler is never mounted: only our routes reach it. */
function buildAuth(secret: string): Auth<Options> {
  const hash = async (value: string): Promise<string> => keyedHash(value);
  const callersTransaction = new Proxy({}, { get: (_, model) => Reflect.get(scope().tx, model) });

  return betterAuth<Options>({
    // Only links would use this, and we send none.
    baseURL: 'http://localhost',
    secret,
    database: prismaAdapter(callersTransaction, { provider: 'postgresql' }),
    logger: { level: 'error' },
    telemetry: { enabled: false },
    // It would ask for the OAuth columns, which nothing here writes.
    advanced: { database: { validateSchema: false }, ipAddress: { disableIpTracking: true } },
    session: { modelName: 'login', expiresIn: LOGIN_LIFETIME / SECOND },
    account: { modelName: 'credential' },
    // An expired code is kept for a while, so that it goes on being called expired.
    verification: { modelName: 'mailCode', disableCleanup: true, storeIdentifier: { hash } },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: limits.passwordMin,
      // It counts UTF-16 units, of which a character may take two.
      maxPasswordLength: 2 * limits.passwordMax,
      revokeSessionsOnPasswordReset: true,
      password: {
        hash: async () => required(scope().newHash),
        verify: async (stored) => stored.hash === scope().provenHash,
      },
    },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        expiresIn: codeRules.lifetimeMinutes * 60,
        allowedAttempts: codeRules.tries,
        storeOTP: { hash },
        changeEmail: { enabled: true },
        generateOTP: () => scope().code,
        // It would swallow a failure, so the code has been mailed before it is stored.
        sendVerificationOTP: async () => {},
      }),
    ],
  });
}

let built: { secret: string; auth: Auth<Options> } | undefined;

/** Lends Better Auth to `work`. All that it reads and writes goes through the scope's transaction. */
export function withAuth<Result>(
  given: Scope,
  work: (auth: Auth<Options>) => Promise<Result>,
): Promise<Result> {
  return scopes.run(given, () => {
    const secret = signingSecret();
    if (built?.secret !== secret) built = { secret, auth: buildAuth(secret) };
    return work(built.auth);
  });
}
