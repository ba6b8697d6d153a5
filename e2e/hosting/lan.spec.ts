import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { createCanvas } from '@napi-rs/canvas';
import { chromium, expect, test as base, type Page } from '@playwright/test';
import which from 'which';

import { findChromium } from '../../scripts/lib/browser';
import { localName } from '../../src/host/lan/this-computer';
import { expectAccessible } from '../support/accessibility';
import { counter, expectSynced, openScanner, scan, shown } from '../support/app';
import { installCamera } from '../support/camera';
import { readCodes } from '../support/decoder';
import { Organizer } from '../support/organizer';
import { startLan, type RunningLan } from '../support/server-lan';

const NAME = localName();

type Phone = { trusts: boolean; findsName?: boolean };

/** Puts the authority where Chromium on Linux looks for those that its user trusts. */
async function trustAuthority(home: string, lan: RunningLan) {
  const [store, file] = [join(home, '.pki/nssdb'), join(home, 'certificate.crt')];
  await mkdir(store, { recursive: true });
  const download = await fetch(`${lan.url}/phone/certificate.crt`);
  await writeFile(file, Buffer.from(await download.arrayBuffer()));
  const certutil = (...args: string[]) => execFileSync('certutil', ['-d', `sql:${store}`, ...args]);
  certutil('-N', '--empty-password');
  certutil('-A', '-t', 'C,,', '-n', 'lan', '-i', file);
}

const test = base.extend<{ phone: (phone: Phone) => Promise<Page> }, { lan: RunningLan }>({
  lan: [
    async ({}, use) => {
      const lan = await startLan();
      await use(lan);
      await lan.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  phone: async ({ lan }, use) => {
    const HOME = await mkdtemp(join(tmpdir(), 'qr-attendance-'));
    let page: Page | undefined;
    await use(async ({ trusts, findsName = true }) => {
      if (trusts) await trustAuthority(HOME, lan);
      // No name is ever looked up on the network.
      const rules = [findsName && `MAP ${NAME} 127.0.0.1`, 'MAP * ~NOTFOUND', 'EXCLUDE 127.0.0.1'];
      const browser = await chromium.launch({
        executablePath: findChromium(),
        env: { ...process.env, HOME, XDG_DATA_HOME: join(HOME, 'data') },
        args: [`--host-resolver-rules=${rules.filter(Boolean).join(',')}`],
      });
      const context = await browser.newContext();
      await installCamera(context);
      return (page = await context.newPage());
    });
    await page?.context().browser()?.close();
    await rm(HOME, { recursive: true });
  },
});

test.skip(
  !process.env.CI && !which.sync('certutil', { nothrow: true }),
  'Needs certutil, from libnss3-tools',
);
test.skip(!NAME, 'This computer has no name that a URL can hold');

const openApp = (page: Page) => page.getByRole('link', { name: 'Open QR Attendance' });

test("the console's QR code holds the page's address", async ({ lan }) => {
  const lines = stripVTControlCharacters(lan.output()).split('\n');
  const pen = createCanvas(400, 400).getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, 400, 400);
  pen.fillStyle = 'black';
  // A character is two modules, one above the other.
  for (const [row, line] of lines.filter((text) => /^ .*[▀▄█]/.test(text)).entries()) {
    for (const [column, character] of [...line].entries()) {
      if ('▀█'.includes(character)) pen.fillRect(40 + column * 8, 40 + row * 16, 8, 8);
      if ('▄█'.includes(character)) pen.fillRect(40 + column * 8, 48 + row * 16, 8, 8);
    }
  }
  const [code] = await readCodes(await pen.canvas.encode('png'));
  expect(code.text).toBe(`${lan.url}/phone`);
});

test("the page offers the console's authority, and waits until it is trusted", async ({
  lan,
  phone,
}) => {
  const page = await phone({ trusts: false });
  const failed = page.waitForEvent('requestfailed');
  await page.goto(`${lan.url}/phone`);
  expect((await failed).failure()?.errorText).toBe('net::ERR_CERT_AUTHORITY_INVALID');
  await expect(page.getByRole('status')).toHaveText(/^\s*Waiting/, { useInnerText: true });
  await expect(openApp(page)).toBeHidden();
  await expectAccessible(page, 'phone-waiting');

  const download = page.waitForEvent('download');
  await page.getByText('Android', { exact: true }).click();
  await page.getByRole('link', { name: 'Download certificate' }).last().click();
  const { fingerprint256 } = new X509Certificate(await readFile(await (await download).path()));
  const fingerprint = fingerprint256.replaceAll(':', ' ');
  await expect(page.locator('code')).toHaveText(fingerprint);
  expect(stripVTControlCharacters(lan.output())).toContain(fingerprint);
});

test('once it is trusted the app opens by name, scans, reloads offline and syncs', async ({
  lan,
  phone,
}) => {
  const organizer = await Organizer.register(lan.url);
  const room = await organizer.addRoom();
  const page = await phone({ trusts: true });
  // Chromium reads its authorities at launch, so the time before the trust is made here.
  await page.route('**/phone/ready', (call) => call.abort(), { times: 2 });
  await page.goto(`${lan.url}/phone`);
  await page.waitForURL(`https://${NAME}:${lan.securePort}/**`);
  await organizer.enterPassword(page);

  await Promise.all([lan.stop('SIGKILL'), page.context().setOffline(true)]);
  try {
    await page.reload();
    await openScanner(page);
    await scan(page, room.people[0]);
    await expect(counter(page)).toHaveText('present 1 / total 13');
  } finally {
    await lan.restart();
  }
  await page.context().setOffline(false);
  await expectSynced(page);
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(1);

  // Neither the offline cache nor HSTS keeps the page, with its steps for removal, out of reach.
  for (const address of [lan.secureUrl, lan.url.replace('127.0.0.1', NAME!)]) {
    await page.goto(`${address}/phone`);
    await expect(openApp(page)).toHaveAttribute('href', lan.secureUrl);
    await expect(shown(page, /Reserve that number/)).toBeHidden();
  }
});

test('where only the number works, the page says to reserve it', async ({ lan, phone }) => {
  const page = await phone({ trusts: true, findsName: false });
  await page.goto(`${lan.url}/phone`);
  await expect(shown(page, /Reserve that number for the computer in your router/)).toBeVisible();
  await expectAccessible(page, 'phone-by-number');
  await openApp(page).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(new URL(page.url()).origin).toBe(`https://127.0.0.1:${lan.securePort}`);
});
