import { roomOp } from '../src/lib/testing/sample-ops';
import { button, confirm, expect, expectSynced, openRoom, shown, test } from './support/app';
import { printedPdf, readPdf } from './support/pdf';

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
    await expect(page.getByRole('button', { name: new RegExp(`^${name}`) })).toContainText(
      '0 participants',
    );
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

test('an ID that is in the room is refused, and a repeated name is pointed out', async ({
  page,
  organizer,
}) => {
  await organizer.addRoom('Choir', [{ name: 'Ana Lima', externalId: '007' }]);
  await organizer.signIn(page);
  await openRoom(page);
  await button(page, 'Add participant').click();
  await page.getByLabel('Name', { exact: true }).fill('ana lima');
  await expect(shown(page, 'Someone in this room already has this name')).toBeVisible();
  await page.getByLabel('External ID').fill(' 007 ');
  await button(page, 'Save').click();
  await expect(shown(page, 'Ana Lima already has this ID')).toBeVisible();
  await page.getByLabel('External ID').fill('008');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '2 participants' })).toBeVisible();
});

test('an open editor follows another device, and saves only what was changed in it', async ({
  page,
  context,
  organizer,
  otherDevice,
}) => {
  const room = await organizer.addRoom('Choir', ['Ana Lima']);
  const other = await otherDevice();
  await organizer.signIn(page);
  for (const device of [page, other]) {
    await openRoom(device);
    await device.getByRole('button', { name: 'Ana Lima' }).click();
  }
  const ana = async () => (await organizer.stored(room)).participants[0];
  await page.getByLabel('Name', { exact: true }).fill('Ana Souza');
  await other.getByLabel('Notes').fill('Alto');
  await button(other, 'Save').click();
  await expect.poll(ana).toMatchObject({ notes: 'Alto' });
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(page.getByLabel('Notes')).toHaveValue('Alto');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Ana Souza');

  await context.setOffline(true);
  await other.getByRole('button', { name: 'Ana Lima' }).click();
  await other.getByLabel('Notes').fill('Soprano');
  await button(other, 'Save').click();
  await expect.poll(ana).toMatchObject({ notes: 'Soprano' });
  await button(page, 'Save').click();
  await button(page, 'Edit room').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit room')).toBeVisible();
  await expect(shown(page, '1 change waiting to sync')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(ana).toMatchObject({ name: 'Ana Souza', notes: 'Soprano' });
});

test('Reprint card prints the name that is on screen', async ({ page, organizer }) => {
  await organizer.addRoom('Choir', ['Ana Lima']);
  await organizer.signIn(page);
  await openRoom(page);
  await page.getByRole('button', { name: 'Ana Lima' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ana Souza');
  await button(page, 'Reprint card').click();
  const [sheet] = await readPdf(await printedPdf(page, 'Print 1 card'));
  expect(sheet.lines).toContain('Ana Souza');
  await button(page, 'Close').click();
  await button(page, 'Close').click();
  await expect(page.getByRole('button', { name: 'Ana Souza' })).toBeVisible();
});

test('an empty room leads with adding people', async ({ page, organizer }) => {
  await organizer.addRoom('Choir', []);
  await organizer.signIn(page);
  await openRoom(page);
  await expect(page.getByRole('button', { name: /Add participant|Take attendance/ })).toHaveText([
    'Add participant',
    'Take attendance',
  ]);
});
