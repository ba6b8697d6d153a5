import type { SyncRequest } from '@qr-attendance/rules';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { ApiCaller } from '../../../../../../src/lib/testing/api-caller';
import { createAccount } from '../../../../../../src/lib/testing/create-account';
import { StandIn } from '../../../../../../src/lib/testing/stand-in';
import type { Caller } from '../sync-client';
import { callerOver, TestPhone } from '../../testing/test-phone';

export { faults } from '../../../../../../src/lib/testing/stand-in';

const DATE = '2026-01-05';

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
