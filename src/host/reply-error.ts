import type { ServerResponse } from 'node:http';

/** The API's error shape, for requests that never reach a route. */
export function replyError(
  response: ServerResponse,
  status: number,
  code: string,
  message: string,
): void {
  response.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
    'Cache-Control': 'no-store',
  });
  response.end(JSON.stringify({ code, message }));
}
