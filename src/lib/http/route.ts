import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { ApiError } from './api-error';

export type RouteHandler = (request: Request) => Promise<Response>;

const COMPRESS_FROM = 4096;
const compress = promisify(gzip);

async function reply(request: Request, status: number, body: object): Promise<Response> {
  const headers = new Headers({
    'Content-Type': 'application/json; charset=utf-8',
    'Cache-Control': 'no-store',
  });
  let bytes = Buffer.from(JSON.stringify(body));
  if (bytes.length >= COMPRESS_FROM && request.headers.get('accept-encoding')?.includes('gzip')) {
    bytes = await compress(bytes, { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 });
    headers.set('Content-Encoding', 'gzip');
  }
  headers.set('Content-Length', String(bytes.length));
  return new Response(bytes, { status, headers });
}

async function refusal(request: Request, error: ApiError): Promise<Response> {
  const { status, code, message, extra } = error;
  const response = await reply(request, status, { ...extra.body, code, message });
  if (status === 429) {
    const seconds = Math.max(1, Math.ceil(extra.retryAfterSeconds ?? 60));
    response.headers.set('Retry-After', String(seconds));
  }
  return response;
}

/** Makes a route of a function that returns the body of a 200, or throws an `ApiError`. */
export function route(handle: (request: Request) => Promise<object>): RouteHandler {
  return async (request) => {
    try {
      return await reply(request, 200, await handle(request));
    } catch (error) {
      if (error instanceof ApiError) return refusal(request, error);
      // The stack alone: an error's other fields can hold what the request carried.
      const detail = error instanceof Error ? error.stack : error;
      console.error(`${request.method} ${new URL(request.url).pathname} failed:`, detail);
      return refusal(request, new ApiError(500, 'server_error', 'The server failed. Try again.'));
    }
  };
}
