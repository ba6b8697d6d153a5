import { requireUser } from '@/lib/accounts/tokens';
import { readBody, route } from '@/lib/http';
import { sync, syncRequest } from '@/lib/sync/sync';

export const POST = route(async (request) => {
  const user = await requireUser(request);
  return sync(user, await readBody(request, syncRequest));
});
