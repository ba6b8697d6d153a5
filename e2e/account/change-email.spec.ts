import type { Page } from '@playwright/test';

import { button, confirm, counter, expect, openScanner, scan, shown } from '../support/app';
import { PASSWORD } from '../support/organizer';
import {
  codeField,
  confirmed,
  field,
  heading,
  loseNextReply,
  openMyAccount,
  submitSignIn,
  test,
} from './fixtures';

async function askFor(page: Page, address: string, password = PASSWORD) {
  await field(page, 'New e-mail').fill(address);
  await field(page, 'Password').fill(password);
  await button(page, 'Send code').click();
}

async function openSheet(page: Page) {
  await openMyAccount(page);
  await button(page, 'Change e-mail').click();
}

test('a mistyped address is noticed and mended, and cards and waiting marks live on', async ({
  page,
  organizer,
  mailedCode,
}) => {
  const right = organizer.email.replace('example.com', 'пример.рф');
  const room = await organizer.addRoom();
  await organizer.signIn(page);
  await expect(shown(page, `Is ${organizer.email} right?`)).toBeVisible();
  await page.route('/sync', (route) => route.abort());
  await openScanner(page);
  await scan(page, room.people[0]);

  await page.goto('/');
  await shown(page, `Is ${organizer.email} right?`).click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'a forgotten password could not be reset')).toBeVisible();
  await confirm(page, 'Cancel');
  await button(page, 'Confirm e-mail').click();
  await button(page, 'Wrong address?').click();
  await askFor(page, right, 'guess');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await askFor(page, right);
  await expect(shown(page, `We sent a code to ${right}.`)).toBeVisible();
  await codeField(page).fill(await mailedCode(1, right));
  await expect(heading(page, 'My account')).toBeVisible();
  await expect(confirmed(page)).toBeVisible();
  await expect(shown(page, right)).toBeVisible();

  await page.unroute('/sync');
  await page.goto('/');
  await expect(heading(page, 'Rooms')).toBeVisible();
  await expect(shown(page, /right\?$/)).toBeHidden();
  await openScanner(page);
  await scan(page, room.people[1]);
  await expect(counter(page)).toContainText('present 2 / total 13');
  await expect
    .poll(async () => (await organizer.stored(room)).marks, { timeout: 30_000 })
    .toHaveLength(2);

  await page.goto('/account');
  await button(page, 'Sign out').click();
  await submitSignIn(page, organizer.email.replace('example.com', 'xn--e1afmkfd.xn--p1ai'));
  await expect(field(page, 'Password')).toBeHidden();
});

test('the code outlasts a closed sheet and a reload, where resending asks for the password', async ({
  page,
  organizer,
  mailedCode,
  serverClock,
}) => {
  const address = `new.${organizer.email}`;
  await page.clock.install();
  await organizer.signIn(page);
  await openSheet(page);
  await askFor(page, address);
  async function resend() {
    await expect(shown(page, /^Wait \d+ s to resend$/)).toBeVisible();
    await serverClock.advance(61);
    await page.clock.fastForward(61_000);
    await button(page, 'Resend code').click();
  }
  await resend();
  await expect(shown(page, 'New code requested')).toBeVisible();

  await button(page, 'Close').click();
  await expect(heading(page, 'My account')).toBeVisible();
  await page.reload();
  await shown(page, 'Finish changing your address').click();
  await resend();
  await expect(field(page, 'New e-mail')).toHaveValue(address);
  await askFor(page, address);
  await codeField(page).fill(await mailedCode(3, address));
  await expect(confirmed(page)).toBeVisible();
  await expect(shown(page, 'Finish changing your address')).toBeHidden();
});

test('the code is entered on another device, even if that reply is lost', async ({
  page,
  organizer,
  otherDevice,
  mailedCode,
}) => {
  const address = `new.${organizer.email}`;
  const computer = await otherDevice();
  await organizer.signIn(page);
  await openSheet(page);
  await askFor(page, address);
  await expect(codeField(page)).toBeVisible();

  await openSheet(computer);
  await button(computer, 'I have a code').click();
  await loseNextReply(computer, '**/auth/change-email-confirm');
  await codeField(computer).fill(await mailedCode(1, address));
  await expect(shown(computer, 'E-mail changed and confirmed')).toBeVisible();

  await button(page, 'Close').click();
  await expect(confirmed(page)).toBeVisible();
  await expect(shown(page, 'Finish changing your address')).toBeHidden();
});
