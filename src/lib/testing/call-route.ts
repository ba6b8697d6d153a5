import * as accountStatus from '@/app/auth/account-status/route';
import * as changeEmailConfirm from '@/app/auth/change-email-confirm/route';
import * as changeEmail from '@/app/auth/change-email/route';
import * as changePassword from '@/app/auth/change-password/route';
import * as login from '@/app/auth/login/route';
import * as logout from '@/app/auth/logout/route';
import * as register from '@/app/auth/register/route';
import * as resetConfirm from '@/app/auth/reset-confirm/route';
import * as resetRequest from '@/app/auth/reset-request/route';
import * as verifyConfirm from '@/app/auth/verify-confirm/route';
import * as verifyRequest from '@/app/auth/verify-request/route';
import * as health from '@/app/health/route';
import * as importRows from '@/app/import/route';
import * as me from '@/app/me/route';
import * as rooms from '@/app/rooms/route';
import * as sync from '@/app/sync/route';
import type { RouteHandler } from '@/lib/http';

const routes: Record<string, Record<string, RouteHandler>> = {
  '/auth/account-status': accountStatus,
  '/auth/change-email': changeEmail,
  '/auth/change-email-confirm': changeEmailConfirm,
  '/auth/change-password': changePassword,
  '/auth/login': login,
  '/auth/logout': logout,
  '/auth/register': register,
  '/auth/reset-confirm': resetConfirm,
  '/auth/reset-request': resetRequest,
  '/auth/verify-confirm': verifyConfirm,
  '/auth/verify-request': verifyRequest,
  '/health': health,
  '/import': importRows,
  '/me': me,
  '/rooms': rooms,
  '/sync': sync,
};

/** Hands a request to its real route handler, on whichever database is open. */
export async function callRoute(request: Request): Promise<Response> {
  const handler = routes[new URL(request.url).pathname]?.[request.method];
  return handler ? handler(request) : new Response(null, { status: 404 });
}
