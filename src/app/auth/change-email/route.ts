import { changeEmailForm } from '@qr-attendance/rules';

import { limitNetwork, requestEmailChange, requireUser } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const user = await requireUser(request);
  const form = await readBody(request, changeEmailForm);
  await limitNetwork(request, 'codeRequest');
  return { delivery: await requestEmailChange(request, user, form) };
});
