import { expect, test, vi } from 'vitest';
import * as z from 'zod';

import { ApiError, readBody, route } from '..';

const echo = route((request) => readBody(request, z.object({ text: z.string() })));

function post(body: BodyInit | null, headers: HeadersInit = {}): Request {
  const init = { method: 'POST', body, headers, duplex: 'half' };
  return new Request('http://server.test/echo', init);
}

async function answer(response: Promise<Response>) {
  const { status } = await response;
  return { status, ...(await (await response).json()) };
}

test('a body that does not fit is 400 and names the field', async () => {
  expect(await answer(echo(post('{"text":1}')))).toEqual({
    status: 400,
    code: 'invalid',
    message: expect.stringMatching(/^text: /),
  });
});

test.each([[null], ['{"text":'], [Buffer.from('{"text":"é"}', 'latin1')]])(
  '%s is not JSON',
  async (body) => {
    expect(await answer(echo(post(body)))).toEqual({
      status: 400,
      code: 'invalid',
      message: 'body: Not valid JSON',
    });
  },
);

test('a body of 5 MB is read, and one that says it is larger is not', async () => {
  expect((await echo(post('{"text":""}'.padEnd(5_000_000)))).status).toBe(200);
  const request = post('{}', { 'Content-Length': '5000001' });
  expect(await answer(echo(request))).toMatchObject({ status: 413, code: 'too_large' });
  expect(request.bodyUsed).toBe(false);
});

test('a body without an end is refused once it passes the limit', async () => {
  const endless = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(1e6)) });
  expect(await answer(echo(post(endless)))).toMatchObject({ status: 413, code: 'too_large' });
});

test('no reply is cached', async () => {
  expect((await echo(post('{"text":""}'))).headers.get('cache-control')).toContain('no-store');
});

test('a 429 says in whole seconds when to try again', async () => {
  const error = new ApiError(429, 'resend_wait', 'Wait', { retryAfterSeconds: 4.2 });
  const response = await route(() => Promise.reject(error))(post(null));
  expect(response.headers.get('retry-after')).toBe('5');
});

test('a failure is logged, and the caller learns nothing of it', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  const failing = route(() => Promise.reject(new Error('table "Mark" is broken')));
  expect(await answer(failing(post(null)))).toEqual({
    status: 500,
    code: 'server_error',
    message: 'The server failed. Try again.',
  });
  expect(log.mock.calls.join()).toContain('is broken');
  log.mockRestore();
});
