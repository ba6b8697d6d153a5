import { gzipSync } from 'node:zlib';

import { findChromium } from '../../scripts/lib/browser';
import { counter, expect, markRow, openScanner, scan, shown, test } from '../support/app';

// A name that is not localhost, and so no secure context, yet leads to this machine.
const LAN_NAME = 'attendance.test';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP ${LAN_NAME} 127.0.0.1`],
  },
});

test('Sign in needs at most 750 kB of gzipped script, and no decoder', async ({ page }) => {
  const loaded: Promise<number>[] = [];
  page.on('response', (response) => {
    expect(response.url()).not.toMatch(/wasm|decoder|xlsx/);
    if (response.url().endsWith('.js'))
      loaded.push(response.body().then((script) => gzipSync(script).length));
  });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  const bytes = (await Promise.all(loaded)).reduce((sum, size) => sum + size);
  expect(bytes).toBeLessThanOrEqual(750_000);
});

test('Chromium finds it installable', async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  const manifest = await devTools.send('Page.getAppManifest');
  expect(manifest.errors).toEqual([]);
  expect(manifest.data).toContain('QR Attendance');
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every test's browser is an incognito one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('signed in and offline at once, it reloads and scans, within its own origin and policy', async ({
  page,
  context,
  server,
  organizer,
}) => {
  const origins = new Set<string>();
  const violations: string[] = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await context.exposeFunction('violated', (directive: string) => violations.push(directive));
  await context.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => violated(event.violatedDirective))",
  );
  const { people } = await organizer.addRoom();
  await organizer.signIn(page);

  // Playwright's offline switch alone leaves the service worker connected.
  await Promise.all([server.stop('SIGKILL'), context.setOffline(true)]);
  try {
    await page.reload();
    await openScanner(page);
    await scan(page, people[0]);
    await expect(counter(page)).toHaveText('present 1 / total 13');
  } finally {
    await server.restart();
  }
  expect([...origins]).toEqual([server.url]);
  expect(violations).toEqual([]);
});

test('once cached, it leaves the API to the server', async ({ page }) => {
  await page.goto('/');
  await page.evaluate('navigator.serviceWorker.ready');
  expect((await page.goto('/account'))?.fromServiceWorker()).toBe(true);
  expect(await (await page.goto('/health'))?.json()).toEqual({});
  expect((await page.goto('/rooms?x'))?.status()).toBe(401);
});

test('on plain HTTP in a local network, attendance is taken by hand', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom();
  await page.goto(organizer.url.replace('127.0.0.1', LAN_NAME));
  await organizer.enterPassword(page);
  expect(await page.evaluate('isSecureContext')).toBe(false);

  await openScanner(page);
  await expect(shown(page, 'The camera needs HTTPS')).toBeVisible();
  await markRow(page, 'Ana Lima').click();
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(1);
});
