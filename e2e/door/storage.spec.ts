import { expect, openScanner, scan, scanResult } from '../support/app';
import { showCodes } from '../support/camera';
import { test } from './fixtures';

test('a connection that closed without an event is opened again', async ({ page, organizer }) => {
  const room = await organizer.addRoom();
  await page.addInitScript(`{
    const begin = IDBDatabase.prototype.transaction;
    IDBDatabase.prototype.transaction = function (...details) {
      window.connection = this;
      return begin.apply(this, details);
    };
  }`);
  await organizer.signIn(page);
  await openScanner(page);
  for (const person of room.people.slice(0, 2)) {
    await page.evaluate('connection.close()');
    await scan(page, person);
    await expect(scanResult(page)).not.toContainText('Not saved');
  }
  await expect.poll(async () => (await organizer.stored(room)).marks).toHaveLength(2);
});

test('a page that is left lets go of its transaction, and works again when it returns', async ({
  page,
  organizer,
  room,
}) => {
  const ending = page.evaluate(`new Promise((resolve) => {
    const put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...details) {
      IDBObjectStore.prototype.put = put;
      for (const type of ['abort', 'complete']) this.transaction.addEventListener(type, () => resolve(type));
      const request = put.apply(this, details);
      dispatchEvent(new Event('pagehide'));
      return request;
    };
  })`);
  await showCodes(page, room.people[0].card);
  expect(await ending).toBe('abort');
  await page.evaluate('dispatchEvent(new Event("pageshow"))');
  await scan(page, room.people[1]);
  await expect
    .poll(async () => (await organizer.stored(room)).marks)
    .toContainEqual(expect.objectContaining({ participantId: room.people[1].id }));
});
