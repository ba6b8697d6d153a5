import type { IncomingMessage, ServerResponse } from 'node:http';

import sirv from 'sirv';

type Handler = (request: IncomingMessage, response: ServerResponse, otherwise: () => void) => void;

const HASHED = /^\/(_expo|assets)\//;

/** Serves the web build's files, and its one page for any address that a browser may show. */
export function serveWebApp(folder: string): Handler {
  const files = sirv(folder, {
    // Looks at the disk on each request, so that an upgrade under a running server cannot crash it.
    dev: true,
    gzip: true,
    // No ETag: sirv's is size and time, and npm gives every file of every release the same time.
    setHeaders: (response, pathname) =>
      response.setHeader(
        'Cache-Control',
        HASHED.test(pathname) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  return (request, response, otherwise) => {
    // Nothing here is read in parts, and sirv throws on a backwards range.
    delete request.headers.range;
    files(request, response, () => {
      if (!request.headers.accept?.includes('text/html')) return otherwise();
      request.url = '/index.html';
      files(request, response, otherwise);
    });
  };
}
