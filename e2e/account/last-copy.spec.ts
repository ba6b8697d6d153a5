import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { ApiCaller } from '../../src/lib/testing/api-caller';
import { expectAccessible } from '../support/accessibility';
import { button, confirm, expect, expectSynced, openScanner, scan, shown } from '../support/app';
import { PASSWORD } from '../support/organizer';
import type { RunningServer } from '../support/server-process';
import { choir, field, heading, signOut, storedOnDevice, submitSignIn, test } from './fixtures';

const OFFER = 'Send your earlier rooms to this account?';

async function loseDatabase(server: RunningServer) {
  test.slow();
  await server.stop();
  await rm(join(server.dataDir, 'database'), { recursive: true });
  await server.restart();
}

async function createAccount(page: Page, email: string) {
  await field(page, 'Name').fill('Olive Marsh');
  await submitSignIn(page, email);
  await expect(field(page, 'Password')).toBeHidden();
}

test('a lost account lives on in a new one, from two devices, with its marks and cards', async ({
  page,
  context,
  server,
  organizer,
  otherDevice,
}) => {
  const room = await organizer.addRoom();
  const [ana, ben, chloe, dev] = room.people;
  const second = await otherDevice();
  await organizer.signIn(page);
  await openScanner(page);
  await scan(page, ana);
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(1);
  await context.setOffline(true);
  await scan(page, ben);
  await second.context().setOffline(true);
  await openScanner(second);
  await scan(second, chloe);
  await loseDatabase(server);

  await context.setOffline(false);
  await page.goto('/');
  await expect(shown(page, 'The server has lost this account')).toBeVisible();
  await expectAccessible(page, 'Lost account');
  await shown(page, 'The server has lost this account').click();
  await expect(field(page, 'E-mail')).toHaveValue(organizer.email);
  await createAccount(page, organizer.email);
  await expect(heading(page, OFFER)).toBeVisible();
  await page.reload();
  await expect(heading(page, OFFER)).toBeVisible();
  await expectAccessible(page, 'Last copy');
  await button(page, 'Send to this account').click();
  await expect(heading(page, OFFER)).toBeHidden();
  await expectSynced(page);

  await second.context().setOffline(false);
  await second.goto(`${server.url}/`);
  await shown(second, 'Sign in again to sync').click();
  await submitSignIn(second, organizer.email);
  await button(second, 'Send to this account').click();

  await openScanner(page);
  await scan(page, dev);
  const login = { email: organizer.email, password: PASSWORD };
  const { body } = await organizer.api.call<{ token: string }>('POST', '/auth/login', login);
  const present = async () =>
    (await new ApiCaller(server.url, body.token).rooms())[0].marks
      .map((mark) => mark.participantId)
      .sort();
  await expect.poll(present).toEqual([ana, ben, chloe, dev].map(({ id }) => id).sort());
});

test("neither signing out nor another account erases it, but the organizer's word does", async ({
  page,
  context,
  server,
  organizer,
}) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  await expect(choir(page)).toBeVisible();
  await context.setOffline(true);
  await loseDatabase(server);
  await signOut(page);
  await context.setOffline(false);
  const warning = shown(page, `The server has lost the account of ${organizer.email}`);
  await expect(warning).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page, 'Kept copy');

  await button(page, 'Create account').click();
  await createAccount(page, `bo.${organizer.email}`);
  await expect(shown(page, 'Create your first room')).toBeVisible();
  await expect(heading(page, OFFER)).toBeHidden();
  await signOut(page);

  await button(page, 'Erase').click();
  await expect(shown(page, 'The server does not have “Choir”')).toBeVisible();
  await confirm(page, 'Erase');
  await expect(warning).toBeHidden();
  await expect.poll(() => storedOnDevice(page)).toBe(0);
});

test('rooms whose account has only moved to another address are offered to nobody', async ({
  page,
  context,
  organizer,
  mailedCode,
}) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  await expect(choir(page)).toBeVisible();
  await context.setOffline(true);
  const email = `new.${organizer.email}`;
  await organizer.api.call('POST', '/auth/change-email', { email, password: PASSWORD });
  await organizer.api.call('POST', '/auth/change-email-confirm', {
    code: await mailedCode(1, email),
  });
  const change = { currentPassword: PASSWORD, newPassword: 'battery staple' };
  await organizer.api.call('POST', '/auth/change-password', change);

  await context.setOffline(false);
  await shown(page, 'Sign in again to sync').click();
  await button(page, 'Create account').click();
  await createAccount(page, organizer.email);
  await expect(shown(page, 'Create your first room')).toBeVisible();
  await expect(heading(page, OFFER)).toBeHidden();
  await signOut(page);
  await expect(shown(page, `This device keeps the rooms of ${organizer.email}`)).toBeVisible();
});
