import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Organizer } from '../support/organizer';
import { test as base } from '../support/server';
import { startBrowser, type EngineName } from './browsers';
import { Tab } from './tab';

export const test = base.extend<{ engine: EngineName; organizer: Organizer; tab: Tab }>({
  engine: ['webkit', { option: true }],
  organizer: async ({ server }, provide) => provide(await Organizer.register(server.url)),
  tab: async ({ engine }, provide, info) => {
    const folder = await mkdtemp(join(tmpdir(), `qr-attendance-${engine}-`));
    const browser = startBrowser(engine, folder);
    try {
      await provide(new Tab(browser));
      if (info.status !== info.expectedStatus)
        await writeFile(
          info.outputPath('screen.png'),
          await browser.driver.takeScreenshot(),
          'base64',
        );
    } finally {
      await browser.driver.quit();
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    }
  },
});

export { expect } from '@playwright/test';
