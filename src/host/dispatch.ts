import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

import { ApiError, refusal, SERVER_FAILED } from '@/lib/http';
import { sendResponse, toRequest } from '@/lib/http/node-messages';
import type { Settings } from '@/lib/settings';

import { loadApiRoutes } from './api-routes';
import { clientAddressReader } from './client-address';
import { API_BUILD, WEB_BUILD } from './installed-files';
import { setSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const topFolder = (pathname: string): string => pathname.split('/')[1];

function replyError(response: ServerResponse, error: ApiError): void {
  void sendResponse(refusal(error), response);
}

/** Sends each request to its API route or to the web app. */
export async function createDispatcher(settings: Settings): Promise<RequestListener> {
  const clientAddress = clientAddressReader(settings.TRUST_PROXY);
  const routes = await loadApiRoutes(API_BUILD);
  const apiFolders = new Set([...routes.keys()].map(topFolder));
  const webApp = serveWebApp(WEB_BUILD);

  async function dispatch(request: IncomingMessage, response: ServerResponse): Promise<void> {
    setSecurityHeaders(request, response);
    const { url = '/', method = 'GET' } = request;
    const [pathname] = url.split('?');
    const route = routes.get(pathname);
    const handle = route?.get(method);
    const notFound = (): void =>
      replyError(response, new ApiError(404, 'not_found', 'No such address'));

    if (handle) {
      request.headers['x-client-address'] = clientAddress(request);
      await sendResponse(await handle(toRequest(request)), response);
    } else if (route) {
      const allowed = [...route.keys()].join(', ');
      response.setHeader('Allow', allowed);
      replyError(response, new ApiError(405, 'wrong_method', `${pathname} takes ${allowed}`));
    } else if (['GET', 'HEAD'].includes(method) && !apiFolders.has(topFolder(pathname))) {
      webApp(request, response, notFound);
    } else {
      notFound();
    }
  }

  return (request, response) => {
    dispatch(request, response).catch((error: Error) => {
      console.error(error.stack);
      if (response.headersSent) response.destroy();
      else replyError(response, SERVER_FAILED);
    });
  };
}
