import type { Page } from '@playwright/test';

import { deleteOp, nthDay } from '../src/lib/testing/sample-ops';
import { expectAccessible } from './support/accessibility';
import { button, expect, openRoom, shown, test } from './support/app';
import { addHistory } from './support/history';
import { printedPdf, readPdf } from './support/pdf';

const line = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function choosePeriod(page: Page, from: string, to: string) {
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
}

test('present in 3 of 4 is 75% on screen and in the PDF, offline', async ({
  page,
  context,
  organizer,
}) => {
  const room = await organizer.addRoom('Judo', [
    { name: 'Mara Voigt', externalId: '0041' },
    '<i>Teo</i>',
    { name: 'Left long ago', active: false },
    'Erased',
    'Newcomer',
  ]);
  const dates = ['2026-02-28', '2026-03-01', '2026-03-10', '2026-03-17', '2026-03-31'];
  await addHistory(organizer, room, dates, ['APPAP', '...AP', 'P....', 'PPA..']);
  await addHistory(organizer, room, ['2026-03-24'], ['P'], 'open');
  await organizer.push([deleteOp(room.people[3].op)]);
  await page.clock.setSystemTime(new Date(2026, 2, 31, 12));
  await organizer.signIn(page);
  await openRoom(page, 'Judo');
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Report' }).click();

  await expect(page.getByLabel('From', { exact: true })).toHaveValue('2026-03-01');
  await expect(line(page, 'Mara Voigt, 0041: sessions 4, present 3, absent 1, 75%')).toContainText(
    '75%',
  );
  await expect(line(page, 'Newcomer: sessions 0, present 0, absent 0, —')).toBeVisible();
  await expect(line(page, '(removed): sessions 2, present 1, absent 1, 50%')).toBeVisible();
  await expect(page.getByText('Open session left out: 24 Mar 2026')).toBeVisible();
  await expectAccessible(page, 'report');

  const pages = await readPdf(await printedPdf(page, 'Export PDF'));
  expect(pages).toHaveLength(1);
  expect(pages[0].lines).toEqual([
    'Judo',
    'Attendance report · 1 Mar 2026 – 31 Mar 2026 · 4 sessions',
    '1 10 17 31',
    'Name Sessions Present Absent %',
    'Mar Mar Mar Mar',
    '<i>Teo</i> – – A P 2 1 1 50%',
    'Mara Voigt · 0041 P P A P 4 3 1 75%',
    'Newcomer – – – – 0 0 0 —',
    '(removed) P A – – 2 1 1 50%',
    'Total 2 1 0 2 8 5 3 63%',
    'P present · A absent · – no mark Page 1 of 1',
    'Open session left out: 24 Mar 2026',
  ]);

  await choosePeriod(page, '2026-04-01', '2026-04-30');
  await expect(page.getByText('No sessions in this period')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  await expectAccessible(page, 'report-empty');
});

test('a long report breaks across A4 pages with nothing lost or clipped', async ({
  page,
  organizer,
}) => {
  const dates = Array.from({ length: 70 }, (_, day) => nthDay(day * 5));
  const names = Array.from(
    { length: 60 },
    (_, row) => `N${row} ${row % 7 ? 'Ito' : 'W'.repeat(112)} end`,
  );
  const grid = names.map((_, row) =>
    dates.map((_, day) => ((day * row) % 11 > 7 ? 'A' : 'P')).join(''),
  );
  await addHistory(organizer, await organizer.addRoom('Judo', names), dates, grid);
  await organizer.signIn(page);
  await openRoom(page, 'Judo');
  await page.getByRole('tab', { name: 'Report' }).click();
  await choosePeriod(page, '2026-01-01', '2026-12-31');
  await expect(page.getByRole('group', { name: 'Sessions: 70' })).toBeVisible();

  const pages = await readPdf(await printedPdf(page, 'Export PDF'));
  const marks = pages.flatMap(({ width, height, texts, lines }, index) => {
    expect([Math.round(width), Math.round(height)]).toEqual([297, 210]);
    expect(lines[0]).toBe('Judo');
    expect(lines).toContain('Name Sessions Present Absent %');
    expect(lines.at(-1)).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(texts.filter((run) => run.right > width - 9 || run.y > height - 9)).toEqual([]);
    return lines.flatMap((text) => text.match(/(\b[PA] ){9,}/)?.[0].replaceAll(' ', '') ?? []);
  });
  const printed = names.map((_, row) => marks.filter((_, at) => at % 60 === row).join(''));
  expect(printed).toEqual(grid);
  const text = pages.flatMap(({ lines }) => lines).join(' ');
  expect(text.match(/\bend\b/g)).toHaveLength(marks.length);
});

test('a small phone shows three rows of Report and Sessions, and large text keeps the headings apart', async ({
  page,
  organizer,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const people = ['Ana Lima', 'Ben Okoro', 'Chloé Dubois'].map((name, n) => ({
    name,
    externalId: `M-${n}`,
  }));
  const room = await organizer.addRoom('Tuesday evening choir, beginners and guests', people);
  await addHistory(
    organizer,
    room,
    ['2026-03-03', '2026-03-10', '2026-03-17'],
    ['PPP', 'PAP', 'APP'],
  );
  await addHistory(organizer, room, ['2026-03-24'], ['P'], 'open');
  await page.clock.setSystemTime(new Date(2026, 2, 31, 12));
  await organizer.signIn(page);
  await openRoom(page, 'Tuesday');
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(page.getByRole('button', { name: '10 Mar 2026' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('tab', { name: 'Report' }).click();
  await expect(page.getByRole('group', { name: 'Chloé Dubois' })).toBeInViewport({ ratio: 1 });

  await page.evaluate(`for (const text of document.querySelectorAll('[dir=auto]')) {
    text.style.fontSize = parseFloat(getComputedStyle(text).fontSize) * 1.5 + 'px';
    text.style.lineHeight = 'normal';
  }`);
  const headings = page
    .locator('[aria-hidden=true] [dir=auto]')
    .getByText(/^(Name|Sessions|Present|Absent|%)$/)
    .filter({ visible: true });
  await expect(headings).toHaveCount(5);
  const faults = () =>
    headings.evaluateAll((all) =>
      all
        .filter((heading, place) => {
          const box = heading.getBoundingClientRect();
          const before = all[place - 1]?.getBoundingClientRect();
          const touches = before && before.bottom > box.top && box.left - before.right < 3;
          return touches || box.right > 360 || heading.scrollWidth > heading.clientWidth;
        })
        .map((heading) => heading.textContent),
    );
  await expect.poll(faults).toEqual([]);

  await page.getByRole('button', { name: 'Open session left out' }).click();
  await expect(page).toHaveURL(/session\/2026-03-24/);
});

test('a device that could not load says so, and neither shows an empty account nor makes a PDF', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom('Judo', ['Mara Voigt']);
  await addHistory(organizer, room, ['2026-03-03'], ['P']);
  await page.route('**/sync', (route) => route.fulfill({ status: 500 }));
  await page.goto('/sign-in');
  await organizer.enterPassword(page);
  await expect(shown(page, 'Could not load')).toBeVisible();
  await expect(shown(page, 'Create your first room')).toBeHidden();
  await page.goto(`/room/${room.id}/report`);
  await expect(shown(page, 'Could not load')).toBeVisible();

  // The first page arrives and says that there is more, which never comes.
  let pages = 0;
  await page.route('**/sync', async (route) => {
    if (pages++ > 0) return route.fallback();
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), more: true } });
  });
  await button(page, 'Retry').click();
  await page.getByLabel('From', { exact: true }).fill('2026-03-04');
  await expect(shown(page, 'incomplete')).toBeVisible();
  await expect(shown(page, 'No sessions in this period')).toBeHidden();
  await page.getByLabel('From', { exact: true }).fill('2026-03-01');
  await expect(page.getByRole('group', { name: 'Mara Voigt' })).toBeVisible();
  await expect(shown(page, 'What you see is incomplete')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
});
