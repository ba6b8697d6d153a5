import type { Page } from '@playwright/test';

import { sessionOp } from '../../src/lib/testing/sample-ops';
import {
  button,
  confirm,
  expect,
  expectSynced,
  finish,
  openScanner,
  scan,
  shown,
} from '../support/app';
import { showCodes } from '../support/camera';
import type { Organizer, SeededRoom } from '../support/organizer';
import { expectCount, expectResult, recentScans, test } from './fixtures';

const QUESTION = 'Which day are you marking?';
const PAUSED = 'Paused while you choose the date';
// Long enough for a card to be read on each day that is passed.
const SLOWLY = { delay: 400 };

async function presentOn(page: Page, organizer: Organizer, room: SeededRoom) {
  await expectSynced(page);
  const { marks } = await organizer.stored(room);
  return marks.flatMap(({ status, date }) => (status === 'present' ? date : [])).sort();
}

for (const [timezoneId, offset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test.describe(`in UTC${offset}`, () => {
    test.use({ timezoneId });

    test('a roll call through midnight and a reload is one session', async ({
      page,
      organizer,
    }) => {
      const room = await organizer.addRoom();
      await page.clock.install({ time: new Date(`2026-01-05T23:58${offset}`) });
      await organizer.signIn(page);
      await openScanner(page);
      await expect(shown(page, 'Today, 5 Jan')).toBeVisible();
      await scan(page, room.people[0]);
      await page.clock.setSystemTime(new Date(`2026-01-06T00:02${offset}`));
      await scan(page, room.people[1]);
      await page.reload();
      await expect(shown(page, 'Mon 5 Jan')).toBeVisible();
      await scan(page, room.people[2]);
      await finish(page);
      expect(await presentOn(page, organizer, room)).toEqual(Array(3).fill('2026-01-05'));
      expect((await organizer.stored(room)).sessions).toHaveLength(1);

      await button(page, 'Done').click();
      await button(page, 'Take attendance').click();
      await expect(page.getByLabel('Date')).toHaveValue('2026-01-06');
    });
  });
}

test.describe('on the evening of 5 January', () => {
  test.use({ timezoneId: 'UTC' });
  test.beforeEach(({ page }) => page.clock.install({ time: new Date('2026-01-05T22:30Z') }));

  test('left open overnight, it asks, also after a reload, and then starts today', async ({
    page,
    organizer,
    room,
  }) => {
    const [ana, ben] = room.people;
    await scan(page, ana);
    await page.clock.setSystemTime(new Date('2026-01-06T08:00Z'));
    await showCodes(page, ben.card);
    await expect(shown(page, QUESTION)).toBeVisible();
    await page.reload();
    await showCodes(page, ben.card);
    await button(page, 'Finish yesterday and start today').click();
    await confirm(page, 'Cancel');
    await button(page, 'Finish yesterday and start today').click();
    await expect(page.getByRole('dialog')).toContainText('12 will be marked absent');
    await confirm(page, 'Finish');
    await expect(shown(page, 'Today, 6 Jan')).toBeVisible();
    await expectResult(page, ben.name, 'green');
    expect(await presentOn(page, organizer, room)).toEqual(['2026-01-05', '2026-01-06']);
  });

  test('opened again just after midnight, it asks, and can go on with yesterday', async ({
    page,
    organizer,
    room,
  }) => {
    await scan(page, room.people[0]);
    await button(page, 'Close').click();
    await page.clock.setSystemTime(new Date('2026-01-06T00:10Z'));
    await button(page, 'Take attendance').click();
    await button(page, 'Go on with yesterday').click();
    await scan(page, room.people[1]);
    expect(await presentOn(page, organizer, room)).toEqual(['2026-01-05', '2026-01-05']);
  });

  test('a bookmark of the scanner asks a week later, and Continue scanning does not', async ({
    page,
    organizer,
    room,
  }) => {
    const [ana, ben] = room.people;
    await scan(page, ana);
    const bookmark = page.url();
    await finish(page);
    await page.clock.setSystemTime(new Date('2026-01-12T19:00Z'));
    await page.goto(bookmark);
    await showCodes(page, ben.card);
    await button(page, 'Start today').click();
    await expectResult(page, ben.name, 'green');
    expect(await presentOn(page, organizer, room)).toEqual(['2026-01-05', '2026-01-12']);

    await page.goto(`${organizer.url}/room/${room.id}/session/2026-01-05`);
    await button(page, 'Continue scanning').click();
    await scan(page, ben);
    await expectCount(page, 2);
  });

  test('another date reads the card in view again, and outlives a reload', async ({
    page,
    organizer,
    room,
  }) => {
    await showCodes(page, room.people[0].card);
    await expectCount(page, 1);
    await page.getByLabel('Date').fill('2026-01-02');
    await expect.poll(() => presentOn(page, organizer, room)).toEqual(['2026-01-02', '2026-01-05']);
    await page.reload();
    await expect(shown(page, 'Fri 2 Jan')).toBeVisible();
    await expect(recentScans(page)).toHaveCount(1);
  });

  test('a card under the calendar is marked on the day picked, and on none passed', async ({
    page,
    organizer,
    room,
  }) => {
    await page.getByLabel('Date').click();
    await expect(shown(page, PAUSED)).toBeVisible();
    await showCodes(page, room.people[0].card);
    // The calendar takes no key until it has drawn itself, which the page cannot see.
    await expect(async () => {
      await page.keyboard.press('ArrowLeft', SLOWLY);
      expect((await page.getByLabel('Date').inputValue()) <= '2026-01-02').toBe(true);
    }).toPass();
    await page.keyboard.press('Enter');
    await expectCount(page, 1);
    const picked = await page.getByLabel('Date').inputValue();
    expect(await presentOn(page, organizer, room)).toEqual([picked]);
  });

  for (const [ending, end] of Object.entries({
    Enter: (page: Page) => page.keyboard.press('Enter'),
    'a tap on the camera': (page: Page) => shown(page, PAUSED).click(),
  })) {
    test(`a card in view is marked on a typed date only after ${ending}`, async ({
      page,
      organizer,
      room,
    }) => {
      await showCodes(page, room.people[0].card);
      await expectCount(page, 1);
      await page.getByLabel('Date').pressSequentially('01022025', SLOWLY);
      await expectCount(page, 0);
      await end(page);
      await expectCount(page, 1);
      await expect(shown(page, PAUSED)).toBeHidden();
      expect(await presentOn(page, organizer, room)).toEqual(['2025-01-02', '2026-01-05']);
    });
  }

  test('a future date is refused in words, unless its session has begun elsewhere', async ({
    page,
    organizer,
    room,
  }) => {
    await page.getByLabel('Date').fill('2026-01-09');
    await expect(shown(page, 'Choose Mon 5 Jan 2026 or earlier')).toBeVisible();
    await expect(shown(page, 'Today, 5 Jan')).toBeVisible();

    await organizer.push([sessionOp(room.op, { date: '2026-01-06', status: 'finished' })]);
    await page.goto(`${organizer.url}/room/${room.id}/scan?date=2026-01-09`);
    await expect(shown(page, 'Fri 9 Jan 2026 has not come yet')).toBeVisible();
    await scan(page, room.people[0]);
    await expectSynced(page);

    await page.goto(`${organizer.url}/room/${room.id}/session/2026-01-06`);
    await button(page, 'Continue scanning').click();
    await expect(page.getByLabel('Date')).toHaveValue('2026-01-06');
    await scan(page, room.people[1]);
    expect(await presentOn(page, organizer, room)).toEqual(['2026-01-05', '2026-01-06']);
  });

  test('Rooms shows today and a session left open, and scans in one tap', async ({
    page,
    organizer,
    room,
  }) => {
    await scan(page, room.people[0]);
    await page.clock.setSystemTime(new Date('2026-01-06T09:00Z'));
    await page.goto(organizer.url);
    await expect(shown(page, 'Today: not started')).toBeVisible();
    await button(page, 'Scan: Choir').click();
    await scan(page, room.people[1], room.people[2]);
    await button(page, 'Close').click();
    await expect(shown(page, 'Today: open, 2 of 13 present')).toBeVisible();
    await button(page, 'Left open: 5 Jan').click();
    await expect(page.getByRole('heading', { name: 'Mon 5 Jan 2026' })).toBeVisible();
  });
});
