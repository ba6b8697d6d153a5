import { runMain, runTool } from './lib/tools';
import { buildTargets, TARGETS } from './targets';

const PROJECTS = ['.', 'packages/rules', 'apps/mobile', 'apps/mobile/service-worker'];

runMain(async () => {
  await buildTargets([TARGETS.client]);
  for (const project of PROJECTS) await runTool('tsc', ['-p', project]);
});
