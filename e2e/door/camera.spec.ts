import type { Page } from '@playwright/test';
import QRCode from 'qrcode';

import { button, expect, openScanner, scan, shown } from '../support/app';
import { qrImage, showCodes, showImages } from '../support/camera';
import type { SeededPerson } from '../support/organizer';
import { expectCount, expectResult, recordResults, test } from './fixtures';

async function lay(page: Page, ...cards: [SeededPerson, x: number, y: number][]) {
  const placed = cards.map(async ([{ card }, x, y]) => ({ src: await qrImage(card, 220), x, y }));
  await showImages(page, ...(await Promise.all(placed)));
}

test('an upright camera reads one card of a sheet, and not those that the preview hides', async ({
  page,
  organizer,
}) => {
  const [ana, ben, chloe] = (await organizer.addRoom()).people;
  await organizer.signIn(page);
  await page.evaluate('Object.assign(testCamera.canvas, { width: 720, height: 1280 }), null');
  await openScanner(page);
  const seen = await recordResults(page);
  await lay(page, [ana, 0, -480], [ben, 0, 0], [chloe, 0, 480]);
  await expectCount(page, 1);
  await lay(page, [ana, 0, -480], [chloe, 0, 200]);
  await expectCount(page, 2);
  expect(await seen()).toEqual([`${ben.name}Present`, `${chloe.name}Present`]);
});

test('a card beside the preview is read only once the panel is wide enough to show it', async ({
  page,
  room,
}) => {
  const [ana, ben, chloe] = room.people;
  await lay(page, [ana, -510, 0], [ben, 0, 0]);
  await expectCount(page, 1);
  await lay(page, [ana, -510, 0], [chloe, 0, 0]);
  await expectResult(page, chloe.name, 'green');
  await expectCount(page, 2);
  await page.setViewportSize({ width: 700, height: 700 });
  await expectResult(page, ana.name, 'green');
});

test('a card in the white frame does not hide one beside it', async ({ page, room }) => {
  const [ana, ben] = room.people;
  await lay(page, [ana, 0, 0]);
  await expectCount(page, 1);
  await lay(page, [ana, 0, 0], [ben, 260, 0]);
  await expectResult(page, ben.name, 'green');
});

test('a light-on-dark card is read', async ({ page, room }) => {
  const color = { dark: '#eeeeee', light: '#111111' };
  await showImages(page, await QRCode.toDataURL(room.people[0].card, { width: 300, color }));
  await expectCount(page, 1);
});

test('a video that the browser paused starts again', async ({ page, room }) => {
  await scan(page, room.people[0]);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await scan(page, room.people[1]);
  await expectCount(page, 2);
});

test('a camera that gives no frames says so, until they come', async ({ page, room }) => {
  await scan(page, room.people[0]);
  await page.evaluate('testCamera.frozen = true');
  await expect(shown(page, 'The camera gives no picture')).toBeVisible();
  await button(page, 'Try again').click();
  await expect.poll(() => page.evaluate('testCamera.opened.length')).toBe(2);
  await expect(shown(page, 'The camera gives no picture')).toBeVisible();
  await page.evaluate('testCamera.frozen = false');
  await scan(page, room.people[1]);
  await expect(shown(page, 'The camera gives no picture')).toBeHidden();
});

test('the chosen camera is remembered, and done without once it is gone', async ({
  page,
  room,
}) => {
  const inUse = () => page.evaluate('testCamera.opened.at(-1)');
  await scan(page, room.people[0]);
  await expect(button(page, 'Switch camera')).toBeHidden();

  await page.addInitScript('testCamera.ids = ["wide", "main"]');
  await page.reload();
  await button(page, 'Switch camera').click();
  await expect.poll(inUse).toBe('main');
  await page.reload();
  await scan(page, room.people[1]);
  expect(await page.evaluate('testCamera.opened')).toEqual(['main']);

  await page.addInitScript('testCamera.ids = ["wide"]');
  await page.reload();
  await showCodes(page, room.people[2].card);
  await expectCount(page, 3);
});
