import { describeInvalid } from '@qr-attendance/rules';
import type * as z from 'zod';

import { ApiError } from './api-error';
import { JsonGauge } from './json-gauge';

export interface Allowance {
  bytes: number;
  /** Told of the body's size as it grows. It may throw an `ApiError`. */
  onGrowth?: (bytes: number) => void;
}

const FORM: Allowance = { bytes: 16_000 };

// A body may fall this far behind the slowest pace, 8 kbit/s. Running ahead earns nothing.
const PATIENCE_MS = 30_000;
const SLOWEST_BYTES_PER_MS = 1;

const TOO_SLOW = new ApiError(408, 'too_slow', 'The request arrived too slowly. Try again.');
const NOT_JSON = new ApiError(400, 'invalid', 'body: Not valid JSON');

const utf8 = new TextDecoder('utf-8', { fatal: true });

function refuseOver(most: number, bytes: number): void {
  if (bytes <= most) return;
  const size = most < 1e6 ? `${most / 1e3} kB` : `${most / 1e6} MB`;
  throw new ApiError(413, 'too_large', `Send at most ${size} a call`);
}

function before<Result>(deadline: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, deadline - performance.now(), TOO_SLOW);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function readJson(request: Request, allowance: Allowance): Promise<unknown> {
  refuseOver(allowance.bytes, Number(request.headers.get('content-length')));
  const reader = request.body?.getReader();
  if (!reader) throw NOT_JSON;

  const gauge = new JsonGauge();
  // Not a list of chunks, which a body sent byte by byte would make a hundred times its size.
  let body = Buffer.alloc(0);
  let bytes = 0;
  let deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    const { done, value: chunk } = await before(deadline, reader.read());
    if (done) return JSON.parse(utf8.decode(body.subarray(0, bytes)));

    const grown = bytes + chunk.length;
    refuseOver(allowance.bytes, grown);
    allowance.onGrowth?.(grown);
    gauge.measure(chunk);
    if (grown > body.length) body = Buffer.concat([body], Math.min(2 * grown, allowance.bytes));
    body.set(chunk, bytes);
    bytes = grown;
    deadline += chunk.length / SLOWEST_BYTES_PER_MS;
    deadline = Math.min(deadline, performance.now() + PATIENCE_MS);
  }
}

/**
 * The request's JSON body as `schema` reads it, or a 400 that names the field, a 408 or a 413.
 * It takes no more than a form needs; `withUpload` is for more.
 */
export async function readBody<Body>(
  request: Request,
  schema: z.ZodType<Body>,
  allowance: Allowance = FORM,
): Promise<Body> {
  const json = await readJson(request, allowance).catch((error) => {
    throw error instanceof ApiError ? error : NOT_JSON;
  });
  const parsed = schema.safeParse(json);
  if (!parsed.success) throw new ApiError(400, 'invalid', describeInvalid(parsed.error));
  return parsed.data;
}
