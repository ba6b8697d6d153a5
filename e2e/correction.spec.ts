import { deleteOp, editOp, markOp, sessionOp } from '../src/lib/testing/sample-ops';
import { expectAccessible } from './support/accessibility';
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
import { addHistory } from './support/history';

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
  await button(page, 'Done').click();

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
  await expect(markRow(page, 'Ben Okoro')).toBeChecked();
  await button(page, 'Corrections 1').click();
  await expect(shown(page, /^From present to absent, [^,]+, \d\d:\d\d$/)).toBeVisible();
  await button(page, 'Not marked 1').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Cy Tran/]);

  await finish(page);
  await expect(shown(page, 'Finished: 1 present, 2 absent')).toBeVisible();
  await button(page, 'Continue scanning').click();
  await expect(page.getByLabel('Date')).toHaveValue('2026-01-05');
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
  await expect(counter(page)).toHaveText('present 2 / total 3');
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

test('a clear is undone from its toast, and corrections tell namesakes apart', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom('Choir', [
    { name: 'Ana Lima', externalId: 'A1' },
    { name: 'Ana Lima', externalId: 'B2' },
    'Cy Tran',
  ]);
  await addHistory(organizer, room, ['2026-01-05'], ['P', 'A', 'P']);
  await organizer.signIn(page);
  await page.goto(`/room/${room.id}/session/2026-01-05`);
  const before = await markRow(page, 'Cy Tran').textContent();
  await button(page, 'Clear mark: Cy Tran').click();
  await expect(markRow(page, 'Cy Tran')).toContainText('Not marked');
  await button(page, 'Undo').click();
  await expect(markRow(page, 'Cy Tran')).toHaveText(before!);
  await markRow(page, 'B2').click();
  await expect(shown(page, 'Ana Lima (B2) marked present')).toBeVisible();
  await expectAccessible(page, 'session-detail');
  await button(page, 'Corrections 3').click();
  await expect(shown(page, /^B2 · From absent to present/)).toBeVisible();
  await expectAccessible(page, 'session-corrections');

  await button(page, 'Change date').click();
  await page.getByLabel('New date').fill('2026-01-02');
  await expect(page.getByRole('dialog')).toContainText('Its 3 marks will move to Fri 2 Jan 2026');
  await expectAccessible(page, 'session-change-date');
  await confirm(page, 'Change date');
  await expect(page.getByRole('heading', { name: 'Fri 2 Jan 2026' })).toBeVisible();
  await page.reload();
  await expect(button(page, 'Corrections 3')).toBeVisible();
});

test('a room deleted on one device while the other takes attendance in it', async ({
  page: a,
  organizer,
  otherDevice,
}) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima', 'Ben Okoro']);
  await organizer.signIn(a);
  const b = await otherDevice();
  async function deleteRoom() {
    await openRoom(a);
    await button(a, 'Edit room').click();
    await button(a, 'Delete').click();
    await confirm(a, 'Delete');
  }
  await a.context().setOffline(true);
  await deleteRoom();
  await openScanner(b);
  await scan(b, room.people[0]);
  await expectSynced(b);
  await a.context().setOffline(false);
  await expect(a.getByRole('alert')).toContainText('Still delete Choir?');
  await expectAccessible(a, 'room-in-use');
  await button(a, 'Keep the room').click();
  expect((await organizer.stored(room)).marks).toHaveLength(1);

  await b.context().setOffline(true);
  await scan(b, room.people[1]);
  await deleteRoom();
  await expect.poll(() => organizer.api.rooms()).toEqual([]);
  await b.context().setOffline(false);
  await expect(b.getByRole('alert')).toContainText(
    /Choir was deleted on another device.*1 mark made here was not kept.*present: Ben Okoro/s,
  );
  await b.goto('/');
  await button(b, 'OK').click();
  await expect(b.getByRole('alert')).toBeHidden();
});
