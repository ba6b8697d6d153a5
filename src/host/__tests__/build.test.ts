import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { glob } from 'tinyglobby';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { postgresUrl } from '@/lib/testing/fresh-database';

import { NO_SETTINGS } from '../../../e2e/support/server-process';
import lockfile from '../../../package-lock.json';
import { loadApiRoutes } from '../api-routes';
import { ACCOUNT, call, emptySettings, register } from './operator';

describe.skipIf(postgresUrl)('the build', () => {
  test("runs under Next's own server", async () => {
    const settings = { ...NO_SETTINGS, ...(await emptySettings()), NEXT_TELEMETRY_DISABLED: '1' };
    const start = ['node_modules/next/dist/bin/next', 'start', '-H', '127.0.0.1', '-p', '0'];
    const next = spawn(process.execPath, start, {
      env: { ...process.env, ...settings, NODE_ENV: 'production', NO_COLOR: '1' },
    });
    const closed = once(next, 'close');
    onTestFinished(async () => void (next.kill('SIGKILL'), await closed));
    let output = '';
    next.stdout.on('data', (text) => (output += text));

    const url = await vi.waitUntil(() => /http:\/\/127\S+/.exec(output)?.[0], 50_000);
    expect((await call(`${url}/me`, await register(url))).user.email).toBe(ACCOUNT.email);
  }, 180_000);

  test('holds src/lib once', async () => {
    const holders = [];
    for (const file of await glob('dist/{api,node_modules}/**/*.{js,mjs}'))
      if ((await readFile(file, 'utf8')).includes('The database is not open.')) holders.push(file);
    expect(holders).toHaveLength(1);
  });

  test('carries the licence of each library in it, and `npm audit --omit=dev` sees them all', async () => {
    const files = await glob('dist/{api,web,node_modules/*}/licences.txt');
    const text = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
    const shipped = [...text.matchAll(/^==== (\S+@\S+)/gm)].map(([, library]) => library);
    expect(shipped.map((library) => library.replace(/@[^@]+$/, ''))).toEqual(
      expect.arrayContaining(['next', 'better-auth', '@electric-sql/pglite', 'expo', 'zxing-wasm']),
    );
    expect(text).toMatch(/==== helmet@.*\s+The MIT License\s+Copyright/);

    const locked: Record<string, { name?: string; version?: string; dev?: boolean }> =
      lockfile.packages;
    const audited = Object.entries(locked)
      .filter(([, { dev }]) => !dev)
      .map(
        ([folder, { name, version }]) =>
          `${name ?? folder.split('node_modules/').pop()}@${version}`,
      );
    expect(shipped.filter((library) => !audited.includes(library))).toEqual([]);
  });

  test('a dynamic route matches, after the fixed ones', async () => {
    const { DATA_DIR: folder } = await emptySettings();
    const files = {
      'node_modules/next/setup-node-env.js': '',
      'route.js': 'exports.handler = async () => {};',
      'routes.json': JSON.stringify({
        routes: [
          { pathname: '/cards/[id]', file: 'route.js', methods: ['GET'] },
          { pathname: '/cards/new', file: 'route.js', methods: ['POST'] },
        ],
        patterns: [{ source: '/cards/[id]', sourceRegex: '^[/]?/cards/(?<nxtPid>[^/]+?)(?:/)?$' }],
      }),
    };
    await mkdir(path.join(folder, 'node_modules/next'), { recursive: true });
    for (const [name, text] of Object.entries(files))
      await writeFile(path.join(folder, name), text);

    const { find } = await loadApiRoutes(folder);
    const methods = ['/cards/7', '/cards/new', '/cards/7/8'].map((url) => find(url)?.methods);
    expect(methods).toEqual([['GET', 'HEAD'], ['POST'], undefined]);
  });
});
