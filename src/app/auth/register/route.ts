import { registerForm } from '@qr-attendance/rules';

import { limitNetwork, register } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const form = await readBody(request, registerForm);
  await limitNetwork(request, 'register');
  return register(form);
});
