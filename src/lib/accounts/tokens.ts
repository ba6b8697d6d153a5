import type { User } from '@qr-attendance/rules';
import { isAPIError } from 'better-auth/api';
import { makeSignature } from 'better-auth/crypto';

import { database, runSql, signingSecret } from '@/lib/database';
import { ApiError } from '@/lib/http';

import { withAuth } from './better-auth';
import { DAY, fromNow, LOGIN_LIFETIME } from './durations';
import { toUser } from './users';

type SignedInRow = Omit<User, 'createdAt'> & { createdAt: number; expiresAt: number };

// Times as milliseconds, since a driver would read these zoneless columns as local time.
const SIGNED_IN = `
  SELECT u."id", u."name", u."email", u."emailVerified", u."plan"::text,
    (extract(epoch FROM u."createdAt") * 1000)::float8 AS "createdAt",
    (extract(epoch FROM l."expiresAt") * 1000)::float8 AS "expiresAt"
  FROM "Login" l JOIN "User" u ON u."id" = l."userId"
  WHERE l."id" = $1`;

const REMEMBERED_TOKENS = 10_000;
/** The login that Better Auth found for each recent token. Whether it still stands is never cached. */
const loginIds = new Map<string, string>();

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'Sign in again');
}

/** For a Better Auth call whose token was revoked after `requireUser` had let it in. */
export function throwAsSignedOut(error: unknown): never {
  throw isAPIError(error) && error.statusCode === 401 ? signedOut() : error;
}

/** The request's token alone, since Better Auth would take a cookie too. */
export function bearerHeaders(request: Request): Headers {
  return new Headers({ authorization: request.headers.get('authorization') ?? '' });
}

/** The token of the login that a Better Auth call with `returnHeaders` has made. */
export function issuedToken({ headers }: { headers: Headers }): string {
  const token = headers.get('set-auth-token');
  if (!token) throw new Error('Better Auth signed nobody in');
  return token;
}

async function loginIdOf(request: Request): Promise<string> {
  // Padding would let one token fill the memory.
  const token = request.headers.get('authorization')?.replace(/\s+/g, ' ') ?? '';
  const remembered = loginIds.get(token);
  if (remembered) return remembered;

  const found = await withAuth({ tx: database() }, ({ api }) =>
    api.getSession({ headers: bearerHeaders(request), query: { disableRefresh: true } }),
  );
  if (!found) throw signedOut();
  if (loginIds.size >= REMEMBERED_TOKENS) loginIds.clear();
  loginIds.set(token, found.session.id);
  return found.session.id;
}

/** The caller, or a 401. Every sync pays for this, so it is one query, and a write once a day. */
export async function requireUser(request: Request): Promise<User> {
  const id = await loginIdOf(request);
  const [row] = await runSql<SignedInRow>(SIGNED_IN, [id]);
  if (!row || row.expiresAt <= Date.now()) throw signedOut();

  if (row.expiresAt < fromNow(LOGIN_LIFETIME - DAY).getTime()) {
    const data = { expiresAt: fromNow(LOGIN_LIFETIME) };
    await database().login.updateMany({ where: { id }, data });
  }
  return toUser({ ...row, createdAt: new Date(row.createdAt) });
}

export async function revokeToken(request: Request): Promise<void> {
  const { count } = await database().login.deleteMany({ where: { id: await loginIdOf(request) } });
  if (count === 0) throw signedOut();
}

/** Signs a user in without a password, for tests and benchmarks. No route calls it. */
export async function issueToken(userId: string): Promise<string> {
  const { token } = await withAuth({ tx: database() }, async ({ $context }) =>
    (await $context).internalAdapter.createSession(userId),
  );
  return `${token}.${await makeSignature(token, signingSecret())}`;
}
