import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { APP, ROOT } from '../lib/tools';

/** Adds to a web build the worker that caches all of its files. */
export async function buildServiceWorker(folder: string): Promise<void> {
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
  const serverFolders = [...(await readdir(join(ROOT, 'src/app'))), 'phone'];
  const files = JSON.stringify(manifestEntries);
  await build({
    entryPoints: [join(APP, 'service-worker/index.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      FILES: files,
      VERSION: JSON.stringify(createHash('sha256').update(files).digest('hex').slice(0, 16)),
      SERVER_FOLDERS: JSON.stringify(serverFolders),
    },
  });
}
