import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { APP, DIST, ROOT, runTool } from '../lib/tools';
import type { Target } from './stale';

async function buildServiceWorker(folder: string): Promise<void> {
  const { getManifest } = await import('workbox-build');
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const files = JSON.stringify(manifestEntries);
  await build({
    entryPoints: [join(APP, 'service-worker/index.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      FILES: files,
      VERSION: JSON.stringify(createHash('sha256').update(files).digest('hex').slice(0, 16)),
      API_FOLDERS: JSON.stringify(await readdir(join(ROOT, 'src/app'))),
    },
  });
}

async function compress(folder: string): Promise<void> {
  for (const file of await glob('**/*.{js,css,html,wasm}', { cwd: folder, absolute: true })) {
    await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
  }
}

export const webApp: Target = {
  name: 'web app',
  inputs: [
    'apps/mobile/{src,public,service-worker}',
    'apps/mobile/{index.ts,app.json,tsconfig.json,metro.config.js}',
    'packages/rules/src',
    'scripts/targets/web.ts',
  ],
  output: join(DIST, 'web'),
  async build(output) {
    await runTool('expo', ['export', '--platform', 'web', '--output-dir', output], {
      cwd: APP,
      // The browser version talks to the server that it came from, whatever a phone build is given.
      env: { NODE_ENV: 'production', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined },
    });
    await copyFile(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
      join(output, 'zxing_reader.wasm'),
    );
    await buildServiceWorker(output);
    await compress(output);
  },
};
