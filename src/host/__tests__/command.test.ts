import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { describe, expect, test, vi } from 'vitest';

import { postgresUrl } from '@/lib/testing/fresh-database';

import manifest from '../../../package.json';
import { ACCOUNT, call, emptySettings, register, run, start } from './operator';

async function expectRefusal(args: string[], env: Record<string, string>, words: string) {
  const { code, stderr } = await run(args, env);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(words)]);
  expect(code).toBe(1);
  expect(stderr).not.toContain('hunter2');
}

test('SIGTERM lets a running request finish, and what it wrote is there afterwards', async () => {
  const server = await start(await emptySettings());
  const slow = request(`${server.url}/auth/register`, {
    method: 'POST',
    headers: { expect: '100-continue' },
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 10_000);
  const [reply] = await once(slow.end(JSON.stringify(ACCOUNT)), 'response');
  const { token } = (await json(reply)) as { token: string };
  expect(await stopped).toBe(0);
  // Printed only once the database is closed and its folder unlocked.
  expect(server.output()).toContain('Stopped.');

  await server.restart();
  expect((await call(`${server.url}/me`, token)).user.email).toBe(ACCOUNT.email);
  expect(server.output()).not.toContain(token);
  expect(server.output()).not.toContain(ACCOUNT.password);
});

test("plan sets an account's plan", async () => {
  const env = await emptySettings();
  const server = await start(env);
  const token = await register(server.url);
  if (!postgresUrl) await server.stop();

  await expectRefusal(['plan', 'bo@example.com', 'paid'], env, 'No account has the address');
  await expectRefusal(['plan', ACCOUNT.email, 'gold'], env, 'free, paid');
  expect((await run(['plan', ACCOUNT.email, 'paid'], env)).code).toBe(0);

  if (!postgresUrl) await server.restart();
  expect((await call(`${server.url}/me`, token)).user.plan).toBe('paid');
});

describe.skipIf(postgresUrl)('whatever the database', () => {
  test('it has --help and --version, and names a mistyped command', async () => {
    expect((await run(['--version'])).stdout).toBe(`${manifest.version}\n`);
    expect((await run(['--help'])).stdout).toMatch(/start[^]*plan[^]*backup[^]*restore[^]*PORT/);
    expect((await run(['bakup'])).stderr).toContain("unknown command 'bakup'");
  });

  test('a taken port and a locked folder are refused in one line', async () => {
    const env = await emptySettings();
    const PORT = new URL((await start(env)).url).port;
    await Promise.all([
      expectRefusal([], { ...(await emptySettings()), PORT }, `Port ${PORT} is in use`),
      expectRefusal([], env, 'in use by another process'),
      expectRefusal(['backup', `${env.DATA_DIR}/b`], env, 'in use by another process'),
    ]);
  });

  test.skipIf(process.platform === 'win32')('a suspended server keeps its folder', async () => {
    const env = await emptySettings();
    const { pid, url } = await start(env);
    process.kill(pid, 'SIGSTOP');
    await expectRefusal([], env, 'in use by another process');
    process.kill(pid, 'SIGCONT');
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test.each([
    ['DATABASE_URL', 'mysql://ana:hunter2@127.0.0.1/db'],
    ['DATABASE_URL', 'postgresql://ana:hunter2@127.0.0.1:port/db'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
  ])('%s=%s is refused in one line', async (name, value) => {
    await expectRefusal([], { ...(await emptySettings()), [name]: value }, name);
  });

  test('SIGTERM to `npm start` reaches the server', async () => {
    const server = await start(await emptySettings(), { command: ['npm', 'start'] });
    expect(await server.stop()).toBe(0);
    expect(server.output()).toContain('Stopped.');
  }, 600_000);
});
