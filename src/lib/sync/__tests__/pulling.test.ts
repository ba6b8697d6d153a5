import type { Op } from '@qr-attendance/rules';
import { describe, expect, test } from 'vitest';

import { database } from '@/lib/database';
import type { ApiCaller, FullReply } from '@/lib/testing/api-caller';
import { postgresUrl, withFreshDatabase } from '@/lib/testing/fresh-database';
import { at, deleteOp, markOp, nthDay, participantOp, roomOp } from '@/lib/testing/sample-ops';

import { renewGenerations, underLedgerLock } from '../ledger';
import { organizerWithRoom } from '@/lib/testing/organizer';

withFreshDatabase();

async function markDays(phone: ApiCaller, people: Op[], days: number): Promise<void> {
  for (let day = 0; day < days; day++)
    await phone.sync(people.map((person) => markOp(person, { date: nthDay(day) })));
}

const sizeOf = (rows: object) => Object.values(rows).flat().length;

test('a device gets what changed since its cursor, its own changes included', async () => {
  const {
    phone,
    people: [ana, ben],
  } = await organizerWithRoom();
  await phone.newDevice().push(markOp(ana));
  const { changes, more, serverTime } = await phone.sync([markOp(ben)]);
  expect([changes.sessions.length, changes.marks.length, sizeOf(changes), more]).toEqual([
    1,
    2,
    3,
    false,
  ]);
  expect(Math.abs(Date.parse(serverTime) - Date.now())).toBeLessThan(60_000);
});

test('`echoMarks: false` leaves out the marks that the call stored, and no other row', async () => {
  const {
    phone,
    people: [ana, ben],
  } = await organizerWithRoom();
  const quietly = async (op: Op) => {
    const call = { ops: [op], cursor: phone.cursor, echoMarks: false };
    const { body } = await phone.call<FullReply>('POST', '/sync', call);
    phone.cursor = body.cursor;
    return body.changes;
  };
  expect(await quietly(markOp(ana))).toMatchObject({ sessions: [{ status: 'open' }], marks: [] });

  await phone.newDevice().push(markOp(ben, { status: 'absent', updatedAt: at(5) }));
  expect((await quietly(markOp(ben))).marks).toMatchObject([{ status: 'absent' }]);
  expect((await phone.newDevice().pull()).marks).toHaveLength(2);
});

describe('a sync with nothing new', () => {
  test('is under 1 kB, and neither writes nor locks', async () => {
    const { phone } = await organizerWithRoom();
    const version = () => database().$queryRaw`SELECT xmin::text, xmax::text FROM "Ledger"`;
    const [cursor, before] = [phone.cursor, await version()];
    const reply = await phone.sync();
    expect([reply.cursor, reply.more, reply.remaining, sizeOf(reply.changes)]).toEqual([
      cursor,
      false,
      0,
      0,
    ]);
    expect(JSON.stringify(reply).length).toBeLessThan(1000);
    expect(await version()).toEqual(before);
  });

  test.runIf(postgresUrl)('does not wait for a writer', async () => {
    const { phone } = await organizerWithRoom();
    const [{ ownerId }] = await phone.rooms();
    expect((await underLedgerLock(ownerId, () => phone.sync())).more).toBe(false);
  });
});

describe('pages', () => {
  test('hold 2,000 rows, each once, and count down what remains', async () => {
    const { phone, people } = await organizerWithRoom(499);
    await markDays(phone, people, 8);
    const tablet = phone.newDevice();
    const pages = [await tablet.sync(), await tablet.sync(), await tablet.sync()];
    expect(pages.map(({ changes, more, remaining }) => [sizeOf(changes), more, remaining])).toEqual(
      [
        [2000, true, 2500],
        [2000, true, 500],
        [500, false, 0],
      ],
    );
    const ids = pages.flatMap(({ changes }) =>
      Object.values(changes)
        .flat()
        .map((row) => row.id),
    );
    expect(new Set(ids).size).toBe(4500);
  });

  test('skip the history of a deleted room', async () => {
    const { phone, room, people } = await organizerWithRoom(500);
    await markDays(phone, people, 8);
    const band = roomOp();
    await phone.push(deleteOp(room), band, participantOp(band));
    const { changes, more } = await phone.newDevice().sync();
    expect([sizeOf(changes), more]).toEqual([3, false]);
  });

  test('miss nothing while rows are added and rewritten', async () => {
    const { phone, people } = await organizerWithRoom(400);
    await markDays(phone, people, 12);
    const tablet = phone.newDevice();
    const held = new Map<string, object>();
    async function pullPage() {
      const { changes, more } = await tablet.sync();
      expect(sizeOf(changes)).toBeLessThanOrEqual(2000);
      for (const mark of changes.marks) held.set(mark.id, mark);
      return more;
    }

    let writing = true;
    const writers = Promise.all(
      [0, 1, 2].map(async (writer) => {
        for (let day = writer; day < 15; day += 3) {
          const fields = { date: nthDay(day), status: 'absent', updatedAt: at(1) };
          await phone.sync(people.slice(0, 150).map((person) => markOp(person, fields)));
        }
      }),
    ).finally(() => (writing = false));
    while (writing) await pullPage();
    await writers;
    while (await pullPage());

    const [{ marks }] = await phone.rooms();
    expect(held).toEqual(new Map(marks.map((mark) => [mark.id, mark])));
  });

  test('end only once a device holds the row that it pushed, whoever rewrites it', async () => {
    const {
      phone,
      people: [ana],
    } = await organizerWithRoom();
    await Promise.all(
      [0, 1, 2, 3].map(async (index) => {
        const device = phone.newDevice();
        let held = '';
        for (let round = 0; round < 15; round++) {
          const updatedAt = at(round * 4 + index);
          const { changes, more } = await device.sync([markOp(ana, { updatedAt })]);
          held = changes.marks[0]?.updatedAt ?? held;
          expect([more, held >= updatedAt]).toEqual([false, true]);
        }
      }),
    );
  });
});

describe('a pull starts over', () => {
  test('under a new generation after a restore', async () => {
    const { phone } = await organizerWithRoom();
    const before = await phone.sync();
    await renewGenerations(database());
    const after = await phone.sync();
    expect(after.generation).not.toBe(before.generation);
    expect(sizeOf(after.changes)).toBe(3);
    expect(sizeOf(await phone.pull())).toBe(0);
  });

  test.each([0, 5])('for a cursor ahead of the server, pushing %i ops', async (count) => {
    const { phone, room } = await organizerWithRoom();
    const tablet = phone.newDevice();
    const lost = participantOp(room);
    const { generation } = await phone.sync([lost]);
    await tablet.pull();
    await database().participant.delete({ where: { id: lost.entityId } });
    await database().ledger.updateMany({ data: { revision: 3 } });

    const reply = await phone.sync(Array.from({ length: count }, () => participantOp(room)));
    expect(reply.generation).not.toBe(generation);
    expect(sizeOf(reply.changes)).toBe(3 + count);
    expect(await tablet.sync()).toMatchObject({
      generation: reply.generation,
      changes: { rooms: [{}] },
    });
  });

  test.each(['', 'nonsense', '\0', '12'])('for the damaged cursor %j', async (cursor) => {
    const { phone } = await organizerWithRoom();
    phone.cursor = cursor;
    expect(sizeOf(await phone.pull())).toBe(3);
  });
});
