import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, type Page } from '@playwright/test';

import { openMailbox, type Mailbox } from '../../src/lib/testing/mailbox';
import { button, confirm, test as base } from '../support/app';
import { PASSWORD } from '../support/organizer';
import { startServer } from '../support/server-process';

interface TestFixtures {
  /** The mailbox outlives a test, which may have left it refusing or hanging. */
  mailAccepted: void;
  /** The code in the `nth` message to the organizer or to `address`, once it has arrived. */
  mailedCode: (nth?: number, address?: string) => Promise<string>;
}

interface WorkerFixtures {
  mailbox: Mailbox;
  serverClock: { file: string; advance: (seconds: number) => Promise<void> };
}

/** The server of these tests sends its mail to `mailbox` and reads its time from `serverClock`. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  mailbox: [
    async ({}, provide) => {
      const mailbox = await openMailbox();
      await provide(mailbox);
      await mailbox.close();
    },
    { scope: 'worker' },
  ],
  serverClock: [
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'qr-attendance-clock-'));
      const file = join(folder, 'shift');
      let shift = 0;
      async function advance(seconds: number): Promise<void> {
        await writeFile(`${file}.next`, String((shift += seconds * 1000)));
        await rename(`${file}.next`, file);
      }
      await advance(0);
      await provide({ file, advance });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ mailbox, serverClock }, provide) => {
      const server = await startServer({
        env: {
          SMTP_URL: `smtp://${mailbox.host}`,
          MAIL_FROM: 'attendance@example.org',
          NODE_OPTIONS: `--import=${pathToFileURL(join(__dirname, 'shifted-clock.mjs'))}`,
          CLOCK_SHIFT_FILE: serverClock.file,
        },
      });
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  mailAccepted: [
    ({ mailbox }, provide) => {
      mailbox.behaviour = 'accept';
      return provide();
    },
    { auto: true },
  ],
  mailedCode: ({ mailbox, organizer }, provide) =>
    provide(async (nth = 1, address = organizer.email) => {
      await expect.poll(() => mailbox.to(address)).toHaveLength(nth);
      return mailbox.to(address)[nth - 1].code;
    }),
});

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const confirmed = (page: Page) => page.getByText('Confirmed', { exact: true });
export const choir = (page: Page) => page.getByRole('button', { name: /^Choir/ });
export const codeField = (page: Page) => field(page, '6-digit code');

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export async function openMyAccount(page: Page): Promise<void> {
  await button(page, 'My account').click();
  await expect(heading(page, 'My account')).toBeVisible();
}

/** From Rooms, for an address that is not confirmed. */
export async function signOut(page: Page): Promise<void> {
  await openMyAccount(page);
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out anyway');
  await expect(heading(page, 'Welcome')).toBeVisible();
}

/** How many values the app keeps in this browser. */
export function storedOnDevice(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('qr-attendance');
        opening.onsuccess = () => {
          const count = opening.result.transaction('values').objectStore('values').count();
          count.onsuccess = () => resolve(count.result + localStorage.length);
        };
      }),
  );
}

export async function addRoom(page: Page, name: string): Promise<void> {
  await button(page, 'New room').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(heading(page, 'Rooms')).toBeVisible();
}

/** The server handles the next such request, and the browser never hears of it. */
export async function loseNextReply(page: Page, path: string): Promise<void> {
  await page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
