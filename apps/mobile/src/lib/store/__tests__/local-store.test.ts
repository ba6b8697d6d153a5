import { randomBytes, randomUUID } from 'node:crypto';

import { qrTokenFrom, type Change } from '@qr-attendance/rules';
import { describe, expect, test } from 'vitest';

import { nthDay } from '../../../../../../src/lib/testing/sample-ops';
import { withStandIn } from '../../sync/__tests__/two-phones';
import { MemoryDisk } from '../../testing/memory-disk';
import { TestPhone } from '../../testing/test-phone';

const setUp = withStandIn();
const AT = '2025-01-01T09:00:00.000Z';

function people(roomId: string, count: number, notes: string | null = null): Change[] {
  return Array.from({ length: count }, (_, index) => ({
    entity: 'participant',
    row: {
      id: randomUUID(),
      roomId,
      name: `Person ${index}`,
      externalId: null,
      notes,
      qrToken: qrTokenFrom(randomBytes(16)),
      active: true,
      activeUpdatedAt: AT,
      createdAt: AT,
      updatedAt: AT,
      deletedAt: null,
    },
  }));
}

describe('writing', () => {
  test('opening a day writes nothing, and neither does a repeat scan', async () => {
    const { a, day, keys } = await setUp();
    const before = a.disk.bytesWritten;
    await a.day(day);
    expect(a.disk.bytesWritten).toBe(before);
    expect(
      await Promise.all([
        a.actions.mark(keys[0], 'present', 'scan'),
        a.actions.mark(keys[0], 'present', 'scan'),
      ]),
    ).toMatchObject([{ from: null, to: 'present' }, null]);
    expect(a.store.queue.ops().map(({ change }) => change.entity)).toEqual(['session', 'mark']);
  });

  test('a scan writes the same few bytes in a large room with a long queue', async () => {
    const { a, roomId, day, keys } = await setUp();
    async function bytesOfScan(index: number) {
      const before = a.disk.bytesWritten;
      await a.actions.mark(keys[index], 'present', 'scan');
      return a.disk.bytesWritten - before;
    }
    await bytesOfScan(0);
    const small = await bytesOfScan(1);
    await a.store.act(() => people(roomId, 3000));
    await a.actions.finish({ ...day, date: '2026-01-04' });
    expect(await bytesOfScan(2)).toBe(small);
  });

  test('a failed write shows nothing', async () => {
    const { a, keys } = await setUp();
    a.disk.full = true;
    await expect(a.actions.mark(keys[0], 'present', 'scan')).rejects.toThrow('full');
    expect(await a.statusOf(keys[0])).toBeUndefined();
    expect(a.store.queue.size).toBe(0);
  });

  test('with the storage full, what waits still reaches the server and stays queued', async () => {
    const { a, api, keys } = await setUp();
    await a.actions.mark(keys[0], 'present', 'scan');
    a.disk.full = true;
    await expect(a.client.run()).rejects.toThrow('full');
    expect((await api.rooms())[0].marks).toHaveLength(1);
    await a.restart();
    expect(await a.statusOf(keys[0])).toBe('present');
  });

  test('a kill at any write of a large Finish or Change date leaves all of it or none', async () => {
    const { a, call, roomId, day } = await setUp([]);
    await a.store.act(() => people(roomId, 250));
    await a.client.run();
    const standing = async (phone: TestPhone) => {
      const sessions = phone.store.view.in(roomId).sessionList();
      const days = await Promise.all(sessions.map((session) => phone.day(session)));
      return sessions
        .map(({ date, status }, i) => `${date} ${status} ${days[i].marks.size}`)
        .join();
    };
    for (const action of [
      (phone: TestPhone) => phone.actions.finish(day),
      (phone: TestPhone) => phone.actions.changeDate(day, '2026-01-04'),
    ]) {
      const outcomes = new Set<string>();
      for (let writes = 1; writes <= 9; writes++) {
        const disk = new MemoryDisk(Object.fromEntries(a.disk.values));
        const phone = await TestPhone.start(call, { disk });
        disk.writesUntilKill = writes;
        await action(phone).catch(() => {});
        await phone.restart();
        outcomes.add(await standing(phone));
      }
      const before = await standing(a);
      await action(a);
      expect([...outcomes]).toEqual([before, await standing(a)]);
    }
    expect(await standing(a)).toBe('2026-01-04 finished 250');
  });

  test('a kill at any write of a pull that fills several chunks loses no row', async () => {
    const { a, b, call, roomId, day } = await setUp();
    await a.store.act(() => people(roomId, 600));
    await a.actions.finish(day);
    await a.client.run();
    for (let writes = 1; writes <= 12; writes++) {
      const phone = await TestPhone.start(call, {
        disk: new MemoryDisk(Object.fromEntries(b.disk.values)),
      });
      phone.disk.writesUntilKill = writes;
      await phone.client.run().catch(() => {});
      await phone.restart();
      await phone.client.run();
      expect([
        phone.store.view.in(roomId).participantCount,
        (await phone.day(day)).marks.size,
      ]).toEqual([603, 600]);
    }
  });

  test('no stored value passes 1 MB, whatever the notes hold', async () => {
    const { a, roomId } = await setUp();
    const largest = () =>
      Math.max(...[...a.disk.values.values()].map((value) => Buffer.byteLength(value)));
    await a.store.act(() => people(roomId, 600, '\u0001'.repeat(1000)));
    expect(largest()).toBeLessThan(1_000_000);
    await a.client.run();
    expect(a.store.queue.size).toBe(0);
    expect(largest()).toBeLessThan(1_000_000);
  });
});

test('400 people × 250 sessions fit a phone’s storage, and a day is read only when wanted', async () => {
  const { a, roomId } = await setUp([]);
  const store = (pulled: Change[]) =>
    a.store.storePage({ pulledFrom: a.store.record.cursor, pulled, accepted: [], progress: {} });
  await store(people(roomId, 400));
  const scan = { roomId, status: 'present', method: 'scan', markedAt: AT, updatedAt: AT } as const;
  for (let index = 0; index < 250; index++) {
    const ids = [...a.store.view.in(roomId).people.keys()];
    await store(
      ids.map((participantId) => ({
        entity: 'mark',
        row: { ...scan, date: nthDay(index), participantId },
      })),
    );
  }
  const sizes = [...a.disk.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(15_000_000);

  await a.restart();
  expect(a.store.view.in(roomId).days.size).toBe(0);
  for (const index of [0, 249])
    expect((await a.day({ roomId, date: nthDay(index) })).presentCount).toBe(400);
});

describe('damage', () => {
  test.each(['{"rows":[[', '{"rows":[1]}', ''])(
    'any value turned into %j is pulled again, and the queue is kept',
    async (junk) => {
      const { a, call, roomId, day, keys } = await setUp();
      await a.actions.finish(day);
      await a.actions.mark(keys[0], 'present', 'scan');
      await a.client.run();
      await a.actions.mark(keys[1], 'present', 'scan');
      const names = [...a.disk.values.keys()].filter((key) => !key.startsWith('queue/'));
      expect(names).toHaveLength(7);
      for (const name of names) {
        const disk = new MemoryDisk({ ...Object.fromEntries(a.disk.values), [name]: junk });
        const phone = await TestPhone.start(call, { disk });
        expect(await phone.statusOf(keys[1])).toBe('present');
        await phone.client.run();
        await phone.restart();
        const { room, participantCount, sessions } = phone.store.view.in(roomId);
        const { presentCount, marks } = await phone.day(day);
        expect(
          [room?.name, participantCount, sessions.size, presentCount, marks.size],
          name,
        ).toEqual(['Choir', 3, 1, 2, 3]);
        expect(phone.store.record.cursor).not.toBeNull();
      }
    },
  );

  test('a damaged queue entry costs no other, and stays until it is discarded', async () => {
    const { a, api, keys } = await setUp();
    for (const key of keys) await a.actions.mark(key, 'present', 'scan');
    const name = [...a.disk.values.keys()].at(-1)!;
    a.disk.values.set(name, '[{"id');
    await a.restart();
    await a.client.run();
    expect((await api.rooms())[0].marks).toHaveLength(2);
    expect(a.store.queue.unreadable).toEqual([name]);
    await a.store.discard(() => false, [name]);
    expect(a.disk.values.has(name)).toBe(false);
  });

  test('a store from a later release is refused and left as it is', async () => {
    const { call } = await setUp();
    const disk = new MemoryDisk({ format: '3', 'rooms/0': 'a later format' });
    await expect(TestPhone.start(call, { disk })).rejects.toThrow('newer version');
    expect(disk.bytesWritten).toBe(0);
  });
});

test('two tabs keep each other’s ops, and both show them', async () => {
  const { a, call, api, day, keys } = await setUp();
  const tab = await TestPhone.start(call, { disk: a.disk });
  await Promise.all([
    a.actions.mark(keys[0], 'present', 'scan'),
    tab.actions.mark(keys[1], 'present', 'scan'),
  ]);
  await Promise.all([
    a.client.run(),
    tab.actions.mark(keys[2], 'present', 'scan'),
    tab.client.run(),
  ]);
  await tab.client.run();
  for (const phone of [a, tab])
    expect([(await phone.day(day)).presentCount, phone.store.queue.size]).toEqual([3, 0]);
  expect((await api.rooms())[0].marks).toHaveLength(3);
});

test('signing out wipes the store unless ops wait, and nothing is written afterwards', async () => {
  const { a, b, keys } = await setUp();
  await b.actions.mark(keys[0], 'present', 'scan');
  const inFlight = expect(a.client.run()).rejects.toThrow('signed out');
  for (const phone of [a, b]) await phone.store.close('unless-ops-wait');
  await inFlight;
  expect(a.disk.values.size).toBe(0);
  await b.restart();
  expect(b.store.queue.markCount).toBe(1);
});
