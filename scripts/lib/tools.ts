import type { SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
// On Windows a package's command needs a shell, and so its arguments need quoting.
import spawn from 'cross-spawn';

export const ROOT = join(__dirname, '../..');
export const APP = join(ROOT, 'apps/mobile');
export const DIST = join(ROOT, 'dist');

/** Runs an installed package's command, and fails if it does. */
export async function runTool(
  name: string,
  toolArguments: string[],
  { env, ...options }: Omit<SpawnOptions, 'env'> & { env?: Partial<NodeJS.ProcessEnv> } = {},
): Promise<void> {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const tool = spawn(name, toolArguments, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, PATH, ...env },
    ...options,
  });
  const [code] = await once(tool, 'exit');
  if (code !== 0) throw new Error(`\`${name} ${toolArguments.join(' ')}\` failed.`);
}

export function runMain(main: () => Promise<unknown>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
