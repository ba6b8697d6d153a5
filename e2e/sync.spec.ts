import { ApiCaller } from '../src/lib/testing/api-caller';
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
import { showCodes } from './support/camera';
import { addDailySessions } from './support/history';
import { numberedNames, Organizer, PASSWORD } from './support/organizer';

test('check 8: three offline scans wait, then reach the server and another browser', async ({
  page,
  context,
  organizer,
  otherDevice,
}) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await context.setOffline(true);
  await openScanner(page);
  await scan(page, ...room.people.slice(0, 3));
  await button(page, '3 waiting to sync').click();
  await expect(page.getByRole('group', { name: /^Ana Lima, present, \d+ \w+$/ })).toContainText(
    'Waiting',
  );
  await expect(shown(page, /Last synced/)).toBeVisible();
  await button(page, 'Close').click();

  await context.setOffline(false);
  await expectSynced(page);
  const computer = await otherDevice({ viewport: { width: 1280, height: 800 } });
  await openScanner(computer);
  await expect(counter(computer)).toHaveText('present 3 / total 13');
});

test('two doors offline, each finished: everyone scanned is present', async ({
  page,
  organizer,
  otherDevice,
}) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  const doors = [page, await otherDevice()];
  for (const [index, door] of doors.entries()) {
    await door.context().setOffline(true);
    await openScanner(door);
    await scan(door, ...room.people.slice(index * 3, index * 3 + 4));
    await finish(door);
  }
  for (const door of doors) {
    await door.context().setOffline(false);
    await expectSynced(door);
  }
  for (const door of doors)
    await expect(shown(door, 'Finished: 7 present, 6 absent')).toBeVisible();
  expect(await organizer.stored(room)).toMatchObject({
    sessions: [{ status: 'finished' }],
    corrections: [],
  });
});

test('two online devices share one counter, and a reversed scan is named', async ({
  page,
  organizer,
  otherDevice,
}) => {
  const [ana] = (await organizer.addRoom()).people;
  await organizer.signIn(page);
  const second = await otherDevice();
  for (const device of [page, second]) await openScanner(device);
  await scan(page, ana);
  await expect(counter(second)).toHaveText('present 1 / total 13');
  await scan(second, ana);
  await expect(scanResult(second)).toContainText('Already marked');

  await button(second, 'Manual list').click();
  await markRow(second, 'Ana Lima').click();
  await expect(page.getByRole('alert')).toContainText('Ana Lima is now absent');
  await expect(counter(page)).toHaveText('present 0 / total 13');
  await button(page, 'Mark present').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(counter(second)).toHaveText('present 1 / total 13');
});

test('200 offline scans survive a reload and all reach the server', async ({
  page,
  context,
  organizer,
}) => {
  test.slow();
  const room = await organizer.addRoom('Choir', numberedNames(200));
  await organizer.signIn(page);
  await context.setOffline(true);
  await openScanner(page);
  for (let count = 2; count <= 200; count += 2) {
    await showCodes(page, room.people[count - 2].card, room.people[count - 1].card);
    await expect(counter(page)).toHaveText(`present ${count} / total 200`);
  }
  await page.reload();
  await expect(shown(page, '200 waiting to sync')).toBeVisible();
  await context.setOffline(false);
  await expectSynced(page);
  expect((await organizer.stored(room)).marks).toHaveLength(200);
});

test('two tabs keep each other’s scans', async ({ page, context, organizer }) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  const tab = await context.newPage();
  await tab.goto('/');
  await context.setOffline(true);
  for (const [index, each] of [page, tab].entries()) {
    await openScanner(each);
    await scan(each, room.people[index]);
  }
  for (const each of [page, tab]) await expect(counter(each)).toHaveText('present 2 / total 13');
  await tab.close();
  await context.setOffline(false);
  await expectSynced(page);
  expect((await organizer.stored(room)).marks).toHaveLength(2);
});

test('with an expired token, scanning goes on and the queue is sent after signing in', async ({
  page,
  organizer,
}) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await openScanner(page);
  await organizer.api.call('POST', '/auth/change-password', {
    currentPassword: PASSWORD,
    newPassword: 'another horse',
  });
  const pushed = page.waitForResponse(
    async (response) =>
      response.ok() && /"entity":"mark"/.test(response.request().postData() ?? ''),
  );
  await expect(shown(page, 'Sign in again to sync')).toBeVisible();
  await scan(page, room.people[0]);
  await expect(shown(page, '1 waiting to sync')).toBeVisible();

  await page.getByRole('button', { name: 'Sign in again to sync' }).click();
  await page.getByLabel('Password', { exact: true }).fill('another horse');
  await button(page, 'Sign in').click();
  const token = (await pushed).request().headers().authorization.replace('Bearer ', '');
  expect((await new ApiCaller(organizer.url, token).pull()).marks).toHaveLength(1);
  await expect(counter(page)).toHaveText('present 1 / total 13');
});

test('ops left at sign-out wait for their own account, unseen by another', async ({
  page,
  context,
  organizer,
  server,
}) => {
  const room = await organizer.addRoom();
  const colleague = await Organizer.register(server.url);
  await organizer.signIn(page);
  await context.setOffline(true);
  await openScanner(page);
  await scan(page, room.people[0]);
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();
  await context.setOffline(false);

  await colleague.enterPassword(page);
  await expect(shown(page, 'Create your first room')).toBeVisible();
  await expect(shown(page, /waiting to sync/)).toBeHidden();
  expect((await organizer.stored(room)).marks).toEqual([]);

  await button(page, 'My account').click();
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out anyway');
  await organizer.enterPassword(page);
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(1);
});

test('a third room made offline is a Sync problem until there is space', async ({
  page,
  context,
  organizer,
}) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  await context.setOffline(true);
  await button(page, 'New room').click();
  await page.getByLabel('Name').fill('Drama');
  await button(page, 'Save').click();
  await organizer.addRoom('Band', []);
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Sync problem' }).click();
  await expect(page.getByRole('group', { name: 'Room Drama' })).toContainText('Free plan: 2 rooms');
  await button(page, 'Close').click();
  await openRoom(page, 'Band');
  await button(page, 'Edit room').click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  const names = async () => (await organizer.api.rooms()).map(({ name }) => name).sort();
  await expect.poll(names).toEqual(['Choir', 'Drama']);
  await expect(shown(page, 'Sync problem')).toBeHidden();
});

test('behind a Wi-Fi sign-in page, the tenth try shows the reason and Retry', async ({
  page,
  context,
  organizer,
}) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await openScanner(page);
  await context.route('**/sync', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await button(page, 'Manual list').click();
  await markRow(page, 'Ana Lima').click();
  await button(page, '1 waiting to sync').click();
  const op = page.getByRole('group', { name: /^Ana Lima, present/ });
  await expect(async () => {
    await button(page, 'Retry').first().click();
    await expect(op).toContainText('Sync problem', { timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(op).toContainText('This Wi-Fi may need a sign-in');
  await expect(op.getByRole('button', { name: 'Retry' })).toBeVisible();

  await context.unroute('**/sync');
  await expect(shown(page, 'Nothing waiting')).toBeVisible({ timeout: 30_000 });
  expect((await organizer.stored(room)).marks).toHaveLength(1);
});

test('with the storage full, a scan is red and is not counted', async ({ page, organizer }) => {
  const [ana] = (await organizer.addRoom()).people;
  await organizer.signIn(page);
  await openScanner(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await showCodes(page, ana.card);
  await expect(scanResult(page)).toContainText(/Not saved.*storage is full/);
  await expect(counter(page)).toHaveText('present 0 / total 13');
});

test('a first pull that fails, or stops partway, is never shown as everything', async ({
  page,
  context,
  organizer,
}) => {
  const room = await organizer.addRoom();
  await addDailySessions(organizer, room, 40);
  let pagesLeft = 0;
  await context.route('**/sync', (route) => (pagesLeft-- > 0 ? route.continue() : route.abort()));
  await organizer.signIn(page);
  await expect(shown(page, 'Could not load')).toBeVisible();
  await expect(shown(page, 'Create your first room')).toBeHidden();
  await expectAccessible(page, 'could-not-load');

  pagesLeft = 1;
  await button(page, 'Retry').click();
  await openRoom(page);
  await page.goto(`/room/${room.id}/report?from=2026-01-01&to=2026-03-01`);
  await expect(shown(page, /incomplete/)).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();

  await context.unroute('**/sync');
  await expect(button(page, 'Export PDF')).toBeEnabled({ timeout: 30_000 });
  await expect(shown(page, /incomplete/)).toBeHidden();
});

test('a failing server is told of though nothing waits, and Retry does not wait for a hung call', async ({
  page,
  context,
  organizer,
}) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  let server: 'down' | 'hung' | 'up' = 'down';
  let hungCalls = 0;
  await context.route('**/sync', (route) => {
    if (server === 'hung') hungCalls++;
    else void (server === 'up' ? route.continue() : route.fulfill({ status: 502 }));
  });
  await page.reload();
  await page.getByRole('button', { name: /The server has not answered since \d\d:\d\d/ }).click();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Not synced')).toBeVisible();
  await expectAccessible(page, 'sync-failing');

  server = 'hung';
  await expect.poll(() => hungCalls, { timeout: 30_000 }).toBe(1);
  server = 'up';
  await button(page, 'Retry').click();
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
});
