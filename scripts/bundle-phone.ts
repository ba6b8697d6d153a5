// The iOS and Android bundles, which fail on an import that only a browser has, compiled to
// Hermes bytecode, which fails on syntax that a phone cannot run.
import { APP, runMain, runTool } from './lib/tools';

const flags = ['--platform', 'ios', '--platform', 'android'];
// hermes-compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') flags.push('--no-bytecode');

runMain(() => runTool('expo', ['export', ...flags], { cwd: APP, env: { NODE_ENV: 'production' } }));
