import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { postgresUrl } from '@/lib/testing/fresh-database';

import { COMMAND, NO_SETTINGS } from '../../../e2e/support/server-process';
import { ACCOUNT, call, emptySettings, register, roomOps, run, start } from './operator';

const NAMES = ['O\'Neil "Q" \\ $1', '李雷 😀', ...Array.from({ length: 98 }, (_, n) => `P${n}`)];

async function backedUpServer(days: number) {
  const env = await emptySettings();
  const server = await start(env);
  const token = await register(server.url);
  const sync = (ops: object[], cursor: string | null = null) =>
    call(`${server.url}/sync`, token, { ops, cursor });
  const ops = roomOps(NAMES, days);
  while (ops.length > 0) await sync(ops.splice(0, 1000));
  const { rooms } = await call(`${server.url}/rooms`, token);
  expect(rooms[0].marks).toHaveLength(NAMES.length * days);

  const file = `${env.DATA_DIR}/backup.gz`;
  // PostgreSQL is backed up under a running server.
  if (!postgresUrl) await server.stop();
  expect((await run(['backup', file], env)).stdout).toBe(`Backed up 1 account to ${file}.\n`);
  await server.stop();
  return { env, server, token, sync, rooms, file };
}

test('a restore brings back the backup, and an old cursor then pulls from the start', async () => {
  const { env, server, token, sync, rooms, file } = await backedUpServer(2);
  await server.restart();
  const before = await sync(roomOps(['Too late']));
  await server.stop();

  expect((await run(['restore', file], env)).stderr).toContain('Add --replace');
  expect((await run(['restore', file, '--replace'], env)).stdout).toContain('Restored 1 account.');

  await server.restart();
  expect(await call(`${server.url}/rooms`, token)).toEqual({ rooms });
  const after = await sync([], before.cursor);
  expect(after.generation).not.toBe(before.generation);
  expect(after.changes.marks).toHaveLength(200);
}, 180_000);

test('a backup moves whole to a new server, also to the other kind of database', async () => {
  const { env, rooms, file } = await backedUpServer(25);
  expect((await stat(file)).mode & 0o077).toBe(0);
  const secret = await readFile(`${env.DATA_DIR}/secret`, 'utf8');
  expect(gunzipSync(await readFile(file)).toString()).not.toContain(secret);

  const elsewhere = await emptySettings(true);
  expect((await run(['restore', file], elsewhere)).code).toBe(0);
  const { url } = await start(elsewhere);
  const { token } = await call(`${url}/auth/login`, undefined, ACCOUNT);
  expect(await call(`${url}/rooms`, token)).toEqual({ rooms });
}, 180_000);

test('a file that is cut short, foreign or missing changes nothing', async () => {
  const { env, server, token, rooms, file } = await backedUpServer(2);
  const whole = await readFile(file);
  const newer = gunzipSync(whole).toString().replace('"migrations":[', '"migrations":["9999",');
  const bad = { cut: whole.subarray(0, -200), text: 'name\nAna\n', newer: gzipSync(newer) };
  for (const [name, bytes] of Object.entries(bad)) await writeFile(`${file}.${name}`, bytes);

  for (const name of [...Object.keys(bad), 'missing']) {
    const { code, stderr } = await run(['restore', '--replace', `${file}.${name}`], env);
    expect({ name, code }).toEqual({ name, code: 1 });
    expect(stderr).toMatch(/^Cannot restore .* Nothing was changed\.\n$/);
  }
  expect((await run(['backup', file], env)).stderr).toContain('already exists');
  expect((await run(['backup', `${file}.d/new`], env)).stderr).toMatch(/^.*no such file.*\n$/);

  await server.restart();
  expect(await call(`${server.url}/rooms`, token)).toEqual({ rooms });
}, 180_000);

function launch(args: string[], env: Record<string, string>, nodeOptions: string[] = []) {
  const child = spawn(process.execPath, [...nodeOptions, COMMAND, ...args], {
    env: { ...process.env, ...NO_SETTINGS, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, closed: once(child, 'close') };
}

const filesIn = async (folder: string) => (await readdir(folder, { recursive: true })).sort();

test('a backup that is killed as it writes leaves no file', async () => {
  const env = await emptySettings();
  await (await start(env)).stop();
  const folder = (await emptySettings(true)).DATA_DIR;
  const dieAtFirstBytes = `import zlib from 'node:zlib';
    const { push } = zlib.Gzip.prototype;
    zlib.Gzip.prototype.push = function (chunk) {
      setImmediate(() => process.kill(process.pid, 'SIGKILL'));
      return chunk && push.call(this, chunk);
    };`;
  const preload = ['--import', `data:text/javascript,${encodeURIComponent(dieAtFirstBytes)}`];
  const { closed } = launch(['backup', `${folder}/cut.gz`], env, preload);
  expect(await closed).toEqual([null, 'SIGKILL']);
  expect(await filesIn(folder)).toEqual([]);
}, 180_000);

test.skipIf(process.platform === 'win32')(
  'a restore that is killed halfway changes nothing and takes no room',
  async () => {
    const { env, server, token, rooms, file } = await backedUpServer(25);
    const pipe = `${file}.pipe`;
    execFileSync('mkfifo', [pipe]);
    // A start rewrites the database's caches.
    const lasting = async () => (await filesIn(env.DATA_DIR)).filter((name) => /\d$/.test(name));
    const before = await lasting();

    const { child, closed } = launch(['restore', '--replace', pipe], env);
    const feed = await open(pipe, 'w');
    // Stored, not compressed, so the write ends only once most of the rows have been read.
    await feed.writeFile(gzipSync(gunzipSync(await readFile(file)), { level: 0 }).subarray(0, -9));
    child.kill('SIGKILL');
    await closed;
    await feed.close();

    await server.restart();
    expect(await call(`${server.url}/rooms`, token)).toEqual({ rooms });
    expect(await lasting()).toEqual(before);
  },
  180_000,
);

test.skipIf(postgresUrl)('a folder with no database is not backed up as if empty', async () => {
  const env = await emptySettings();
  expect((await run(['backup', `${env.DATA_DIR}/b`], env)).stderr).toContain('has no database');
  expect(await readdir(env.DATA_DIR)).toEqual([]);
});
