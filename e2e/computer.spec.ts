import type { Page } from '@playwright/test';

import { button, confirm, expect, openRoom, shown, test } from './support/app';
import { PASSWORD } from './support/organizer';

const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const title = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const nameField = (page: Page) => page.getByRole('textbox', { name: 'Name' });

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
  await expect(page.getByTestId('counter')).toHaveText('present 1 / total 13');
  await tabTo('Finish');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the sidebar asks once before typed text is lost, and then goes there', async ({
  page,
  organizer,
}) => {
  await organizer.addRoom();
  await organizer.addRoom('Band', ['Nia Cole']);
  await organizer.signIn(page);
  for (const place of ['Rooms', 'Band', 'Choir', 'My account']) {
    await link(page, 'Choir').click();
    await button(page, 'Add participant').click();
    await nameField(page).fill('Half a na');
    await link(page, place).click();
    await confirm(page, 'Keep editing');
    await expect(nameField(page)).toHaveValue('Half a na');
    await link(page, place).click();
    await confirm(page, 'Discard');
    await expect(title(page, place)).toBeVisible();
    await expect(page.getByLabel('Notes')).toHaveCount(0);
  }
  await link(page, 'Rooms').click();
  await expect(title(page, 'Rooms')).toBeVisible();
});

test('a sidebar link opens by Enter, and in a new tab by Ctrl-click', async ({
  page,
  context,
  organizer,
}) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  const opening = context.waitForEvent('page');
  await link(page, 'Choir').click({ modifiers: ['ControlOrMeta'] });
  const tab = await opening;
  await expect(tab).toHaveURL(`/room/${room.id}`);
  await tab.close();
  await expect(page).toHaveURL('/');
  await link(page, 'Choir').press('Enter');
  await expect(title(page, 'Choir')).toBeVisible();
});

test('Back and reload ask before typed text is lost', async ({ page, organizer }) => {
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await openRoom(page);
  await button(page, 'Add participant').click();
  await nameField(page).pressSequentially('Nia');

  const asking = page.waitForEvent('dialog');
  await page.evaluate('void setTimeout(() => location.reload())');
  expect((await asking).type()).toBe('beforeunload');
  await (await asking).dismiss();

  await page.goBack();
  await confirm(page, 'Keep editing');
  await expect(nameField(page)).toHaveValue('Nia');
  await expect(page).toHaveURL(`/room/${room.id}/participant/new`);
  await page.goBack();
  await confirm(page, 'Discard');
  await expect(title(page, 'Choir')).toBeVisible();
  await page.goBack();
  await expect(title(page, 'Rooms')).toBeVisible();
});

test('Back closes a dialog, and only that', async ({ page, organizer }) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  await openRoom(page);
  await button(page, 'Edit room').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(title(page, 'Edit room')).toBeVisible();
  await page.goBack();
  await expect(title(page, 'Choir')).toBeVisible();
});

test('the report keeps its period through a reload, and its link through Sign in', async ({
  page,
  browser,
  organizer,
}) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  await openRoom(page);
  await page.getByRole('tab', { name: 'Report' }).click();
  await page.getByLabel('From', { exact: true }).fill('2025-09-01');
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await page.getByRole('tab', { name: 'Report' }).click();
  await expect(page).toHaveURL(/report.*from=2025-09-01/);
  await page.reload();
  await expect(page.getByLabel('From', { exact: true })).toHaveValue('2025-09-01');

  const visitor = await browser.newPage();
  await visitor.goto(page.url());
  await visitor.getByRole('textbox', { name: 'E-mail' }).fill(organizer.email);
  await visitor.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(visitor, 'Sign in').click();
  await expect(visitor.getByLabel('From', { exact: true })).toHaveValue('2025-09-01');
  await button(visitor, 'Back').click();
  await expect(title(visitor, 'Rooms')).toBeVisible();
  await visitor.close();
});

test('each page has its title and takes the focus, and the next person takes no hunt', async ({
  page,
  organizer,
}) => {
  await organizer.addRoom('Choir', []);
  await organizer.signIn(page);
  await expect(page).toHaveTitle('Rooms · QR Attendance');
  await openRoom(page);
  const tab = (name: string) => page.getByRole('tab', { name });
  await expect(page).toHaveTitle('Participants · Choir · QR Attendance');
  await expect(tab('Participants')).toBeFocused();
  expect((await tab('Participants').boundingBox())!.y).toBeGreaterThan(
    (await title(page, 'Choir').boundingBox())!.y,
  );

  await button(page, 'Add participant').focus();
  for (const name of ['Nia Cole', 'Omar Haddad']) {
    await page.keyboard.press('Space');
    await expect(nameField(page)).toBeFocused();
    await expect(page).toHaveTitle('Add participant · Choir · QR Attendance');
    await page.keyboard.type(`${name}\n`);
    await expect(button(page, 'Add participant')).toBeFocused();
  }
  await expect(shown(page, '2 participants')).toBeVisible();
  await expect(shown(page, 'External ID')).toBeVisible();

  await tab('Report').press('Space');
  await expect(page).toHaveTitle('Report · Choir · QR Attendance');
  await expect(tab('Report')).toBeFocused();
  await link(page, 'Choir').click();
  await expect(tab('Participants')).toBeFocused();
  await link(page, 'My account').click();
  await expect(title(page, 'My account')).toBeFocused();
});
