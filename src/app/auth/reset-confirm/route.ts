import { resetConfirmForm } from '@qr-attendance/rules';

import { limitNetwork, resetPassword } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const form = await readBody(request, resetConfirmForm);
  await limitNetwork(request, 'codeTry');
  await resetPassword(form);
  return {};
});
