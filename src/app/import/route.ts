import { hasTooManyRows, importRequest, TOO_MANY_ROWS_MESSAGE } from '@qr-attendance/rules';
import * as z from 'zod';

import { requireUser } from '@/lib/accounts/tokens';
import { writeInTurn } from '@/lib/fair-use/write-rate';
import { ApiError, route, withUpload } from '@/lib/http';
import { importPeople } from '@/lib/sync/import-people';

// Checking a row costs far more than counting it.
const countedFirst = z.preprocess((body) => {
  if (hasTooManyRows(body)) throw new ApiError(400, 'too_many_rows', TOO_MANY_ROWS_MESSAGE);
  return body;
}, importRequest);

export const POST = route(async (request) => {
  const user = await requireUser(request);
  return withUpload(request, user, countedFirst, (body) =>
    writeInTurn(user.id, body.rows.length, () => importPeople(user.id, body)),
  );
});
