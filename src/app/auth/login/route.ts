import { signInForm } from '@qr-attendance/rules';

import { limitNetwork, signIn } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const form = await readBody(request, signInForm);
  await limitNetwork(request, 'signIn');
  return signIn(form);
});
