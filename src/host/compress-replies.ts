import type { IncomingMessage, ServerResponse } from 'node:http';
import { constants } from 'node:zlib';

import compression from 'compression';

import { LARGE_REPLY_HEADER } from '@/lib/http/route';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

// The fastest levels: rows repeat so much that slower ones save little more.
const middleware = compression({
  filter: (_, response) => response.hasHeader(LARGE_REPLY_HEADER),
  level: constants.Z_BEST_SPEED,
  chunkSize: 128 * 1024,
  brotli: { chunkSize: 128 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
}) as Middleware;

/** Compresses the reply that a route is about to write, if it is large. */
export function compressIfLarge(request: IncomingMessage, response: ServerResponse): void {
  middleware(request, response, () => {});
}
