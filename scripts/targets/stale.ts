import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT } from '../lib/tools';

export interface Target {
  name: string;
  /** Globs of everything that the output depends on. */
  inputs: string[];
  /** The file or folder that `build` makes. */
  output: string;
  build: (output: string) => Promise<void>;
}

async function fingerprint(inputs: string[]): Promise<string> {
  const files = await glob(['package-lock.json', ...inputs], {
    cwd: ROOT,
    ignore: ['**/{__tests__,node_modules}', '**/*.test.*'],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)));
  return hash.digest('hex');
}

export async function buildIfStale({ name, inputs, output, build }: Target): Promise<void> {
  const stamp = join(ROOT, 'node_modules/.cache/built-from', name);
  const wanted = await fingerprint(inputs);
  if (existsSync(output) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === wanted) return;

  console.error(`Building the ${name}…`);
  // The stamp goes first, so that a build that is cut short is never taken for a whole one.
  await rm(stamp, { force: true });
  await rm(output, { recursive: true, force: true });
  await build(output);
  await mkdir(dirname(stamp), { recursive: true });
  await writeFile(stamp, wanted);
}
