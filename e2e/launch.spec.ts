import { devices, type Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { button, expect, shown, test } from './support/app';

const READY = 'Ready for offline use';
const phone = (name: string) => {
  const { userAgent, isMobile, hasTouch } = devices[name];
  return { userAgent, isMobile, hasTouch, viewport: { width: 360, height: 640 } };
};
const cached = (page: Page) => page.waitForFunction('navigator.serviceWorker.controller');

test('a store that another tab keeps busy says so, and opens when it is let go', async ({
  page,
  context,
  organizer,
}) => {
  await organizer.addRoom();
  await organizer.signIn(page);
  const other = await context.newPage();
  await other.goto('/health');
  await other.evaluate(`new Promise((held) => {
    indexedDB.open('qr-attendance').onsuccess = ({ target: { result: database } }) => {
      const [name] = database.objectStoreNames;
      const store = database.transaction(name, 'readwrite').objectStore(name);
      const keepBusy = () => (held(), (store.count().onsuccess = keepBusy));
      store.count().onsuccess = keepBusy;
    };
  })`);
  await page.reload();
  await expect(shown(page, 'Opening your data')).toBeVisible();
  await expect(shown(page, /open in another tab or window/)).toBeVisible();
  await expectAccessible(page, 'opening');
  await other.close();
  await expect(shown(page, 'Choir')).toBeVisible();
});

test.describe('without the offline cache', () => {
  test.use({ ...phone('Pixel 7'), serviceWorkers: 'block' });

  test('the page is not blank while its script loads', async ({ page }) => {
    await page.route('**/_expo/**', () => {});
    await page.goto('/', { waitUntil: 'commit' });
    await expect(page.getByText('Loading QR Attendance…')).toBeVisible();
  });

  test('a phone is not told that it is ready', async ({ page, organizer }) => {
    await organizer.addRoom();
    await organizer.signIn(page);
    await expect(shown(page, 'Choir')).toBeVisible();
    await expect(shown(page, READY)).toBeHidden();
  });
});

test.describe('on Android', () => {
  test.use(phone('Pixel 7'));

  test('the app says once that it is ready, and not before the rooms are in', async ({
    page,
    context,
    organizer,
  }) => {
    await organizer.addRoom();
    await context.route('**/{sync,rooms}', (route) => route.abort());
    await organizer.signIn(page);
    await cached(page);
    await expect(shown(page, READY)).toBeHidden();

    await context.unrouteAll();
    await expect(shown(page, READY)).toBeVisible({ timeout: 30_000 });
    await expect(shown(page, /menu and tap Add to Home screen/)).toBeVisible();
    await expectAccessible(page, 'offline-ready-android');
    await context.setOffline(true);
    await button(page, 'Got it').click();
    await expect(shown(page, READY)).toBeHidden();
    await page.reload();
    await expect(shown(page, 'Choir')).toBeVisible();
    await expect(shown(page, READY)).toBeHidden();
  });
});

test.describe('on an iPhone', () => {
  test.use(phone('iPhone 15'));

  test('the advice is for Safari, whose home-screen app starts empty', async ({
    page,
    organizer,
  }) => {
    await organizer.addRoom();
    await organizer.signIn(page);
    await expect(shown(page, /Share, then Add to Home Screen.*sign in there/)).toBeVisible();
    await expectAccessible(page, 'offline-ready-iphone');
  });
});

test('a computer gets no advice about home screens', async ({ page, organizer }) => {
  await organizer.signIn(page);
  await cached(page);
  await expect(shown(page, 'Create your first room')).toBeVisible();
  await expect(shown(page, READY)).toBeHidden();
});
