import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type SmallDisk = {
  folder: string;
  fill: () => void;
  makeRoom: () => void;
  remove: () => void;
};

/** A file system of 128 MB in memory, or undefined where this user cannot mount one. */
export function mountSmallDisk(): SmallDisk | undefined {
  const folder = mkdtempSync(path.join(tmpdir(), 'qr-attendance-disk-'));
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=128m', 'tmpfs', folder]).status !== 0)
    return void rmdirSync(folder);
  const ballast = path.join(folder, 'ballast');
  return {
    folder,
    fill(): void {
      const { bavail, bsize } = statfsSync(folder);
      writeFileSync(ballast, Buffer.alloc(bavail * bsize));
    },
    makeRoom: () => rmSync(ballast),
    remove(): void {
      execFileSync('umount', [folder]);
      rmdirSync(folder);
    },
  };
}
