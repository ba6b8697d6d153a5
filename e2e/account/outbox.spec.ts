import { expect, test } from '../support/server';
import { button, codeField, newOrganizer, openMyAccount, shown, signIn } from './fixtures';

test("without SMTP the app says so, and the console's code confirms", async ({
  page,
  request,
  server,
}) => {
  const organizer = newOrganizer();
  await request.post('/auth/register', { data: organizer });
  await signIn(page, organizer);
  await openMyAccount(page);
  await button(page, 'Confirm e-mail').click();
  await expect(shown(page, 'This server does not send e-mail')).toBeVisible();
  await expect(page.getByText('inbox')).toHaveCount(0);

  const printed = new RegExp(`${organizer.email}.*\\.eml: (\\d{6})`).exec(server.output());
  await codeField(page).fill(printed?.[1] ?? '');
  await expect(shown(page, 'Confirmed')).toBeVisible();
});
