import { resetRequestForm } from '@qr-attendance/rules';

import { limitNetwork, requestReset } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const { email } = await readBody(request, resetRequestForm);
  await limitNetwork(request, 'codeRequest');
  return { delivery: await requestReset(email) };
});
