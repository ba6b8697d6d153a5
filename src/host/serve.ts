import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6 } from 'node:net';

import { purgeExpired } from '@/lib/accounts';
import { closeDatabase, openDatabase } from '@/lib/database/open';
import type { Settings } from '@/lib/settings';

import { drain, listen } from './connections';
import { createDispatcher } from './dispatch';
import { DATABASE_FILES } from './installed-files';

export interface Listeners {
  servers: Server[];
  /** Runs once the database is open, and says where the server is. */
  announce: () => Promise<void>;
}

export type OpenListeners = (settings: Settings, app: RequestListener) => Promise<Listeners>;

const PURGE_EVERY_MS = 3_600_000;

export const ALL_ADDRESSES = ['0.0.0.0', '::'];

export function origin(scheme: 'http' | 'https', host: string, port: number): string {
  return new URL(`${scheme}://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;
}

const listenPlainly: OpenListeners = async ({ HOST = '127.0.0.1', PORT }, app) => {
  const server = createServer(app);
  const port = await listen(server, { host: HOST, port: PORT, setting: 'PORT' });
  // A browser offers no camera at the address that stands for all addresses.
  const host = ALL_ADDRESSES.includes(HOST) ? 'localhost' : HOST;
  const lines = [
    `QR Attendance is running at ${origin('http', host, port)}`,
    'To scan with a phone on this network, run `npm run lan` (or `qr-attendance lan`) instead.',
  ];
  return { servers: [server], announce: async () => console.log(lines.join('\n')) };
};

/** Old codes and filed mail must go on a server that nobody calls, too. */
function purge(): Promise<void> {
  return purgeExpired().catch((error: Error) => console.error(`Purge failed: ${error.message}`));
}

/** Serves the API and the web app until SIGTERM or SIGINT. */
export async function serve(settings: Settings, openListeners = listenPlainly): Promise<void> {
  const asked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  let admit: (dispatch: RequestListener) => void = () => {};
  const ready = new Promise<RequestListener>((resolve) => (admit = resolve));

  // The ports are taken first, so that a clash is reported before any data is touched.
  const { servers, announce } = await openListeners(settings, (request, response) =>
    ready.then((dispatch) => dispatch(request, response)),
  );
  const dispatch = await createDispatcher(settings);
  await openDatabase(settings, DATABASE_FILES);
  admit(dispatch);
  await purge();
  const purging = setInterval(purge, PURGE_EVERY_MS);
  await announce();

  await asked;
  clearInterval(purging);
  await Promise.all(servers.map(drain));
  await closeDatabase();
  console.log('Stopped.');
}
