import type { IncomingMessage, ServerResponse } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import Negotiator from 'negotiator';

// Anything smaller leaves in one flight of packets as it is.
const COMPRESSED_FROM_BYTES = 8000;

// The fastest levels: rows repeat so much that slower ones save little more.
const ENCODERS: Record<string, (body: Buffer) => Buffer> = {
  br: (body) => brotliCompressSync(body, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } }),
  gzip: (body) => gzipSync(body, { level: constants.Z_BEST_SPEED }),
};

/** Node's request as a route handler takes it. The body is read only if the route asks for it. */
export function toRequest(
  incoming: IncomingMessage,
  body: AsyncIterable<Buffer> | Buffer = incoming,
): Request {
  const { method = 'GET', url, headers } = incoming;
  const init = {
    method,
    headers,
    body: ['GET', 'HEAD'].includes(method) ? null : body,
    duplex: 'half',
  };
  return new Request(`http://localhost${url}`, init as RequestInit);
}

/** Writes a route handler's reply, compressed if it is large. */
export async function sendResponse(response: Response, outgoing: ServerResponse): Promise<void> {
  const body = Buffer.from(await response.arrayBuffer());
  outgoing.statusCode = response.status;
  for (const [name, value] of response.headers) outgoing.setHeader(name, value);

  const accepted =
    body.length < COMPRESSED_FROM_BYTES
      ? []
      : new Negotiator(outgoing.req).encodings(Object.keys(ENCODERS));
  const encoding = Object.keys(ENCODERS).find((name) => accepted.includes(name));
  if (encoding)
    outgoing.setHeader('Content-Encoding', encoding).setHeader('Vary', 'Accept-Encoding');
  outgoing.end(encoding ? ENCODERS[encoding](body) : body);
  // A body that the route stopped reading would otherwise hold its connection open.
  outgoing.req.removeAllListeners('readable').resume();
}
