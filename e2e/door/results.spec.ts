import type { Page } from '@playwright/test';

import { button, confirm, expect, markRow, openScanner, scan, shown } from '../support/app';
import { showCodes } from '../support/camera';
import {
  expectCount,
  expectResult,
  FILL,
  recentScans,
  recordResults,
  results,
  test,
} from './fixtures';

declare global {
  interface Window {
    /** The length of each sound that was played, in milliseconds. */
    played: number[];
  }
}

const dialog = (page: Page) => page.getByRole('dialog');

test('three cards at once are each shown, once', async ({ page, room }) => {
  const three = room.people.slice(0, 3);
  const seen = await recordResults(page);
  await showCodes(page, ...three.map(({ card }) => card));
  await expectCount(page, 3);
  await expect.poll(seen).toHaveLength(3);
  await expect(results(page)).toHaveCount(0);
  expect((await seen()).sort()).toEqual(three.map(({ name }) => `${name}Present`));
});

test('with sync hanging, an unknown card’s red comes before the next card’s green', async ({
  page,
  room,
}) => {
  await scan(page, room.people[1]);
  await page.route('**/sync', () => {});
  const seen = await recordResults(page);
  await showCodes(page, `ATT1:${room.id}:${'x'.repeat(22)}`);
  await expect.poll(seen).toEqual(['Unknown code']);
  await scan(page, room.people[0]);
  await expect(results(page)).toHaveCount(0);
  expect(await seen()).toEqual(['Unknown code', 'Ana LimaPresent']);
});

test('a result is large and solid, tells namesakes apart, and goes when it is undone', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom('Choir', [
    { name: 'José Díaz', externalId: 'S1' },
    { name: 'José Díaz', externalId: 'S2' },
  ]);
  await organizer.signIn(page);
  await openScanner(page);
  await showCodes(page, room.people[1].card);
  await expectResult(page, 'Present · S2', 'green');
  await expect(results(page).getByText('José Díaz')).toHaveCSS('font-size', '28px');
  await expect(page.getByTestId('result-edge')).toHaveCSS('border-top-color', FILL.green);

  const seen = await recordResults(page);
  await button(page, 'Undo: José Díaz').click();
  await expectCount(page, 0, 2);
  expect(await results(page).count()).toBe(0);
  await expect(shown(page, /move it away first/)).toBeVisible();
  await showCodes(page);
  await expect(shown(page, /move it away first/)).toBeHidden();
  expect(await seen()).toEqual([]);
  await scan(page, room.people[1]);
  await expectCount(page, 1, 2);
});

test('refusals and “Not saved” stay among the recent scans, through a reload', async ({
  page,
  organizer,
  room,
}) => {
  const [ana, ben] = room.people;
  const pulled = page.waitForResponse(async (reply) => (await reply.text()).includes('Nia Cole'));
  const [nia] = (await organizer.addRoom('Band', ['Nia Cole'])).people;
  await pulled;
  // The next poll starts only once that reply is stored.
  await page.waitForRequest('**/sync');
  await page.evaluate(`window.put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => { throw new DOMException('', 'QuotaExceededError') }; null`);
  await scan(page, ana);
  await expectResult(page, 'Not saved', 'red');
  await page.evaluate('IDBObjectStore.prototype.put = window.put; null');
  await scan(page, nia, ben);
  await expect(shown(page, /^Synced/)).toBeVisible();
  await page.reload();
  await expect(recentScans(page)).toHaveText([
    /Ben OkoroPresent.*Undo/,
    /Nia ColeNot in this room · Card for Band/,
    /Ana LimaNot saved/,
  ]);
  await button(page, 'Undo: Ben Okoro').click();
  await expectCount(page, 0);
});

test('a finger on its way to Undo as the next card is read undoes the person aimed at', async ({
  page,
  organizer,
  room,
}) => {
  const [ana, ben] = room.people;
  await scan(page, ana);
  await button(page, 'Undo: Ana Lima').hover();
  // On a slow machine the moment would be over before the tap arrived.
  await page.evaluate(`{
    const later = setTimeout;
    window.setTimeout = (work, ms, ...rest) => later(work, ms === 400 ? 60_000 : ms, ...rest);
  } null`);
  await scan(page, ben);
  await expect(recentScans(page).first()).toContainText(ben.name);
  await page.mouse.down();
  await page.mouse.up();
  await expect(shown(page, 'Undone: Ana Lima is not marked')).toBeVisible();
  await expect
    .poll(async () => (await organizer.stored(room)).marks)
    .toMatchObject([{ participantId: ben.id }]);
});

test('each colour has its own sound, offline too, and the mute is remembered', async ({
  page,
  context,
  room,
}) => {
  const [ana, ben] = room.people;
  await page.addInitScript(`window.played = [];
    AudioBufferSourceNode.prototype.start = function () { played.push(Math.round(this.buffer.duration * 100) * 10) }`);
  await page.waitForFunction('navigator.serviceWorker.controller');
  await context.setOffline(true);
  await page.reload();
  await page.getByRole('heading', { name: 'Choir' }).click();
  await scan(page, ana);
  await showCodes(page, 'hello');
  await expectResult(page, 'Unknown code', 'red');
  await expect(results(page)).toHaveCount(0);
  await scan(page, ana);
  await expect.poll(() => page.evaluate('played')).toEqual([140, 450, 230]);

  await button(page, 'Turn sound off').click();
  await page.reload();
  await scan(page, ben);
  await expect(button(page, 'Turn sound on')).toBeVisible();
  expect(await page.evaluate('played')).toEqual([]);
});

test('Finish names people, follows another door, and reads no card meanwhile', async ({
  page,
  organizer,
  otherDevice,
}) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima', 'Ben Okoro', 'Dev Patel']);
  const [ana, ben, dev] = room.people;
  await organizer.addPeople(room.op, [{ name: 'Nia Cole', createdAt: '2026-02-01T09:00:00.000Z' }]);
  const other = await otherDevice();
  await organizer.signIn(page);
  for (const each of [other, page]) {
    await openScanner(each);
    await each.getByLabel('Date').fill('2026-01-05');
  }
  await scan(page, ana);
  await button(page, 'Finish').click();
  await expect(dialog(page)).toContainText('2 will be marked absentBen Okoro, Dev Patel');
  await expect(dialog(page)).toContainText(/1 left out.*Nia Cole/);
  await expect(dialog(page)).toContainText('Scans at another door will still count');
  await showCodes(page, dev.card);
  await scan(other, ben);
  await expect(dialog(page)).toContainText('1 will be marked absentDev Patel');
  await confirm(page, 'Cancel');
  await expectResult(page, dev.name, 'green');
});

test('an empty room does not lead with Finish, and takes a walk-in that can be undone', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom('Choir', []);
  await organizer.signIn(page);
  await openScanner(page);
  await button(page, 'Finish').click();
  await expect(dialog(page)).toContainText('This room has no participants yet');
  await expect(button(page, 'Cancel')).toHaveCSS('background-color', 'rgb(0, 102, 255)');
  await confirm(page, 'Cancel');

  await button(page, 'Manual list').click();
  await page.getByRole('searchbox').fill('x'.repeat(121));
  await expect(button(page, /and mark present/)).toBeHidden();
  await page.getByRole('searchbox').fill(' Nia  Cole ');
  await button(page, 'Add “Nia Cole” and mark present').dblclick();
  await expectCount(page, 1, 1);
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect
    .poll(() => organizer.stored(room))
    .toMatchObject({
      participants: [{ name: 'Nia Cole' }],
      marks: [{ status: 'present', method: 'manual' }],
    });
  await button(page, 'Undo').click();
  await expectCount(page, 0, 0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the camera, the result and two recent scans fit, and scrolling hides no result', async ({
    page,
    room,
  }) => {
    await button(page, 'Finish').click();
    await expect(dialog(page)).toContainText('Nobody has been marked present');
    await expect(button(page, 'Finish anyway')).toBeVisible();
    await confirm(page, 'Cancel');

    await scan(page, ...room.people.slice(0, 6));
    await expect(recentScans(page)).toHaveCount(6);
    for (const part of [page.getByRole('group', { name: 'Camera' }), recentScans(page).nth(1)])
      await expect(part).toBeInViewport({ ratio: 1 });
    await recentScans(page).last().scrollIntoViewIfNeeded();
    await showCodes(page, room.people[6].card);
    await expect(results(page).filter({ hasText: room.people[6].name })).toBeInViewport({
      ratio: 0.99,
    });
  });

  test('a search shows its matches above the keyboard, whatever the filter', async ({
    page,
    room,
  }) => {
    await button(page, 'Manual list').click();
    await button(page, 'Present 0').click();
    await page.setViewportSize({ width: 360, height: 340 });
    await page.getByRole('searchbox').fill('li');
    for (const { name } of [room.people[0], room.people[6]])
      await expect(markRow(page, name)).toBeInViewport({ ratio: 1 });
  });
});
