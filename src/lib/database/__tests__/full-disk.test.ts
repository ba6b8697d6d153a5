import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { register, start } from '@/host/__tests__/operator';
import { ApiCaller } from '@/lib/testing/api-caller';
import { postgresUrl } from '@/lib/testing/fresh-database';
import { markOp, participantOp, roomOp } from '@/lib/testing/sample-ops';

/** A file system of 128 MB in memory, where this user may mount one. */
function smallDisk(): string | undefined {
  const folder = mkdtempSync(path.join(tmpdir(), 'qr-attendance-disk-'));
  const mounted =
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=128m', 'tmpfs', folder]).status === 0;
  onTestFinished(() => {
    if (mounted) execFileSync('umount', [folder]);
    rmdirSync(folder);
  });
  return mounted ? folder : undefined;
}

/** Gives the function that makes room again. */
function fill(disk: string) {
  const { bavail, bsize } = statfsSync(disk);
  const ballast = path.join(disk, 'ballast');
  writeFileSync(ballast, Buffer.alloc(bavail * bsize));
  return () => rmSync(ballast);
}

test.skipIf(postgresUrl)(
  'a full disk is named, loses nothing, and is got over once there is room',
  { timeout: 180_000 },
  async ({ skip }) => {
    const disk = smallDisk() ?? skip('Mounting a small disk needs root on Linux');
    const server = await start({ DATA_DIR: disk });
    const phone = new ApiCaller(server.url, await register(server.url));
    const room = roomOp();
    const people = [participantOp(room), participantOp(room)];
    await phone.push(room, ...people, markOp(people[0]));
    const marksStored = async () => (await phone.newDevice().pull()).marks.length;

    let makeRoom = fill(disk);
    const refused = { status: 507, body: { code: 'disk_full' } };
    expect(await phone.call('POST', '/sync', { ops: [markOp(people[1])] })).toMatchObject(refused);
    expect(await phone.call('GET', '/health')).toMatchObject(refused);
    expect(await marksStored()).toBe(1);
    expect(server.output()).toContain(`The disk that holds ${disk} is full`);

    makeRoom();
    expect((await phone.call('GET', '/health')).status).toBe(200);
    expect(await phone.push(markOp(people[1]))).toEqual([200]);

    await server.stop();
    makeRoom = fill(disk);
    await expect(start({ DATA_DIR: disk })).rejects.toThrow(
      /^The server exited with 1:\nThe disk that holds .* is full\..* Nothing is lost.*\n$/,
    );
    makeRoom();
    await server.restart();
    expect(await marksStored()).toBe(2);
  },
);
