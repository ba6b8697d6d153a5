import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { otherThan } from '../../src/lib/testing/mailbox';
import {
  button,
  codeField,
  expect,
  field,
  heading,
  openMyAccount,
  signIn,
  submitSignIn,
  test,
} from './fixtures';

async function check(page: Page, title: string) {
  await expect(heading(page, title)).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.map(({ id, nodes }) => [title, id, nodes[0].html])).toEqual([]);
}

for (const width of [390, 1280]) {
  test(`the account screens have no serious axe finding at ${width} px`, async ({
    page,
    organizer,
    mailedCode,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await page.goto('/');
    await submitSignIn(page, { ...organizer, password: 'guess' });
    await expect(page.getByRole('alert')).toBeVisible();
    await check(page, 'Welcome');
    await button(page, 'Create account').click();
    await check(page, 'Create account');
    await button(page, 'Back').click();
    await button(page, 'Forgot password').click();
    await check(page, 'Forgot password');
    await field(page, 'E-mail').press('Enter');
    await expect(codeField(page)).toBeVisible();
    await check(page, 'Forgot password');

    await signIn(page, organizer);
    await openMyAccount(page);
    await check(page, 'My account');
    await button(page, 'Confirm e-mail').click();
    await codeField(page).fill(otherThan(await mailedCode(2)));
    await expect(page.getByRole('alert')).toBeVisible();
    await check(page, 'My account');
    await button(page, 'Change password').click();
    await check(page, 'Change password');
    await button(page, 'Close').click();
    await button(page, 'Request deletion of my data').click();
    await check(page, 'Delete my data');
  });
}
