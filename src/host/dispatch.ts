import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { constants } from 'node:zlib';

import compression from 'compression';
import proxyAddr from 'proxy-addr';

import { ApiError, refusal, SERVER_FAILED } from '@/lib/http';
import type { Settings } from '@/lib/settings';

import { loadApiRoutes } from './api-routes';
import { API_BUILD, WEB_BUILD } from './installed-files';
import { setSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

// The fastest levels: rows repeat so much that slower ones save little more.
const compress = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
}) as Middleware;

/** Finds a caller's address, believing X-Forwarded-For only as far as `trustProxy` wrote it. */
function clientAddressReader(trustProxy?: string): (request: IncomingMessage) => string {
  try {
    const trusted = proxyAddr.compile(trustProxy?.split(',').map((entry) => entry.trim()) ?? []);
    return (request) => proxyAddr(request, trusted);
  } catch {
    throw new Error('TRUST_PROXY: List addresses or ranges, such as loopback,10.0.0.0/8');
  }
}

export async function refuse(response: ServerResponse, error: ApiError): Promise<void> {
  const reply = refusal(error);
  response.statusCode = reply.status;
  response.setHeaders(reply.headers).end(await reply.text());
}

/** Sends each request to its API route or to the web app. */
export async function createDispatcher(settings: Settings): Promise<RequestListener> {
  const clientAddress = clientAddressReader(settings.TRUST_PROXY);
  const api = await loadApiRoutes(API_BUILD);
  const webApp = serveWebApp(WEB_BUILD);

  async function dispatch(request: IncomingMessage, response: ServerResponse): Promise<void> {
    setSecurityHeaders(request, response);
    const { url = '/', method = 'GET' } = request;
    const [pathname] = url.split('?');
    const route = api.find(pathname);
    const notFound = (): Promise<void> =>
      refuse(response, new ApiError(404, 'not_found', 'No such address'));

    if (route?.methods.includes(method)) {
      request.headers['x-client-address'] = clientAddress(request);
      compress(request, response, () => {});
      // Next sends the headers just before the first write, which would take them in one packet.
      response.flushHeaders = () => {};
      await route.handle(request, response);
    } else if (route) {
      const allowed = route.methods.join(', ');
      response.setHeader('Allow', allowed);
      await refuse(response, new ApiError(405, 'wrong_method', `${pathname} takes ${allowed}`));
    } else if (['GET', 'HEAD'].includes(method) && !api.covers(pathname)) {
      webApp(request, response, notFound);
    } else {
      await notFound();
    }
  }

  return (request, response) => {
    dispatch(request, response).catch((error: Error) => {
      console.error(error.stack);
      if (response.headersSent) response.destroy();
      else void refuse(response, SERVER_FAILED);
    });
  };
}
