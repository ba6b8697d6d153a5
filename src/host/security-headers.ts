import type { IncomingMessage, ServerResponse } from 'node:http';

import helmet from 'helmet';

const protect = helmet({
  contentSecurityPolicy: {
    // The defaults upgrade every request to HTTPS, which a plain address on a local network lacks.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The QR decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // React Native for Web and the printed pages write their styles inline.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

export function setSecurityHeaders(request: IncomingMessage, response: ServerResponse): void {
  protect(request, response, () =>
    response.setHeader('Permissions-Policy', 'camera=(self), microphone=(), geolocation=()'),
  );
  // It holds for every port of a name, so from `lan` it would put /phone out of a phone's reach.
  if ('encrypted' in request.socket) response.removeHeader('Strict-Transport-Security');
}
