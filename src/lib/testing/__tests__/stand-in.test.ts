import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { ApiCaller } from '../api-caller';
import { createAccount } from '../create-account';
import { roomOp } from '../sample-ops';
import { faults, StandIn } from '../stand-in';

let standIn: StandIn;
let url: string;
beforeAll(async () => {
  standIn = await StandIn.start();
  url = await standIn.listen();
});
afterAll(() => standIn.close());

describe.each(['over HTTP', 'called directly'])('the stand-in, %s', (way) => {
  let phone: ApiCaller;
  beforeEach(async () => {
    standIn.heal();
    const { token } = await createAccount();
    phone = new ApiCaller(way === 'over HTTP' ? url : standIn.handle, token);
  });

  test('loses a request before it takes effect', async () => {
    standIn.inject(faults.loseRequest);
    await expect(phone.push(roomOp())).rejects.toThrow();
    expect(await phone.rooms()).toEqual([]);
  });

  test('loses a reply after the call took effect', async () => {
    standIn.inject(faults.loseReply);
    await expect(phone.push(roomOp())).rejects.toThrow();
    expect(await phone.rooms()).toHaveLength(1);
  });

  test('fails and refuses the chosen route, as often as asked', async () => {
    standIn.inject(faults.fail, { path: '/rooms', times: 2 });
    standIn.inject(faults.refuse(401, 'signed_out', 'Sign in again'), { path: '/rooms' });
    const statuses = [];
    for (const path of ['/me', '/rooms', '/rooms', '/rooms', '/rooms'])
      statuses.push((await phone.call('GET', path)).status);
    expect(statuses).toEqual([200, 500, 500, 401, 200]);
  });

  test('delays a call and then serves it', async () => {
    standIn.inject(faults.delay(100));
    const started = performance.now();
    expect(await phone.push(roomOp())).toEqual([200]);
    expect(performance.now() - started).toBeGreaterThan(95);
  });

  test('answers with a Wi-Fi sign-in page', async () => {
    standIn.inject(faults.wifiSignInPage);
    await expect(phone.sync()).rejects.toThrow(SyntaxError);
  });
});
