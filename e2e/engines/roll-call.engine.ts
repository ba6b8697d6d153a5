import { numberedNames } from '../support/organizer';
import { cardsOnPage, readPdf } from '../support/pdf';
import { PAPERS } from './browsers';
import { expect, test } from './fixtures';
import type { Tab } from './tab';

const CHOIR = /Choir\s+\d+ participants/;
const presentOf13 = (count: number) => new RegExp(`present\\s+${count}\\s+/\\s+total\\s+13`);

/** From Rooms. */
async function openScanner(tab: Tab) {
  await tab.press(CHOIR);
  await tab.press(/^Take attendance$/);
}

test('a roll call is taken, corrected with the server away, and synced', async ({
  tab,
  organizer,
  server,
}) => {
  const room = await organizer.addRoom();
  const [ana, ben] = room.people;
  const present = async () =>
    (await organizer.stored(room)).marks
      .filter(({ status }) => status === 'present')
      .map(({ participantId }) => participantId)
      .sort();
  await tab.signIn(organizer);
  await openScanner(tab);
  await tab.scan(ana);
  await tab.expectText(presentOf13(1));
  await tab.press(/^Finish$/);
  await tab.expectText(/^Finish .*\?$/m);
  await tab.press(/^Finish$/);
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(13);
  expect(await present()).toEqual([ana.id]);

  await expect.poll(() => tab.run('return navigator.serviceWorker.controller !== null')).toBe(true);
  await server.stop();
  try {
    await tab.open(server.url);
    await openScanner(tab);
    await tab.scan(ben);
    await tab.expectText(presentOf13(2));
    await tab.open(server.url);
    await tab.expectText('1 waiting to sync');
  } finally {
    await server.restart();
  }

  await expect.poll(present).toEqual([ana.id, ben.id].sort());
  await expect.poll(() => tab.text()).not.toContain('waiting to sync');
  const { sessions, corrections } = await organizer.stored(room);
  expect(sessions).toHaveLength(1);
  expect(corrections).toMatchObject([{ participantId: ben.id, from: 'absent', to: 'present' }]);
});

// The next transaction of the app's own is kept busy, so that the page is surely left in the middle of it.
const LEAVE_DURING_A_TRANSACTION = `
  const begin = IDBDatabase.prototype.transaction;
  IDBDatabase.prototype.transaction = function (...values) {
    IDBDatabase.prototype.transaction = begin;
    const transaction = begin.apply(this, values);
    const store = transaction.objectStore(transaction.objectStoreNames[0]);
    const keepBusy = () => (store.count().onsuccess = keepBusy);
    store.count().onsuccess = () => (keepBusy(), location.assign('/health'));
    return transaction;
  };`;

test('the app opens again after it was left in the middle of a transaction', async ({
  tab,
  organizer,
}) => {
  const [ana, ben] = (await organizer.addRoom()).people;
  await tab.signIn(organizer);
  await openScanner(tab);
  await tab.scan(ana);
  await tab.run(LEAVE_DURING_A_TRANSACTION);
  await expect.poll(() => tab.run('return location.pathname').catch(() => '')).toBe('/health');

  await tab.open(organizer.url);
  await openScanner(tab);
  await tab.scan(ben);
  await tab.expectText(presentOf13(2));
});

test('twelve cards fit a page of A4 and of US Letter', async ({ tab, organizer }) => {
  const { people } = await organizer.addRoom('Choir', numberedNames(24));
  await tab.signIn(organizer);
  await tab.press(CHOIR);
  await tab.press(/^Print QR sheet$/);
  for (const paper of Object.values(PAPERS)) {
    const pdf = await tab.print(/^Print 24 cards$/, paper);
    const heights = (await readPdf(pdf)).map(({ height }) => height / 10);
    expect(heights).toEqual(Array(2).fill(expect.closeTo(paper.height, 0)));
    const pages = [await cardsOnPage(pdf, 1), await cardsOnPage(pdf, 2)];
    expect(pages.map((cards) => cards.length)).toEqual([12, 12]);
    const cards = pages.flat();
    expect(cards.map(({ code }) => code).sort()).toEqual(people.map(({ card }) => card).sort());
    // The codes are 45 mm, and WebKit shrinks a page to keep margins of its own.
    expect(cards.filter(({ widthMm }) => widthMm < 42 || widthMm > 45.5)).toEqual([]);
  }
});
