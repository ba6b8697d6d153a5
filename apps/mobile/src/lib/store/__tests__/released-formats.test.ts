import { expect, test } from 'vitest';

import { withStandIn } from '../../sync/__tests__/two-phones';
import { describeChange, problemOf } from '../../sync/queue-status';
import { MemoryDisk } from '../../testing/memory-disk';
import { TestPhone } from '../../testing/test-phone';
// What release 0.1.0 left on a device. Never edit it: a new format gets a fixture of its own.
import formatOne from './fixtures/format-1.json';

const setUp = withStandIn();

test('a store and queue of format 1 open whole, and reach a server', async () => {
  const { call, api, a, roomId: unrelatedRoom } = await setUp();
  const phone = await TestPhone.start(call, { disk: new MemoryDisk(formatOne) });
  const { view, queue, record } = phone.store;
  expect(
    view
      .rooms()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Band', 'Choir', 'Drama']);

  const choir = view.in(view.rooms()[0].id);
  const people = choir.peopleWithRemoved();
  expect(people).toMatchObject([
    { name: 'Ana Lima', externalId: '007', notes: 'Alto' },
    { name: 'Ben Okoro' },
    { name: 'Cy Tran' },
    { name: '' },
  ]);
  expect(choir.holderOf('aslg04N5GrN6JJodT6lvqw')?.name).toBe('Ana Lima');
  expect(choir.sessionList()).toMatchObject([
    { date: '2026-01-12', status: 'open' },
    { date: '2026-01-05', status: 'finished' },
  ]);
  const day = await phone.day({ roomId: choir.id, date: '2026-01-05' });
  expect(people.map(({ id }) => day.marks.get(id)?.status)).toEqual([
    'present',
    'absent',
    'present',
    'absent',
  ]);
  expect(day.correctionLog()).toHaveLength(2);
  expect(phone.store.alerts).toMatchObject([{ kind: 'reversed', participantId: people[1].id }]);
  expect(phone.store.record.cursor).not.toBeNull();
  expect(
    queue.ops().map((op) => [describeChange(op.change, view), Boolean(problemOf(op, record))]),
  ).toEqual([
    ['Room Drama', true],
    ['Eve Park, participant of Drama', true],
    ['Cy Tran, present, 5 Jan', false],
    ['Cy Tran, corrected to present, 5 Jan', false],
    ['Choir, session started, 12 Jan', false],
    ['Ana Lima, present, 12 Jan', false],
  ]);

  // This server has never seen the device, so everything is sent as after a restore.
  await a.actions.deleteRoom(unrelatedRoom);
  await a.client.run();
  await phone.actions.deleteRoom(view.rooms().find(({ name }) => name === 'Band')!.id);
  await phone.client.run();
  expect(phone.store.queue.size).toBe(0);
  expect((await api.rooms()).map(({ name, marks }) => [name, marks.length])).toEqual([
    ['Choir', 5],
    ['Drama', 0],
  ]);
});
