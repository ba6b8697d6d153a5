import { test as base } from '@playwright/test';
import { startServer, type RunningServer } from './server-process';

interface WorkerFixtures {
  /** Extra settings: `test.use({ serverEnv })` at the top of a file. */
  serverEnv: Record<string, string>;
  /** One server for each worker, which also keeps each under the hourly limit of new accounts. */
  server: RunningServer;
}

export const test = base.extend<object, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await startServer({ env: serverEnv });
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
});

export { expect } from '@playwright/test';
