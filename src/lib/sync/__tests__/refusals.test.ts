import { describe, expect, test } from 'vitest';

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

describe('a bad op', () => {
  test('is refused by name and never fails its batch', async () => {
    const {
      phone,
      room,
      people: [ana, ben],
    } = await organizerWithRoom();
    const { qrToken } = ana.payload as { qrToken: string };
    const bad: [unknown, string][] = [
      [participantOp(room, { name: 'A\0na' }), 'payload.name'],
      [participantOp(room, { notes: 'half \ud83d' }), 'payload.notes'],
      [participantOp(room, { name: 'x'.repeat(121) }), 'payload.name'],
      [participantOp(room, { qrToken }), 'payload.qrToken'],
      [participantOp(room, { qrToken: 'short' }), 'payload.qrToken'],
      [roomOp({ name: '   ' }), 'payload.name'],
      [markOp(ana, { date: '2027-02-30' }), 'payload.date'],
      [markOp(ana, { date: '0000-01-01' }), 'payload.date'],
      [markOp(ana, { updatedAt: 'yesterday' }), 'payload.updatedAt'],
      [markOp(ana, { status: 'late' }), 'payload.status'],
      [markOp(ana, { roomId: 'choir' }), 'payload.roomId'],
      [{ ...roomOp(), entityId: 7 }, 'entityId'],
      [{ ...roomOp(), payload: null }, 'payload'],
      [{ ...roomOp(), entity: 'constructor' }, 'entity'],
      [{ ...markOp(ana), op: 'erase' }, 'entity'],
      [
        markOp(ana, { status: 'absent', updatedAt: '9999-01-01T00:00:00.000Z' }),
        'payload.updatedAt',
      ],
      [
        participantOp(room, { stamps: { name: '9999-01-01T00:00:00.000Z' } }),
        'payload.stamps.name',
      ],
      [markOp(ana, { others: [{ status: 'late' }] }), 'payload.others.0.status'],
      [{ ...roomOp(), id: undefined }, 'id'],
      [{ ...roomOp(), id: {} }, 'id'],
      [null, 'id'],
      ['op', 'id'],
    ];
    const ops = [markOp(ana), ...bad.map(([op]) => op), markOp(ben)];
    const { results, changes } = await phone.sync(ops);

    expect(results).toEqual([
      { id: expect.any(String), status: 200 },
      ...bad.map(([op, field]) => ({
        id: field === 'id' ? '' : (op as { id: string }).id,
        status: 400,
        code: 'invalid',
        message: expect.stringMatching(`^${field}[:,]`),
      })),
      { id: expect.any(String), status: 200 },
    ]);
    expect([changes.rooms, changes.participants, changes.marks.length]).toEqual([[], [], 2]);
  });

  test('may repeat a token from earlier in its own batch', async () => {
    const { phone, room } = await organizerWithRoom(0);
    const ana = participantOp(room);
    expect(await phone.push(ana, participantOp(room, ana.payload))).toEqual([200, 'invalid']);
  });

  test('may name what the server lacks, since ops are taken in order', async () => {
    const phone = await newOrganizer();
    const room = roomOp();
    const ana = participantOp(room);
    expect(
      await phone.push(ana, sessionOp(room), markOp(ana), room, markOp(ana), correctionOp(ana)),
    ).toEqual([
      'unknown_room',
      'unknown_room',
      'unknown_room',
      200,
      'unknown_participant',
      'unknown_participant',
    ]);
    expect(await phone.rooms()).toMatchObject([{ participants: [], sessions: [] }]);
  });
});

test('a call takes 1,000 ops and no more', async () => {
  const {
    phone,
    people: [ana],
  } = await organizerWithRoom();
  const ops = Array(1001).fill(markOp(ana));
  expect(await phone.call('POST', '/sync', { ops, cursor: null })).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
  expect((await phone.rooms())[0].marks).toEqual([]);
  expect(await phone.push(...ops.slice(1))).toHaveLength(1000);
});

describe('the room limit', () => {
  test('makes a call 403 only when it refuses every op', async () => {
    const phone = await newOrganizer();
    const third = roomOp();
    const mixed = { ops: [roomOp(), roomOp(), third, participantOp(third)], cursor: null };
    expect(await phone.call('POST', '/sync', mixed)).toMatchObject({
      status: 200,
      body: { results: [{ status: 200 }, { status: 200 }, { status: 403 }, { status: 404 }] },
    });
    const refusal = { code: 'room_limit', message: 'Free plan: 2 rooms' };
    expect(await phone.call('POST', '/sync', { ops: [third], cursor: null })).toMatchObject({
      status: 403,
      body: {
        ...refusal,
        results: [{ id: third.id, status: 403, ...refusal }],
        changes: { rooms: [{}, {}] },
      },
    });
  });

  test('counts neither edits nor deleted rooms', async () => {
    const phone = await newOrganizer();
    const [first, second] = [roomOp(), roomOp()];
    await phone.push(first, second);
    const rename = editOp(second, { name: 'Band', updatedAt: at(1) });
    expect(
      await phone.push(
        rename,
        deleteOp(roomOp()),
        deleteOp(first),
        deleteOp(first, at(1)),
        first,
        roomOp(),
        roomOp(),
      ),
    ).toEqual([200, 200, 200, 200, 200, 200, 'room_limit']);
    expect(await phone.rooms()).toHaveLength(2);
  });

  test('does not apply to a paid plan', async () => {
    const phone = await newOrganizer('paid');
    expect(await phone.push(roomOp(), roomOp(), roomOp())).toEqual([200, 200, 200]);
  });

  test("holds under parallel calls, an account's very first included", async () => {
    const phone = await newOrganizer();
    const results = await Promise.all(
      Array.from({ length: 25 }, () => phone.newDevice().push(roomOp())),
    );
    expect(results.flat().sort()).toEqual([200, 200, ...Array(23).fill('room_limit')]);
    expect(await phone.rooms()).toHaveLength(2);
  });
});
