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
 * Slow steps, done before the transaction began. The embedded database runs one transaction at a
 * time, so hashing a password or sending mail inside one would hold up everybody's sync.
 */
interface Prepared {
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

function required(value: string | undefined): string {
  if (!value) throw new Error('Better Auth asked for a value that was not prepared');
  return value;
}

/** Better Auth, working inside `tx`. Its handler is never mounted: only our routes reach it. */
export function authWithin(tx: Transaction, prepared: Prepared = {}): Auth<Options> {
  const hash = async (value: string): Promise<string> => keyedHash(value);

  return betterAuth<Options>({
    // Only links would use this, and we send none.
    baseURL: 'http://localhost',
    secret: signingSecret(),
    database: prismaAdapter(tx, { provider: 'postgresql' }),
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
      maxPasswordLength: limits.passwordMax,
      revokeSessionsOnPasswordReset: true,
      password: {
        hash: async () => required(prepared.newHash),
        verify: async (stored) => stored.hash === prepared.provenHash,
      },
    },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        expiresIn: codeRules.lifetimeMinutes * 60,
        allowedAttempts: codeRules.tries,
        storeOTP: { hash },
        generateOTP: () => required(prepared.code),
        sendVerificationOTP: () => Promise.reject(new Error('Codes are sent by sendMail')),
      }),
    ],
  });
}
