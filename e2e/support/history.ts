import { markOp, nthDay, sessionOp } from '../../src/lib/testing/sample-ops';
import type { Organizer, SeededRoom } from './organizer';

/** `grid` has a string for each person, with a letter for each date: P, A, or a dot for no mark. */
export async function addHistory(
  organizer: Organizer,
  room: SeededRoom,
  dates: string[],
  grid: string[],
  status: 'open' | 'finished' = 'finished',
) {
  const ops = dates.flatMap((date, day) => [
    ...grid.flatMap((letters, row) => {
      const status = { P: 'present', A: 'absent' }[letters[day]];
      const at = new Date(Date.parse(date) + Math.random() * 3_600_000).toISOString();
      return status
        ? markOp(room.people[row].op, { date, status, markedAt: at, updatedAt: at })
        : [];
    }),
    sessionOp(room.op, { date, status }),
  ]);
  await organizer.push(ops);
}

/** A finished session on each day from 1 January 2026, with about one in seven absent. */
export function addDailySessions(organizer: Organizer, room: SeededRoom, sessions: number) {
  const dates = Array.from({ length: sessions }, (_, index) => nthDay(index));
  const grid = room.people.map(() => dates.map(() => (Math.random() < 0.15 ? 'A' : 'P')).join(''));
  return addHistory(organizer, room, dates, grid);
}
