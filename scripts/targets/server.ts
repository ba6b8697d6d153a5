import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { DIST, ROOT, runTool } from '../lib/tools';
import type { Target } from './stale';

const SHARED_INPUTS = [
  'src/lib',
  'packages/rules/src',
  'prisma',
  'tsconfig.json',
  'scripts/targets/server.ts',
];

// The CommonJS packages in the bundle need `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
const require = process.getBuiltinModule('module').createRequire(import.meta.url);`;

// It finds its WebAssembly beside its own modules, so it is shipped as it is, unbundled.
const PGLITE = '@electric-sql/pglite';

// Not a dependency of the package, since `npm install -g <git URL>` loses those.
const FILE_LOCK = 'fs-native-extensions';

/** Ships the module as one file, with its binaries where it looks for them. */
async function shipFileLock(): Promise<void> {
  const [from, to] = [ROOT, DIST].map((folder) => join(folder, 'node_modules', FILE_LOCK));
  await build({
    entryPoints: [from],
    outfile: join(to, 'index.js'),
    bundle: true,
    platform: 'node',
  });
  for (const part of ['package.json', 'LICENSE', 'prebuilds']) {
    await cp(join(from, part), join(to, part), {
      recursive: true,
      filter: (file) => !/^(android|ios)-/.test(basename(file)),
    });
  }
}

export const prismaClient: Target = {
  name: 'database client',
  inputs: ['prisma/*.prisma', 'prisma.config.ts'],
  output: join(ROOT, 'src/generated'),
  build: () => runTool('node', ['prisma/generate.mjs']),
};

export const api: Target = {
  name: 'API',
  inputs: ['src/app', 'next.config.ts', ...SHARED_INPUTS],
  output: join(DIST, 'api'),
  async build(output) {
    await runTool('next', ['build'], { env: { NODE_ENV: 'production' } });
    // `npm pack` drops symlinks.
    await cp(join(ROOT, '.next/standalone'), output, { recursive: true, dereference: true });
  },
};

export const command: Target = {
  name: 'command',
  inputs: ['src/host', 'package.json', ...SHARED_INPUTS],
  output: join(DIST, 'qr-attendance.mjs'),
  async build(outfile) {
    await build({
      entryPoints: [join(ROOT, 'src/host/command.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      banner: { js: BANNER },
      external: [PGLITE, FILE_LOCK],
    });
    await cp(join(ROOT, 'node_modules', PGLITE), join(DIST, 'node_modules', PGLITE), {
      recursive: true,
      filter: (file) => !/\.(map|c?ts|tar\.gz)$/.test(file),
    });
    await shipFileLock();
  },
};

export const emptyDatabase: Target = {
  name: 'empty database',
  inputs: ['scripts/targets/server.ts'],
  output: join(DIST, 'empty-database.tgz'),
  async build(output) {
    const { PGlite } = await import('@electric-sql/pglite');
    const { create } = await import('tar');
    const folder = await mkdtemp(join(tmpdir(), 'qr-attendance-'));
    await (await PGlite.create(folder)).close();
    await create({ file: output, cwd: folder, gzip: true, portable: true }, ['.']);
    await rm(folder, { recursive: true });
  },
};
