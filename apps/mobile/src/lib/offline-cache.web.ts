const LONGEST_WAIT_MS = 10_000;

// Browsers offer service workers on HTTPS and localhost only.
const workers = !__DEV__ && 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;

/** Starts caching the app, or looks for a newer version. Offline it fails, until the next call. */
async function refresh(): Promise<ServiceWorkerRegistration | undefined> {
  try {
    const registration = await workers?.register('/service-worker.js');
    if (registration?.active) registration.update().catch(() => {});
    return registration;
  } catch {
    return undefined;
  }
}

/** Resolves once a reload would work offline, or when that is not worth waiting for. */
export async function whenCachedForOffline(): Promise<void> {
  await Promise.race([
    refresh().then((registration) => registration && workers?.ready),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS)),
  ]);
}

/** The worker takes charge of the page only once it has cached every file. */
export function isCachedForOffline(): boolean {
  return Boolean(workers?.controller);
}

export function onCachedForOffline(listener: () => void): () => void {
  workers?.addEventListener('controllerchange', listener);
  return () => workers?.removeEventListener('controllerchange', listener);
}

if (workers) {
  void refresh();
  window.addEventListener('online', refresh);
  document.addEventListener('visibilitychange', () => document.hidden || refresh());
}
