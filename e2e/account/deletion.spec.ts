import type { Page } from '@playwright/test';

import { button, expect, shown } from '../support/app';
import { PASSWORD } from '../support/organizer';
import {
  addRoom,
  choir,
  field,
  heading,
  openMyAccount,
  storedOnDevice,
  submitSignIn,
  test,
} from './fixtures';

async function askForDeletion(page: Page, password = PASSWORD) {
  await openMyAccount(page);
  await button(page, 'Request deletion of my data').click();
  await field(page, 'Password').fill(password);
  await button(page, 'Delete my account').click();
}

test("it takes the password, and erases the account and the device's copy", async ({
  page,
  organizer,
}) => {
  await organizer.signIn(page);
  await page.route('/sync', (route) => route.abort());
  await addRoom(page, 'Choir');
  await askForDeletion(page, 'guess');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your data has been deleted')).toBeVisible();
  expect(await storedOnDevice(page)).toBe(0);
  await submitSignIn(page, organizer.email);
  await expect(shown(page, 'Wrong e-mail or password')).toBeVisible();
});

test('after a lost request or a lost reply it finds out which it was', async ({
  page,
  organizer,
}) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  let arrives = false;
  await page.route('/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    if (arrives) await route.fetch();
    await route.abort();
  });
  await askForDeletion(page);
  await expect(shown(page, 'Nothing was deleted')).toBeVisible();

  arrives = true;
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your data has been deleted')).toBeVisible();
  await expect(heading(page, 'Welcome')).toBeVisible();
  await expect(shown(page, 'This device keeps')).toBeHidden();
});

for (const token of ['good', 'revoked']) {
  test(`another device says so and erases its copy, with a change waiting and a ${token} token`, async ({
    page,
    context,
    organizer,
  }) => {
    await organizer.signIn(page);
    await page.route('/sync', (route) => route.abort());
    await addRoom(page, 'Choir');

    let [bearer, password] = [organizer.api.token, PASSWORD];
    if (token === 'revoked') {
      const change = { currentPassword: PASSWORD, newPassword: (password = 'battery staple') };
      const path = '/auth/change-password';
      bearer = (await organizer.api.call<{ token: string }>('POST', path, change)).body.token;
      await page.reload();
      await expect(shown(page, 'Sign in again to sync')).toBeVisible();
      await expect(choir(page)).toBeVisible();
    }
    await context.request.delete('/me', {
      headers: { authorization: `Bearer ${bearer}` },
      data: { password },
    });

    await page.reload();
    await expect(shown(page, 'The account was deleted')).toBeVisible();
    await button(page, 'OK').click();
    await expect.poll(() => storedOnDevice(page)).toBe(0);
  });
}
