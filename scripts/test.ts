import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/browser';
import { APP, runMain, runTool } from './lib/tools';
import { buildTargets } from './targets';

async function getBrowser(): Promise<void> {
  if (findChromium() || existsSync(chromium.executablePath())) return;
  console.error('No Chromium on PATH or in CHROMIUM_PATH. Installing one…');
  // Debian's package brings the system libraries that Playwright's own download expects to find.
  if (existsSync('/etc/debian_version'))
    await runTool('scripts/install-debian.sh', ['chromium']).catch(() => {});
  if (!findChromium()) await runTool('playwright', ['install', 'chromium']);
}

runMain(async () => {
  await buildTargets();
  const env = { NODE_ENV: 'test' } as const;
  await runTool('vitest', ['run'], { env });
  await runTool('jest', [], { env, cwd: APP });
  await getBrowser();
  await runTool('playwright', ['test'], { env });
});
