import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  mergeMark,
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

const marks: fc.Arbitrary<Mark> = fc
  .record({
    status: fc.constantFrom('present', 'absent'),
    method: fc.constantFrom('scan', 'manual'),
    markedAt: stamp,
    updatedAt: stamp,
  })
  .map((fields) => ({ ...key, participantId: 'ana', ...fields }));
const sessions: fc.Arbitrary<Session> = fc
  .record({ status: fc.constantFrom('open', 'finished'), createdAt: stamp, updatedAt: stamp })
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

function ignoresOrderAndRepeats<Row>(rows: fc.Arbitrary<Row>, merge: (a: Row, b: Row) => Row) {
  fc.assert(
    fc.property(rows, rows, rows, (a, b, c) => {
      expect(merge(a, a)).toEqual(a);
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
    }),
    { seed: 1, numRuns: 1000 },
  );
}

describe('merging ignores order and repeats', () => {
  test('for marks', () => ignoresOrderAndRepeats(marks, mergeMark));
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
  expect(mergeMark(scan, other)).toBe(scanWins ? scan : other);
});

test('finished beats a later open, keeping the earlier creation and the later update', () => {
  expect(
    mergeSession(
      { ...key, status: 'finished', createdAt: T2, updatedAt: T2 },
      { ...key, status: 'open', createdAt: T1, updatedAt: T3 },
    ),
  ).toEqual({ ...key, status: 'finished', createdAt: T1, updatedAt: T3 });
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
