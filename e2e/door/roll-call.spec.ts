import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';

import { findChromium } from '../../scripts/lib/browser';
import {
  button,
  confirm,
  expect,
  expectSynced,
  markRow,
  openScanner,
  scan,
  scanResult,
  shown,
  test,
} from '../support/app';
import { showCodes } from '../support/camera';
import { expectCount, expectResult } from './fixtures';

test('check 4: a card is green once while in view, and amber when it comes back', async ({
  page,
  organizer,
}) => {
  const [ana] = (await organizer.addRoom()).people;
  await organizer.signIn(page);
  await openScanner(page);
  await expectCount(page, 0);

  await showCodes(page, ana.card);
  await expectResult(page, ana.name, 'green');
  await expectCount(page, 1);
  await page.waitForTimeout(2500);
  await expect(scanResult(page)).not.toContainText('Already marked', { timeout: 1 });

  await showCodes(page);
  await page.waitForTimeout(2500);
  await showCodes(page, ana.card);
  await expectResult(page, 'Already marked', 'amber');
  await expectCount(page, 1);
});

test('check 5: cards that do not belong are red, write nothing and stop nothing', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima', { name: 'Ben Okoro', active: false }]);
  const other = await organizer.addRoom('Band', ['Nia Cole']);
  await organizer.signIn(page);
  await openScanner(page);
  for (const [code, message] of [
    [other.people[0].card, 'Nia ColeNot in this room · Card for Band'],
    ['https://example.com/<script>', 'Unknown code'],
    [room.people[1].card, 'Participant inactive'],
    [`ATT1:${room.id}:${'x'.repeat(22)}`, 'Unknown code'],
  ]) {
    await showCodes(page, code);
    await expectResult(page, message, 'red');
  }
  await expectCount(page, 0, 1);
  for (const stored of await organizer.api.rooms())
    expect(stored).toMatchObject({ sessions: [], marks: [] });
  await scan(page, room.people[0]);
  await expectCount(page, 1, 1);
});

test('check 6: Finish after 5 of 13 gives 5 present and 8 absent', async ({ page, organizer }) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await openScanner(page);
  await scan(page, ...room.people.slice(0, 5));
  await button(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText('8 will be marked absent');
  await confirm(page, 'Finish');
  await expect(shown(page, 'Finished: 5 present, 8 absent')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toContainText('Absent');
  await button(page, 'Done').click();
  await expectSynced(page);
  const { sessions, marks } = await organizer.stored(room);
  expect(sessions).toMatchObject([{ status: 'finished' }]);
  expect(
    ['present', 'absent'].map((status) => marks.filter((mark) => mark.status === status).length),
  ).toEqual([5, 8]);
});

test('a card that was just added elsewhere scans at the first try', async ({ page, organizer }) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await openScanner(page);
  await scan(page, room.people[0]);
  await page.waitForResponse('**/sync');
  await scan(page, ...(await organizer.addPeople(room.op, ['Nia Cole'])));
  await expectCount(page, 2, 14);
});

test('offline for real: a room never opened scans after a reload, with no other origin', async ({
  page,
  context,
  organizer,
  server,
}) => {
  const origins = new Set<string>();
  context.on(
    'request',
    (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
  );
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await context.setOffline(true);
  await page.reload();
  await openScanner(page);
  await scan(page, ...room.people);
  await button(page, 'Close').click();
  await page.reload();
  await button(page, 'Take attendance').click();
  await expectCount(page, 13);
  expect([...origins]).toEqual([server.url]);
});

test('the manual list searches, filters and tells namesakes apart', async ({ page, organizer }) => {
  await organizer.addRoom('Choir', [
    { name: 'José Díaz', externalId: 'S1' },
    { name: 'José Díaz', externalId: 'S2' },
    'Ana Lima',
  ]);
  await organizer.signIn(page);
  await openScanner(page);
  await button(page, 'Manual list').click();
  await page.getByRole('searchbox').fill('JOSE');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await markRow(page, 'S2').click();
  await expectCount(page, 1, 3);
  await page.getByRole('searchbox').clear();
  await button(page, 'Present 1').click();
  await expect(page.getByRole('checkbox')).toHaveText([/S2/]);
  await button(page, 'Not yet seen 2').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Ana Lima/, /S1/]);
});

test('check 11: with the camera denied, the screen explains and the list still marks', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await page.evaluate('testCamera.failWith = "NotAllowedError"');
  await openScanner(page);
  await expect(shown(page, 'Camera permission is denied')).toBeVisible();
  await markRow(page, 'Ana Lima').click();
  await expectCount(page, 1);
  await button(page, 'Open settings').click();
  await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
  await confirm(page, 'Cancel');

  await page.evaluate(
    'testCamera.failWith = null; document.dispatchEvent(new Event("visibilitychange"))',
  );
  await scan(page, room.people[1]);
  await expectCount(page, 2);
});

for (const [error, explanation] of [
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is busy'],
]) {
  test(`says “${explanation}”`, async ({ page, organizer }) => {
    await organizer.addRoom();
    await organizer.signIn(page);
    await page.evaluate((name) => (window.testCamera.failWith = name), error);
    await openScanner(page);
    await expect(shown(page, explanation)).toBeVisible();
    await expect(markRow(page, 'Ana Lima')).toBeVisible();
  });
}

test('a page without HTTPS says so, and still takes attendance by hand', async ({
  organizer,
  server,
}) => {
  const room = await organizer.addRoom();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--no-proxy-server', '--host-resolver-rules=MAP school.test 127.0.0.1'],
  });
  const page = await browser.newPage();
  await page.goto(server.url.replace('127.0.0.1', 'school.test'));
  await organizer.enterPassword(page);
  await openScanner(page);
  await expect(shown(page, 'The camera needs HTTPS')).toBeVisible();
  await markRow(page, 'Ana Lima').click();
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(1);
  await browser.close();
});

test('the browser’s own camera path reads a card', async ({ organizer }, testInfo) => {
  const [ana] = (await organizer.addRoom()).people;
  const video = testInfo.outputPath('card.mjpeg');
  const frame = await sharp({
    create: { width: 1280, height: 720, channels: 3, background: '#8a8378' },
  })
    .composite([
      {
        input: await sharp(await QRCode.toBuffer(ana.card, { width: 260 }))
          .rotate(20)
          .blur(0.8)
          .toBuffer(),
      },
    ])
    .jpeg()
    .toBuffer();
  await writeFile(video, Buffer.concat([frame, frame]));
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ],
  });
  const page = await browser.newPage();
  await organizer.signIn(page);
  await openScanner(page);
  await expectCount(page, 1);
  await browser.close();
});
