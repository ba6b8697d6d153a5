import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { CallError } from '../../api/call-error';
import { TestPhone } from '../../testing/test-phone';
import { hasProblem, problemOf } from '../queue-status';
import { SyncScheduler } from '../sync-scheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** Only the timing is under test here, so a run merely succeeds or fails. */
async function setUp() {
  const phone = await TestPhone.start(() => Promise.reject(new Error('Unused')));
  const run = vi.spyOn(phone.client, 'run').mockResolvedValue();
  const sync = new SyncScheduler(phone.store, phone.client);
  sync.setLink({ signedIn: true, foreground: true, connected: true });
  await pass(0);
  run.mockClear();
  return { phone, run, sync };
}

test('polls every 30 s, and every 2 s while a roll call is on screen', async () => {
  const { run, sync } = await setUp();
  await pass(60_000);
  expect(run).toHaveBeenCalledTimes(2);
  const stop = sync.watchClosely();
  await pass(10_000);
  expect(run).toHaveBeenCalledTimes(2 + 6);
  stop();
  await pass(20_000);
  expect(run).toHaveBeenCalledTimes(2 + 6 + 1);
});

test('a write, the foreground and a connection each start a run at once', async () => {
  const { phone, run, sync } = await setUp();
  await phone.createRoom('Choir');
  await pass(0);
  sync.setLink({ foreground: true });
  await pass(0);
  sync.setLink({ connected: true });
  await pass(0);
  expect(run).toHaveBeenCalledTimes(3);
});

test('runs never overlap, and those asked for meanwhile become one', async () => {
  const { run, sync } = await setUp();
  run.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  const asked = Promise.all([sync.now(), sync.now(), sync.now()]);
  await pass(999);
  expect(run).toHaveBeenCalledTimes(1);
  await pass(1001);
  expect(await asked).toEqual([true, true, true]);
  expect(run).toHaveBeenCalledTimes(2);
});

test.each(['connected', 'signedIn'])(
  'nothing is sent and no try is counted while not %s',
  async (part) => {
    const { phone, run, sync } = await setUp();
    sync.setLink({ [part]: false });
    await phone.createRoom('Choir');
    await pass(600_000);
    expect(run).not.toHaveBeenCalled();
    expect(phone.store.record.failedTries).toBe(0);
  },
);

test('the tenth failed try makes a Sync problem, which is still retried within 20 s', async () => {
  const { phone, run } = await setUp();
  run.mockRejectedValue(new CallError('timeout', 'The server took too long to answer'));
  await phone.createRoom('Choir');
  while (run.mock.calls.length < 9) await pass(100);
  expect(hasProblem(phone.store.state.getState())).toBe(false);
  while (run.mock.calls.length < 10) await pass(100);
  expect(hasProblem(phone.store.state.getState())).toBe(true);

  await phone.createRoom('Band');
  await pass(0);
  expect(run).toHaveBeenCalledTimes(10);
  await pass(20_000);
  expect(run.mock.calls.length).toBeGreaterThan(10);

  await phone.restart();
  expect(phone.store.queue.ops().map((op) => problemOf(op, phone.store.record))).toEqual([
    'The server took too long to answer',
    null,
  ]);
});

test('a new connection cuts a back-off short', async () => {
  const { run, sync } = await setUp();
  run.mockRejectedValue(new CallError('no_connection', 'No connection'));
  await pass(120_000);
  run.mockClear();
  sync.setLink({ connected: true });
  await pass(0);
  expect(run).toHaveBeenCalledTimes(1);
});

test('Retry gives up on a request that hangs, and that is no failed try', async () => {
  const { phone, run, sync } = await setUp();
  run.mockImplementationOnce(
    (signal) => new Promise((_, reject) => signal!.addEventListener('abort', reject)),
  );
  void sync.now();
  await pass(1000);
  expect(await sync.retry()).toBe(true);
  expect([run.mock.calls.length, phone.store.record.failedTries]).toEqual([2, 0]);
});

test('a server that asks for a wait gets it', async () => {
  const { run, sync } = await setUp();
  run.mockRejectedValue(
    new CallError('busy', 'Busy', { status: 429, body: {}, retryAfterSeconds: 40 }),
  );
  await sync.now();
  await pass(39_000);
  expect(run).toHaveBeenCalledTimes(1);
  await pass(2000);
  expect(run).toHaveBeenCalledTimes(2);
});
