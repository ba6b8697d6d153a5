import { databaseRefusal } from '@/lib/database/faults';

import { ApiError, SERVER_FAILED } from './api-error';

export type RouteHandler = (request: Request) => Promise<Response>;

/** The text of a JSON reply that is too large to hold at once. */
export type JsonParts = AsyncGenerator<string, void>;

// Anything shorter leaves in one flight of packets as it is.
const COMPRESSED_FROM_LENGTH = 8000;

const HEADERS = { 'Content-Type': 'application/json; charset=utf-8', 'Cache-Control': 'no-store' };

function reply(status: number, body: object): Response {
  const text = JSON.stringify(body);
  const response = new Response(text, { status, headers: HEADERS });
  // Next drops a route's Content-Length, so this is how its server and ours learn not to compress.
  if (text.length < COMPRESSED_FROM_LENGTH)
    response.headers.append('Cache-Control', 'no-transform');
  return response;
}

export function refusal({ status, code, message, extra }: ApiError): Response {
  const response = reply(status, { ...extra.body, code, message });
  const seconds = extra.retryAfterSeconds ?? (status === 429 ? 60 : undefined);
  if (seconds !== undefined)
    response.headers.set('Retry-After', String(Math.max(1, Math.ceil(seconds))));
  return response;
}

function logFailure(request: Request, error: unknown): void {
  // The stack alone: an error's other fields can hold what the request carried.
  const detail = error instanceof Error ? error.stack : error;
  console.error(`${request.method} ${new URL(request.url).pathname} failed:`, detail);
}

async function nextText(parts: JsonParts): Promise<IteratorResult<string>> {
  for (;;) {
    const part = await parts.next();
    if (part.value !== '') return part;
  }
}

/**
 * Asks for a part only when the caller has taken the one before. A failure before any text is
 * an ordinary refusal; a later one breaks the connection, so that half a reply never looks whole.
 */
async function streamedReply(request: Request, parts: JsonParts): Promise<Response> {
  const end = (): Promise<void> =>
    parts.return().then(
      () => {},
      (error) => logFailure(request, error),
    );
  const pass = (part: IteratorResult<string>, to: ReadableStreamDefaultController): void =>
    part.done ? to.close() : to.enqueue(Buffer.from(part.value));

  // Next never reads or cancels a reply whose caller has already gone.
  request.signal.addEventListener('abort', end);
  const first = await nextText(parts);
  if (request.signal.aborted) await end();

  const body = new ReadableStream({
    start: (stream) => pass(first, stream),
    pull: (stream) =>
      nextText(parts).then(
        (part) => pass(part, stream),
        (error) => {
          logFailure(request, error);
          stream.error(SERVER_FAILED);
        },
      ),
    cancel: end,
  });
  return new Response(body, { headers: HEADERS });
}

/** Makes a route of a function that returns the body of a 200, or throws an `ApiError`. */
export function route(handle: (request: Request) => Promise<object | JsonParts>): RouteHandler {
  return async (request) => {
    try {
      const body = await handle(request);
      return Symbol.asyncIterator in body
        ? await streamedReply(request, body as JsonParts)
        : reply(200, body);
    } catch (error) {
      const known = error instanceof ApiError ? error : databaseRefusal(error);
      if (known) return refusal(known);
      logFailure(request, error);
      return refusal(SERVER_FAILED);
    }
  };
}
