import type { BrowserContextOptions, Page } from '@playwright/test';

import { installCamera, showCodes } from './camera';
import { Organizer, type SeededPerson } from './organizer';
import { expect, test as base } from './server';

interface Fixtures {
  organizer: Organizer;
  /** Opens another browser with a camera, signed in to the organizer's account. */
  otherDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

/** Tests with a new account and a painted camera, which fail on any uncaught error in the page. */
export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    const errors: string[] = [];
    context.on('weberror', (error) => errors.push(error.error().message));
    await installCamera(context);
    await provide(context);
    expect(errors).toEqual([]);
  },
  organizer: async ({ server }, provide) => provide(await Organizer.register(server.url)),
  otherDevice: async ({ browser, organizer }, provide) => {
    const pages: Page[] = [];
    await provide(async (options) => {
      const page = await browser.newPage(options);
      pages.push(page);
      await installCamera(page.context());
      await organizer.signIn(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
/** Screens below the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
export const counter = (page: Page) => page.getByTestId('counter');
export const scanResult = (page: Page) => page.getByRole('status', { name: 'Scan result' });
export const markRow = (page: Page, name: string) => page.getByRole('checkbox', { name });

export function confirm(page: Page, answer: string) {
  return page.getByRole('dialog').getByRole('button', { name: answer, exact: true }).click();
}

/** From Rooms. */
export function openRoom(page: Page, name = 'Choir') {
  return page
    .getByRole('main')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
}

/** From Rooms. */
export async function openScanner(page: Page, name = 'Choir') {
  await openRoom(page, name);
  await button(page, 'Take attendance').click();
  await expect(counter(page)).toContainText('/');
}

/** Shows each card until its result is up. */
export async function scan(page: Page, ...people: SeededPerson[]) {
  for (const { card, name } of people) {
    await showCodes(page, card);
    await expect(scanResult(page).getByText(name, { exact: true })).toBeVisible();
  }
  await showCodes(page);
}

export async function finish(page: Page) {
  await button(page, 'Finish').click();
  await confirm(page, 'Finish');
  await expect(shown(page, /^Finished: /)).toBeVisible();
}

export function expectSynced(page: Page) {
  return expect(shown(page, /waiting to sync/)).toBeHidden({ timeout: 30_000 });
}
