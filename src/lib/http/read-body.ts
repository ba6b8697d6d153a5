import { describeInvalid, limits } from '@qr-attendance/rules';
import type * as z from 'zod';

import { ApiError } from './api-error';

const utf8 = new TextDecoder('utf-8', { fatal: true });

function refuseOverLimit(bytes: number): void {
  if (bytes > limits.bodyBytes)
    throw new ApiError(413, 'too_large', `Send at most ${limits.bodyBytes / 1e6} MB a call`);
}

async function readJson(request: Request): Promise<unknown> {
  refuseOverLimit(Number(request.headers.get('content-length')));
  const reader = request.body?.getReader();
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  try {
    for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
      refuseOverLimit((bytes += part.value.length));
      chunks.push(part.value);
    }
    return JSON.parse(utf8.decode(Buffer.concat(chunks)));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(400, 'invalid', 'body: Not valid JSON');
  }
}

/** The request's JSON body as `schema` reads it, or a 400 that names the field, or a 413. */
export async function readBody<Body>(request: Request, schema: z.ZodType<Body>): Promise<Body> {
  const parsed = schema.safeParse(await readJson(request));
  if (!parsed.success) throw new ApiError(400, 'invalid', describeInvalid(parsed.error));
  return parsed.data;
}
