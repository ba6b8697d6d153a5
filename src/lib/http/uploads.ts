import { limits } from '@qr-attendance/rules';
import type * as z from 'zod';

import { ApiError } from './api-error';
import { readBody } from './read-body';

// A roll call's marks fit in this, so they get through whatever others are uploading.
const UNCOUNTED_BYTES = 64_000;
const ACCOUNT_BYTES = 2 * limits.bodyBytes;
const PROCESS_BYTES = 10 * limits.bodyBytes;

const SOON = { retryAfterSeconds: 5 };
const ACCOUNT_BUSY = new ApiError(429, 'busy', 'Too many large calls at once. Try again.', SOON);
const PROCESS_BUSY = new ApiError(503, 'busy', 'The server is busy. Try again.', SOON);

const heldByAccount = new Map<string, number>();
let heldInAll = 0;

function hold(accountId: string, bytes: number): void {
  const held = (heldByAccount.get(accountId) ?? 0) + bytes;
  if (held > ACCOUNT_BYTES) throw ACCOUNT_BUSY;
  if (heldInAll + bytes > PROCESS_BYTES) throw PROCESS_BUSY;
  heldInAll += bytes;
  if (held > 0) heldByAccount.set(accountId, held);
  else heldByAccount.delete(accountId);
}

/**
 * Gives `work` a signed-in caller's body of up to `limits.bodyBytes`. The body counts against the
 * account's and the process's share of memory from its arrival until `work` ends.
 */
export async function withUpload<Body, Result>(
  request: Request,
  caller: { id: string },
  schema: z.ZodType<Body>,
  work: (body: Body) => Promise<Result>,
): Promise<Result> {
  let held = 0;
  function onGrowth(bytes: number): void {
    const counted = Math.max(0, bytes - UNCOUNTED_BYTES);
    hold(caller.id, counted - held);
    held = counted;
  }
  try {
    return await work(await readBody(request, schema, { bytes: limits.bodyBytes, onGrowth }));
  } finally {
    hold(caller.id, -held);
  }
}
