import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  carryOut,
  dayOf,
  decideFinish,
  expectedOn,
  intentToMark,
  listedCorrections,
  NOBODY_SEEN,
  participantTombstone,
  planFinish,
  shownMark,
  withActivation,
  type Correction,
  type Mark,
  type Participant,
  type RollCall,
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
const absence: Mark = {
  ...day,
  participantId: 'ana',
  status: 'absent',
  method: 'manual',
  markedAt: noon(day.date),
  updatedAt: NOBODY_SEEN,
};

function person(id: string, createdAt = noon('2027-01-01')): Participant {
  return {
    ...participantTombstone(id, 'room', createdAt),
    name: id,
    active: true,
    deletedAt: null,
  };
}

function switched(someone: Participant, active: boolean, date: string, time = '08:00') {
  return withActivation(someone, active, Date.parse(`${date}T${time}`), date);
}

function rollCall(session?: Session, people: Participant[] = [], mark?: Mark): RollCall {
  const marks = new Map(mark ? [[mark.participantId, mark]] : []);
  const byId = new Map(people.map((each) => [each.id, each]));
  return { ...day, session, people: byId, marks, histories: marks, corrections: new Map() };
}

afterEach(() => void vi.unstubAllEnvs());

describe('a scan', () => {
  function scan(session?: Session, mark?: Mark) {
    const call = rollCall(session, [], mark);
    const intent = intentToMark(call, 'ana', { status: 'present', method: 'scan' }, NOW);
    return intent ? carryOut(call, 'ana', intent, NOW, () => 'id').changes : [];
  }

  test('creates the session and logs no correction when it is the first', () => {
    expect(scan().map(({ entity }) => entity)).toEqual(['session', 'mark']);
  });

  test('writes nothing when it repeats', () => {
    expect(scan(open, { ...absence, status: 'present' })).toEqual([]);
  });

  test.each([
    ['absent', absence],
    [null, undefined],
  ])('logs one correction from %s in a finished session, which stays finished', (from, mark) => {
    expect(scan(finished, mark)).toMatchObject([
      { entity: 'mark', row: { status: 'present' } },
      { entity: 'correction', row: { from, to: 'present' } },
    ]);
  });

  test('is stamped after the decision that it replaces', () => {
    const [{ row }] = scan(open, { ...absence, updatedAt: '2030-01-01T00:00:00.000Z' });
    expect(row).toMatchObject({ updatedAt: '2030-01-01T00:00:00.001Z' });
  });

  test('takes back a decision whose stamp nothing could beat', () => {
    const [{ row }] = scan(open, { ...absence, updatedAt: '9999-01-01T00:00:00.000Z' });
    expect(row).toMatchObject({
      updatedAt: noon('2027-01-20'),
      others: [{ status: 'absent', takenBack: true }],
    });
  });
});

describe('who belongs to a day', () => {
  const ana = person('ana');
  const belongs = (someone: Participant, date: string) =>
    expectedOn([person('first'), someone], date).has(someone.id);

  test('those added by its end, or on the first day if it is before that', () => {
    const newcomer = person('new', noon('2027-01-10'));
    expect([belongs(newcomer, '2027-01-09'), belongs(newcomer, '2027-01-10')]).toEqual([
      false,
      true,
    ]);
    expect([...expectedOn([ana, newcomer], '2026-12-20')]).toEqual(['ana']);
  });

  test('not those who were inactive on it, whatever they are now', () => {
    const back = switched(switched(ana, false, '2027-01-05'), true, '2027-01-08');
    const dates = ['2027-01-04', '2027-01-05', '2027-01-07', '2027-01-08'];
    expect(dates.map((date) => belongs(back, date))).toEqual([true, false, false, true]);
  });

  test.each([
    ['America/Los_Angeles', '-08:00'],
    ['Pacific/Auckland', '+13:00'],
  ])('the day ends at midnight in %s', (zone, offset) => {
    vi.stubEnv('TZ', zone);
    const moments = ['2027-01-05T23:30', '2027-01-06T00:30'].map((time) => new Date(time + offset));
    expect(moments.map(dayOf)).toEqual(['2027-01-05', '2027-01-06']);
    const people = moments.map((moment) => person('ana', moment.toISOString()));
    expect(people.map((each) => belongs(each, day.date))).toEqual([true, false]);
  });
});

describe('Finish', () => {
  const people = [person('ana'), person('ben'), person('new', noon('2027-01-10'))];
  const plan = (call: RollCall, today: string) =>
    Object.values(planFinish(call, today)).map((some) => some.map(({ id }) => id));

  test('writes absences that lose to any decision, then the finished session', () => {
    expect(decideFinish(rollCall(open, people, absence), NOW, day.date)).toMatchObject([
      { entity: 'mark', row: { ...absence, participantId: 'ben', markedAt: noon('2027-01-20') } },
      { entity: 'session', row: { status: 'finished', createdAt: open.createdAt } },
    ]);
  });

  test('fills in nobody on a past day that was finished, but does on the same day', () => {
    expect(plan(rollCall(finished, people), '2027-01-20')).toEqual([[], ['ana', 'ben', 'new']]);
    expect(plan(rollCall(finished, people), day.date)).toEqual([['ana', 'ben'], ['new']]);
  });

  test('an absence counts unless the person had already left', () => {
    const ana = person('ana');
    const gone = switched(ana, false, day.date);
    const counts = (someone: Participant) => Boolean(shownMark(absence, someone));
    expect(counts(gone)).toBe(false);
    expect(counts(switched(gone, true, '2027-01-06'))).toBe(false);
    expect(counts({ ...ana, deletedAt: noon('2027-01-04') })).toBe(false);
    expect(counts(switched(ana, false, day.date, '13:00'))).toBe(true);
    expect(counts({ ...ana, deletedAt: noon('2027-01-06') })).toBe(true);
    expect(shownMark({ ...absence, updatedAt: absence.markedAt }, gone)).toBeDefined();
  });
});

test('a correction is listed once if two devices made it, and twice if one did so twice', () => {
  const listed = (...steps: (number | undefined)[]) =>
    listedCorrections(
      steps.map((step, index): Correction => {
        const at = noon(`2027-01-0${index + 5}`);
        return { ...day, id: `${index}`, participantId: 'ana', from: 'absent', to: null, at, step };
      }),
    ).length;
  expect([listed(0, 0), listed(undefined, 0), listed(1, undefined), listed(0, 1)]).toEqual([
    1, 1, 1, 2,
  ]);
});
