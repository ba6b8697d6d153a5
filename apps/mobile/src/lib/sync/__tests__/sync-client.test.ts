import { limits } from '@qr-attendance/rules';
import { afterEach, describe, expect, test } from 'vitest';

import { database } from '../../../../../../src/lib/database';
import { renewGenerations } from '../../../../../../src/lib/sync/ledger';
import { CallError } from '../../api/call-error';
import { isComplete } from '../../store/sync-record';
import { TestPhone } from '../../testing/test-phone';
import {
  describeChange,
  hasProblem,
  problemOf,
  waitingItems,
  waitingLabel,
  waitingTitle,
} from '../queue-status';
import { opsDiscardedWith } from '../refusals';
import { faults, withStandIn } from './two-phones';

const setUp = withStandIn();
const HOUR = 3_600_000;

afterEach(() => void Object.assign(limits, { rowsPerPage: 2000 }));

describe('two doors', () => {
  test.each(['a', 'b'])('everyone scanned is present when phone %s syncs first', async (first) => {
    const { a, b, day, keys, api } = await setUp();
    await a.actions.mark(keys[0], 'present', 'scan');
    await a.actions.finish(day);
    await b.actions.mark(keys[1], 'present', 'scan');
    await b.actions.finish(day);
    for (const phone of first === 'a' ? [a, b, a] : [b, a, b]) await phone.client.run();

    for (const phone of [a, b]) {
      expect(await Promise.all(keys.map((key) => phone.statusOf(key)))).toEqual([
        'present',
        'present',
        'absent',
      ]);
      expect(phone.store.alerts).toEqual([]);
    }
    const [room] = await api.rooms();
    expect(room.sessions).toMatchObject([{ status: 'finished' }]);
    expect(room.corrections).toEqual([]);
  });

  test('a rename on a stale phone reactivates nobody, and a deactivation undoes no rename', async () => {
    const { a, b, roomId, keys } = await setUp();
    const id = keys[0].participantId;
    await a.actions.setActive(roomId, id, false);
    await b.actions.editParticipant(roomId, id, {
      name: 'Ana Souza',
      externalId: null,
      notes: null,
    });
    await a.actions.setActive(roomId, id, false);
    for (const phone of [a, b, a]) await phone.client.run();
    expect(a.store.view.in(roomId).people.get(id)).toMatchObject({
      name: 'Ana Souza',
      active: false,
    });
  });
});

describe('clocks', () => {
  test('a phone learns the server’s time and keeps it across a restart', async () => {
    const { call } = await setUp();
    const slow = await TestPhone.start(call, { clock: () => Date.now() - 5 * HOUR });
    await slow.client.run();
    await slow.restart();
    expect(Math.abs(slow.store.now() - Date.now())).toBeLessThan(60_000);
  });

  test('a correction beats the value on screen, even one stamped hours ahead', async () => {
    const { call, b, keys } = await setUp();
    let error = 0;
    const fast = await TestPhone.start(call, { clock: () => Date.now() + error });
    await fast.client.run();
    error = 5 * HOUR;
    await fast.actions.mark(keys[0], 'present', 'scan');
    for (const phone of [fast, b]) await phone.client.run();
    await b.actions.mark(keys[0], 'absent', 'manual');
    for (const phone of [b, fast]) await phone.client.run();
    expect(await fast.statusOf(keys[0])).toBe('absent');
  });
});

describe('the queue', () => {
  test('counts marks, or changes when no mark waits', async () => {
    const { a, roomId, keys } = await setUp();
    expect(waitingLabel(a.store.queue)).toBeNull();
    await a.actions.editRoom(roomId, { name: 'Band', description: null });
    await a.actions.setActive(roomId, keys[2].participantId, false);
    expect(waitingLabel(a.store.queue)).toBe('2 changes waiting to sync');
    for (const key of keys) await a.actions.mark(key, 'present', 'scan');
    await a.actions.mark(keys[0], 'absent', 'manual');
    expect(waitingLabel(a.store.queue)).toBe('3 waiting to sync');
    expect(a.store.queue.ops().map((op) => describeChange(op.change, a.store.view))).toContain(
      'Ana Lima, present, 5 Jan',
    );
    const items = waitingItems(a.store.queue.waiting());
    expect([items.length, waitingTitle(items)]).toEqual([5, '3 marks and 2 other changes waiting']);
  });

  test('lets go of an accepted op at once, though the pull goes on', async () => {
    const { a, b, day, keys, requests } = await setUp();
    await b.actions.finish({ ...day, date: '2026-01-04' });
    await b.client.run();
    Object.assign(limits, { rowsPerPage: 2 });
    await a.actions.mark(keys[0], 'present', 'scan');
    requests.length = 0;
    const shares: (number | null)[] = [];
    a.client.onProgress = (share) => shares.push(share);
    await a.client.keep(await a.client.ask());
    expect([a.store.queue.size, isComplete(a.store.record)]).toEqual([0, false]);
    await a.restart();
    expect(await a.statusOf(keys[0])).toBe('present');
    await a.client.run();
    expect(isComplete(a.store.record)).toBe(true);
    expect(requests.flatMap(({ ops }) => ops)).toHaveLength(2);
    expect(shares).toEqual([2 / 6]);
  });

  test('keeps a change made while a request is in flight', async () => {
    const { server, a, keys } = await setUp();
    await a.actions.mark(keys[0], 'present', 'scan');
    server.inject(
      async (request, serve) => (await a.actions.mark(keys[0], 'absent', 'manual'), serve(request)),
    );
    await a.client.keep(await a.client.ask());
    expect(a.store.queue.ops().map(({ change }) => change.entity)).toEqual(['mark', 'correction']);
    expect(await a.statusOf(keys[0])).toBe('absent');
  });

  test.each([
    ['a timeout', () => Promise.reject(new CallError('timeout', 'Timed out'))],
    ['a proxy’s 413', async () => new Response('Too large', { status: 413 })],
  ])('shrinks the batch and the page after %s', async (_, fault) => {
    const { server, a, keys, requests } = await setUp();
    for (const key of keys) await a.actions.mark(key, 'present', 'scan');
    server.inject(fault);
    await expect(a.client.run()).rejects.toThrow();
    await a.client.run();
    expect(requests.map(({ ops }) => ops.length)).toEqual([4, 1, 3]);
    expect(requests[1].pageRows).toBe(requests[0].pageRows! / 4);
  });

  test('takes nothing from a Wi-Fi sign-in page', async () => {
    const { server, a, keys } = await setUp();
    await a.actions.mark(keys[0], 'present', 'scan');
    server.inject(faults.wifiSignInPage);
    await expect(a.client.run()).rejects.toThrow('This Wi-Fi may need a sign-in');
    expect(a.store.queue.markCount).toBe(1);
  });
});

describe('a third room made offline', () => {
  async function refusedRoom() {
    const world = await setUp();
    const second = await world.b.createRoom('Band');
    await world.b.client.run();
    const third = await world.a.createRoom('Drama', ['Di']);
    const key = { roomId: third.roomId, date: world.day.date, participantId: third.ids[0] };
    await world.a.actions.mark(key, 'present', 'scan');
    await world.a.client.run();
    return { ...world, second, key };
  }

  test('stays whole, blocks nothing, and goes by itself once there is space', async () => {
    const { a, api, keys, second, key, requests } = await refusedRoom();
    await a.restart();
    expect(hasProblem(a.store.state.getState())).toBe(true);
    expect(problemOf(a.store.queue.oldest()!, a.store.record)).toContain('2 rooms. Delete a room');
    expect(await a.statusOf(key)).toBe('present');

    requests.length = 0;
    await a.actions.mark(keys[0], 'present', 'scan');
    await a.client.run();
    expect(requests.map(({ ops }) => ops.length)).toEqual([2]);

    await a.actions.deleteRoom(second.roomId);
    await a.client.run();
    expect(a.store.queue.size).toBe(0);
    expect((await api.rooms()).find(({ name }) => name === 'Drama')?.marks).toMatchObject([key]);
  });

  test('takes a participant’s marks along when they are discarded', async () => {
    const { a, key } = await refusedRoom();
    const person = a.store.queue.ops().find(({ change }) => change.entity === 'participant')!;
    const discarded = (await opsDiscardedWith(a.store, person)).map(({ id }) => id);
    await a.store.discard(({ id }) => discarded.includes(id));
    expect(a.store.queue.ops().map(({ change }) => change.entity)).toEqual(['room', 'session']);
    expect(a.store.view.in(key.roomId).sessionList()).toEqual([]);
  });

  test('is not refused at all when a room was deleted to make its place', async () => {
    const { a, roomId, requests } = await setUp();
    await a.createRoom('Band');
    await a.client.run();
    await a.actions.deleteRoom(roomId);
    await a.createRoom('Drama');
    requests.length = 0;
    await a.client.run();
    expect(requests.map(({ ops }) => ops.map(({ op }) => op))).toEqual([[], ['delete', 'upsert']]);
    expect(a.store.queue.size).toBe(0);
  });

  test('is cleared from the queue when it is deleted', async () => {
    const { a, key } = await refusedRoom();
    await a.actions.deleteRoom(key.roomId);
    expect(a.store.queue.size).toBe(1);
    await a.client.run();
    expect(a.store.queue.size).toBe(0);
  });

  test('is refused on its own, too, when the whole call is a 403', async () => {
    const { a } = await setUp();
    await a.createRoom('Band');
    await a.client.run();
    await a.createRoom('Drama');
    await a.client.run();
    expect(a.store.queue.oldest()?.refusal?.code).toBe('room_limit');
  });
});

test('deleting erases names from every phone’s storage', async () => {
  const { a, b, roomId, keys } = await setUp();
  const stored = () => [...a.disk.values.values(), ...b.disk.values.values()].join();
  await a.actions.mark(keys[0], 'present', 'scan');
  await a.actions.deleteParticipant(roomId, keys[0].participantId);
  for (const phone of [a, b]) await phone.client.run();
  expect(stored()).not.toContain('Ana Lima');
  expect(await b.statusOf(keys[0])).toBe('present');

  await b.actions.mark(keys[1], 'present', 'scan');
  await a.actions.deleteRoom(roomId);
  for (const phone of [a, b]) await phone.client.run();
  await b.store.dismiss(b.store.alerts);
  expect(stored()).not.toMatch(/Choir|Ben Okoro|present/);
});

test('after a restore, a phone sends again what the server lacks, and only that', async () => {
  const { a, b, api, roomId, day, keys, requests } = await setUp();
  await a.actions.mark(keys[0], 'present', 'scan');
  const lateId = await a.actions.addParticipant(roomId, {
    name: 'Di Late',
    externalId: null,
    notes: null,
  });
  await a.actions.mark(keys[1], 'present', 'scan');
  await a.client.run();
  await a.actions.mark({ ...day, participantId: lateId }, 'present', 'scan');

  await database().$transaction(async (tx) => {
    await tx.mark.deleteMany({ where: { participantId: keys[1].participantId } });
    await tx.participant.delete({ where: { id: lateId } });
    await renewGenerations(tx);
  });
  requests.length = 0;
  await a.client.run();

  expect(requests.slice(1).flatMap(({ ops }) => ops.map(({ entity }) => entity))).toEqual([
    'participant',
    'mark',
    'mark',
  ]);
  expect(a.store.queue.size).toBe(0);
  expect((await api.rooms())[0].marks).toHaveLength(3);
  await b.client.run();
  expect((await b.day(day)).presentCount).toBe(3);
});
