import type { Page } from '@playwright/test';

import { button, expect, shown } from '../support/app';
import { PASSWORD } from '../support/organizer';
import { addRoom, field, heading, openMyAccount, submitSignIn, test } from './fixtures';

const choir = (page: Page) => page.getByRole('button', { name: /Choir/ });
const WAITING = '1 change waiting to sync';

function storedOnDevice(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('qr-attendance');
        opening.onsuccess = () => {
          const count = opening.result.transaction('values').objectStore('values').count();
          count.onsuccess = () => resolve(count.result + localStorage.length);
        };
      }),
  );
}

test('Create account explains each mistake, then goes to Rooms', async ({ page, organizer }) => {
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Name').fill(' ');
  await submitSignIn(page, 'ana@', 'short');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name',
    'Enter a valid e-mail address',
    'Use at least 8 characters',
  ]);
  await field(page, 'Name').fill('Ana Lima');
  await submitSignIn(page, organizer.email);
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await submitSignIn(page, `new.${organizer.email}`);
  await expect(shown(page, 'Create your first room')).toBeVisible();
});

test('Sign in says when there is no connection', async ({ page, context, organizer }) => {
  await page.goto('/');
  await expect(heading(page, 'Welcome')).toBeVisible();
  await context.setOffline(true);
  await submitSignIn(page, organizer.email);
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(shown(page, 'Connect to the internet to continue')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Rooms')).toBeVisible();
});

test('signing out ends the token and wipes the device', async ({ page, request, organizer }) => {
  await organizer.signIn(page);
  await addRoom(page, 'Choir');
  await expect(shown(page, WAITING)).toHaveCount(0);
  await openMyAccount(page);
  const logout = page.waitForResponse('/auth/logout');
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Welcome')).toBeVisible();
  const { authorization } = (await logout).request().headers();
  expect((await request.get('/me', { headers: { authorization } })).status()).toBe(401);
  expect(await storedOnDevice(page)).toBe(0);
});

test('signing out with changes waiting warns, and keeps them', async ({
  page,
  context,
  organizer,
}) => {
  await organizer.signIn(page);
  await context.setOffline(true);
  await addRoom(page, 'Choir');
  await openMyAccount(page);
  await button(page, 'Sign out').click();
  await expect(heading(page, `Sign out with ${WAITING}?`)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(heading(page, 'Welcome')).toBeVisible();

  await context.setOffline(false);
  await submitSignIn(page, organizer.email);
  await expect(choir(page)).toBeVisible();
  await expect(shown(page, WAITING)).toHaveCount(0);
});

test('a changed password keeps this device in, and asks the others to sign in again', async ({
  page,
  otherDevice,
  organizer,
}) => {
  const other = await otherDevice();
  await organizer.signIn(page);
  await openMyAccount(page);
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('guess');
  await field(page, 'New password').fill('battery staple');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Change password').click();
  await expect(heading(page, 'My account')).toBeVisible();

  await addRoom(other, 'Choir');
  await shown(other, 'Sign in again to sync').click();
  await button(other, 'Close').click();
  await expect(choir(other)).toBeVisible();
  await shown(other, 'Sign in again to sync').click();
  await expect(field(other, 'E-mail')).toHaveValue(organizer.email);
  await submitSignIn(other, organizer.email, 'battery staple');
  await expect(heading(other, 'Rooms')).toBeVisible();
  await expect(shown(other, WAITING)).toHaveCount(0);

  await page.goto('/');
  await expect(choir(page)).toBeVisible();
});

test('after 90 idle days another account may sign in, and sees nothing of the first', async ({
  page,
  request,
  organizer,
  serverClock,
}) => {
  await organizer.signIn(page);
  await serverClock.advance(91 * 24 * 3600);
  const colleague = { name: 'Bo Chen', email: `bo.${organizer.email}`, password: PASSWORD };
  await request.post('/auth/register', { data: colleague });
  await addRoom(page, 'Choir');
  await choir(page).click();
  await expect(heading(page, 'Choir')).toBeVisible();
  await shown(page, 'Sign in again to sync').click();
  await submitSignIn(page, colleague.email);
  await expect(shown(page, 'Bo Chen')).toBeVisible();
  await expect(shown(page, 'Create your first room')).toBeVisible();

  await openMyAccount(page);
  await button(page, 'Sign out').click();
  await submitSignIn(page, organizer.email);
  await expect(choir(page)).toBeVisible();
});

test("deletion takes the password, and erases the account and the device's copy", async ({
  page,
  organizer,
}) => {
  await organizer.signIn(page);
  await page.route('/sync', (route) => route.abort());
  await addRoom(page, 'Choir');
  await openMyAccount(page);
  await button(page, 'Confirm e-mail').click();
  await button(page, 'Request deletion of my data').click();
  await field(page, 'Password').fill('guess');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your data has been deleted')).toBeVisible();
  expect(await storedOnDevice(page)).toBe(0);
  await submitSignIn(page, organizer.email);
  await expect(shown(page, 'Wrong e-mail or password')).toBeVisible();
});
