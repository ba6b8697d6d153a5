import { codeForm } from '@qr-attendance/rules';

import { confirmEmailChange, requireUser } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const user = await requireUser(request);
  const { code } = await readBody(request, codeForm);
  return { user: await confirmEmailChange(request, user, code) };
});
