import { today, type MarkKey } from '@qr-attendance/rules';
import { describe, expect, test } from 'vitest';

import type { TestPhone } from '../../testing/test-phone';
import { syncAll, withStandIn, withSteppedTime } from './two-phones';

const setUp = withStandIn();
withSteppedTime();

const statuses = (phone: TestPhone, keys: MarkKey[]) =>
  Promise.all(keys.map((key) => phone.statusOf(key)));
const logOf = async (phone: TestPhone, key: MarkKey) =>
  (await phone.day(key)).correctionLog().map(({ from, to }) => `${from}>${to}`);
const datesOf = (phone: TestPhone, roomId: string) =>
  phone.store.view
    .in(roomId)
    .sessionList()
    .map(({ date, status }) => `${date} ${status}`);

describe('Undo', () => {
  test('of a stray tap leaves another door’s earlier scan', async () => {
    const { a, b, keys, api } = await setUp();
    await b.actions.mark(keys[0], 'present', 'scan');
    await a.actions.undo((await a.actions.toggle(keys[0]))!);
    await syncAll(a, b);
    expect(await a.statusOf(keys[0])).toBe('present');
    expect((await api.rooms())[0]).toMatchObject({ marks: [{ method: 'scan' }], corrections: [] });
  });

  test('of a day’s only mark leaves no session, and works once', async () => {
    const { a, b, roomId, keys, api } = await setUp();
    const change = (await a.actions.mark(keys[0], 'present', 'scan'))!;
    await syncAll(a, b);
    expect(a.store.view.in(roomId).canUndo(change)).toBe(true);
    await a.actions.undo(change);
    expect(a.store.view.in(roomId).canUndo(change)).toBe(false);
    expect(await a.actions.undo(change)).toBeNull();
    await syncAll(a, b);
    expect([datesOf(a, roomId), datesOf(b, roomId)]).toEqual([[], []]);
    expect((await api.rooms())[0]).toMatchObject({ sessions: [], marks: [], corrections: [] });
  });

  test('of Clear mark brings back the mark and what lay under it', async () => {
    const { a, day, keys } = await setUp();
    await a.actions.finish(day);
    await a.actions.mark(keys[0], 'present', 'scan');
    const cleared = (await a.actions.clearMark(keys[0]))!;
    expect(await a.statusOf(keys[0])).toBeUndefined();
    await a.actions.undo(cleared);
    expect((await a.day(day)).marks.get(keys[0].participantId)).toMatchObject({
      method: 'scan',
      others: expect.arrayContaining([
        expect.objectContaining({ status: 'absent', takenBack: undefined }),
      ]),
    });
    expect(await logOf(a, keys[0])).toEqual(['null>present', 'present>null', 'absent>present']);
  });

  test('finishing again for a latecomer leaves a cleared mark cleared', async () => {
    const { a, keys } = await setUp();
    const key = { ...keys[0], date: today() };
    await a.actions.finish(key);
    await a.actions.clearMark(key);
    await a.actions.finish(key);
    expect(await a.statusOf(key)).toBeUndefined();
  });
});

test('two phones that scan the same latecomer list one correction', async () => {
  const { a, b, day, keys, api } = await setUp();
  await a.actions.finish(day);
  await syncAll(a, b);
  for (const phone of [a, b]) await phone.actions.mark(keys[0], 'present', 'scan');
  await syncAll(a, b);
  expect(await logOf(b, keys[0])).toEqual(['absent>present']);
  expect((await api.rooms())[0].corrections).toHaveLength(1);
});

describe('a session', () => {
  test('that is deleted can be taken again, with none of its past', async () => {
    const { a, b, roomId, day, keys, api } = await setUp();
    await a.actions.finish(day);
    await a.actions.mark(keys[0], 'present', 'scan');
    await syncAll(a, b);
    await b.actions.deleteSession(day);
    await syncAll(b, a);
    expect([datesOf(a, roomId), a.store.alerts, b.store.alerts]).toEqual([[], [], []]);
    expect((await api.rooms())[0]).toMatchObject({ sessions: [], marks: [], corrections: [] });

    await a.actions.mark(keys[1], 'present', 'scan');
    await a.actions.finish(day);
    expect(await statuses(a, keys)).toEqual(['absent', 'present', 'absent']);
    expect([await logOf(a, keys[0]), datesOf(a, roomId)]).toEqual([[], [`${day.date} finished`]]);
  });

  test.each(['deleter', 'scanner'])(
    'comes back with the marks that its deleter had not seen, when the %s syncs first',
    async (first) => {
      const { a, b, roomId, day, keys } = await setUp();
      await a.actions.finish(day);
      await syncAll(a, b);
      await b.actions.mark(keys[1], 'present', 'scan');
      await a.actions.deleteSession(day);
      await (first === 'deleter' ? syncAll(a, b) : syncAll(b, a));
      for (const phone of [a, b]) {
        await phone.restart();
        expect(datesOf(phone, roomId)).toEqual([`${day.date} open`]);
        expect(await statuses(phone, keys)).toEqual([undefined, 'present', undefined]);
        expect(phone.store.alerts).toEqual([{ kind: 'day_back', ...day }]);
      }
    },
  );

  test('moves with its times and corrections, also back again, but not onto another', async () => {
    const { a, b, roomId, day, keys, api } = await setUp();
    await a.actions.finish(day);
    await a.actions.mark(keys[0], 'present', 'scan');
    await syncAll(a);
    const [before] = await api.rooms();
    await a.actions.changeDate(day, '2026-01-02');
    await syncAll(a, b);
    const [after] = await api.rooms();
    expect(datesOf(b, roomId)).toEqual(['2026-01-02 finished']);
    const moved = ({ id: _, sessionId, markId, ...row }: Record<string, unknown>) => ({
      ...row,
      date: '2026-01-02',
    });
    expect(after).toMatchObject({
      marks: before.marks.map(moved),
      corrections: before.corrections.map(moved),
    });

    await b.actions.changeDate({ roomId, date: '2026-01-02' }, day.date);
    expect(await statuses(b, keys)).toEqual(['present', 'absent', 'absent']);
    await b.actions.finish({ roomId, date: '2026-01-03' });
    await expect(b.actions.changeDate(day, '2026-01-03')).rejects.toThrow('already has a session');
    await expect(b.actions.changeDate(day, '2999-01-01')).rejects.toThrow('future');
  });
});

describe('someone seen here who turns absent elsewhere is named', () => {
  test.each(['scanned', 'already marked', 'ticked offline'])('when %s', async (how) => {
    const { a, b, keys } = await setUp();
    const [ana] = keys;
    if (how === 'ticked offline') {
      await b.actions.toggle(ana);
      await a.actions.mark(ana, 'present', 'scan');
    } else {
      await (how === 'scanned' ? b : a).actions.mark(ana, 'present', 'scan');
      await syncAll(a, b);
    }
    await a.actions.toggle(ana);
    if (how === 'already marked') expect(await b.actions.mark(ana, 'present', 'scan')).toBeNull();
    await b.restart();
    await syncAll(a, b);
    await b.restart();
    expect([a.store.alerts, b.store.alerts]).toEqual([[], [{ kind: 'reversed', ...ana }]]);

    await b.actions.mark(ana, 'present', 'manual');
    await syncAll(b, a);
    expect([await a.statusOf(ana), b.store.alerts]).toEqual(['present', []]);
  });
});

test('a Finish counts nobody whom another device had deactivated or deleted', async () => {
  const { a, b, roomId, keys, api } = await setUp();
  const [ana, ben] = keys.map(({ participantId }) => participantId);
  const day = { roomId, date: today() };
  await a.actions.setActive(roomId, ana, false);
  await a.actions.deleteParticipant(roomId, ben);
  await b.actions.finish(day);
  await a.actions.setActive(roomId, ana, true);
  await syncAll(a, b);
  for (const phone of [a, b]) expect((await phone.day(day)).marks.size).toBe(1);
  expect((await api.rooms())[0].marks).toMatchObject([{ participantId: keys[2].participantId }]);
});

describe('a room that is deleted', () => {
  test('elsewhere tells which marks made here were not kept', async () => {
    const { a, b, roomId, day, keys } = await setUp(['Ana Lima', 'Ben Okoro']);
    await b.actions.mark(keys[1], 'present', 'scan');
    await b.actions.finish(day);
    await a.actions.deleteRoom(roomId);
    await syncAll(a, b);
    await b.restart();
    expect([a.store.alerts, b.store.queue.ops()]).toEqual([[], []]);
    expect(b.store.alerts).toMatchObject([
      {
        kind: 'room_gone',
        roomName: 'Choir',
        marks: [
          { name: 'Ben Okoro', status: 'present' },
          { name: 'Ana Lima', status: 'absent' },
        ],
      },
    ]);
  });

  test.each(['kept', 'deleted'])('offline, and used meanwhile, waits to be %s', async (answer) => {
    const { a, b, roomId, keys, api } = await setUp();
    await a.actions.mark(keys[0], 'present', 'scan');
    await a.actions.deleteRoom(roomId);
    await b.actions.mark(keys[1], 'present', 'scan');
    await syncAll(b, a);
    await a.restart();
    await syncAll(a);
    expect(a.store.alerts).toMatchObject([{ kind: 'room_in_use', roomName: 'Choir' }]);
    expect((await api.rooms())[0].marks).toHaveLength(1);

    if (answer === 'kept') await a.store.discard(({ change }) => change.entity === 'room');
    else await a.store.dismiss(a.store.alerts);
    await syncAll(a);
    expect([a.store.alerts, a.store.queue.ops()]).toEqual([[], []]);
    expect((await api.rooms()).map(({ marks }) => marks.length)).toEqual(
      answer === 'kept' ? [2] : [],
    );
  });

  test('goes unasked when the only new marks are its own, whose reply was lost', async () => {
    const { a, roomId, keys, api } = await setUp();
    await a.actions.mark(keys[0], 'present', 'scan');
    await a.client.ask();
    await a.actions.deleteRoom(roomId);
    await syncAll(a);
    expect(await api.rooms()).toEqual([]);
  });
});
