import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { glob } from 'tinyglobby';
import { APP, DIST, runTool } from '../lib/tools';
import { LICENCES, writeLicences } from './licences';
import { buildServiceWorker } from './service-worker';
import type { Target } from './stale';

async function compress(folder: string): Promise<void> {
  for (const file of await glob('**/*.{js,css,html,wasm}', { cwd: folder, absolute: true })) {
    await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
  }
}

/** The files that Metro bundled, from its source maps, which are then removed. */
async function takeSources(folder: string): Promise<string[]> {
  const files: string[] = [];
  for (const map of await glob('**/*.map', { cwd: folder, absolute: true })) {
    const { sources }: { sources: string[] } = JSON.parse(await readFile(map, 'utf8'));
    // Metro writes a real file's path from the workspace's root, with a slash before it.
    files.push(...sources.flatMap((source) => (source.startsWith('/') ? source.slice(1) : [])));
    await rm(map);
  }
  return files;
}

export const webApp: Target = {
  name: 'web app',
  inputs: [
    'apps/mobile/{src,public,service-worker}',
    'apps/mobile/{index.ts,app.json,tsconfig.json,metro.config.js}',
    'apps/mobile/assets',
    'packages/rules/src',
    // The service worker leaves the API's folders to the server.
    'src/app',
    'scripts/targets/{web,service-worker,licences}.ts',
  ],
  output: join(DIST, 'web'),
  async build(output) {
    const flags = ['--platform', 'web', '--source-maps', 'external', '--output-dir', output];
    await runTool('expo', ['export', ...flags], {
      cwd: APP,
      // The browser version talks to the server that it came from, whatever a phone build is given.
      env: { NODE_ENV: 'production', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined },
    });
    await copyFile(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
      join(output, 'zxing_reader.wasm'),
    );
    const appSources = await takeSources(output);
    const workerSources = await buildServiceWorker(output);
    await writeLicences(join(output, LICENCES), [...appSources, ...workerSources]);
    await compress(output);
  },
};
