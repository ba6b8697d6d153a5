import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { closeDatabase, openMemoryDatabase } from '@/lib/database/open';
import { ApiError, route, SERVER_FAILED, type RouteHandler } from '@/lib/http';

import { callRoute } from './call-route';
import { sendResponse, toRequest } from './node-messages';

/** What happens to one call, in place of reaching its route and coming back. */
export type Fault = (request: Request, serve: RouteHandler) => Promise<Response>;

const dropConnection = (): Promise<never> => Promise.reject(new TypeError('Connection lost'));

function refuse(status: number, code: string, message: string): Fault {
  return route(() => Promise.reject(new ApiError(status, code, message)));
}

export const faults = {
  /** The call is served after `ms`, even if its caller has given up by then. */
  delay(ms: number): Fault {
    return (request, serve) => setTimeout(ms).then(() => serve(request));
  },
  refuse,
  fail: route(() => Promise.reject(SERVER_FAILED)),
  loseRequest: dropConnection,
  /** The call takes effect, and its caller never hears. */
  loseReply: (request: Request, serve: RouteHandler): Promise<never> =>
    serve(request).then(dropConnection),
  wifiSignInPage: async (): Promise<Response> =>
    new Response('<h1>Sign in to the Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } }),
};

type Planned = { fault: Fault; path?: string; times: number };

/** The real routes on a database in memory, with faults on demand. One at a time in a process. */
export class StandIn {
  private planned: Planned[] = [];
  private server?: Server;

  static async start(): Promise<StandIn> {
    await openMemoryDatabase();
    return new StandIn();
  }

  /** Meets the next `times` calls, to `path` or to any route, with `fault`. */
  inject(fault: Fault, { path, times = 1 }: { path?: string; times?: number } = {}): void {
    this.planned.push({ fault, path, times });
  }

  heal(): void {
    this.planned = [];
  }

  /** A call without a socket. It rejects where a connection would drop. */
  readonly handle: RouteHandler = (request) => {
    const { pathname } = new URL(request.url);
    const next = this.planned.find(({ path = pathname, times }) => times > 0 && path === pathname);
    if (!next) return callRoute(request);
    next.times--;
    return next.fault(request, callRoute);
  };

  /** Serves on a free loopback port, and gives its address. */
  async listen(): Promise<string> {
    this.server = createServer((incoming, outgoing) => {
      // Read at once, so that a delayed call is whole even if its caller has gone.
      buffer(incoming)
        .then((body) => this.handle(toRequest(incoming, body)))
        .then((response) => sendResponse(response, outgoing))
        .catch(() => outgoing.destroy());
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    this.server?.close().closeAllConnections();
    await closeDatabase();
  }
}
