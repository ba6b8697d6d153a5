import type { SyncReply } from '@qr-attendance/rules';
import { expect, test } from 'vitest';

import { syncAll, withStandIn } from '../../sync/__tests__/two-phones';
import { describeChange, problemOf } from '../../sync/queue-status';
import { MemoryDisk } from '../../testing/memory-disk';
import { TestPhone } from '../../testing/test-phone';
// What release 0.1.0 left on a device. Never edit it: a new format gets a fixture of its own.
import formatOne from './fixtures/format-1.json';
// The requests of 0.1.0's browser build. It took two days against its own server, and a third
// offline. Then it met a later server, on which a mark and a day had been taken back.
import oldApp from './fixtures/app-0.1.0.json';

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

test('the app of 0.1.0 delivers its waiting marks, and once updated shows what others show', async () => {
  const { call, api, a } = await setUp([]);
  let last: SyncReply | undefined;
  async function replay(requests: object[]) {
    for (const request of requests) {
      const body = { ...request, cursor: last?.cursor ?? null };
      last = (await api.call<SyncReply>('POST', '/sync', body)).body;
      expect(last.results.filter(({ status }) => status !== 200)).toEqual([]);
      // It cannot read "not marked", and would take a decision that was taken back for a mark.
      expect(JSON.stringify(last.changes)).not.toMatch(/"(from|to)":null|takenBack|others|stamps/);
    }
  }
  await replay(oldApp.sentToOldServer);
  await a.client.run();
  const roomId = oldApp.sentToOldServer[0].ops[0].entityId!;
  const [ana] = a.store.view.in(roomId).participants();
  await a.actions.clearMark({ roomId, date: '2026-01-05', participantId: ana.id });
  await a.actions.deleteSession({ roomId, date: '2026-01-12' });
  await a.client.run();
  await replay(oldApp.sentToNewServer);
  // As it would after a restore: everything once more.
  await replay(oldApp.sentToOldServer);

  const { cursor, generation } = last!;
  const sync = JSON.stringify({ ...JSON.parse(oldApp.storeAfterwards.sync), cursor, generation });
  const disk = new MemoryDisk({ ...oldApp.storeAfterwards, sync });
  const updated = await TestPhone.start(call, { disk });
  await syncAll(updated, a);
  for (const phone of [a, updated]) {
    const room = phone.store.view.in(roomId);
    const grid = [];
    for (const session of room.sessionList()) {
      const { marks } = await phone.day(session);
      grid.push([session.date, ...room.participants().map(({ id }) => marks.get(id)?.status)]);
    }
    expect(grid).toEqual([
      ['2026-01-19', 'present', 'present', 'absent'],
      ['2026-01-05', undefined, 'present', 'absent'],
    ]);
  }
});
