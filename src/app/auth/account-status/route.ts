import { accountStatusRequest } from '@qr-attendance/rules';

import { accountStatus } from '@/lib/accounts';
import { readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const { id } = await readBody(request, accountStatusRequest);
  return { status: await accountStatus(id) };
});
