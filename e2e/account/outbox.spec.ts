import { button, expect, shown, test } from '../support/app';
import { codeField, confirmed, openMyAccount } from './fixtures';

test("without SMTP the app says so, and the console's code confirms", async ({
  page,
  organizer,
  server,
}) => {
  await organizer.signIn(page);
  await openMyAccount(page);
  await button(page, 'Confirm e-mail').click();
  await expect(shown(page, 'This server does not send e-mail')).toBeVisible();
  await expect(page.getByText('inbox')).toHaveCount(0);

  const printed = new RegExp(`${organizer.email}.*\\.eml: (\\d{6})`).exec(server.output());
  await codeField(page).fill(printed?.[1] ?? '');
  await expect(confirmed(page)).toBeVisible();
});
