import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { Op } from '@qr-attendance/rules';
import { expect, test } from 'vitest';

import { emptySettings, register, start } from '@/host/__tests__/operator';
import { ApiCaller } from '@/lib/testing/api-caller';
import { postgresUrl } from '@/lib/testing/fresh-database';
import {
  at,
  correctionOp,
  deleteOp,
  markOp,
  nthDay,
  participantOp,
  roomOp,
  sessionOp,
} from '@/lib/testing/sample-ops';

async function serverWithRoom(size: number, env: Record<string, string>) {
  const server = await start(env);
  const phone = new ApiCaller(server.url, await register(server.url));
  const room = roomOp();
  const people = Array.from({ length: size }, () => participantOp(room));
  await phone.push(room, ...people);
  return { server, phone, people };
}

test('a large reply is compressed for a caller that can read it', async () => {
  const { server, phone } = await serverWithRoom(100, await emptySettings());
  for (const encoding of ['gzip', 'br', 'identity']) {
    const headers = { Authorization: `Bearer ${phone.token}`, 'Accept-Encoding': encoding };
    const response = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers,
      body: '{"ops":[],"cursor":null}',
    });
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect((await response.json()).changes.participants).toHaveLength(100);
  }
});

test(
  '20 kills in mid-sync lose no acknowledged mark, and split no batch',
  { timeout: 400_000 },
  async () => {
    const { server, phone, people } = await serverWithRoom(100, await emptySettings());
    const acknowledged: string[] = [];
    let days = 0;

    async function pushDay(): Promise<void> {
      const date = nthDay(days++);
      const results = await phone.push(...people.map((person) => markOp(person, { date })));
      if (results.every((result) => result === 200)) acknowledged.push(date);
    }
    async function pushUntilKilled(): Promise<void> {
      for (;;) await pushDay();
    }

    for (let kill = 0; kill < 20; kill++) {
      await pushDay();
      const pushing = Promise.allSettled([pushUntilKilled(), pushUntilKilled()]);
      await setTimeout(5 + kill * 7);
      await server.stop('SIGKILL');
      await pushing;
      await server.restart();
    }

    const marksByDay = new Map<string, number>();
    for (const { date } of (await phone.newDevice().pull()).marks)
      marksByDay.set(date, (marksByDay.get(date) ?? 0) + 1);
    expect(acknowledged.length).toBeGreaterThanOrEqual(20);
    expect(acknowledged.filter((date) => !marksByDay.has(date))).toEqual([]);
    expect(new Set(marksByDay.values())).toEqual(new Set([people.length]));
  },
);

test.skipIf(postgresUrl)(
  'a disk that fails acknowledges nothing and stops the server',
  async () => {
    const env = await emptySettings();
    const [fault, preload] = ['disk-is-full', 'full-disk.cjs'].map((name) =>
      path.join(env.DATA_DIR, name),
    );
    await writeFile(
      preload,
      `const fs = require('node:fs');
    const { fsyncSync } = fs;
    fs.fsyncSync = (file) => {
      if (fs.existsSync(${JSON.stringify(fault)})) throw Object.assign(new Error(), { code: 'ENOSPC' });
      fsyncSync(file);
    };`,
    );
    const { server, phone, people } = await serverWithRoom(1, {
      ...env,
      NODE_OPTIONS: `--require ${JSON.stringify(preload)}`,
    });
    await writeFile(fault, '');
    await expect(phone.push(markOp(people[0]))).rejects.toThrow();
    expect(await server.stop()).toBe(1);
    expect(server.output()).toMatch(/the database failed: .*No space left on device/);
  },
);

test.runIf(postgresUrl)(
  'two processes on one PostgreSQL give the same results as one',
  async () => {
    const room = roomOp();
    const people = Array.from({ length: 12 }, () => participantOp(room));
    const batches = Array.from({ length: 60 }, (_, n): Op[] => {
      const [date, updatedAt] = [nthDay(n % 3), at(n % 7)];
      return [
        sessionOp(room, {
          date,
          createdAt: at(-n),
          updatedAt,
          status: n === 20 ? 'finished' : 'open',
        }),
        ...people.map((person, index) =>
          markOp(person, { date, updatedAt, status: (n + index) % 4 ? 'absent' : 'present' }),
        ),
        correctionOp(people[n % 12], { date }),
        ...(n % 25 ? [] : [deleteOp(people[n % 12], at(n))]),
      ];
    });

    async function outcome(processes: number) {
      const env = await emptySettings();
      const servers = await Promise.all(Array.from({ length: processes }, () => start(env)));
      const token = await register(servers[0].url);
      const device = (n: number) => new ApiCaller(servers[n % processes].url, token);
      await device(0).push(room, ...people);
      const results = await Promise.all(batches.map((ops, n) => device(n).push(...ops)));
      const { participants, sessions, marks, corrections } = await device(1).pull();
      const rows = [...participants, ...sessions, ...marks, ...corrections];
      const newRooms = await Promise.all(batches.map((_, n) => device(n).push(roomOp())));
      return {
        results,
        rows: rows.sort((a, b) => a.id.localeCompare(b.id)),
        newRooms: newRooms.flat().sort(),
      };
    }

    const alone = await outcome(1);
    expect(alone.rows).toHaveLength(12 + 3 + 36 + 60);
    expect(alone.newRooms.filter((result) => result === 200)).toHaveLength(1);
    expect(await outcome(2)).toEqual(alone);
  },
);
