import { limits } from '@qr-attendance/rules';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { StandIn } from '../../../../../../src/lib/testing/stand-in';
import { finishStampedNow, realFinish, scenarios, simulate } from './simulation';

const numRuns = Number(process.env.SIMULATION_RUNS ?? 200);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

let server: StandIn;
beforeAll(async () => {
  // Limits this small split nearly every pull into pages, and many a push into batches.
  Object.assign(limits, { rowsPerPage: 6, opsPerCall: 5 });
  server = await StandIn.start();
});
afterAll(() => server.close());

test(
  'three phones under faults end equal to the server, with no scan undone',
  { timeout: numRuns * 3000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(scenarios, (scenario) => simulate(server, scenario, realFinish)),
      { numRuns, seed },
    );
  },
);

test('the simulation catches a Finish that stamps its absences with the current time', async () => {
  const { failed, errorInstance } = await fc.check(
    fc.asyncProperty(scenarios, (scenario) => simulate(server, scenario, finishStampedNow)),
    { numRuns: 200, seed: 1, endOnFailure: true },
  );
  expect(failed).toBe(true);
  expect(String(errorInstance)).toContain('a scan was undone');
});
