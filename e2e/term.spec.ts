import type { Page } from '@playwright/test';
import { today } from '@qr-attendance/rules';

import {
  button,
  confirm,
  counter,
  expect,
  expectSynced,
  finish,
  markRow,
  scan,
  scanResult,
  shown,
  test,
} from './support/app';
import { showCodes } from './support/camera';
import { printedPdf, readPdf } from './support/pdf';

const NAMES = ['Ana', 'Ben', 'Cy', 'Di', 'Eve'];

async function doubleTap(page: Page, target: ReturnType<typeof button>) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  for (const pause of [120, 500]) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(pause);
  }
}

test('a term full of mishaps, each put right, ends in a report that is exactly true', async ({
  page: a,
  organizer,
  otherDevice,
}) => {
  test.setTimeout(360_000);
  const room = await organizer.addRoom('Choir', NAMES);
  const [ana, ben, cy, di, eve] = room.people;
  await organizer.signIn(a);
  const b = await otherDevice();
  const path = `${organizer.url}/room/${room.id}`;
  const offline = (device: Page, state: boolean) => device.context().setOffline(state);
  const detail = (device: Page, date: string) => device.goto(`${path}/session/${date}`);
  const editor = (device: Page, { id }: typeof ana) => device.goto(`${path}/participant/${id}`);
  async function door(device: Page, date: string) {
    await device.goto(`${path}/scan`);
    await device.getByLabel('Date').fill(date);
    await expect(counter(device)).toBeVisible();
  }
  async function sync(...devices: Page[]) {
    for (const device of devices) {
      await offline(device, false);
      const pulled = device.waitForResponse('**/sync');
      await device.goto(`${organizer.url}/sync-status`);
      await pulled;
      await expect(shown(device, 'Nothing waiting')).toBeVisible({ timeout: 30_000 });
    }
  }

  await test.step('2 March: a wrong card, a stray tick and a double-tapped Finish', async () => {
    await door(a, '2026-03-02');
    await scan(a, ana, ben, eve, di);
    await button(a, 'Undo: Di').click();
    await button(a, 'Manual list').click();
    await doubleTap(a, markRow(a, 'Cy'));
    await markRow(a, 'Di').click();
    await a.waitForTimeout(500);
    await markRow(a, 'Di').click();
    await expect(markRow(a, 'Di')).toContainText('Not marked');
    await button(a, 'Finish').click();
    await doubleTap(a, a.getByRole('dialog').getByRole('button', { name: 'Finish' }));
    await expect(shown(a, 'Finished: 4 present, 1 absent')).toBeVisible();
    await expect(button(a, 'Corrections 0')).toBeVisible();
  });

  await test.step('9 March: taken under the wrong date, with one person excused', async () => {
    await door(a, '2026-03-08');
    await scan(a, ana, cy, di);
    await finish(a);
    await button(a, 'Change date').click();
    await a.getByLabel('New date').fill('2026-03-02');
    await expect(a.getByRole('dialog')).toContainText('already has a session');
    await a.getByLabel('New date').fill('2026-03-09');
    await confirm(a, 'Change date');
    await expect(a.getByRole('heading', { name: 'Mon 9 Mar 2026' })).toBeVisible();
    await button(a, 'Clear mark: Eve').click();
    await markRow(a, 'Ben').click();
    await button(a, 'Undo').click();
    await expect(shown(a, 'Finished: 3 present, 1 absent')).toBeVisible();
  });

  await test.step('10 March: there was no class', async () => {
    await offline(a, true);
    await door(a, '2026-03-10');
    await scan(a, ben);
    await finish(a);
    await button(a, 'Delete session').click();
    await expect(a.getByRole('dialog')).toContainText('5 marks');
    await confirm(a, 'Delete');
    await expect(shown(a, 'Mon 9 Mar 2026')).toBeVisible();
    await expect(shown(a, 'Tue 10 Mar 2026')).toBeHidden();
  });

  await test.step('16 March: two doors, an undone stray tap and a latecomer scanned twice', async () => {
    await sync(a, b);
    for (const device of [a, b]) await offline(device, true);
    await door(b, '2026-03-16');
    await scan(b, ana, eve);
    await door(a, '2026-03-16');
    await scan(a, ben);
    await button(a, 'Manual list').click();
    await markRow(a, 'Ana').click();
    await button(a, 'Undo').click();
    await finish(a);
    await sync(a, b, a);
    for (const device of [a, b]) await offline(device, true);
    for (const device of [a, b]) {
      await door(device, '2026-03-16');
      await scan(device, cy);
    }

    await showCodes(b, ben.card);
    await expect(scanResult(b)).toContainText('Already marked');
    await showCodes(b);
    await detail(a, '2026-03-16');
    await markRow(a, 'Ben').click();
    await expect(markRow(a, 'Ben')).toContainText('Absent');
    await sync(a, b);
    await expect(b.getByRole('alert')).toContainText('Ben is now absent');
    await button(b, 'Mark present').click();
    await expect(b.getByRole('alert')).toBeHidden();
    await detail(b, '2026-03-16');
    await expect(shown(b, 'Finished: 4 present, 1 absent')).toBeVisible();
    await expect(button(b, 'Corrections 3')).toBeVisible();
  });

  await test.step('today: people come and go while the other phone is offline', async () => {
    await sync(b, a);
    await offline(b, true);
    await editor(a, ana);
    await a.getByLabel('External ID').fill('0041');
    await button(a, 'Save').click();
    await expect(shown(a, 'Participant saved')).toBeVisible();
    await editor(b, ana);
    await b.getByLabel('Name', { exact: true }).fill('Ana Lima');
    await button(b, 'Save').click();
    await expect(shown(b, 'Participant saved')).toBeVisible();

    await editor(a, di);
    await button(a, 'Deactivate').click();
    await expect(button(a, 'Reactivate')).toBeVisible();
    await editor(a, eve);
    await button(a, 'Delete').click();
    await confirm(a, 'Delete');
    await expect(shown(a, 'Participant deleted')).toBeVisible();
    await door(b, today());
    await scan(b, { ...ana, name: 'Ana Lima' }, ben);
    await finish(b);
    await expect(shown(b, 'Finished: 2 present, 3 absent')).toBeVisible();
    await sync(a, b, a);
    await a.goto(`${path}/participant/new`);
    await a.getByLabel('Name', { exact: true }).fill('Flo');
    await button(a, 'Save').click();
    await expect(shown(a, /Flo/).first()).toBeVisible();
  });

  await test.step('23 March, entered late: Di still belongs to it, and Flo does not', async () => {
    await door(a, '2026-03-23');
    await expect(counter(a)).toHaveText('present 0 / total 4');
    await button(a, 'Manual list').click();
    for (const name of ['Ana', 'Di']) await markRow(a, name).click();
    await finish(a);
    await expect(shown(a, 'Finished: 2 present, 2 absent')).toBeVisible();
    await expectSynced(a);
  });

  await sync(b);
  await b.goto(`${path}/report?from=2026-03-01&to=${today()}`);
  for (const line of [
    'Ana Lima, 0041: sessions 5, present 5, absent 0, 100%',
    'Ben: sessions 5, present 3, absent 2, 60%',
    'Cy: sessions 5, present 3, absent 2, 60%',
    'Di: sessions 4, present 2, absent 2, 50%',
    'Flo: sessions 0, present 0, absent 0, —',
    '(removed): sessions 2, present 2, absent 0, 100%',
  ])
    await expect(b.getByRole('group', { name: line, exact: true })).toBeVisible();
  const [{ lines }] = await readPdf(await printedPdf(b, 'Export PDF'));
  expect(lines.filter((line) => /^[^–]+ [PA–] [PA–] /.test(line))).toEqual([
    'Ana Lima · 0041 P P P P P 5 5 0 100%',
    'Ben P A P A P 5 3 2 60%',
    'Cy P P P A A 5 3 2 60%',
    'Di A P A P – 4 2 2 50%',
    'Flo – – – – – 0 0 0 —',
    '(removed) P – P – – 2 2 0 100%',
  ]);
});
