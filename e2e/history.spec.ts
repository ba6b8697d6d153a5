import { button, expect, openRoom, shown, test } from './support/app';
import { addDailySessions } from './support/history';
import { numberedNames } from './support/organizer';

test('400 people × 250 sessions are pulled with progress and open offline', async ({
  page,
  context,
  organizer,
}) => {
  test.slow();
  const room = await organizer.addRoom('Choir', numberedNames(400));
  await addDailySessions(organizer, room, 250);
  await Promise.all([
    organizer.signIn(page),
    shown(page, /Loading your rooms: \d+%/).waitFor({ timeout: 60_000 }),
  ]);

  const sizes = await page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('qr-attendance'));
    const values = await done(database.transaction('values').objectStore('values').getAll());
    return values.map((value) => new Blob([value]).size);
  });
  expect(sizes.length).toBeGreaterThan(250);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);

  await context.setOffline(true);
  await page.reload();
  await openRoom(page);
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(page.getByRole('heading', { name: '250 sessions' })).toBeVisible();
  await page.goto(`/room/${room.id}/session/2026-01-01`);
  const { marks } = await organizer.stored(room);
  const present = marks.filter(
    ({ date, status }) => date === '2026-01-01' && status === 'present',
  ).length;
  await expect(shown(page, `Finished: ${present} present, ${400 - present} absent`)).toBeVisible();
  await expect(button(page, 'Continue scanning')).toBeVisible();
});
