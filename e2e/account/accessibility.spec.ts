import type { Page } from '@playwright/test';

import { otherThan } from '../../src/lib/testing/mailbox';
import { expectAccessible } from '../support/accessibility';
import { button, expect } from '../support/app';
import { codeField, field, heading, openMyAccount, submitSignIn, test } from './fixtures';

async function check(page: Page, title: string, screen = title) {
  await expect(heading(page, title)).toBeVisible();
  await expectAccessible(page, screen);
}

test('the account screens have no serious axe finding', async ({ page, organizer, mailedCode }) => {
  await page.goto('/');
  await submitSignIn(page, organizer.email, 'guess');
  await expect(page.getByRole('alert')).toBeVisible();
  await check(page, 'Welcome');
  await button(page, 'Create account').click();
  await check(page, 'Create account');
  await button(page, 'Back').click();
  await button(page, 'Forgot password').click();
  await check(page, 'Forgot password');
  await field(page, 'E-mail').press('Enter');
  await expect(codeField(page)).toBeVisible();
  await check(page, 'Forgot password', 'Reset code');

  await organizer.signIn(page);
  await openMyAccount(page);
  await check(page, 'My account');
  await button(page, 'Confirm e-mail').click();
  await codeField(page).fill(otherThan(await mailedCode(2)));
  await expect(page.getByRole('alert')).toBeVisible();
  await check(page, 'My account', 'Confirmation code');
  await button(page, 'Wrong address?').click();
  await check(page, 'Change e-mail');
  await button(page, 'Close').click();
  await button(page, 'Change password').click();
  await check(page, 'Change password');
  await button(page, 'Close').click();
  await button(page, 'Request deletion of my data').click();
  await check(page, 'Delete my data');
});
