import { expect, test } from 'vitest';

import { participantTombstone } from '../merge';
import {
  buildReport,
  leftOutNotice,
  monthOf,
  percentText,
  periodText,
  sessionDatesIn,
} from '../report';
import type { Participant, Session } from '../rows';

const at = '2027-01-01T00:00:00.000Z';
const removed = (id: string) => participantTombstone(id, 'room', at);
const member = (id: string, active = true): Participant => ({
  ...removed(id),
  name: id,
  active,
  deletedAt: null,
});

/** Each person's days as a string of P, A and a dot for no mark. */
function reportOf(people: Participant[], grid: Record<string, string>) {
  const dates = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
  return buildReport(people, dates, (date) => {
    const letters = Object.entries(grid).map(([id, days]) => [id, days[dates.indexOf(date)]]);
    const marked = letters.filter(([, letter]) => letter !== '.');
    return new Map(marked.map(([id, is]) => [id, { status: is === 'P' ? 'present' : 'absent' }]));
  });
}

test('a person’s sessions are those in which they have a mark', () => {
  const { rows, total } = reportOf([member('ana'), member('late'), member('new')], {
    ana: 'PPAP',
    late: '..PA',
  });
  expect(rows.map((row) => [row.sessions, row.present, row.absent, percentText(row)])).toEqual([
    [4, 3, 1, '75%'],
    [2, 1, 1, '50%'],
    [0, 0, 0, '—'],
  ]);
  expect(rows[1].statuses).toEqual([null, null, 'present', 'absent']);
  expect(total).toEqual({ sessions: 6, present: 4, absent: 2 });
});

test('inactive and removed people are listed only for periods in which they have marks', () => {
  const people = [member('left', false), member('long gone', false), removed('x'), removed('y')];
  const { rows } = reportOf(people, { left: 'PA..', x: 'A...' });
  expect(rows.map((row) => row.person.id)).toEqual(['left', 'x']);
});

test('halves round up, for every count of sessions', () => {
  for (let sessions = 1; sessions <= 400; sessions++) {
    const counts = Array.from({ length: sessions + 1 }, (_, present) => present);
    expect(counts.map((present) => percentText({ sessions, present, absent: 0 }))).toEqual(
      counts.map(
        (present) => `${(200n * BigInt(present) + BigInt(sessions)) / BigInt(2 * sessions)}%`,
      ),
    );
  }
});

test('a period includes both its ends, and keeps open sessions apart', () => {
  const session = (date: string, status: Session['status']): Session => ({
    roomId: 'room',
    date,
    status,
    createdAt: at,
    updatedAt: at,
  });
  const sessions = [
    session('2028-03-01', 'finished'),
    session('2028-02-29', 'finished'),
    session('2028-02-10', 'open'),
    session('2028-02-01', 'finished'),
    session('2028-01-31', 'open'),
  ];
  const period = monthOf('2028-02-15');
  expect(periodText(period)).toBe('1 Feb 2028 – 29 Feb 2028');
  expect(sessionDatesIn(sessions, period, 'finished')).toEqual(['2028-02-01', '2028-02-29']);
  expect(leftOutNotice(sessionDatesIn(sessions, period, 'open'))).toBe(
    'Open session left out: 10 Feb 2028',
  );
});
