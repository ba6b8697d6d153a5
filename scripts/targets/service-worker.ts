import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { APP, ROOT } from '../lib/tools';
import { LICENCES } from './licences';

/** Adds to a web build the worker that caches all of its files, and gives the worker's sources. */
export async function buildServiceWorker(folder: string): Promise<string[]> {
  const { getManifest } = await import('workbox-build');
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  // `/phone` is the page of `qr-attendance lan`.
  const serverPaths = [...(await readdir(join(ROOT, 'src/app'))), 'phone', LICENCES];
  const files = JSON.stringify(manifestEntries);
  const { metafile } = await build({
    absWorkingDir: ROOT,
    metafile: true,
    entryPoints: [join(APP, 'service-worker/index.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      FILES: files,
      VERSION: JSON.stringify(createHash('sha256').update(files).digest('hex').slice(0, 16)),
      SERVER_PATHS: JSON.stringify(serverPaths),
    },
  });
  return Object.keys(metafile.inputs);
}
