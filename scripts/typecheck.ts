import { APP, runMain, runTool } from './lib/tools';
import { buildTargets, TARGETS } from './targets';

const PROJECTS = ['.', 'packages/rules', 'apps/mobile', 'apps/mobile/service-worker'];

runMain(async () => {
  await buildTargets([TARGETS.client]);
  // This is how Expo writes the routes' types without a dev server.
  await runTool('expo', ['customize', 'tsconfig.json'], { cwd: APP });
  for (const project of PROJECTS) await runTool('tsc', ['-p', project]);
});
