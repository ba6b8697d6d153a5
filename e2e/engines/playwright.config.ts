import { defineConfig } from '@playwright/test';

import type { EngineName } from './browsers';

// Playwright only runs these tests. The browsers are driven over WebDriver.
export default defineConfig<{ engine: EngineName }>({
  testMatch: '*.engine.ts',
  outputDir: '../../test-results/engines',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: (['webkit', 'firefox'] as const).map((engine) => ({ name: engine, use: { engine } })),
});
