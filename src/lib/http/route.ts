import { ApiError, SERVER_FAILED } from './api-error';

export type RouteHandler = (request: Request) => Promise<Response>;

function reply(status: number, body: object): Response {
  const headers = {
    'Content-Type': 'application/json; charset=utf-8',
    'Cache-Control': 'no-store',
  };
  return new Response(JSON.stringify(body), { status, headers });
}

export function refusal({ status, code, message, extra }: ApiError): Response {
  const response = reply(status, { ...extra.body, code, message });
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
      return reply(200, await handle(request));
    } catch (error) {
      if (error instanceof ApiError) return refusal(error);
      // The stack alone: an error's other fields can hold what the request carried.
      const detail = error instanceof Error ? error.stack : error;
      console.error(`${request.method} ${new URL(request.url).pathname} failed:`, detail);
      return refusal(SERVER_FAILED);
    }
  };
}
