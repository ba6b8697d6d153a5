import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  dayOf,
  decideFinish,
  decideMark,
  missingAtFinish,
  NOBODY_SEEN,
  participantTombstone,
  type Mark,
  type Participant,
  type Session,
} from '..';

const day = { roomId: 'room', date: '2027-01-05' };
const noon = (date: string) => new Date(`${date}T12:00`).toISOString();
const NOW = Date.parse(noon('2027-01-20'));
const open: Session = {
  ...day,
  status: 'open',
  createdAt: noon(day.date),
  updatedAt: noon(day.date),
};
const finished: Session = { ...open, status: 'finished' };
const scan = { ...day, participantId: 'ana', status: 'present', method: 'scan' } as const;
const absence: Mark = {
  ...scan,
  status: 'absent',
  method: 'manual',
  markedAt: noon(day.date),
  updatedAt: NOBODY_SEEN,
};

function person(id: string, createdAt = noon('2027-01-01'), active = true): Participant {
  return { ...participantTombstone(id, 'room', createdAt), name: id, active, deletedAt: null };
}

function missing(session: Session | undefined, people: Participant[], today = '2027-01-20') {
  return missingAtFinish({ ...day, session, people, marks: new Map() }, today).map(({ id }) => id);
}

afterEach(() => void vi.unstubAllEnvs());

describe('marking', () => {
  const entities = (session?: Session, mark?: Mark) =>
    decideMark(scan, { session, mark }, NOW, () => 'id').map(({ entity }) => entity);

  test('a first mark creates the session and logs no correction', () => {
    expect(entities()).toEqual(['session', 'mark']);
  });

  test('a repeat writes nothing', () => {
    expect(entities(open, { ...absence, status: 'present' })).toEqual([]);
  });

  test('a change logs one correction and leaves a finished session finished', () => {
    expect(decideMark(scan, { session: finished, mark: absence }, NOW, () => 'id')).toMatchObject([
      { entity: 'mark', row: { status: 'present' } },
      { entity: 'correction', row: { from: 'absent', to: 'present' } },
    ]);
  });

  test('a change is stamped after the row it replaces', () => {
    const mark = { ...absence, updatedAt: '2030-01-01T00:00:00.000Z' };
    expect(decideMark(scan, { session: open, mark }, NOW, () => 'id')[0].row).toMatchObject({
      updatedAt: '2030-01-01T00:00:00.001Z',
    });
  });
});

describe('Finish', () => {
  const newcomer = person('new', noon('2027-01-10'));

  test('writes absences that lose to any decision, then the finished session', () => {
    const call = {
      ...day,
      session: open,
      people: [person('ana'), person('ben')],
      marks: new Map([['ana', absence]]),
    };
    expect(decideFinish(call, NOW, day.date)).toMatchObject([
      {
        entity: 'mark',
        row: {
          participantId: 'ben',
          status: 'absent',
          method: 'manual',
          markedAt: noon('2027-01-20'),
          updatedAt: NOBODY_SEEN,
        },
      },
      { entity: 'session', row: { status: 'finished', createdAt: open.createdAt } },
    ]);
  });

  test('leaves out inactive people and those who joined later', () => {
    expect(missing(open, [person('ana'), person('off', undefined, false), newcomer])).toEqual([
      'ana',
    ]);
  });

  test('counts everyone on a day that is entered afterwards', () => {
    expect(missing(undefined, [newcomer])).toEqual(['new']);
    expect(missing({ ...open, createdAt: noon('2027-01-11') }, [newcomer])).toEqual(['new']);
  });

  test('fills in nobody on a past day that was finished, but does on the same day', () => {
    expect(missing(finished, [person('ana')])).toEqual([]);
    expect(missing(finished, [person('ana')], day.date)).toEqual(['ana']);
  });

  test.each([
    ['America/Los_Angeles', '-08:00'],
    ['Pacific/Auckland', '+13:00'],
  ])('ends the day at midnight in %s', (zone, offset) => {
    vi.stubEnv('TZ', zone);
    const [late, early] = ['2027-01-05T23:30', '2027-01-06T00:30'].map(
      (time) => new Date(time + offset),
    );
    expect([dayOf(late), dayOf(early)]).toEqual(['2027-01-05', '2027-01-06']);
    const session = { ...open, createdAt: new Date(`2027-01-05T08:00${offset}`).toISOString() };
    expect(
      missing(session, [person('late', late.toISOString()), person('early', early.toISOString())]),
    ).toEqual(['late']);
  });
});
