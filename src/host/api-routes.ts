import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';

/** What scripts/targets/next-adapter.mjs writes. */
interface RouteList {
  routes: { pathname: string; file: string; methods: string[] }[];
  patterns: { source: string; sourceRegex: string }[];
}

/** A built route, as Next documents it under "Invoking Entrypoints". */
interface Entrypoint {
  handler(request: IncomingMessage, response: ServerResponse, context: object): Promise<void>;
}

export interface ApiRoute {
  methods: string[];
  handle: (request: IncomingMessage, response: ServerResponse) => Promise<void>;
}

export interface ApiRoutes {
  find: (pathname: string) => ApiRoute | undefined;
  /** Whether a path lies in one of the API's folders, such as /auth, and so is no page. */
  covers: (pathname: string) => boolean;
}

const topFolder = (pathname: string): string => pathname.split('/')[1];

/** Next finds its files by a path from the working folder, and Windows has none across drives. */
function pathFromHere(folder: string): string {
  if (path.isAbsolute(path.relative('.', folder))) {
    process.env.DATA_DIR = path.resolve(process.env.DATA_DIR || 'data');
    process.chdir(path.parse(folder).root);
  }
  return path.relative('.', folder) || '.';
}

/** The routes of the Next.js build that the adapter gathered in `folder`. */
export async function loadApiRoutes(folder: string): Promise<ApiRoutes> {
  const listFile = path.join(folder, 'routes.json');
  const list: RouteList = JSON.parse(await readFile(listFile, 'utf8'));
  const load = createRequire(listFile);
  // Next hands this module to adapters, to be loaded before any route.
  load('next/setup-node-env');
  const relativeProjectDir = pathFromHere(folder);

  const routes = new Map<string, ApiRoute>();
  for (const { pathname, file, methods } of list.routes) {
    const { handler }: Entrypoint = await load(`./${file}`);
    routes.set(pathname, {
      methods: methods.includes('GET') ? [...new Set([...methods, 'HEAD'])] : methods,
      handle: (request, response) =>
        handler(request, response, { requestMeta: { relativeProjectDir } }),
    });
  }
  const dynamic = list.patterns
    .filter(({ source }) => routes.has(source))
    .map(({ source, sourceRegex }) => ({
      route: routes.get(source),
      pattern: new RegExp(sourceRegex),
    }));
  const folders = new Set([...routes.keys()].map(topFolder));

  return {
    find: (pathname) =>
      routes.get(pathname) ?? dynamic.find(({ pattern }) => pattern.test(pathname))?.route,
    covers: (pathname) => folders.has(topFolder(pathname)),
  };
}
