import { markOp, sessionOp } from '../../src/lib/testing/sample-ops';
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
      return status ? markOp(room.people[row].op, { date, status }) : [];
    }),
    sessionOp(room.op, { date, status }),
  ]);
  await organizer.push(ops);
}
