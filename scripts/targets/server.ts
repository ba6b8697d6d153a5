import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { DIST, ROOT, runTool } from '../lib/tools';
import { LICENCES, writeLicences } from './licences';
import { libraryFile, SERVER_PACKAGE } from './server-library';
import type { Target } from './stale';

const MODULES = join(DIST, 'node_modules');
const NEXT_SOURCES = ['src/app/**/*.ts', 'src/instrumentation.ts'];
const SHARED_INPUTS = [
  'src/instrumentation.ts',
  'tsconfig.json',
  'scripts/targets/{server,server-library,licences}.ts',
];

const LAUNCHER = `#!/usr/bin/env node
// The libraries take their slower development paths otherwise.
process.env.NODE_ENV = 'production';
await import('${SERVER_PACKAGE}/command.mjs');
`;

// The CommonJS packages in the bundle need `require` for Node's own modules.
const BANNER = `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`;

// It finds its WebAssembly beside its own modules, so it is shipped as it is, unbundled.
const PGLITE = '@electric-sql/pglite';

// Not a dependency of the package, since `npm install -g <git URL>` loses those.
const FILE_LOCK = 'fs-native-extensions';

/** Ships the module as one file, with its binaries where it looks for them. Gives its sources. */
async function shipFileLock(): Promise<string[]> {
  const [from, to] = [ROOT, DIST].map((folder) => join(folder, 'node_modules', FILE_LOCK));
  const { metafile } = await build({
    absWorkingDir: ROOT,
    metafile: true,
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
  return Object.keys(metafile.inputs);
}

export const prismaClient: Target = {
  name: 'database client',
  inputs: ['prisma/*.prisma', 'prisma.config.ts'],
  output: join(ROOT, 'src/generated'),
  build: () => runTool('node', ['prisma/generate.mjs']),
};

/** The modules of `src/lib` that Next's part of the code imports, by the name of their build. */
async function libraryEntries(): Promise<Record<string, string>> {
  const { metafile } = await build({
    entryPoints: await glob(NEXT_SOURCES, { cwd: ROOT, ignore: '**/__tests__', absolute: true }),
    outdir: DIST,
    bundle: true,
    external: ['*'],
    metafile: true,
    write: false,
  });
  const imports = Object.values(metafile.outputs).flatMap((output) => output.imports);
  const entries = imports.map(({ path }) => [libraryFile(path), path]);
  return Object.fromEntries(entries.filter(([name]) => name));
}

export const command: Target = {
  name: 'command',
  inputs: ['src/{app,host,lib}', 'packages/rules/src', 'prisma', 'package.json', ...SHARED_INPUTS],
  output: MODULES,
  async build() {
    const { metafile } = await build({
      absWorkingDir: ROOT,
      metafile: true,
      entryPoints: { command: './src/host/command.ts', ...(await libraryEntries()) },
      outdir: join(MODULES, SERVER_PACKAGE),
      outExtension: { '.js': '.mjs' },
      bundle: true,
      splitting: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      banner: { js: BANNER },
      external: [PGLITE, FILE_LOCK],
    });
    await cp(join(ROOT, 'node_modules', PGLITE), join(MODULES, PGLITE), {
      recursive: true,
      filter: (file) => !/\.(map|c?ts|tar\.gz)$/.test(file),
    });
    await writeLicences(join(MODULES, SERVER_PACKAGE, LICENCES), [
      ...Object.keys(metafile.inputs),
      ...(await shipFileLock()),
      `node_modules/${PGLITE}`,
    ]);
    await writeFile(join(DIST, 'qr-attendance.mjs'), LAUNCHER, { mode: 0o755 });
  },
};

export const api: Target = {
  name: 'API',
  inputs: ['src/app', 'next.config.ts', 'scripts/targets/next-adapter.mjs', ...SHARED_INPUTS],
  output: join(DIST, 'api'),
  async build(output) {
    // Turbopack leaves only installed packages out of a bundle.
    await runTool('next', ['build', '--webpack'], { env: { NODE_ENV: 'production' } });
    // Next's runtime has packages compiled into it, and does not say which.
    const compiled = await glob('node_modules/next/dist/compiled/**/LICENSE', { cwd: ROOT });
    const shipped = await glob('node_modules/**', { cwd: output });
    await writeLicences(join(output, LICENCES), [...shipped, ...compiled]);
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
