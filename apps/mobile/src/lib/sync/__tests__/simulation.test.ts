import { decideFinish, decisionsOf, limits, type Mark } from '@qr-attendance/rules';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { database } from '../../../../../../src/lib/database';
import { StandIn } from '../../../../../../src/lib/testing/stand-in';
import { TODAY } from './simulation/organizer';
import { scenarios } from './simulation/scenarios';
import { simulate, type Sabotage } from './simulation/simulate';

const numRuns = Number(process.env.SIMULATION_RUNS ?? 150);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

let server: StandIn;
beforeAll(async () => {
  // Limits this small split nearly every pull into pages, and many a push into batches.
  Object.assign(limits, { rowsPerPage: 6, opsPerCall: 5 });
  // Before the database starts, or its timers overflow when the clock goes back by months.
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(TODAY) });
  server = await StandIn.start();
});
afterAll(() => server.close());

test(
  'three phones under faults end with the marks that the rules call for',
  { timeout: Math.max(600_000, numRuns * 3000) },
  () =>
    fc.assert(
      fc.asyncProperty(scenarios, (steps) => simulate(server, steps)),
      { numRuns, seed },
    ),
);

const finishStampedNow: Sabotage = {
  finish: ({ store }, day) =>
    store.act(
      (view, now) =>
        decideFinish(view.in(day.roomId).rollCall(day.date), now, TODAY).map((change) =>
          change.entity === 'mark'
            ? { ...change, row: { ...change.row, updatedAt: change.row.markedAt } }
            : change,
        ),
      day,
    ),
};

/** Taking a mark back erases all that the server holds of it, as a tombstone with a later stamp would. */
const plainTombstones: Sabotage = {
  async beforeServer(ops) {
    for (const op of ops.filter(({ entity, op }) => entity === 'mark' && op === 'delete')) {
      const mark = op.payload as Mark;
      const { roomId, date, participantId } = mark;
      const stored = await database().mark.findFirst({ where: { roomId, date, participantId } });
      const held = stored && { ...stored, others: JSON.parse(stored.others ?? '[]') };
      mark.others = [...(mark.others ?? []), ...decisionsOf((held as Mark) ?? undefined)];
    }
  },
};

test.each([
  ['a Finish that stamps its absences with the current time', finishStampedNow],
  ['plain tombstones', plainTombstones],
])('the simulation catches the scans lost to %s', { timeout: 600_000 }, async (_, sabotage) => {
  const losesNoScan = fc.asyncProperty(scenarios, (steps) =>
    simulate(server, steps, sabotage).then(
      () => true,
      (error) => !String(error).includes('a scan was lost'),
    ),
  );
  const { failed } = await fc.check(losesNoScan, { numRuns: 300, seed: 1, endOnFailure: true });
  expect(failed).toBe(true);
});
