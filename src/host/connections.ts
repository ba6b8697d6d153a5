import { once } from 'node:events';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than a proxy's usual minute, so that it never reuses a connection as this side closes it.
const KEEP_ALIVE_MS = 75_000;
// Nothing read and nothing written: a caller that has stopped taking its reply.
const SILENCE_MS = 60_000;
// Node's five minutes would cut off 5 MB on a slow link. `readBody` ends those that stall.
const WHOLE_REQUEST_MS = 90 * 60_000;
// Closing at once could reset the connection before the caller has read why it was refused.
const REFUSED_BODY_MS = 30_000;
const DRAIN_MS = 20_000;

function discardUnreadBody(request: IncomingMessage, response: ServerResponse): void {
  response.once('finish', () => {
    request.removeAllListeners('readable').resume();
    if (request.complete) return;
    setTimeout(() => request.complete || request.destroy(), REFUSED_BODY_MS).unref();
  });
}

/** Listens with the deadlines above, and gives the port. `setting` names the port in an error. */
export async function listen(
  server: Server,
  { host, port, setting }: { host: string; port: number; setting: string },
): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.requestTimeout = WHOLE_REQUEST_MS;
  server.setTimeout(SILENCE_MS).on('request', discardUnreadBody);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set another ${setting}.`
        : `Cannot listen on HOST ${host} and ${setting} ${port}: ${message}`,
    );
  }
  return (server.address() as AddressInfo).port;
}

/** Refuses new connections, and waits for the requests that are under way. */
export async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}
