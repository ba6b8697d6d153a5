import { deleteAccountForm } from '@qr-attendance/rules';

import { deleteAccount, requireUser } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const GET = route(async (request) => ({ user: await requireUser(request) }));

export const DELETE = route(async (request) => {
  const user = await requireUser(request);
  const { password } = await readBody(request, deleteAccountForm);
  await deleteAccount(user, password);
  return {};
});
