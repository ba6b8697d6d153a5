import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(name: string, sources: string, postgresUrl = ''): TestProjectInlineConfiguration {
  return {
    resolve: { alias: { '@': fileURLToPath(new URL(sources, import.meta.url)) } },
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
