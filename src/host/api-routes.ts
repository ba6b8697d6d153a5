import { createRequire } from 'node:module';
import path from 'node:path';

import type { RouteHandler } from '@/lib/http';

const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

type BuiltRoute = {
  routeModule: { ensureUserland: () => Promise<void>; userland: Record<string, RouteHandler> };
};

/** One path's handlers, by method. */
export type ApiRoute = Map<string, RouteHandler>;

/**
 * The route handlers of a standalone Next.js build, by path. Calling them directly spares each
 * request the router, caches and tracing of a site with pages.
 */
export async function loadApiRoutes(folder: string): Promise<Map<string, ApiRoute>> {
  const load = createRequire(path.join(folder, 'server.js'));
  load('next/dist/build/adapter/setup-node-env.external');
  const manifest: Record<string, string> = load('./.next/server/app-paths-manifest.json');

  const routes = new Map<string, ApiRoute>();
  for (const [name, file] of Object.entries(manifest)) {
    if (!name.endsWith('/route')) continue;
    const { routeModule }: BuiltRoute = await load(`./.next/server/${file}`);
    await routeModule.ensureUserland();
    const { userland } = routeModule;
    const route: ApiRoute = new Map(
      METHODS.filter((method) => method in userland).map((method) => [method, userland[method]]),
    );
    if (route.has('GET')) route.set('HEAD', userland.GET);
    routes.set(path.posix.dirname(name), route);
  }
  return routes;
}
