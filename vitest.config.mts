import { fileURLToPath } from 'node:url';

import { defineConfig, type Plugin, type TestProjectInlineConfiguration } from 'vitest/config';

const fromRoot = (file: string): string =>
  fileURLToPath(new URL(file, import.meta.url)).replaceAll('\\', '/');

const ownSources: Plugin = {
  name: 'own-sources',
  enforce: 'pre',
  resolveId(source, importer) {
    if (!source.startsWith('@/')) return null;
    const folder = importer?.startsWith(fromRoot('apps/mobile/')) ? 'apps/mobile/src' : 'src';
    return this.resolve(fromRoot(folder + source.slice(1)), importer);
  },
};

function project(name: string, sources: string, postgresUrl = ''): TestProjectInlineConfiguration {
  return {
    // `@/` means each file's own project, so one test can join the app's code to the server's.
    plugins: [ownSources],
    test: {
      name,
      include: [`${sources}/**/__tests__/*.test.ts`],
      env: { TEST_DATABASE_URL: postgresUrl },
      testTimeout: 60_000,
      hookTimeout: 120_000,
    },
  };
}

const { TEST_DATABASE_URL } = process.env;

// Screens' tests, named *.test.tsx, are Jest's.
export default defineConfig({
  test: {
    projects: [
      project('rules', 'packages/rules/src'),
      project('app', 'apps/mobile/src'),
      project('embedded', 'src'),
      ...(TEST_DATABASE_URL ? [project('postgres', 'src', TEST_DATABASE_URL)] : []),
    ],
  },
});
