import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { glob } from 'tinyglobby';
import { APP, DIST, runTool } from '../lib/tools';
import { buildServiceWorker } from './service-worker';
import type { Target } from './stale';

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
    'apps/mobile/assets',
    'packages/rules/src',
    // The service worker leaves the API's folders to the server.
    'src/app',
    'scripts/targets/{web,service-worker}.ts',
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
