import type { Page } from '@playwright/test';

import { otherThan } from '../../src/lib/testing/mailbox';
import { button, expect, shown } from '../support/app';
import { codeField, confirmed, loseNextReply, openMyAccount, test } from './fixtures';

test.beforeEach(async ({ page, organizer }) => {
  await page.clock.install();
  await organizer.signIn(page);
  await openMyAccount(page);
});

const askForCode = (page: Page) => button(page, 'Confirm e-mail').click();

async function resend(page: Page) {
  await page.clock.fastForward(61_000);
  await button(page, 'Resend code').click();
}

test('a pasted code confirms the address, offline afterwards and on another device', async ({
  page,
  context,
  otherDevice,
  organizer,
  mailedCode,
}) => {
  const computer = await otherDevice();
  await openMyAccount(computer);
  await expect(shown(computer, 'Not confirmed')).toBeVisible();

  const tries: unknown[] = [];
  page.on(
    'request',
    (sent) => sent.url().endsWith('verify-confirm') && tries.push(sent.postDataJSON()),
  );
  await askForCode(page);
  await expect(page.getByText(`We sent a code to ${organizer.email}.`)).toBeVisible();
  await expect(codeField(page)).toBeFocused();
  await expect(codeField(page)).toHaveAttribute('autocomplete', 'one-time-code');
  await expect(codeField(page)).toHaveAttribute('inputmode', 'numeric');
  const code = await mailedCode();
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await page.keyboard.press('Enter');
  await expect(confirmed(page)).toBeVisible();
  expect(tries).toEqual([{ code }]);

  await context.setOffline(true);
  await page.reload();
  await expect(confirmed(page)).toBeVisible();
  await expect(confirmed(computer)).toBeVisible({ timeout: 20_000 });
});

test('a reload keeps the field and the countdown, and sends nothing', async ({
  page,
  mailedCode,
}) => {
  await askForCode(page);
  await expect(page.getByText(/^Wait (60|5\d) s to resend$/)).toBeVisible();
  await page.clock.fastForward(30_000);
  const requests: string[] = [];
  page.on('request', (sent) => requests.push(sent.url()));
  await page.reload();
  await expect(page.getByText(/^Wait (30|[12]\d) s to resend$/)).toBeVisible();
  await codeField(page).pressSequentially(await mailedCode());
  await expect(confirmed(page)).toBeVisible();
  expect(requests.filter((url) => url.endsWith('verify-request'))).toEqual([]);
});

test('five wrong tries need a new code, which voids the old one', async ({
  page,
  mailedCode,
  serverClock,
}) => {
  await askForCode(page);
  const old = await mailedCode();
  for (const detail of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'a new code',
  ]) {
    await codeField(page).pressSequentially(otherThan(old));
    await expect(page.getByRole('alert')).toHaveText(new RegExp(`^Code incorrect.*${detail}`));
    await expect(codeField(page)).toHaveValue('');
  }
  await serverClock.advance(61);
  await resend(page);
  await expect(shown(page, 'New code requested')).toBeVisible();
  await codeField(page).fill(old);
  await expect(page.getByRole('alert')).toContainText('4 tries left');
  await codeField(page).fill(await mailedCode(2));
  await expect(confirmed(page)).toBeVisible();
});

test('a late code has expired', async ({ page, mailedCode, serverClock }) => {
  await askForCode(page);
  await expect(codeField(page)).toBeVisible();
  await serverClock.advance(11 * 60);
  await codeField(page).fill(await mailedCode());
  await expect(shown(page, 'Code expired')).toBeVisible();
  await resend(page);
  await expect(shown(page, 'New code requested')).toBeVisible();
  await codeField(page).fill(await mailedCode(2));
  await expect(confirmed(page)).toBeVisible();
});

test("the day's last code still works once the cap is reached", async ({
  page,
  mailedCode,
  serverClock,
}) => {
  await askForCode(page);
  for (let sent = 1; sent <= 10; sent++) {
    await mailedCode(sent);
    await expect(page.getByText(/^Wait \d+ s to resend$/)).toBeVisible();
    await serverClock.advance(61);
    await resend(page);
  }
  await expect(shown(page, 'Too many codes for one day. Try again in 24 hours.')).toBeVisible();
  await codeField(page).fill(await mailedCode(10));
  await expect(confirmed(page)).toBeVisible();
});

test('no connection keeps the typed code and costs no try', async ({
  page,
  context,
  mailedCode,
}) => {
  await askForCode(page);
  await expect(codeField(page)).toBeVisible();
  await context.setOffline(true);
  await codeField(page).fill(otherThan(await mailedCode()));
  await expect(shown(page, 'No connection')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Confirm').click();
  await expect(shown(page, '4 tries left')).toBeVisible();
});

test('mail that could not be sent costs no wait', async ({ page, mailbox, mailedCode }) => {
  mailbox.behaviour = 'refuse';
  await askForCode(page);
  await expect(page.getByRole('alert')).toContainText('The e-mail could not be sent');
  mailbox.behaviour = 'accept';
  await askForCode(page);
  await codeField(page).fill(await mailedCode());
  await expect(confirmed(page)).toBeVisible();
});

test("after lost replies it takes the server's countdown and ends confirmed", async ({
  page,
  mailedCode,
  serverClock,
}) => {
  // Left alone, the regular refresh could bring the news first.
  await page.route('/me', (route) => route.abort());
  await loseNextReply(page, '/auth/verify-request');
  await askForCode(page);
  await expect(shown(page, 'No connection')).toBeVisible();
  await serverClock.advance(30);
  await askForCode(page);
  await expect(page.getByText(/^Wait (30|[12]\d) s to resend$/)).toBeVisible();

  await loseNextReply(page, '/auth/verify-confirm');
  await codeField(page).fill(await mailedCode());
  await expect(shown(page, 'No connection')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(confirmed(page)).toBeVisible();
});

test('a code that one device asked for is entered on another', async ({
  page,
  otherDevice,
  mailedCode,
}) => {
  await askForCode(page);
  const computer = await otherDevice();
  await openMyAccount(computer);
  await button(computer, 'I have a code').click();
  await expect(shown(computer, 'We sent')).toBeHidden();
  await codeField(computer).fill(await mailedCode());
  await expect(confirmed(computer)).toBeVisible();
});

test('it claims no code while the mail server hangs, and then reports the failure', async ({
  page,
  mailbox,
}) => {
  mailbox.behaviour = 'hang';
  await askForCode(page);
  await expect.poll(() => mailbox.hanging).toHaveLength(1);
  await button(page, 'Back').click();
  await openMyAccount(page);
  await askForCode(page);
  await expect(shown(page, 'Wait 60 s to resend')).toBeVisible();
  await expect(codeField(page)).toBeHidden();
  mailbox.hanging.pop()!();
  await expect(shown(page, 'The e-mail could not be sent')).toBeVisible();
});
