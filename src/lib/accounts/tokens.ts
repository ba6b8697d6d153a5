import { createHmac } from 'node:crypto';

import type { User } from '@qr-attendance/rules';
import { constantTimeEqual } from 'better-auth/crypto';

import { database, runSql, signingSecret } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { authWithin } from './better-auth';
import { DAY, fromNow, LOGIN_LIFETIME } from './durations';
import { toUser } from './users';

type SignedInRow = Omit<User, 'createdAt'> & { createdAt: number; expiresAt: number };

// Times as milliseconds, since a driver would read these zoneless columns as local time.
const SIGNED_IN = `
  SELECT u."id", u."name", u."email", u."emailVerified", u."plan"::text,
    (extract(epoch FROM u."createdAt") * 1000)::float8 AS "createdAt",
    (extract(epoch FROM l."expiresAt") * 1000)::float8 AS "expiresAt"
  FROM "Login" l JOIN "User" u ON u."id" = l."userId"
  WHERE l."token" = $1`;

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'Sign in again');
}

/** A stored token with its signature, in the form that Better Auth's bearer plugin accepts. */
export function signToken(stored: string): string {
  return `${stored}.${createHmac('sha256', signingSecret()).update(stored).digest('base64')}`;
}

function storedTokenOf(request: Request): string {
  const header = request.headers.get('authorization') ?? '';
  const [, token, stored] = /^Bearer +((\w+)\.\S+)$/i.exec(header) ?? [];
  if (!token || !constantTimeEqual(token, signToken(stored))) throw signedOut();
  return stored;
}

/** The caller, or a 401. Every sync pays for this, so it is one query, and a write once a day. */
export async function requireUser(request: Request): Promise<User> {
  const token = storedTokenOf(request);
  const [row] = await runSql<SignedInRow>(SIGNED_IN, [token]);
  if (!row || row.expiresAt <= Date.now()) throw signedOut();

  if (row.expiresAt < fromNow(LOGIN_LIFETIME - DAY).getTime()) {
    const data = { expiresAt: fromNow(LOGIN_LIFETIME) };
    await database().login.updateMany({ where: { token }, data });
  }
  return toUser({ ...row, createdAt: new Date(row.createdAt) });
}

export async function revokeToken(request: Request): Promise<void> {
  const { count } = await database().login.deleteMany({ where: { token: storedTokenOf(request) } });
  if (count === 0) throw signedOut();
}

/** Signs a user in without a password, for tests and benchmarks. No route calls it. */
export async function issueToken(userId: string): Promise<string> {
  const { internalAdapter } = await authWithin(database()).$context;
  return signToken((await internalAdapter.createSession(userId)).token);
}
