// A deployment adapter for Next: it gathers in dist/api what src/host needs to run the routes.
import { cp, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';

import { build } from 'esbuild';

/** Next's own 405 is empty, so the host needs to know a route's methods to explain one. */
async function exportsOf(source) {
  const { metafile } = await build({
    entryPoints: [source],
    format: 'esm',
    metafile: true,
    write: false,
  });
  return Object.values(metafile.outputs)[0].exports;
}

/** @type {import('next').NextAdapter} */
const adapter = {
  name: 'qr-attendance',
  async onBuildComplete({ outputs, routing, repoRoot, distDir }) {
    const dist = dirname(distDir);
    const api = join(dist, 'api');
    const files = new Map();
    const routes = [];
    for (const { pathname, filePath, assets, sourcePage } of outputs.appRoutes) {
      if (pathname.endsWith('.rsc')) continue;
      const file = relative(repoRoot, filePath).replaceAll(sep, '/');
      files.set(file, filePath);
      for (const [name, from] of Object.entries(assets)) files.set(name, from);
      const exported = await exportsOf(join(repoRoot, 'src/app', `${sourcePage}.ts`));
      routes.push({ pathname, file, methods: exported.filter((name) => /^[A-Z]+$/.test(name)) });
    }

    for (const [name, from] of files) {
      // The server's own package is found where it is, further up.
      if (from.startsWith(join(dist, 'node_modules'))) continue;
      await cp(from, join(api, name), { recursive: true, dereference: true });
    }
    const patterns = routing.dynamicRoutes.map(({ source, sourceRegex }) => ({
      source,
      sourceRegex,
    }));
    await writeFile(join(api, 'routes.json'), JSON.stringify({ routes, patterns }, null, 2));
  },
};

export default adapter;
