import { randomUUID } from 'node:crypto';

import type { SyncRequest } from '@qr-attendance/rules';
import { describe, expect, test } from 'vitest';

import { copyAccountData } from '../../../../../../src/lib/testing/copy-account-data';
import type { Fault } from '../../../../../../src/lib/testing/stand-in';
import { CallError } from '../../api/call-error';
import { TIMEOUT_MS } from '../../api/request';
import { isComplete } from '../../store/sync-record';
import { TestPhone } from '../../testing/test-phone';
import { OP_FAILED, type Caller } from '../sync-client';
import { faults, syncAll, withStandIn } from './two-phones';

const setUp = withStandIn();
const names = (count: number) => Array.from({ length: count }, (_, index) => `Person ${index}`);

test('on a slow link the marks go first, and the pull creeps on to its end', async () => {
  const { call, api, roomId, day, keys } = await setUp(names(5));
  let [elapsed, bytesPerMs] = [0, Infinity];
  const slowCall: Caller = async (request) => {
    const reply = await call(request);
    const ms = JSON.stringify([request.body, reply]).length / bytesPerMs;
    elapsed += Math.min(ms, TIMEOUT_MS);
    if (ms > TIMEOUT_MS) throw new CallError('timeout', 'Timed out');
    return reply;
  };
  const phone = await TestPhone.start(slowCall, { clock: () => Date.now() + elapsed });
  await phone.client.run();
  const rows = names(2000).map((name) => ({ name }));
  await api.call('POST', '/import', { id: randomUUID(), roomId, rows });

  bytesPerMs = 5;
  for (const key of keys) await phone.actions.mark(key, 'present', 'scan');
  await phone.client.keep(await phone.client.ask());
  expect(phone.store.queue.size).toBe(0);
  expect((await api.rooms())[0].marks).toHaveLength(5);
  await phone.client.run();
  expect(phone.store.view.in(roomId).participantCount).toBe(2005);
  expect([(await phone.day(day)).presentCount, isComplete(phone.store.record)]).toEqual([5, true]);
});

test('when an older copy of the database is put back and written to, every mark ends everywhere', async () => {
  const { a, b, api, user, day, keys } = await setUp(names(8));
  const putBack = await copyAccountData(user.id);
  for (const key of keys.slice(0, 3)) await a.actions.mark(key, 'present', 'scan');
  await a.client.run();
  await putBack();
  for (const key of keys.slice(3)) await b.actions.mark(key, 'present', 'scan');
  await syncAll(b, a);
  expect((await api.rooms())[0].marks).toHaveLength(8);
  for (const phone of [a, b]) expect((await phone.day(day)).presentCount).toBe(8);
});

describe('a 500', () => {
  const failsOn =
    (text: string): Fault =>
    async (request, serve) =>
      (await request.clone().text()).includes(text) ? faults.fail(request, serve) : serve(request);

  test('that one op causes holds up no other, and that op goes once it can', async () => {
    const { server, a, api, keys, requests } = await setUp(names(20));
    server.inject(failsOn(keys[7].participantId), { times: Infinity });
    for (const key of keys.slice(0, 19)) await a.actions.mark(key, 'present', 'scan');
    await expect(a.client.run()).rejects.toBe(OP_FAILED);
    expect([a.store.queue.size, (await api.rooms())[0].marks.length]).toEqual([1, 18]);

    requests.length = 0;
    await a.actions.mark(keys[19], 'present', 'scan');
    await expect(a.client.run()).rejects.toBe(OP_FAILED);
    expect(requests[0].ops).toMatchObject([{ payload: keys[19] }]);
    server.heal();
    await a.client.run();
    expect((await api.rooms())[0].marks).toHaveLength(20);
  });

  test('that a new person causes lets their mark follow them by itself', async () => {
    const { server, a, api, roomId, day } = await setUp();
    server.inject(failsOn('Di Late'), { times: Infinity });
    const form = { name: 'Di Late', externalId: null, notes: null };
    const participantId = await a.actions.addParticipant(roomId, form);
    await a.actions.mark({ ...day, participantId }, 'present', 'scan');
    await expect(a.client.run()).rejects.toBe(OP_FAILED);
    server.heal();
    await a.client.run();
    expect((await api.rooms())[0].marks).toMatchObject([{ participantId }]);
  });

  test('that every call gets is one failed try of two requests', async () => {
    const { server, a, keys, requests } = await setUp();
    for (const key of keys) await a.actions.mark(key, 'present', 'scan');
    server.inject(faults.fail, { times: Infinity });
    await expect(a.client.run()).rejects.toMatchObject({ code: 'server_error' });
    expect(requests.map(({ ops }: SyncRequest) => ops.length)).toEqual([4, 0]);
  });
});

test('a reply that only a later release can read says "Update the app", and the queue stays', async () => {
  const { server, a, b, keys } = await setUp();
  await b.actions.mark(keys[1], 'present', 'scan');
  await b.client.run();
  await a.actions.mark(keys[0], 'present', 'scan');
  server.inject(async (request, serve) => {
    const text = await (await serve(request)).text();
    return new Response(text.replace('"present"', '"late"'));
  });
  await expect(a.client.run()).rejects.toThrow('Update the app');
  await a.actions.mark(keys[2], 'present', 'scan');
  expect(a.store.queue.markCount).toBe(2);
});
