import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { ApiCaller } from '@/lib/testing/api-caller';
import { callRoute } from '@/lib/testing/call-route';
import { withFreshDatabase } from '@/lib/testing/fresh-database';
import {
  at,
  correctionOp,
  deleteOp,
  editOp,
  markOp,
  participantOp,
  roomOp,
  sessionOp,
} from '@/lib/testing/sample-ops';

import { newOrganizer, organizerWithRoom } from '@/lib/testing/organizer';

withFreshDatabase();

test.each([
  ['POST', '/sync'],
  ['GET', '/rooms'],
  ['POST', '/import'],
])('%s %s needs a live token', async (method, path) => {
  for (const token of ['', 'made.up'])
    expect(await new ApiCaller(callRoute, token).call(method, path)).toMatchObject({
      status: 401,
      body: { code: 'signed_out' },
    });
});

test("no account reads another's rows, even with its cursor", async () => {
  const {
    phone,
    people: [ana],
  } = await organizerWithRoom();
  const early = phone.cursor;
  await phone.push(markOp(ana), correctionOp(ana));
  const other = await newOrganizer();
  await other.push(deleteOp(roomOp()));
  for (const cursor of [null, early, phone.cursor]) {
    other.cursor = cursor;
    expect(Object.values(await other.pull()).flat()).toMatchObject([{ deletedAt: at(30) }]);
  }
  expect(await other.rooms()).toEqual([]);
});

test("no op changes another account's rows", async () => {
  const {
    phone,
    room,
    people: [ana],
  } = await organizerWithRoom();
  const correction = correctionOp(ana);
  await phone.push(markOp(ana), correction);
  const before = await phone.rooms();
  const other = await organizerWithRoom();
  const later = { name: 'Changed', status: 'absent', updatedAt: at(99) };
  const anaHere = editOp(ana, { ...later, roomId: other.room.entityId });

  const { results, changes } = await other.phone.sync([
    editOp(room, later),
    deleteOp(room),
    participantOp(room),
    editOp(ana, later),
    deleteOp(ana),
    sessionOp(room, { status: 'finished' }),
    markOp(ana, later),
    correctionOp(ana),
    anaHere,
    deleteOp(anaHere),
    deleteOp(editOp(ana, { roomId: randomUUID() })),
    markOp(anaHere),
    correctionOp(anaHere),
    { ...correctionOp(other.people[0]), entityId: correction.entityId },
  ]);
  expect(results.map(({ status }) => status)).toEqual(Array(14).fill(404));
  expect(Object.values(changes).flat()).toEqual([]);

  const { qrToken } = ana.payload as { qrToken: string };
  expect(await other.phone.push(participantOp(other.room, { qrToken }))).toEqual(['invalid']);
  const borrowedId = { ...markOp(other.people[0], later), entityId: before[0].marks[0].id };
  expect(await other.phone.push(borrowedId)).toEqual([200]);
  expect(await phone.rooms()).toEqual(before);
});

test("an import reaches no other account's room, and learns nothing of its imports", async () => {
  const [mine, theirs] = [await organizerWithRoom(0), await organizerWithRoom(0)];
  const first = {
    id: randomUUID(),
    roomId: mine.room.entityId,
    rows: [{ name: 'Ana', externalId: '1' }],
  };
  await mine.phone.call('POST', '/import', first);

  expect(await theirs.phone.call('POST', '/import', first)).toMatchObject({
    status: 404,
    body: { code: 'unknown_room' },
  });
  const own = { ...first, roomId: theirs.room.entityId, rows: [...first.rows, { name: 'Ben' }] };
  expect((await theirs.phone.call('POST', '/import', own)).body).toEqual({ added: 2, skipped: 0 });
  expect((await mine.phone.rooms())[0].participants).toHaveLength(1);
});

describe('accounts that claim the same things at the same moment', () => {
  type Account = Awaited<ReturnType<typeof organizerWithRoom>>;
  const claims: Record<string, (account: Account, id: string) => object> = {
    'room id': (_, entityId) => deleteOp({ ...roomOp(), entityId }),
    'participant id': ({ room }, entityId) => ({ ...participantOp(room), entityId }),
    'correction id': ({ people }, entityId) => ({ ...correctionOp(people[0]), entityId }),
    token: ({ room }, id) => participantOp(room, { qrToken: id.slice(0, 22) }),
  };

  test.each(Object.entries(claims))(
    'one gets each %s, and all keep their other ops',
    async (_, claim) => {
      const accounts = await Promise.all([0, 1, 2, 3].map(() => organizerWithRoom(5)));
      for (let round = 0; round < 5; round++) {
        const ids = [randomUUID(), randomUUID()];
        const results = await Promise.all(
          accounts.map(async (account, index) => {
            // In opposite orders, which can deadlock.
            const flip = <Item>(items: Item[]) => (index % 2 ? items.toReversed() : items);
            const ops = flip(ids).map((id) => claim(account, id));
            return flip(
              (await account.phone.push(...ops, markOp(account.people[round]))).slice(0, 2),
            );
          }),
        );
        for (const which of [0, 1])
          expect(results.filter((result) => result[which] === 200)).toHaveLength(1);
      }
      for (const { phone } of accounts) expect((await phone.rooms())[0].marks).toHaveLength(5);
    },
  );
});
