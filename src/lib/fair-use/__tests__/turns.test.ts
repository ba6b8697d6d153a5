import { setImmediate } from 'node:timers/promises';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { inTurn, inTurns } from '../turns';

const { rests, longWaits } = vi.hoisted(() => ({
  rests: [] as number[],
  longWaits: [] as (() => void)[],
}));
vi.mock('node:timers/promises', async (original) => ({
  ...(await original<object>()),
  setTimeout: async (ms: number) =>
    ms > 1000 ? new Promise<void>((end) => longWaits.push(end)) : void rests.push(ms),
}));

let now = 0;
beforeEach(() => {
  now += 60_000;
  rests.length = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => now);
});
afterEach(() => vi.restoreAllMocks());

const taking = (ms: number) => async () => void (now += ms);

test('an account’s calls go one at a time, past a failure, and hold up no other account', async () => {
  const done: string[] = [];
  let fail = () => {};
  const stuck = inTurn('ana', () => new Promise((_, reject) => (fail = () => reject('failed'))));
  const behind = inTurn('ana', async () => done.push('ana'));
  await inTurn('ben', async () => done.push('ben'));
  await setImmediate();
  expect(done).toEqual(['ben']);
  fail();
  await expect(stuck).rejects.toBe('failed');
  await behind;
  expect(done).toEqual(['ben', 'ana']);
});

test('a call whose device has given up by its turn is refused, not run', async () => {
  const late = vi.fn(taking(0));
  const calls = [inTurn('ana', taking(16_000)), inTurn('ana', late)];
  await expect(Promise.all(calls)).rejects.toMatchObject({ status: 503 });
  expect(late).not.toHaveBeenCalled();
});

test('an account rests after a long turn only while another is about', async () => {
  const call = (accountId: string, ms: number) =>
    inTurn(accountId, taking(ms)).then(() => setImmediate());
  await call('ana', 200);
  await call('ben', 5);
  await call('ana', 200);
  now += 10_000;
  await call('ana', 200);
  expect(rests).toEqual([2, 400, 2]);
});

test('a long reply holds no turn between its parts, and ends when its reader leaves', async () => {
  let ended = false;
  async function* parts() {
    try {
      yield* ['a', 'b', 'c'];
    } finally {
      ended = true;
    }
  }
  const reply = inTurns('ana', parts());
  expect((await reply.next()).value).toBe('a');
  expect(await inTurn('ana', async () => 'scan')).toBe('scan');
  expect((await reply.next()).value).toBe('b');
  await reply.return();
  expect(ended).toBe(true);
});

test('an account’s third long reply is kept alive until one of the first two ends', async () => {
  async function* parts(name: string) {
    yield name;
  }
  const [a, b, gone, last] = ['a', 'b', 'gone', 'last'].map((name) => inTurns('ana', parts(name)));
  await Promise.all([a.next(), b.next()]);
  const waiting = Promise.all([gone.next(), last.next()]);
  for (const end of longWaits) end();
  expect(await waiting).toMatchObject([{ value: ' ' }, { value: ' ' }]);
  await gone.return();
  await a.return();
  expect((await last.next()).value).toBe('last');
});
