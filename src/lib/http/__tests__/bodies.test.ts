import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import * as z from 'zod';

import { readBody, route, withUpload } from '..';
import { answer, post } from './calls';

const form = route((request) => readBody(request, z.object({ text: z.string() })));

const uploadAs = (id: string, work = async (body: unknown): Promise<object> => ({ body })) =>
  route((request) => withUpload(request, { id }, z.unknown(), work));
const upload = uploadAs('ana');

const TOO_LARGE = { status: 413, code: 'too_large' };

/** A call whose body the test sends piece by piece. */
function openCall(handler = upload) {
  let body!: ReadableStreamDefaultController;
  const reply = handler(post(new ReadableStream({ start: (stream) => void (body = stream) })));
  return {
    reply,
    send: (text: string | Buffer) => body.enqueue(Buffer.from(text)),
    end: () => body.close(),
    drop: () => body.error(new Error('Connection lost')),
  };
}

test('a body that does not fit is 400 and names the field', async () => {
  expect(await answer(form(post('{"text":1}')))).toEqual({
    status: 400,
    code: 'invalid',
    message: expect.stringMatching(/^text: /),
  });
});

test.each([[null], ['{"text":'], [Buffer.from('{"text":"é"}', 'latin1')]])(
  '%s is not JSON',
  async (body) => {
    expect(await answer(form(post(body)))).toEqual({
      status: 400,
      code: 'invalid',
      message: 'body: Not valid JSON',
    });
  },
);

describe.each([
  ['a form', form, 16_000],
  ['an upload', upload, 5_000_000],
])('%s', (_, handler, bytes) => {
  test(`of ${bytes} bytes is read, and one that says it is larger is not`, async () => {
    expect((await handler(post('{"text":""}'.padEnd(bytes)))).status).toBe(200);
    const request = post('{}', { 'Content-Length': String(bytes + 1) });
    expect(await answer(handler(request))).toMatchObject(TOO_LARGE);
    expect(request.bodyUsed).toBe(false);
  });

  test('without an end is refused once it passes the limit', async () => {
    const endless = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(9000)) });
    expect(await answer(handler(post(endless)))).toMatchObject(TOO_LARGE);
  });
});

describe('structure', () => {
  test.each([
    ['millions of values', `[${'0,'.repeat(2_400_000)}`, TOO_LARGE],
    ['millions of empty lists', `[${'[],'.repeat(1_600_000)}`, TOO_LARGE],
    ['lists in lists', '['.repeat(2_400_000), { status: 400, code: 'invalid' }],
  ])('%s are refused before the body has ended', async (_, text, refusal) => {
    const call = openCall();
    call.send(text);
    expect(await answer(call.reply)).toMatchObject(refusal);
  });

  test('inside a text does not count', async () => {
    const body = ['\\', '"[{,'.repeat(300_000)];
    expect(await answer(upload(post(JSON.stringify(body))))).toEqual({ status: 200, body });
  });

  test('any JSON comes through, wherever it is cut', async () => {
    const json = fc.json({ maxDepth: 5, stringUnit: 'binary' });
    const cutUp = fc.asyncProperty(json, fc.integer({ min: 1, max: 9 }), async (text, size) => {
      const call = openCall();
      const bytes = Buffer.from(text);
      for (let at = 0; at < bytes.length; at += size) call.send(bytes.subarray(at, at + size));
      call.end();
      expect((await answer(call.reply)).body).toEqual(JSON.parse(text));
    });
    await fc.assert(cutUp, { seed: 1, numRuns: 50 });
  });
});

describe('pace', () => {
  beforeEach(
    () => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] }),
  );
  afterEach(() => void vi.useRealTimers());

  test('5 MB arrive over a link of 20 kbit/s that stops for 20 s now and then', async () => {
    const call = openCall();
    call.send('{}');
    for (let part = 1; part < 500; part++) {
      await vi.advanceTimersByTimeAsync(part % 10 ? 4000 : 24_000);
      call.send(' '.repeat(10_000));
    }
    call.end();
    expect((await call.reply).status).toBe(200);
  });

  test('a body that stalls is refused after 30 s, however much came before', async () => {
    const call = openCall();
    call.send(' '.repeat(4_900_000));
    await vi.advanceTimersByTimeAsync(30_100);
    expect(await answer(call.reply)).toMatchObject({ status: 408, code: 'too_slow' });
  });

  test('so is one that only drips', async () => {
    const call = openCall(form);
    for (let second = 0; second < 32; second++) {
      call.send(' ');
      await vi.advanceTimersByTimeAsync(1000);
    }
    expect((await call.reply).status).toBe(408);
  });
});

describe('many uploads', () => {
  const LARGE = '{}'.padEnd(4_900_000);
  const statusOf = async (id: string, body: string) => (await uploadAs(id)(post(body))).status;

  async function holdOpen(ids: string[]) {
    const calls = ids.map((id) => openCall(uploadAs(id)));
    for (const call of calls) call.send(LARGE);
    await setImmediate();
    return () => Promise.all(calls.map((call) => (call.drop(), call.reply)));
  }

  test('of one account are refused past its share, until one ends', async () => {
    const drop = await holdOpen(['ana', 'ana']);
    const refused = await upload(post(LARGE));
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '5']);
    expect(await statusOf('ben', LARGE)).toBe(200);
    await drop();
    expect(await statusOf('ana', LARGE)).toBe(200);
  });

  test('of many accounts are refused past the bound, while a roll call still syncs', async () => {
    const drop = await holdOpen([...'0123456789']);
    expect(await statusOf('ben', LARGE)).toBe(503);
    expect(await statusOf('ben', '{}'.padEnd(60_000))).toBe(200);
    await drop();
    expect(await statusOf('ben', LARGE)).toBe(200);
  });

  test('count while they wait for the database', async () => {
    let finish!: (reply: object) => void;
    const work = new Promise<object>((resolve) => (finish = resolve));
    const waiting = [1, 2].map(() => uploadAs('ana', () => work)(post(LARGE)));
    await setImmediate();
    expect(await statusOf('ana', LARGE)).toBe(429);
    finish({});
    await Promise.all(waiting);
  });
});
