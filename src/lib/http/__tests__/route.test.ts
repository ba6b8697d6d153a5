import { setTimeout } from 'node:timers/promises';

import { describe, expect, test, vi } from 'vitest';
import * as z from 'zod';

import { ApiError, readBody, route } from '..';
import { answer, post } from './calls';

const echo = route((request) => readBody(request, z.object({ text: z.string() })));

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

describe('a streamed reply', () => {
  function endless(signal?: AbortSignal) {
    const source = { made: 0, ended: false };
    async function* parts() {
      try {
        for (;;) yield `${source.made++},`;
      } finally {
        source.ended = true;
      }
    }
    return { source, reply: route(async () => parts())(new Request(post(null), { signal })) };
  }

  const failingAfter = (...parts: string[]) =>
    route(async () =>
      (async function* () {
        yield* parts;
        throw new ApiError(503, 'busy', 'Try again');
      })(),
    )(post(null));

  test('is made no faster than it is read, and ends when its reader does', async () => {
    const { source, reply } = endless();
    const reader = (await reply).body!.getReader();
    expect(Buffer.from((await reader.read()).value!).toString()).toBe('0,');
    await setTimeout(20);
    expect(source).toEqual({ made: 2, ended: false });
    await reader.cancel();
    expect(source.ended).toBe(true);
  });

  test('ends when its caller has left before it began', async () => {
    const { source, reply } = endless(AbortSignal.abort());
    await reply;
    expect(source.ended).toBe(true);
  });

  test('is an ordinary refusal if it fails before any text', async () => {
    expect(await answer(failingAfter('', ''))).toMatchObject({ status: 503, code: 'busy' });
  });

  test('breaks off if it fails later', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    await expect((await failingAfter('[1', ',2')).text()).rejects.toThrow();
    expect(log).toHaveBeenCalledOnce();
    log.mockRestore();
  });
});
