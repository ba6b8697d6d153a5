import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, type Page } from '@playwright/test';

import { openMailbox, type Mailbox } from '../../src/lib/testing/mailbox';
import { button, test as base } from '../support/app';
import { PASSWORD } from '../support/organizer';
import { startServer } from '../support/server-process';

interface TestFixtures {
  /** The code in the organizer's `nth` message, once it has arrived. */
  mailedCode: (nth?: number) => Promise<string>;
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
  mailedCode: ({ mailbox, organizer }, provide) =>
    provide(async (nth = 1) => {
      await expect.poll(() => mailbox.to(organizer.email)).toHaveLength(nth);
      return mailbox.to(organizer.email)[nth - 1].code;
    }),
});

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const confirmed = (page: Page) => page.getByText('Confirmed', { exact: true });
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
