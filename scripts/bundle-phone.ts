// The iOS and Android JavaScript bundles, which fail on an import that only a browser has.
import { APP, runMain, runTool } from './lib/tools';

// Hermes's compiler is not shipped for Linux on Arm, and an app's own build runs it anyway.
const FLAGS = ['--platform', 'ios', '--platform', 'android', '--no-bytecode'];

runMain(() => runTool('expo', ['export', ...FLAGS], { cwd: APP, env: { NODE_ENV: 'production' } }));
