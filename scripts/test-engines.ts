// The browser version in WebKitGTK and Firefox. `.ci/run` shows what to install on Debian.
import which from 'which';
import { runMain, runTool } from './lib/tools';
import { buildTargets } from './targets';

const PROGRAMS = ['xvfb-run', 'WebKitWebDriver', 'gjs', 'geckodriver'];

runMain(async () => {
  const missing = PROGRAMS.filter((name) => !which.sync(name, { nothrow: true }));
  if (missing.length > 0)
    throw new Error(`Not on PATH: ${missing.join(', ')}. .ci/run shows how to install them.`);
  await buildTargets();
  const tests = ['playwright', 'test', '--config', 'e2e/engines', ...process.argv.slice(2)];
  await runTool('xvfb-run', ['--auto-servernum', ...tests], { env: { NODE_ENV: 'test' } });
});
