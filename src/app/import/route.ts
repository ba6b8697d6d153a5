import { importRequest } from '@qr-attendance/rules';

import { requireUser } from '@/lib/accounts/tokens';
import { readBody, route } from '@/lib/http';
import { importPeople } from '@/lib/sync/import-people';

export const POST = route(async (request) => {
  const user = await requireUser(request);
  return importPeople(user.id, await readBody(request, importRequest));
});
