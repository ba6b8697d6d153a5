import type { IncomingMessage, ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';

const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

interface BuiltRoute {
  handler: (request: IncomingMessage, response: ServerResponse, context: object) => Promise<void>;
  routeModule: { ensureUserland: () => Promise<void>; userland: object };
}

export interface ApiRoute {
  methods: string[];
  handle: (request: IncomingMessage, response: ServerResponse) => Promise<void>;
}

/**
 * The route handlers of a standalone Next.js build, by path. They are invoked as Next's adapter
 * interface describes, which spares each request the router of a site with pages.
 */
export async function loadApiRoutes(folder: string): Promise<Map<string, ApiRoute>> {
  const load = createRequire(path.join(folder, 'server.js'));
  load('next/dist/build/adapter/setup-node-env.external');
  const manifest: Record<string, string> = load('./.next/server/app-paths-manifest.json');
  const relativeProjectDir = path.relative(process.cwd(), folder);
  const waitUntil = (work: Promise<void>): void => void work.catch(console.error);

  const routes = new Map<string, ApiRoute>();
  for (const [name, file] of Object.entries(manifest)) {
    if (!name.endsWith('/route')) continue;
    const { handler, routeModule }: BuiltRoute = await load(`./.next/server/${file}`);
    await routeModule.ensureUserland();
    const methods = METHODS.filter((method) => method in routeModule.userland);
    routes.set(path.posix.dirname(name), {
      methods: methods.includes('GET') ? [...methods, 'HEAD'] : methods,
      handle: (request, response) =>
        handler(request, response, { waitUntil, requestMeta: { relativeProjectDir } }),
    });
  }
  return routes;
}
