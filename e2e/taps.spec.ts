import type { Locator, Page } from '@playwright/test';

import {
  button,
  counter,
  expect,
  expectSynced,
  markRow,
  openRoom,
  openScanner,
  shown,
  test,
} from './support/app';
import { addHistory } from './support/history';
import { THIRTEEN, type Organizer } from './support/organizer';

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

async function centre(target: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Raw touches on the page's own clock, so that a slow machine cannot stretch the gap. */
async function tapQuickly(page: Page, first: { x: number; y: number }, second = first, gap = 300) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.touchscreen.tap(first.x, first.y);
  await page.clock.runFor(gap);
  await page.touchscreen.tap(second.x, second.y);
  await page.clock.resume();
}

async function openManualList(page: Page, organizer: Organizer) {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await openScanner(page);
  await button(page, 'Manual list').click();
  return room;
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on a row is one tick, and quick taps on neighbours are two', async ({
  page,
  organizer,
}) => {
  const room = await openManualList(page, organizer);
  await tapQuickly(page, await centre(markRow(page, 'Ana Lima')));
  await expect(counter(page)).toHaveText('present 1 / total 13');

  await page.clock.runFor(9000);
  await centre(markRow(page, 'Ben Okoro'));
  const { x, y } = (await markRow(page, 'Chloé Dubois').boundingBox())!;
  await tapQuickly(page, { x: x + 90, y: y - 10 }, { x: x + 90, y: y + 10 }, 60);
  await expect(counter(page)).toHaveText('present 3 / total 13');
  await expectSynced(page);
  const { marks, corrections } = await organizer.stored(room);
  expect(marks.map(({ status }) => status)).toEqual(['present', 'present', 'present']);
  expect(corrections).toEqual([]);
});

for (const answer of ['Cancel', 'Finish']) {
  test(`a double tap on ${answer} in the dialog changes nobody under it`, async ({
    page,
    organizer,
  }) => {
    const room = await openManualList(page, organizer);
    await markRow(page, 'Ana Lima').click();
    await button(page, 'Finish').click();
    const choice = page.getByRole('dialog').getByRole('button', { name: answer, exact: true });
    await tapQuickly(page, await centre(choice));
    await expect(page.getByRole('dialog')).toBeHidden();
    if (answer === 'Finish') await expect(page).toHaveURL(/session/);
    await expectSynced(page);
    const present = async () =>
      (await organizer.stored(room)).marks.filter(({ status }) => status === 'present');
    await expect.poll(present).toMatchObject([{ participantId: room.people[0].id }]);
  });
}

test('a double tap on a session opens it and changes nobody', async ({ page, organizer }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const room = await organizer.addRoom();
  const dates = Array.from({ length: 8 }, (_, day) => `2026-03-1${day}`);
  await addHistory(
    organizer,
    room,
    dates,
    THIRTEEN.map(() => 'P'.repeat(8)),
  );
  await organizer.signIn(page);
  await openRoom(page);
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await tapQuickly(page, await centre(page.getByRole('button', { name: '11 Mar 2026' })));
  await expect(page).toHaveURL(/session\/2026-03-11/);
  await expect(markRow(page, 'Ana Lima')).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(0);
});

test('a tap on a toast reaches no row, and a toast leaves the next row free', async ({
  page,
  organizer,
}) => {
  await openManualList(page, organizer);
  await markRow(page, 'Ana Lima').click();
  const toast = page.getByRole('status').filter({ hasText: 'Ana Lima' });
  await tapQuickly(page, await centre(toast.getByText('Ana Lima')));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);

  await page.clock.runFor(9000);
  await expect(toast).toBeHidden();
  await markRow(page, 'Ana Lima').evaluate((row) => row.scrollIntoView({ block: 'end' }));

  // The last two rows that fit on the screen.
  const foot = (await button(page, 'Finish').boundingBox())!.y - 13;
  const boxes = await Promise.all(
    THIRTEEN.slice(0, 8).map((name) => markRow(page, name).boundingBox()),
  );
  const last = boxes.findLastIndex((box) => box!.y + box!.height <= foot);
  const [above, below] = [boxes[last - 1]!, boxes[last]!];
  await page.touchscreen.tap(above.x + 90, above.y + 30);
  const strip = page.getByRole('status').filter({ hasText: THIRTEEN[last - 1] });
  const { y, height } = (await strip.boundingBox())!;
  expect(y + height).toBeLessThanOrEqual(above.y + 1);
  await page.touchscreen.tap(below.x + 90, below.y + 30);
  await expect(markRow(page, THIRTEEN[last])).toBeChecked();
});

test('Enter twice adds one person', async ({ page, organizer }) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima']);
  await organizer.signIn(page);
  await openRoom(page);
  await button(page, 'Add participant').click();
  await page.getByLabel('Name', { exact: true }).fill('Nia Cole');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.keyboard.press('Enter');
  await page.clock.runFor(100);
  await page.keyboard.press('Enter');
  await page.clock.resume();
  await expect(shown(page, '2 participants')).toBeVisible();
  await expect.poll(async () => (await organizer.stored(room)).participants).toHaveLength(2);
});
