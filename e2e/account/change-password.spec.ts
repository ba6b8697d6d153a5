import type { Page } from '@playwright/test';

import { button, expect, expectSynced, shown } from '../support/app';
import { PASSWORD } from '../support/organizer';
import { addRoom, choir, field, heading, openMyAccount, submitSignIn, test } from './fixtures';

const CHANGE = '/auth/change-password';
const NEW_PASSWORD = 'battery staple';

test.beforeEach(async ({ page, organizer }) => {
  await organizer.signIn(page);
  await openMyAccount(page);
  await button(page, 'Change password').click();
});

async function change(page: Page, current = PASSWORD, next = NEW_PASSWORD) {
  await field(page, 'Current password').fill(current);
  await field(page, 'New password').fill(next);
  await button(page, 'Change password').click();
}

test('it keeps this device in, and asks the others to sign in again', async ({
  page,
  otherDevice,
  organizer,
}) => {
  const other = await otherDevice();
  await change(page, 'guess');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await change(page, PASSWORD, PASSWORD);
  await expect(shown(page, 'Choose a password other than the current one')).toBeVisible();
  await change(page);
  await expect(heading(page, 'My account')).toBeVisible();

  await addRoom(other, 'Choir');
  await shown(other, 'Sign in again to sync').click();
  await button(other, 'Close').click();
  await expect(choir(other)).toBeVisible();
  await shown(other, 'Sign in again to sync').click();
  await expect(field(other, 'E-mail')).toHaveValue(organizer.email);
  await submitSignIn(other, organizer.email, NEW_PASSWORD);
  await expect(heading(other, 'Rooms')).toBeVisible();
  await expectSynced(other);

  await page.goto('/');
  await expect(choir(page)).toBeVisible();
});

test('after a lost reply it finds out that the password was changed, and stays in', async ({
  page,
  context,
}) => {
  await page.route(CHANGE, async (route) => {
    await route.fetch();
    await context.setOffline(true);
    await route.abort();
  });
  await change(page);
  await expect(shown(page, 'It is not yet known whether the password was changed')).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, 'Password changed')).toBeVisible();
  await page.goto('/');
  await addRoom(page, 'Choir');
  await expectSynced(page);
});

test('after a lost request it finds out that it was not', async ({ page }) => {
  await page.route(CHANGE, (route) => route.abort(), { times: 1 });
  await change(page);
  await expect(shown(page, 'The password was not changed')).toBeVisible();
  await button(page, 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
});

test('a slow change leaves alone the screen that is open by then', async ({ page }) => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(CHANGE, (route) => released.then(() => route.continue()));
  await change(page);
  await button(page, 'Close').click();
  await button(page, 'Change e-mail').click();
  release();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await expect(heading(page, 'Change e-mail')).toBeVisible();
});

test('a sheet whose token is refused leads to Sign in and back', async ({ page, organizer }) => {
  await organizer.api.call('POST', CHANGE, {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  await change(page, NEW_PASSWORD, PASSWORD);
  await button(page, 'Sign in').click();
  await submitSignIn(page, organizer.email, NEW_PASSWORD);
  await expect(heading(page, 'Change password')).toBeVisible();
  await expect(shown(page, 'Sign in again to continue')).toBeHidden();
  await button(page, 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
});
