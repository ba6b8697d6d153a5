import type { Page } from '@playwright/test';

import { button, expect, shown } from '../support/app';
import { codeField, field, heading, submitSignIn, test } from './fixtures';

const NEW_PASSWORD = 'battery staple';

test.beforeEach(async ({ page, organizer }) => {
  await page.clock.install();
  await page.goto('/');
  await field(page, 'E-mail').fill(organizer.email);
  await button(page, 'Forgot password').click();
  await expect(heading(page, 'Forgot password')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(organizer.email);
});

async function enterCode(page: Page, code: string) {
  await codeField(page).pressSequentially(code);
  await expect(field(page, 'New password')).toBeFocused();
  await page.keyboard.type(NEW_PASSWORD);
  await page.keyboard.press('Enter');
}

test('check 10: the mailed code sets a password that signs in', async ({
  page,
  organizer,
  mailedCode,
}) => {
  await button(page, 'Send code').click();
  await expect(page.getByText(/^Wait \d+ s to resend$/)).toBeVisible();
  await page.reload();
  await enterCode(page, await mailedCode());

  await expect(heading(page, 'Welcome')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(organizer.email);
  await submitSignIn(page, organizer.email);
  await expect(shown(page, 'Wrong e-mail or password')).toBeVisible();
  await submitSignIn(page, organizer.email, NEW_PASSWORD);
  await expect(heading(page, 'Rooms')).toBeVisible();
});

test('check 10: a code entered 11 minutes late is rejected', async ({
  page,
  organizer,
  mailedCode,
  serverClock,
}) => {
  await button(page, 'Send code').click();
  const code = await mailedCode();
  await serverClock.advance(11 * 60);
  await enterCode(page, code);
  await expect(shown(page, 'Code expired')).toBeVisible();

  await button(page, 'Back').click();
  await submitSignIn(page, organizer.email, NEW_PASSWORD);
  await expect(shown(page, 'Wrong e-mail or password')).toBeVisible();
});

test('a mistyped address can be corrected', async ({ page, organizer, mailedCode }) => {
  await field(page, 'E-mail').fill(`x${organizer.email}`);
  await button(page, 'Send code').click();
  await enterCode(page, '012345');
  await expect(shown(page, 'Code incorrect')).toBeVisible();
  await expect(codeField(page)).toBeFocused();
  await button(page, 'Use another address').click();
  await field(page, 'E-mail').fill(organizer.email);
  await button(page, 'Send code').click();
  await enterCode(page, await mailedCode());
  await expect(shown(page, 'Password changed')).toBeVisible();
});

test('a reset whose reply was lost succeeds when it is sent again', async ({
  page,
  mailedCode,
}) => {
  await button(page, 'Send code').click();
  await page
    .context()
    .route('**/auth/reset-confirm', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
  await enterCode(page, await mailedCode());
  await expect(shown(page, 'No connection')).toBeVisible();
  await button(page, 'Set new password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
});

test('it opens on the address just typed, not on the one before', async ({ page }) => {
  await button(page, 'Send code').click();
  await expect(codeField(page)).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'E-mail').fill('other@example.com');
  await button(page, 'Forgot password').click();
  await expect(shown(page, 'Step 1 of 2')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('other@example.com');
});

test('failed mail is an error, after which the first code still works', async ({
  page,
  mailbox,
  mailedCode,
  serverClock,
}) => {
  mailbox.behaviour = 'closed';
  await button(page, 'Send code').click();
  await expect(shown(page, 'The e-mail could not be sent')).toBeVisible();
  await expect(codeField(page)).toBeHidden();

  mailbox.behaviour = 'accept';
  await button(page, 'Send code').click();
  await expect(codeField(page)).toBeVisible();
  mailbox.behaviour = 'refuse';
  await serverClock.advance(61);
  await page.clock.fastForward(61_000);
  await button(page, 'Resend code').click();
  await expect(shown(page, 'The e-mail could not be sent')).toBeVisible();
  await enterCode(page, await mailedCode());
  await expect(shown(page, 'Password changed')).toBeVisible();
  await serverClock.advance(61);
});

test('a code from another device finishes it, and asking again at once claims none', async ({
  page,
  organizer,
  mailedCode,
}) => {
  await organizer.api.call('POST', '/auth/reset-request', { email: organizer.email });
  await button(page, 'I have a code').click();
  await enterCode(page, await mailedCode());
  await button(page, 'Forgot password').click();
  await button(page, 'Send code').click();
  await expect(shown(page, 'Wait 60 s to resend')).toBeVisible();
  await expect(codeField(page)).toBeHidden();
});

test('it needs a connection', async ({ page, context }) => {
  await context.setOffline(true);
  await button(page, 'Send code').click();
  await expect(shown(page, 'Connect to the internet to continue')).toBeVisible();
});
