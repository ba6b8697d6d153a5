import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { glob } from 'tinyglobby';

import { ROOT } from '../../scripts/lib/tools';
import { buildServiceWorker } from '../../scripts/targets/service-worker';
import { expect, openScanner, scan, shown, test as base } from '../support/app';
import { Organizer } from '../support/organizer';
import { startServer, type RunningServer } from '../support/server-process';

const test = base.extend<{ installed: { server: RunningServer; web: string } }>({
  installed: [
    async ({}, use) => {
      const home = await mkdtemp(join(tmpdir(), 'qr-attendance-'));
      execFileSync('npm', ['pack', '--silent', '--pack-destination', home], { cwd: ROOT });
      const [tarball] = await readdir(home);
      const install = ['install', '--silent', '--offline', '-g', '--prefix', home, `./${tarball}`];
      execFileSync('npm', install, { cwd: home });

      const server = await startServer({ command: [`${home}/bin/qr-attendance`], cwd: home });
      await use({ server, web: `${home}/lib/node_modules/qr-attendance/dist/web` });
      await server.dispose();
      await rm(home, { recursive: true });
    },
    { timeout: 600_000 },
  ],
  organizer: async ({ installed }, use) => use(await Organizer.register(installed.server.url)),
});

/** Makes of a web build a later one that shares no script, and not its decoder, with it. */
async function upgrade(web: string) {
  for (const file of await glob(['**/*.gz', 'service-worker.js'], { cwd: web }))
    await rm(join(web, file));
  const renamed = (text: string) => text.replace(/(-[0-9a-f]{32})\.js/g, '$1-next.js');
  for (const file of await glob('**/*.{js,html}', { cwd: web, absolute: true })) {
    await writeFile(file, renamed(await readFile(file, 'utf8')));
    await rename(file, renamed(file));
  }
  await writeFile(`${web}/zxing_reader.wasm`, 'no use to the old script');
  await buildServiceWorker(web);
}

const mainScript = (page: Page) => page.locator('script[src]').first().getAttribute('src');

test('installed from `npm pack`, it takes attendance', async ({ page, organizer }) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await openScanner(page);
  await scan(page, room.people[0]);
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(1);
});

test('an upgrade leaves an open page working, and the next load is new with the queue kept', async ({
  page,
  context,
  organizer,
  installed: { server, web },
}) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  let loads = 0;
  page.on('load', () => loads++);

  await upgrade(web);
  await page.evaluate(`new Promise((takenOver) => {
    const workers = navigator.serviceWorker;
    workers.oncontrollerchange = takenOver;
    document.dispatchEvent(new Event('visibilitychange'));
  }).then(() => {})`);
  await server.stop();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');

  // A second page must not take the first one's files away.
  const second = await context.newPage();
  await second.goto(`${server.url}/account`);
  expect(await mainScript(second)).toContain('-next.js');
  await second.close();

  await openScanner(page);
  await scan(page, room.people[0], room.people[1]);
  expect(loads).toBe(0);
  expect(await mainScript(page)).not.toContain('-next.js');

  await page.reload();
  expect(await mainScript(page)).toContain('-next.js');
  await expect(shown(page, '2 waiting to sync')).toBeVisible();

  await page.goto('about:blank');
  await server.restart();
  await page.goto(server.url);
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(2);
  expect(await page.evaluate('caches.keys()')).toHaveLength(1);
});
