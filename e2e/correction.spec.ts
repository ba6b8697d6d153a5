import { deleteOp, editOp, markOp, sessionOp } from '../src/lib/testing/sample-ops';
import {
  button,
  confirm,
  counter,
  expect,
  expectSynced,
  finish,
  markRow,
  openRoom,
  openScanner,
  scan,
  scanResult,
  shown,
  test,
} from './support/app';

test('check 7: retaking the day keeps one session and logs one correction', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom();
  const [ana, ben] = room.people;
  await organizer.signIn(page);
  await openScanner(page);
  await scan(page, ana);
  await finish(page);
  await button(page, 'Close').click();

  await button(page, 'Take attendance').click();
  await expect(counter(page)).toHaveText('present 1 / total 13');
  await scan(page, ben);
  await expect(scanResult(page)).toContainText('Correction');
  await expect(counter(page)).toHaveText('present 2 / total 13');
  await expectSynced(page);

  const { sessions, marks, corrections } = await organizer.stored(room);
  expect(sessions).toMatchObject([{ status: 'finished' }]);
  expect(marks.find(({ participantId }) => participantId === ben.id)?.status).toBe('present');
  expect(corrections).toMatchObject([{ participantId: ben.id, from: 'absent', to: 'present' }]);
});

test('a wrong scan is corrected from the recent scans, with the camera still on', async ({
  page,
  organizer,
}) => {
  const [ana, ben] = (await organizer.addRoom()).people;
  await organizer.signIn(page);
  await openScanner(page);
  await scan(page, ana);
  await button(page, 'Mark absent: Ana Lima').click();
  await expect(counter(page)).toHaveText('present 0 / total 13');
  await scan(page, ben);
  await expect(counter(page)).toHaveText('present 1 / total 13');
});

test('Session detail toggles offline, lists corrections and finishes a day left open', async ({
  page,
  context,
  organizer,
}) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima', 'Ben Okoro', 'Cy Tran']);
  await organizer.push([markOp(room.people[0].op, { date: '2026-01-05' })]);
  await organizer.signIn(page);
  await context.setOffline(true);
  await openRoom(page);
  await page.getByRole('tab', { name: 'Sessions' }).click();
  const row = page.getByRole('button', { name: 'Mon 5 Jan 2026' });
  await expect(row).toContainText(/1 present · 0 absent.*Left open/);
  await row.click();

  await expect(markRow(page, 'Ana Lima')).toContainText('Scanned');
  await markRow(page, 'Ana Lima').click();
  await expect(markRow(page, 'Ana Lima')).toContainText(/Marked by hand.*Absent/);
  await markRow(page, 'Ben Okoro').click();
  await expect(page.getByRole('group', { name: 'Corrections' })).toHaveText(
    /^Ana LimaFrom present to absent, [^,]+, \d\d:\d\d$/,
  );
  await button(page, 'Not marked').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Cy Tran/]);

  await finish(page);
  await expect(shown(page, 'Finished: 1 present, 2 absent')).toBeVisible();
  await button(page, 'Continue scanning').click();
  await expect(shown(page, 'Not today: marking Mon 5 Jan 2026')).toBeVisible();
  await expect(counter(page)).toHaveText('present 1 / total 3');
});

test('fixing an old day changes nobody else’s record', async ({ page, organizer }) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima', 'Ben Okoro', 'Cy Tran']);
  const [ana, ben, cy] = room.people;
  const date = '2026-01-05';
  const later = new Date().toISOString();
  await organizer.push([
    sessionOp(room.op, { date, status: 'finished' }),
    markOp(ana.op, { date, status: 'absent' }),
    markOp(ben.op, { date }),
    markOp(cy.op, { date }),
    editOp(ben.op, { active: false, updatedAt: later }),
    deleteOp(cy.op),
  ]);
  await organizer.addPeople(room.op, [{ name: 'Di Newcomer', createdAt: later }]);
  const others = async () =>
    (await organizer.stored(room)).marks.filter(({ participantId }) => participantId !== ana.id);
  const before = await others();

  await organizer.signIn(page);
  await openScanner(page);
  await page.getByLabel('Date').fill(date);
  await expect(counter(page)).toHaveText('present 2 / total 4');
  await scan(page, ana);
  await button(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText('Nobody will be marked absent');
  await confirm(page, 'Finish');
  await expect(page.getByRole('checkbox')).toHaveText([
    /Ana.*Present/,
    /Ben.*Present/,
    /Di Newcomer.*Not marked/,
    /\(removed\).*Present/,
  ]);
  await expectSynced(page);
  expect(await others()).toEqual(before);
});
