import { markIdOf, NOBODY_SEEN, sessionIdOf, syncReply } from '@qr-attendance/rules';
import fc from 'fast-check';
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
  SAMPLE_DAY,
  sessionOp,
} from '@/lib/testing/sample-ops';

import { newOrganizer, organizerWithRoom } from '@/lib/testing/organizer';

withFreshDatabase();

const filledIn = { status: 'absent', method: 'manual', markedAt: at(10), updatedAt: NOBODY_SEEN };

test('rows come back with the fields of the spec and ids derived from their keys', async () => {
  const phone = await newOrganizer();
  const room = roomOp({ name: '  Choir ', description: 'Tuesdays' });
  const ana = participantOp(room, { externalId: '007', notes: 'Alto "1", \\ {é} 🎵\n<b>' });
  const correction = correctionOp(ana);
  const { body } = await phone.call<{ user: { id: string } }>('GET', '/me');
  const reply = await phone.sync([room, ana, sessionOp(room), markOp(ana), correction]);

  const session = { roomId: room.entityId, date: SAMPLE_DAY };
  const key = { ...session, participantId: ana.entityId };
  const lifetime = { createdAt: at(0), updatedAt: at(0) };
  const expected = {
    rooms: [
      {
        id: room.entityId,
        ownerId: body.user.id,
        name: 'Choir',
        description: 'Tuesdays',
        ...lifetime,
        deletedAt: null,
      },
    ],
    participants: [{ id: ana.entityId, ...ana.payload, activeUpdatedAt: at(0), deletedAt: null }],
    sessions: [{ id: sessionIdOf(session), ...session, status: 'open', ...lifetime }],
    marks: [{ id: markIdOf(key), sessionId: sessionIdOf(session), ...markOp(ana).payload }],
    corrections: [{ id: correction.entityId, markId: markIdOf(key), ...correction.payload }],
  };
  expect(syncReply.safeParse(reply).success).toBe(true);
  expect(reply.changes).toEqual(expected);
  expect(await phone.newDevice().pull()).toEqual(expected);
  const { rooms, ...contents } = expected;
  expect(await phone.rooms()).toEqual([{ ...rooms[0], ...contents }]);
});

describe('marks and sessions', () => {
  test.each([['A'], ['B']])(
    'two doors both press Finish, and door %s syncs first',
    async (first) => {
      const {
        phone,
        room,
        people: [ana, ben, cy],
      } = await organizerWithRoom(3);
      const door = (scanned: typeof ana, ...unseen: (typeof ana)[]) => [
        markOp(scanned),
        ...unseen.map((person) => markOp(person, filledIn)),
        sessionOp(room, { status: 'finished', updatedAt: at(10) }),
      ];
      const doors = [door(ana, ben, cy), door(ben, ana, cy)];
      for (const ops of first === 'A' ? doors : doors.reverse()) await phone.newDevice().sync(ops);

      const [{ sessions, marks }] = await phone.rooms();
      expect(sessions).toMatchObject([{ status: 'finished' }]);
      expect(Object.fromEntries(marks.map((mark) => [mark.participantId, mark.status]))).toEqual({
        [ana.entityId]: 'present',
        [ben.entityId]: 'present',
        [cy.entityId]: 'absent',
      });
    },
  );

  test('the later stamp wins and is never rewritten, however far off its clock', async () => {
    const {
      phone,
      people: [ana],
    } = await organizerWithRoom();
    const future = { status: 'absent', method: 'manual', updatedAt: '2099-01-01T00:00:00.000Z' };
    expect(await phone.push(markOp(ana, future))).toEqual([200]);
    expect(await phone.push(markOp(ana, { updatedAt: at(5) }))).toEqual([200]);
    expect((await phone.rooms())[0].marks).toMatchObject([future]);
  });

  test('a finished session stays finished, with the earliest start and the latest stamp', async () => {
    const { phone, room } = await organizerWithRoom();
    await phone.push(sessionOp(room, { status: 'finished', createdAt: at(3), updatedAt: at(4) }));
    await phone.push(sessionOp(room, { createdAt: at(1), updatedAt: at(9) }));
    const [{ sessions, marks }] = await phone.rooms();
    expect(sessions).toMatchObject([{ status: 'finished', createdAt: at(1), updatedAt: at(9) }]);
    expect(marks).toEqual([]);
  });

  test.each([markOp, correctionOp])('%o opens a session only when there is none', async (opFor) => {
    const {
      phone,
      people: [ana, ben],
    } = await organizerWithRoom();
    const first = await phone.sync([opFor(ana, { markedAt: at(5), at: at(5) })]);
    expect(first.changes.sessions).toMatchObject([{ status: 'open', createdAt: at(5) }]);
    expect((await phone.sync([opFor(ben)])).changes.sessions).toEqual([]);
  });

  test('a correction is kept once and as first written, and changes no status', async () => {
    const {
      phone,
      people: [ana],
    } = await organizerWithRoom();
    const correction = correctionOp(ana, { from: 'present', to: 'absent' });
    await phone.push(markOp(ana), correction, correction);
    expect(await phone.push(editOp(correction, { at: at(50) }))).toEqual([200]);
    const [{ marks, corrections }] = await phone.rooms();
    expect(marks).toMatchObject([{ status: 'present' }]);
    expect(corrections).toMatchObject([{ to: 'absent', at: at(0) }]);
  });
});

describe('rooms and participants', () => {
  test('a stale rename reactivates nobody, and a card keeps its token', async () => {
    const {
      phone,
      room,
      people: [ana],
    } = await organizerWithRoom(1);
    const { qrToken } = ana.payload as { qrToken: string };
    await phone.push(editOp(ana, { active: false, updatedAt: at(5) }));
    const rename = { name: 'Ana Souza', activeUpdatedAt: at(0), updatedAt: at(9) };
    await phone.push(editOp(ana, { ...participantOp(room).payload, ...rename }));
    expect((await phone.rooms())[0].participants).toMatchObject([
      { name: 'Ana Souza', active: false, qrToken },
    ]);
  });

  test('a participant never moves to another room, nor is marked there', async () => {
    const {
      phone,
      people: [ana],
    } = await organizerWithRoom(1);
    const band = roomOp({ createdAt: at(1) });
    const moved = editOp(ana, { roomId: band.entityId, updatedAt: at(9) });
    expect(
      await phone.push(band, moved, markOp(moved), correctionOp(moved), deleteOp(moved)),
    ).toEqual([200, ...Array(4).fill('unknown_participant')]);
    expect(await phone.rooms()).toMatchObject([
      { participants: [{ deletedAt: null }] },
      { participants: [], sessions: [], marks: [] },
    ]);
  });
});

test('a repeat changes nothing and takes no revision', async () => {
  const { phone, room, people } = await organizerWithRoom();
  const ops = [
    room,
    ...people,
    sessionOp(room),
    markOp(people[0]),
    correctionOp(people[0]),
    deleteOp(people[1]),
  ];
  const { cursor } = await phone.sync(ops);
  const again = await phone.sync(ops);
  expect(again.results.map((result) => result.status)).toEqual(ops.map(() => 200));
  expect([again.cursor, Object.values(again.changes).flat()]).toEqual([cursor, []]);
});

test('the result depends neither on order nor on how ops are split into calls', async () => {
  const step = fc.record({
    kind: fc.constantFrom('room', 'person', 'remove', 'session', 'mark', 'mark'),
    who: fc.nat(1),
    minute: fc.nat(2),
    flag: fc.boolean(),
  });
  type Step = { kind: string; who: number; minute: number; flag: boolean };

  async function outcome(calls: Step[][]) {
    const { phone, room, people } = await organizerWithRoom();
    await phone.push(sessionOp(room));
    for (const steps of calls) {
      const ops = steps.map(({ kind, who, minute, flag }) => {
        const edit = { name: `Name ${flag}`, updatedAt: at(minute) };
        if (kind === 'room') return editOp(room, edit);
        if (kind === 'person') return editOp(people[who], { ...edit, active: flag });
        if (kind === 'remove') return deleteOp(people[who], at(minute));
        if (kind === 'session')
          return sessionOp(room, { ...edit, status: flag ? 'finished' : 'open' });
        return markOp(people[who], { ...edit, status: flag ? 'present' : 'absent' });
      });
      await phone.sync(ops);
    }
    const [{ name, participants, sessions, marks }] = await phone.rooms();
    const perPerson = people.map(({ entityId }) => {
      const person = participants.find(({ id }) => id === entityId)!;
      const mark = marks.find(({ participantId }) => participantId === entityId);
      return [person.name, person.active, person.deletedAt, mark?.status, mark?.updatedAt];
    });
    return [name, perPerson, sessions.map(({ status, updatedAt }) => [status, updatedAt])];
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 10 }), async (steps) => {
      const oneByOne = steps.toReversed().map((each) => [each]);
      expect(await outcome(oneByOne)).toEqual(await outcome([[...steps, ...steps]]));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('text that means something in an array stays in its own row and field', async () => {
  const { phone, room } = await organizerWithRoom(0);
  const texts = ['Lima, Ana', 'NULL', '"', '\\', '{a,b}', "O'Neil", ','];
  const sent = texts.map((text, index) => ({
    name: text,
    externalId: index % 2 ? text : null,
    notes: index % 2 ? null : text,
  }));
  await phone.push(...sent.map((fields) => participantOp(room, fields)));
  expect((await phone.newDevice().pull()).participants).toMatchObject(sent);
});
