// A new version takes over as soon as it is cached whole, but no page is ever reloaded: an open
// page keeps the code that it has, and its version's files stay cached until it is closed.
import { clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
// Filled in by the build.
declare const FILES: PrecacheEntry[];
declare const VERSION: string;
declare const SERVER_PATHS: string[];

const CACHE = `app-${VERSION}`;

const precache = new PrecacheController({ cacheName: CACHE });
precache.precache(FILES);
void self.skipWaiting();
clientsClaim();

async function dropUnusedVersions(): Promise<void> {
  const names = await caches.keys();
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  if (pages.length > 0 || self.registration.installing || self.registration.waiting) return;
  await Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
}

async function versionHolding(url: string): Promise<string> {
  for (const cacheName of [CACHE, ...(await caches.keys())])
    if (await caches.match(url, { cacheName })) return cacheName;
  return CACHE;
}

const serveApp = precache.createHandlerBoundToURL('/index.html');

registerRoute(
  new NavigationRoute(
    async (navigation) => {
      await dropUnusedVersions();
      return serveApp(navigation);
    },
    { denylist: [new RegExp(`^/(${SERVER_PATHS.join('|')})([/?]|$)`)] },
  ),
);
registerRoute('/zxing_reader.wasm', async ({ event, request }) => {
  // Its name has no hash, and it works only with the decoder script of its own version.
  const decoder = await self.clients.get((event as FetchEvent).clientId);
  const cacheName = await versionHolding(decoder?.url ?? request.url);
  return (await caches.match(request.url, { cacheName, ignoreSearch: true })) ?? fetch(request);
});
registerRoute(new PrecacheRoute(precache));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request.url)) ?? fetch(request),
);
