import { expect, onTestFinished, test } from 'vitest';

import { register, start } from '@/host/__tests__/operator';
import { ApiCaller } from '@/lib/testing/api-caller';
import { postgresUrl } from '@/lib/testing/fresh-database';
import { markOp, participantOp, roomOp } from '@/lib/testing/sample-ops';
import { mountSmallDisk } from '@/lib/testing/small-disk';

test.skipIf(postgresUrl)(
  'a full disk is named, loses nothing, and is got over once there is room',
  { timeout: 180_000 },
  async ({ skip }) => {
    const disk = mountSmallDisk() ?? skip('Mounting a small disk needs root on Linux');
    onTestFinished(disk.remove);
    const server = await start({ DATA_DIR: disk.folder });
    const phone = new ApiCaller(server.url, await register(server.url));
    const room = roomOp();
    const people = [participantOp(room), participantOp(room)];
    await phone.push(room, ...people, markOp(people[0]));
    const marksStored = async () => (await phone.newDevice().pull()).marks.length;

    disk.fill();
    const refused = { status: 507, body: { code: 'disk_full' } };
    expect(await phone.call('POST', '/sync', { ops: [markOp(people[1])] })).toMatchObject(refused);
    expect(await phone.call('GET', '/health')).toMatchObject(refused);
    expect(await marksStored()).toBe(1);
    expect(server.output()).toContain(`The disk that holds ${disk.folder} is full`);

    disk.makeRoom();
    expect((await phone.call('GET', '/health')).status).toBe(200);
    expect(await phone.push(markOp(people[1]))).toEqual([200]);

    await server.stop();
    disk.fill();
    await expect(start({ DATA_DIR: disk.folder })).rejects.toThrow(
      /^The server exited with 1:\nThe disk that holds .* is full\..* Nothing is lost.*\n$/,
    );
    disk.makeRoom();
    await server.restart();
    expect(await marksStored()).toBe(2);
  },
);
