import fs from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { readSettings } from '@/lib/settings';
import { postgresUrl } from '@/lib/testing/fresh-database';
import { createScratch, type Scratch } from '@/lib/testing/scratch';

import { database, runSql, signingSecret, type Transaction } from '..';
import { openEmbedded } from '../embedded';
import { closeDatabase, openDatabase } from '../open';

let scratch: Scratch;
const inFolder = (...names: string[]) => path.join(scratch.env.DATA_DIR, ...names);
const open = (env = {}, migrations = 'prisma/migrations') =>
  openDatabase(readSettings({ ...scratch.env, ...env }), { migrations });
const addUser = (id: string) => database().user.create({ data: { id, name: id, email: id } });

beforeAll(async () => {
  scratch = await createScratch(postgresUrl);
});
afterEach(async () => {
  vi.restoreAllMocks();
  await closeDatabase();
  vi.useRealTimers();
});
afterAll(() => scratch.remove());

test('keeps its rows and its secret across restarts, after a first start that was cut short', async () => {
  await mkdir(inFolder('database.new'));
  await writeFile(inFolder('database.new', 'PG_VERSION'), '17');
  await open();
  await addUser('kept');
  const secret = signingSecret();
  await closeDatabase();

  await open();
  expect(await database().user.count({ where: { id: 'kept' } })).toBe(1);
  expect(signingSecret()).toBe(secret);
  expect(fs.statSync(inFolder('secret')).mode & 0o077).toBe(0);
  expect(JSON.stringify(await database().installation.findMany())).not.toContain(secret);
});

test('a migration that fails leaves nothing of itself', async () => {
  const folder = inFolder('migrations');
  await cp('prisma/migrations', folder, { recursive: true });
  await mkdir(path.join(folder, '9999_broken'));
  await writeFile(
    path.join(folder, '9999_broken/migration.sql'),
    'CREATE TABLE half (); SELECT 1/0;',
  );
  await expect(open({}, folder)).rejects.toThrow('division by zero');
  await open();
  expect(await database().$queryRaw`SELECT to_regclass('half')::text AS name`).toEqual([
    { name: null },
  ]);
});

test('an older release refuses the database', async () => {
  await open();
  await closeDatabase();
  await cp('prisma/migrations/0001_accounts', inFolder('older/0001_accounts'), { recursive: true });
  await expect(open({}, inFolder('older'))).rejects.toThrow('written by a newer release');
});

test('a transaction that fails at its commit is reported as failed', async () => {
  await open();
  const failsAtCommit = database().$transaction(async (tx) => {
    await tx.$executeRaw`CREATE TABLE late (n int UNIQUE DEFERRABLE INITIALLY DEFERRED)`;
    await tx.$executeRaw`INSERT INTO late VALUES (1), (1)`;
  });
  await expect(failsAtCommit).rejects.toThrow();
  await database().$executeRaw`CREATE TABLE late (n int UNIQUE DEFERRABLE INITIALLY DEFERRED)`;
  await expect(database().$executeRaw`INSERT INTO late VALUES (1), (1)`).rejects.toThrow(
    'late_n_key',
  );
  await expect(addUser('next')).resolves.toMatchObject({ id: 'next' });
});

test('any text reaches a statement as it is, alone or in an array', async () => {
  await open();
  const awkward = fc.constantFrom(...`'"\\{},;$ \n`, 'NULL', '--', "\\'", '$1', '李', '😀');
  const text = fc.string({ unit: awkward });
  const echo = 'SELECT $1::text AS one, to_json($2::text[]) AS many, $3::int AS n, $4::bool AS yes';
  const values = [text, fc.array(fc.option(text)), fc.integer(), fc.boolean()] as const;
  await fc.assert(
    fc.asyncProperty(...values, async (one, many, n, yes) => {
      expect(await runSql(echo, [one, many, n, yes])).toEqual([{ one, many, n, yes }]);
    }),
    { seed: 1, numRuns: 300 },
  );
  await expect(runSql(echo, ['a\0b', [], 1, true])).rejects.toThrow();
});

describe.skipIf(postgresUrl)('the embedded database', () => {
  test('syncs its log to the disk before a commit returns', async () => {
    await open();
    await addUser('renamed');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    const log = inFolder('database/pg_wal');
    const rename = (client: Transaction, name: string) =>
      client.$executeRaw`UPDATE "User" SET name = ${name}`;
    for (const commit of [
      () => rename(database(), 'a'),
      () => database().$transaction((tx) => rename(tx, 'b')),
      () => runSql('UPDATE "User" SET name = $1', ['c']),
    ]) {
      fsync.mockClear();
      await commit();
      const logFiles = fs.readdirSync(log).map((name) => fs.statSync(path.join(log, name)).ino);
      expect(logFiles).toContain(fs.fstatSync(fsync.mock.lastCall![0]).ino);
    }
  });

  test('vacuums and checkpoints on a timer', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    await open();
    await addUser('counted');
    const state = async () => {
      const [row] = await database().$queryRaw<{ users: number; checkpoint: string }[]>`
        SELECT reltuples::int AS users, (pg_control_checkpoint()).checkpoint_lsn::text AS checkpoint
        FROM pg_class WHERE relname = 'User'`;
      return row;
    };
    const before = await state();
    vi.advanceTimersByTime(5 * 60_000);
    await vi.waitUntil(async () => (await state()).checkpoint !== before.checkpoint, 30_000);
    expect((await state()).users).toBe(await database().user.count());
  });

  test('takes up its former folder again if a restore was killed as it moved them', async () => {
    await open();
    await addUser('moved');
    await closeDatabase();
    fs.renameSync(inFolder('database'), inFolder('database.old'));
    await mkdir(inFolder('database.new'));
    await open();
    expect(await database().user.count({ where: { id: 'moved' } })).toBe(1);
    expect(fs.readdirSync(inFolder()).filter((name) => name.startsWith('database.'))).toEqual([]);
  });

  test('refuses a folder that is in use, in one line', async () => {
    await open();
    await expect(openEmbedded(scratch.env.DATA_DIR)).rejects.toThrow(
      /^.* is in use by another process.*$/,
    );
    await addUser('still working');
  });

  test('a statement outside a transaction still works after it failed', async () => {
    await open();
    await database().$executeRaw`CREATE TABLE once (n int UNIQUE DEFERRABLE INITIALLY DEFERRED)`;
    const insert = (n: number) => runSql('INSERT INTO once VALUES ($1) RETURNING n', [n]);
    expect(await insert(1)).toEqual([{ n: 1 }]);
    await expect(insert(1)).rejects.toThrow('once_n_key');
    await expect(insert(2 ** 40)).rejects.toThrow('out of range');
    await expect(runSql('SELECT * FROM missing', [])).rejects.toThrow('does not exist');
    expect(await insert(2)).toEqual([{ n: 2 }]);
    expect(await database().$queryRaw`SELECT n FROM once ORDER BY n`).toEqual([{ n: 1 }, { n: 2 }]);
  });

  test('a statement never joins a transaction that is open', async () => {
    await open();
    await addUser('outside');
    let renaming: Promise<unknown> | undefined;
    const undone = database().$transaction(async () => {
      renaming = runSql('UPDATE "User" SET name = $1 WHERE id = $2', ['Kept', 'outside']);
      await setTimeout(100);
      throw new Error('undo');
    });
    await expect(undone).rejects.toThrow('undo');
    await renaming;
    expect((await database().user.findUnique({ where: { id: 'outside' } }))?.name).toBe('Kept');
  });
});

describe.runIf(postgresUrl)('PostgreSQL', () => {
  test('names what is wrong with its address, without the password', async () => {
    const url = Object.assign(new URL(postgresUrl!), { pathname: '/missing' });
    await expect(open({ DATABASE_URL: url.href })).rejects.toThrow(
      /^Cannot open the database at DATABASE_URL: database "missing" does not exist$/,
    );
  });

  test('refuses a process with a secret of its own, until AUTH_SECRET settles it', async () => {
    await open();
    const AUTH_SECRET = signingSecret();
    await closeDatabase();
    const DATA_DIR = inFolder('second host');
    await expect(open({ DATA_DIR })).rejects.toThrow('Set AUTH_SECRET');
    await open({ DATA_DIR, AUTH_SECRET });
    expect(signingSecret()).toBe(AUTH_SECRET);
  });

  test('carries on after its connections are cut', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    await open();
    await Promise.all([1, 2, 3].map(() => database().$executeRaw`SELECT pg_sleep(0.05)`));
    await database().$executeRaw`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`;
    await vi.waitFor(() => expect(log).toHaveBeenCalled());
    await expect(
      database().$transaction(
        (tx) => tx.$executeRaw`SELECT pg_terminate_backend(pg_backend_pid())`,
      ),
    ).rejects.toThrow();
    await expect(addUser('after')).resolves.toMatchObject({ id: 'after' });
  });
});
