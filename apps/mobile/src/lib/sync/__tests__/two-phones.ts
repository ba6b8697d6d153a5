import type { SyncRequest } from '@qr-attendance/rules';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';

import { ApiCaller } from '../../../../../../src/lib/testing/api-caller';
import { createAccount } from '../../../../../../src/lib/testing/create-account';
import { StandIn } from '../../../../../../src/lib/testing/stand-in';
import { LocalStore } from '../../store/local-store';
import type { Caller } from '../sync-client';
import { callerOver, TestPhone } from '../../testing/test-phone';

export { faults } from '../../../../../../src/lib/testing/stand-in';

const DATE = '2026-01-05';

/** Twice round, so that each has what the others sent. */
export async function syncAll(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) await phone.client.run();
}

/** Call at the top of a test file. Each call of the result gives two phones that share a synced room. */
export function withStandIn() {
  let server: StandIn;
  beforeAll(async () => void (server = await StandIn.start()));
  afterEach(() => server.heal());
  afterAll(() => server.close());

  return async (people = ['Ana Lima', 'Ben Okoro', 'Cy Tran']) => {
    const { token, user } = await createAccount();
    const requests: SyncRequest[] = [];
    const send = callerOver(server.handle, token);
    const call: Caller = (request) => (requests.push(request.body as SyncRequest), send(request));
    const [a, b] = [await TestPhone.start(call), await TestPhone.start(call)];
    const { roomId, ids } = await a.createRoom('Choir', people);
    await a.client.run();
    await b.client.run();
    requests.length = 0;
    const day = { roomId, date: DATE };
    const keys = ids.map((participantId) => ({ ...day, participantId }));
    const api = new ApiCaller(server.handle, token);
    return { server, user, call, requests, api, a, b, roomId, day, keys };
  };
}

/** Stops the clocks, and moves them on only between actions, so that their order is certain. */
export function withSteppedTime() {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-01-20T12:00') });
    const { act } = LocalStore.prototype;
    const spy = vi.spyOn(LocalStore.prototype, 'act');
    spy.mockImplementation(function (this: LocalStore, ...parts) {
      vi.setSystemTime(Date.now() + 1000);
      return act.apply(this, parts);
    });
    return () => (spy.mockRestore(), vi.useRealTimers());
  });
}
