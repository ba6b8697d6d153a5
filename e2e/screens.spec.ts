import { markOp } from '../src/lib/testing/sample-ops';
import { expectAccessible } from './support/accessibility';
import { button, confirm, counter, expect, markRow, openRoom, scan, test } from './support/app';
import { showCodes } from './support/camera';
import { THIRTEEN } from './support/organizer';

test('the room and roll-call screens have no serious accessibility finding', async ({
  page,
  context,
  organizer,
}) => {
  test.slow();
  const room = await organizer.addRoom(
    'Choir',
    THIRTEEN.map((name, index) => ({ name, externalId: `M-${101 + index}` })),
  );
  await organizer.addRoom('First aid course', ['Nia Cole']);
  await organizer.push([markOp(room.people[0].op, { date: '2026-01-05' })]);
  await organizer.signIn(page);
  await expectAccessible(page, 'rooms');
  await openRoom(page);
  await expectAccessible(page, 'room');
  await button(page, 'Edit room').click();
  await expectAccessible(page, 'room-editor');
  await button(page, 'Close').click();
  await page.getByRole('button', { name: 'Ana Lima' }).click();
  await expectAccessible(page, 'participant-editor');
  await button(page, 'Close').click();

  await context.setOffline(true);
  await button(page, 'Take attendance').click();
  await scan(page, ...room.people.slice(0, 4));
  await showCodes(page, room.people[4].card);
  await expect(counter(page)).toHaveText('present 5 / total 13');
  await expectAccessible(page, 'scanner');
  await button(page, 'Manual list').click();
  await expectAccessible(page, 'manual-list');
  await button(page, '5 waiting to sync').click();
  await expectAccessible(page, 'sync');
  await button(page, 'Close').click();
  await button(page, 'Finish').click();
  await expectAccessible(page, 'finish');
  await confirm(page, 'Finish');
  await markRow(page, 'Farah Noor').click();
  await expectAccessible(page, 'session');
  await button(page, 'Close').click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expectAccessible(page, 'sessions');

  await page.evaluate('testCamera.failWith = "NotAllowedError"');
  await button(page, 'Take attendance').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectAccessible(page, 'camera-denied');
});
