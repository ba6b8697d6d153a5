import type { Locator } from '@playwright/test';

import { button, expect, expectSynced, finish, scan } from '../support/app';
import { test } from './fixtures';

test.use({ viewport: { width: 360, height: 640 } });

async function expectWhole(chip: Locator) {
  await expect(chip).toHaveCSS('height', '44px');
  const cutOff = await chip
    .getByText(/./)
    .evaluate((text) => [
      text.scrollWidth - text.clientWidth,
      text.scrollHeight - text.clientHeight,
    ]);
  expect(cutOff).toEqual([0, 0]);
}

test('the status follows the connection and what waits', async ({ page, context, room }) => {
  await expectWhole(button(page, /^Synced \d\d:\d\d$/));
  await context.setOffline(true);
  await expectWhole(button(page, 'Offline'));
  await scan(page, ...room.people.slice(0, 3));
  await expectWhole(button(page, '3 waiting to sync'));
  await context.setOffline(false);
  await expectWhole(button(page, /^Synced \d\d:\d\d$/));
});

test('a server that has not answered since yesterday is said in full', async ({ page, room }) => {
  await scan(page, room.people[0]);
  await finish(page);
  await expectSynced(page);
  await page.route('**/sync', (route) => route.fulfill({ status: 503 }));
  await expectWhole(button(page, /^No answer since \d\d:\d\d$/));

  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  const sinceYesterday = button(page, /^No answer since \d+ \w+.*, \d\d:\d\d$/);
  await expectWhole(sinceYesterday);
  await button(page, 'Continue scanning').click();
  await expect(page.getByRole('heading', { name: 'Recent scans' })).toHaveCSS('height', '25px');
  await expectWhole(sinceYesterday);
});
