import type { IncomingMessage, RequestListener } from 'node:http';

import { ApiError } from '@/lib/http';

import { refuse } from '../dispatch';
import { setSecurityHeaders } from '../security-headers';
import type { Authority } from './authority';
import { phonePageHtml, phonePagePolicy } from './phone-page';

export interface SecureApp {
  authority: Authority;
  localName?: string;
  /** Its HTTPS origin at one of this computer's names or addresses. */
  at: (host: string) => string;
}

const OWN_ADDRESSES = ['127.0.0.1', '::1'];
const OWN_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const NEEDS_HTTPS = new ApiError(
  403,
  'https_required',
  'Open /phone to reach this server by HTTPS',
);

const unmapped = (address = ''): string => address.replace(/^::ffff:/, '');

/** The Host counts too, since a port that is forwarded here makes every caller look local. */
function isFromThisComputer({ socket, headers }: IncomingMessage): boolean {
  return (
    OWN_ADDRESSES.includes(unmapped(socket.remoteAddress)) && OWN_HOST.test(headers.host ?? '')
  );
}

/** Over plain HTTP, lets only this computer reach `app`, so that no password crosses a network. */
export function onlyForThisComputer(app: RequestListener): RequestListener {
  return (request, response) => {
    if (isFromThisComputer(request)) return app(request, response);
    setSecurityHeaders(request, response);
    if (request.method === 'GET' && request.headers.accept?.includes('text/html'))
      response.writeHead(302, { Location: '/phone', 'Cache-Control': 'no-store' }).end();
    else void refuse(response, NEEDS_HTTPS);
  };
}

/** Serves /phone and what belongs to it, and leaves the rest to `otherwise`. */
export function withPhonePage(secure: SecureApp, otherwise: RequestListener): RequestListener {
  const { authority, localName, at } = secure;
  return (request, response) => {
    function send(headers: Record<string, string>, body: string | Buffer): void {
      setSecurityHeaders(request, response);
      response.setHeaders(new Headers({ 'Cache-Control': 'no-store', ...headers })).end(body);
    }

    const reading = request.method === 'GET' || request.method === 'HEAD';
    switch (reading && request.url?.split('?')[0]) {
      case '/phone':
      case '/phone/': {
        const page = {
          authorityName: authority.name,
          fingerprint: authority.fingerprint,
          byName: localName && at(localName),
          // Without the zone that a link-local address carries.
          byNumber: at(unmapped(request.socket.localAddress ?? '127.0.0.1').split('%')[0]),
          android: /Android/.test(request.headers['user-agent'] ?? ''),
        };
        const headers = {
          'Content-Type': 'text/html; charset=utf-8',
          'Content-Security-Policy': phonePagePolicy(page),
        };
        return send(headers, phonePageHtml(page));
      }
      case '/phone/certificate.crt':
        return send({ 'Content-Type': 'application/x-x509-ca-cert' }, authority.download);
      case '/phone/ready':
        return send({ 'Access-Control-Allow-Origin': '*' }, '');
      default:
        return otherwise(request, response);
    }
  };
}
