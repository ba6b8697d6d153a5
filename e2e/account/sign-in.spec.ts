import { button, confirm, expect, expectSynced, shown } from '../support/app';
import { PASSWORD } from '../support/organizer';
import {
  addRoom,
  choir,
  field,
  heading,
  loseNextReply,
  openMyAccount,
  signOut,
  storedOnDevice,
  submitSignIn,
  test,
} from './fixtures';

const WAITING = '1 change waiting to sync';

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

test('a registration whose reply was lost succeeds when it is sent again', async ({
  page,
  organizer,
}) => {
  await page.goto('/create-account');
  await field(page, 'Name').fill('Ana Lima');
  await loseNextReply(page, '/auth/register');
  await submitSignIn(page, `new.${organizer.email}`);
  await expect(shown(page, 'No connection')).toBeVisible();
  await button(page, 'Create account').click();
  await expect(heading(page, 'Rooms')).toBeVisible();
});

test('signing out ends the token and wipes the device', async ({ page, request, organizer }) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  const logout = page.waitForResponse('/auth/logout');
  await signOut(page);
  const { authorization } = (await logout).request().headers();
  expect((await request.get('/me', { headers: { authorization } })).status()).toBe(401);
  await expect.poll(() => storedOnDevice(page)).toBe(0);
});

test('signing out offline does both on reconnecting, also after a reload', async ({
  page,
  context,
  request,
  organizer,
}) => {
  await organizer.addRoom();
  const sync = page.waitForRequest('/sync');
  await organizer.signIn(page);
  await expect(choir(page)).toBeVisible();
  const { authorization } = (await sync).headers();
  const tokenStatus = async () =>
    (await request.get('/me', { headers: { authorization } })).status();

  await context.setOffline(true);
  await signOut(page);
  await page.reload();
  await expect(shown(page, `This device keeps the rooms of ${organizer.email}`)).toBeVisible();
  expect(await tokenStatus()).toBe(200);

  await context.setOffline(false);
  await expect.poll(tokenStatus, { timeout: 30_000 }).toBe(401);
  await expect.poll(() => storedOnDevice(page)).toBe(0);
  await expect(shown(page, 'This device keeps')).toBeHidden();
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
  await confirm(page, 'Cancel');
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out anyway');
  await expect(heading(page, 'Welcome')).toBeVisible();

  await context.setOffline(false);
  await submitSignIn(page, organizer.email);
  await expect(choir(page)).toBeVisible();
  await expectSynced(page);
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

  await signOut(page);
  await submitSignIn(page, organizer.email);
  await expect(choir(page)).toBeVisible();
});
