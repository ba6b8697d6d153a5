import { setImmediate, setTimeout } from 'node:timers/promises';

import pLimit from 'p-limit';

import { BUSY } from '@/lib/database';
import type { JsonParts } from '@/lib/http';

// One thread serves everyone, and the embedded database runs on it. So an account's calls go one at
// a time, which also keeps an account that waits for a lock to one of PostgreSQL's connections.

/** The app gives up on a call after this long, so the work would be for nobody. */
const LONGEST_WAIT_MS = 15_000;
const LONG_TURN_MS = 20;
const LONGEST_REST_MS = 1000;
/** Enough for a call that has just arrived to be read. */
const SHORTEST_REST_MS = 2;
/** An open scanner calls every 2 s. */
const STILL_ABOUT_MS = 5000;

/** Each holds all of the account's participants in memory. */
const LONG_REPLIES_AT_ONCE = 2;
/** Servers and proxies close a connection that is silent for a minute. */
const KEEP_ALIVE_MS = 20_000;

type Limit = ReturnType<typeof pLimit>;
type Lane = { turns: Limit; longReplies: Limit; calledAt: number };

// Next.js may load a module once for each route.
const shared = globalThis as { qrAttendanceLanes?: Map<string, Lane> };
/** The least recent caller comes first. */
const lanes = (shared.qrAttendanceLanes ??= new Map<string, Lane>());

const isAbout = ({ calledAt }: Lane): boolean => performance.now() - calledAt < STILL_ABOUT_MS;
const isFree = (limit: Limit): boolean => limit.activeCount + limit.pendingCount === 0;

function laneOf(accountId: string): Lane {
  const lane = lanes.get(accountId) ?? {
    turns: pLimit(1),
    longReplies: pLimit(LONG_REPLIES_AT_ONCE),
    calledAt: 0,
  };
  lane.calledAt = performance.now();
  lanes.delete(accountId);
  lanes.set(accountId, lane);
  for (const [id, old] of lanes) {
    if (isAbout(old)) break;
    if (isFree(old.turns) && isFree(old.longReplies)) lanes.delete(id);
  }
  return lane;
}

/** While others are about, an account that keeps the server busy gets a third of its time. */
function restAfter(turnMs: number, own: Lane): Promise<void> {
  if (turnMs < LONG_TURN_MS) return setImmediate();
  for (const lane of lanes.values())
    if (lane !== own && isAbout(lane)) return setTimeout(Math.min(2 * turnMs, LONGEST_REST_MS));
  return setTimeout(SHORTEST_REST_MS);
}

function takeTurn<Result>(accountId: string, work: () => Promise<Result>): Promise<Result> {
  const lane = laneOf(accountId);
  // The caller has its result at once; only the account's next turn waits for the rest.
  return new Promise((resolve, reject) => {
    void lane.turns(async () => {
      const start = performance.now();
      await Promise.resolve().then(work).then(resolve, reject);
      await restAfter(performance.now() - start, lane);
    });
  });
}

/** Runs `work` once the account's earlier calls are done, or throws a 503 if that took too long. */
export function inTurn<Result>(accountId: string, work: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  return takeTurn(accountId, () => (performance.now() > deadline ? Promise.reject(BUSY) : work()));
}

/** Makes each part of a long reply in a turn of its own, so a slow reader holds up no sync. */
export async function* inTurns(accountId: string, parts: JsonParts): JsonParts {
  const place = new Promise<() => void>((enter) => {
    void laneOf(accountId).longReplies(() => new Promise<void>(enter));
  });
  try {
    while (!(await Promise.race([place, setTimeout(KEEP_ALIVE_MS, false, { ref: false })])))
      yield ' ';
    for (;;) {
      const { done, value } = await takeTurn(accountId, () => parts.next());
      if (done) return;
      yield value;
    }
  } finally {
    void place.then((leave) => leave());
    await parts.return();
  }
}
