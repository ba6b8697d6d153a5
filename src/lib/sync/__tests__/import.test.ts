import { randomUUID } from 'node:crypto';

import { qrTokenField, type Op } from '@qr-attendance/rules';
import { expect, test } from 'vitest';

import type { ApiCaller } from '@/lib/testing/api-caller';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import { deleteOp, markOp, participantOp, roomOp } from '@/lib/testing/sample-ops';

import { organizerWithRoom } from '@/lib/testing/organizer';

withFreshDatabase();

function send(phone: ApiCaller, room: Op, rows: unknown[], id: string = randomUUID()) {
  return phone.call('POST', '/import', { id, roomId: room.entityId, rows });
}

const roster = (size: number) =>
  Array.from({ length: size }, (_, n) => ({ name: `Person ${n}`, externalId: `00${n}` }));

test('adds people whom a device then pulls and can mark', async () => {
  const { phone, room } = await organizerWithRoom(0);
  const rows = [
    { name: ' Ana Lima ', externalId: ' 007 ' },
    { name: ' ' },
    ...roster(7),
    { name: '李娜' },
  ];
  expect(await send(phone, room, rows)).toEqual({ status: 200, body: { added: 9, skipped: 1 } });

  const { participants } = await phone.pull();
  expect(participants).toHaveLength(9);
  const ana = participants.find(({ name }) => name === 'Ana Lima')!;
  expect(ana).toMatchObject({ externalId: '007', active: true, deletedAt: null });
  expect(participants.every(({ qrToken }) => qrTokenField.safeParse(qrToken).success)).toBe(true);
  expect(await phone.push(markOp({ ...participantOp(room), entityId: ana.id }))).toEqual([200]);
});

test('skips bad rows, and IDs that are in this room or earlier in the file', async () => {
  const { phone, room } = await organizerWithRoom(0);
  const band = roomOp();
  const removed = participantOp(room, { externalId: 'removed' });
  await phone.push(
    band,
    removed,
    deleteOp(removed),
    participantOp(room, { externalId: 'here', active: false }),
    participantOp(band, { externalId: 'elsewhere' }),
  );
  const rows = [
    ...['here', 'removed', 'elsewhere', 'elsewhere', 'x'.repeat(65)].map((externalId) => ({
      name: 'Ana',
      externalId,
    })),
    { name: 'x'.repeat(121) },
    { name: 'A\0na' },
  ];
  expect((await send(phone, room, rows)).body).toEqual({ added: 2, skipped: 5 });
});

test('the same id adds nobody twice and gets the same answer, even in parallel', async () => {
  const { phone, room } = await organizerWithRoom(0);
  const id = randomUUID();
  const answers = await Promise.all(
    [1, 2, 3].map(() => send(phone, room, [{ name: 'Ana' }, ...roster(2)], id)),
  );
  expect(answers).toEqual(Array(3).fill({ status: 200, body: { added: 3, skipped: 0 } }));
  expect((await phone.pull()).participants).toHaveLength(3);
});

test('takes 5,000 rows and no more', async () => {
  const { phone, room } = await organizerWithRoom(0);
  expect(await send(phone, room, roster(5001))).toMatchObject({
    status: 400,
    body: { code: 'too_many_rows' },
  });
  expect((await send(phone, room, roster(5000))).body).toEqual({ added: 5000, skipped: 0 });
  const { participants } = await phone.pull();
  expect(new Set(participants.map(({ qrToken }) => qrToken)).size).toBe(5000);
});

test('refuses a room that is unknown or deleted, and may be sent again once it is known', async () => {
  const { phone, room } = await organizerWithRoom(0);
  await phone.push(deleteOp(room));
  const [band, id] = [roomOp(), randomUUID()];
  for (const target of [room, band])
    expect(await send(phone, target, roster(1), id)).toMatchObject({
      status: 404,
      body: { code: 'unknown_room' },
    });
  await phone.push(band);
  expect((await send(phone, band, roster(1), id)).body).toEqual({ added: 1, skipped: 0 });
});

test('names the field of a body that does not fit', async () => {
  const { phone, room } = await organizerWithRoom(0);
  expect(await send(phone, room, [{ name: 7 }])).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.stringMatching(/^rows\.0\.name:/) },
  });
});
