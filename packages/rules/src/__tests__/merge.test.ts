import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';

import {
  decisionsOf,
  limits,
  markOf,
  mergeIfNew,
  mergeMark,
  ROOM_TEXTS,
  takeBack,
  withEdits,
  mergeParticipant,
  mergeRoom,
  mergeSession,
  NOBODY_SEEN,
  participantTombstone,
  roomTombstone,
  type Mark,
  type Participant,
  type Room,
  type Session,
} from '..';

const [T1, T2, T3] = ['09:00', '09:05', '09:10'].map((time) => `2027-01-05T${time}:00.000Z`);
// Few values, so that ties are common.
const stamp = fc.constantFrom(T1, T2, T3);
const word = fc.constantFrom('a', 'b');
const key = { roomId: 'room', date: '2027-01-05' };

const decisions = fc.record({
  status: fc.constantFrom('present', 'absent'),
  method: fc.constantFrom('scan', 'manual'),
  markedAt: stamp,
  updatedAt: fc.constantFrom(NOBODY_SEEN, T1, T2),
  takenBack: fc.boolean(),
});
const marks: fc.Arbitrary<Mark> = fc
  .array(decisions, { minLength: 1, maxLength: 4 })
  .map((all) => markOf({ ...key, participantId: 'ana' }, all));
const sessions: fc.Arbitrary<Session> = fc
  .record({
    status: fc.constantFrom('open', 'finished'),
    createdAt: stamp,
    updatedAt: stamp,
    deletedAt: fc.option(stamp),
  })
  .map((fields) => ({ ...key, ...fields }));
const rooms: fc.Arbitrary<Room> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc
      .record({ name: word, description: fc.option(word), createdAt: stamp, updatedAt: stamp })
      .map((fields) => ({ id: 'room', deletedAt: null, ...fields })),
  },
  { weight: 1, arbitrary: stamp.map((at) => roomTombstone('room', at)) },
);
const participants: fc.Arbitrary<Participant> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc
      .record({
        name: word,
        externalId: fc.option(word),
        notes: fc.option(word),
        active: fc.boolean(),
        activeUpdatedAt: stamp,
        createdAt: stamp,
        updatedAt: stamp,
      })
      .map((fields) => ({
        id: 'ana',
        roomId: 'room',
        qrToken: 'token',
        deletedAt: null,
        ...fields,
      })),
  },
  { weight: 1, arbitrary: stamp.map((at) => participantTombstone('ana', 'room', at)) },
);

function ignoresOrderAndRepeats<Row extends object>(
  rows: fc.Arbitrary<Row>,
  merge: (a: Row, b: Row) => Row,
) {
  fc.assert(
    fc.property(rows, rows, rows, (a, b, c) => {
      expect(mergeIfNew(a, a, merge)).toBeNull();
      expect(merge(merge(a, b), b)).toEqual(merge(a, b));
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
    }),
    { seed: 1, numRuns: 1000 },
  );
}

describe('merging ignores order and repeats', () => {
  test('for marks', () => ignoresOrderAndRepeats(marks, mergeMark));
  test('for marks whose history is full', () => {
    const { historyLength } = limits;
    Object.assign(limits, { historyLength: 2 });
    onTestFinished(() => void Object.assign(limits, { historyLength }));
    ignoresOrderAndRepeats(marks, mergeMark);
  });
  test('for sessions', () => ignoresOrderAndRepeats(sessions, mergeSession));
  test('for rooms', () => ignoresOrderAndRepeats(rooms, mergeRoom));
  test('for participants', () => ignoresOrderAndRepeats(participants, mergeParticipant));
});

const scan: Mark = {
  ...key,
  participantId: 'ana',
  status: 'present',
  method: 'scan',
  markedAt: T2,
  updatedAt: T2,
};

test.each<[string, Partial<Mark>, boolean]>([
  ['a later absence', { status: 'absent', updatedAt: T3 }, false],
  ['an earlier absence', { status: 'absent', updatedAt: T1 }, true],
  ['a later Finish', { status: 'absent', markedAt: T3, updatedAt: NOBODY_SEEN }, true],
  ['an absence at the same instant', { status: 'absent' }, true],
  ['a manual mark at the same instant', { method: 'manual', markedAt: T1 }, true],
  ['the same scan made earlier', { markedAt: T1 }, false],
])('a scan against %s', (_, fields, scanWins) => {
  const other = { ...scan, ...fields };
  const [winner, loser] = scanWins ? [scan, other] : [other, scan];
  expect(decisionsOf(mergeMark(scan, other))).toEqual([winner, loser].flatMap(decisionsOf));
});

test('no number of stray taps, each taken back, pushes a scan out of a mark', () => {
  const taps = Array.from({ length: 200 }, (_, index) => {
    const at = new Date(Date.parse(T3) + index).toISOString();
    return markOf(scan, [takeBack({ ...scan, method: 'manual', markedAt: at, updatedAt: at })]);
  });
  const mark = taps.reduce(mergeMark, scan);
  expect(mark).toMatchObject({ ...scan, takenBack: undefined });
  expect(mark.others).toHaveLength(limits.historyLength);
});

test('edits of different fields all survive, and a save that changes nothing is no edit', () => {
  const room: Room = { ...roomTombstone('room', T1), name: 'Choir', deletedAt: null };
  const described = withEdits(ROOM_TEXTS, room, { description: 'Tuesdays' }, Date.parse(T2))!;
  const renamed = withEdits(ROOM_TEXTS, room, { name: 'Band', description: null }, Date.parse(T3))!;
  expect(mergeRoom(described, renamed)).toMatchObject({ name: 'Band', description: 'Tuesdays' });
  expect(withEdits(ROOM_TEXTS, room, { name: 'Choir' }, Date.parse(T3))).toBeNull();
});

test('a deletion unfinishes a session, unless it was finished afterwards', () => {
  const finished: Session = { ...key, status: 'finished', createdAt: T1, updatedAt: T1 };
  const deleted = mergeSession(finished, { ...finished, status: 'open', deletedAt: T2 });
  expect(deleted.status).toBe('open');
  const openedLater = mergeSession(finished, { ...finished, status: 'open', updatedAt: T3 });
  expect(mergeSession(deleted, openedLater).status).toBe('open');
  expect(mergeSession(deleted, { ...finished, updatedAt: T3 }).status).toBe('finished');
});

test('finished beats a later open, keeping the earlier creation and the later update', () => {
  expect(
    mergeSession(
      { ...key, status: 'finished', createdAt: T2, updatedAt: T2 },
      { ...key, status: 'open', createdAt: T1, updatedAt: T3 },
    ),
  ).toEqual({ ...key, status: 'finished', createdAt: T1, updatedAt: T3, finishedAt: T2 });
});

test('deletion beats a later edit and erases the text', () => {
  const [person] = fc.sample(
    participants.filter((row) => !row.deletedAt),
    { seed: 1, numRuns: 1 },
  );
  expect(
    mergeParticipant(
      { ...person, notes: 'x', updatedAt: T3 },
      participantTombstone('ana', 'room', T1),
    ),
  ).toMatchObject({
    name: '',
    externalId: null,
    notes: null,
    active: false,
    deletedAt: T1,
  });
});
