import { roomOp } from '../src/lib/testing/sample-ops';
import { button, confirm, expect, expectSynced, openRoom, shown, test } from './support/app';

test('check 1: a free account stops at two rooms, in the app and on the server', async ({
  page,
  organizer,
}) => {
  await organizer.signIn(page);
  await expect(shown(page, 'Create your first room')).toBeVisible();
  for (const name of ['Choir', 'Band']) {
    await button(page, 'New room').click();
    await page.getByLabel('Name').fill(name);
    await button(page, 'Save').click();
    await expect(page.getByRole('button', { name })).toContainText('0 participants');
  }
  await expect(button(page, 'New room')).toBeDisabled();
  await expect(shown(page, 'Free plan: 2 rooms')).toBeVisible();
  await expectSynced(page);
  expect(
    await organizer.api.call('POST', '/sync', { ops: [roomOp()], cursor: null }),
  ).toMatchObject({ status: 403, body: { code: 'room_limit' } });
});

test('rooms and participants are made, edited and deleted offline', async ({
  page,
  context,
  organizer,
}) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima', 'Ben Okoro']);
  await organizer.signIn(page);
  await context.setOffline(true);
  await openRoom(page);

  await button(page, 'Add participant').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a name')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill(' <b>Zoë</b> ');
  await page.getByLabel('External ID').fill('007');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: '<b>Zoë</b>' })).toContainText('007');

  await page.getByRole('button', { name: 'Ana Lima' }).click();
  await button(page, 'Deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('button', { name: 'Ana Lima' })).toContainText('Inactive');

  await page.getByRole('button', { name: 'Ben Okoro' }).click();
  await page.getByLabel('Notes').fill('Typed, then deleted');
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(page.getByRole('heading', { name: '2 participants' })).toBeVisible();

  await button(page, 'Edit room').click();
  await page.getByLabel('Name', { exact: true }).fill('Spring choir');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Spring choir' })).toBeVisible();
  await expect(shown(page, '4 changes waiting to sync')).toBeVisible();

  await context.setOffline(false);
  await expectSynced(page);
  const stored = await organizer.stored(room);
  expect(stored.name).toBe('Spring choir');
  expect(stored.participants.map(({ name, active }) => [name, active]).sort()).toEqual([
    ['', false],
    ['<b>Zoë</b>', true],
    ['Ana Lima', false],
  ]);

  await button(page, 'Edit room').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('2 participants');
  await confirm(page, 'Delete');
  await expect(shown(page, 'Create your first room')).toBeVisible();
  await expect.poll(() => organizer.api.rooms()).toEqual([]);
});

test('an editor asks before typed text is lost', async ({ page, organizer }) => {
  await organizer.signIn(page);
  await button(page, 'New room').click();
  await page.getByLabel('Name').fill('Choir');
  await button(page, 'Close').click();
  await confirm(page, 'Keep editing');
  await expect(page.getByLabel('Name')).toHaveValue('Choir');
  await button(page, 'Close').click();
  await confirm(page, 'Discard');
  await expect(shown(page, 'Create your first room')).toBeVisible();
});

test.describe('on a computer', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the sidebar, deep links, reload and Back work', async ({ page, organizer }) => {
    const choir = await organizer.addRoom();
    await organizer.addRoom('Band', ['Nia Cole']);
    await organizer.signIn(page);
    await page.getByRole('link', { name: 'Choir' }).click();
    await page.getByRole('link', { name: 'Band' }).click();
    await expect(shown(page, 'Nia Cole')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Choir' })).toBeVisible();

    await page.getByRole('tab', { name: 'Sessions' }).click();
    await expect(page).toHaveURL(`/room/${choir.id}/sessions`);
    await page.reload();
    await expect(shown(page, 'No sessions yet')).toBeVisible();

    await page.goto(`/room/${choir.id}/participant/${choir.people[1].id}`);
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Ben Okoro');
    await button(page, 'Close').click();
    await expect(page.getByRole('heading', { name: 'Choir' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Rooms' })).toBeVisible();

    await page.goto('/room/no-such-room');
    await expect(shown(page, 'This room is not here')).toBeVisible();
  });

  test('a roll call can be taken by keyboard', async ({ page, organizer }) => {
    await organizer.addRoom();
    await organizer.signIn(page);
    async function tabTo(text: string, key = 'Enter') {
      const focused = () =>
        page.evaluate(
          'document.activeElement === document.body ? "" : document.activeElement.textContent',
        );
      for (let presses = 0; !String(await focused()).includes(text); presses++) {
        expect(presses, `reaching ${text}`).toBeLessThan(60);
        await page.keyboard.press('Tab');
      }
      await page.keyboard.press(key);
    }
    await tabTo('13 participants');
    await tabTo('Sessions');
    await expect(shown(page, 'No sessions yet')).toBeVisible();
    await tabTo('Take attendance');
    await tabTo('Manual list');
    await tabTo('Ben Okoro', 'Space');
    await expect(page.getByTestId('counter')).toHaveText('1/13');
    await tabTo('Finish');
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
