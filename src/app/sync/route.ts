import { limits } from '@qr-attendance/rules';

import { requireUser } from '@/lib/accounts/tokens';
import { writeInTurn } from '@/lib/fair-use/write-rate';
import { ApiError, route, withUpload } from '@/lib/http';
import { sync, syncRequest } from '@/lib/sync/sync';

export const POST = route(async (request) => {
  const user = await requireUser(request);
  return withUpload(request, user, syncRequest, (body) => {
    if (body.ops.length > limits.opsPerCall)
      throw new ApiError(413, 'too_large', `Send at most ${limits.opsPerCall} ops a call`);
    return writeInTurn(user.id, body.ops.length, () => sync(user, body));
  });
});
