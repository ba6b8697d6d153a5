import { changePasswordForm } from '@qr-attendance/rules';

import { changePassword, limitNetwork, requireUser } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const user = await requireUser(request);
  const form = await readBody(request, changePasswordForm);
  await limitNetwork(request, 'signIn');
  return { token: await changePassword(request, user, form) };
});
