import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { closeDatabase, openDatabase } from '@/lib/database/open';
import type { Settings } from '@/lib/settings';

import { createDispatcher } from './dispatch';
import { DATABASE_FILES } from './installed-files';

const DRAIN_MS = 20_000;
// Longer than a proxy's usual minute, so that it never reuses a connection as this side closes it.
const KEEP_ALIVE_MS = 75_000;

async function listen(server: Server, { HOST, PORT }: Settings): Promise<string> {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set another PORT.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${message}`,
    );
  }
  const { port } = server.address() as AddressInfo;
  // A browser offers no camera at the address that stands for all addresses.
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Refuses new connections, and waits for the requests that are under way. */
async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

async function prepare(settings: Settings): Promise<RequestListener> {
  const dispatch = await createDispatcher(settings);
  await openDatabase(settings, DATABASE_FILES);
  return dispatch;
}

/** Serves the API and the web app until SIGTERM or SIGINT. */
export async function serve(settings: Settings): Promise<void> {
  const asked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  // The port is taken first, so that a clash is reported before any data is touched.
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  const address = await listen(server, settings);
  const prepared = prepare(settings);
  server.on('request', (request, response) =>
    prepared.then(
      (dispatch) => dispatch(request, response),
      () => response.destroy(),
    ),
  );
  await prepared;
  console.log(`QR Attendance is running at ${address}`);

  await asked;
  await drain(server);
  await closeDatabase();
  console.log('Stopped.');
}
