import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { postgresUrl } from '@/lib/testing/fresh-database';

import { startServer, type RunningServer } from '../../../e2e/support/server-process';
import { ACCOUNT, emptySettings, register, roomOps, start } from './operator';

const AS_BROWSER = { headers: { accept: 'text/html,*/*' } };

describe.skipIf(postgresUrl)('one port', () => {
  let server: RunningServer;
  const get = (path: string, init?: RequestInit) => fetch(server.url + path, init);
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.dispose());

  test.each(['/', '/sign-in', '/room/1/scan?date=2026-03-01'])('%s is the app', async (path) => {
    const page = await get(path, AS_BROWSER);
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(await page.text()).toContain('<div id="root">');
  });

  test('scripts are compressed and cached for good', async () => {
    const [, path] = /<script src="([^"]+)"/.exec(await (await get('/')).text())!;
    const { headers } = await get(path, { method: 'HEAD' });
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each([
    ['/rooms', AS_BROWSER, 401, 'signed_out'],
    ['/sync', AS_BROWSER, 405, 'wrong_method'],
    ['/auth/nothing', AS_BROWSER, 404, 'not_found'],
    ['/sign-in', { method: 'POST' }, 404, 'not_found'],
    ['/_expo/static/js/web/gone.js', {}, 404, 'not_found'],
    ['/%zz', {}, 404, 'not_found'],
  ])('%s is refused in JSON', async (path, init, status, code) => {
    const reply = await get(path, init);
    expect([reply.status, (await reply.json()).code]).toEqual([status, code]);
  });

  test('a backwards range gets the whole file', async () => {
    expect((await get('/', { headers: { range: 'bytes=9-1' } })).status).toBe(200);
  });

  test('a body of unstated length is refused past the limit, and its rest is let go', async () => {
    const upload = request(`${server.url}/auth/login`, { method: 'POST' });
    upload.write(' ');
    upload.end(Buffer.alloc(30_000_000, ' '));
    const [[reply]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);
    expect([reply.statusCode, await json(reply)]).toMatchObject([413, { code: 'too_large' }]);
  });

  test('a large reply is compressed, whole or streamed, and a small one is not', async () => {
    const token = await register(server.url);
    const headers = { authorization: `Bearer ${token}`, 'accept-encoding': 'gzip, br' };
    const ops = roomOps(Array.from({ length: 200 }, (_, index) => `Person ${index}`));
    const pushed = await get('/sync', { method: 'POST', headers, body: JSON.stringify({ ops }) });
    const [rooms, me] = await Promise.all([get('/rooms', { headers }), get('/me', { headers })]);

    const encodings = [pushed, rooms, me].map((reply) => reply.headers.get('content-encoding'));
    expect(encodings).toEqual(['br', 'br', null]);
    expect((await rooms.json()).rooms[0].marks).toHaveLength(200);
  });

  test('only a caller who is signed in may send more than a form', async () => {
    const body = JSON.stringify({ ops: [], password: 'x'.repeat(4_900_000) });
    expect((await get('/auth/login', { method: 'POST', body })).status).toBe(413);
    expect((await get('/sync', { method: 'POST', body })).status).toBe(401);
  });

  test('it names the command for phones', () => {
    expect(server.output()).toContain('npm run lan');
  });

  test.each(['/', '/health', '/nothing'])('%s has the security headers', async (path) => {
    const { headers } = await get(path);
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('permissions-policy')).toContain('camera=(self)');
  });
});

describe.skipIf(postgresUrl)('the limit on new accounts from one address', () => {
  async function serverWithLimitUsedUp(env: object, headersOf: (n: number) => HeadersInit) {
    const { url } = await start({ ...(await emptySettings()), ...env });
    const attempt = async (headers: HeadersInit) => {
      const body = JSON.stringify(ACCOUNT);
      return (await fetch(`${url}/auth/register`, { method: 'POST', headers, body })).status;
    };
    await register(url);
    for (let n = 0; n < 100; n++) await attempt(headersOf(n));
    return attempt;
  }

  test('ignores what a caller says of its address', async () => {
    const claim = (n: number) => ({
      'x-forwarded-for': `192.0.2.${n}`,
      'x-client-address': `192.0.2.${n}`,
    });
    const attempt = await serverWithLimitUsedUp({}, claim);
    expect(await attempt(claim(200))).toBe(429);
  }, 180_000);

  test('behind a trusted proxy counts the address that the proxy added', async () => {
    const via = (claimed: number, seen: number) => ({
      'x-forwarded-for': `192.0.2.${claimed}, 198.51.100.${seen}`,
    });
    const attempt = await serverWithLimitUsedUp({ TRUST_PROXY: 'loopback' }, (n) => via(n, 1));
    expect(await attempt(via(200, 1))).toBe(429);
    expect(await attempt(via(200, 2))).toBe(409);
  }, 180_000);
});
