// npm runs `prepare` to pack the project, to install it from a git URL, and after an install in a
// checkout. Only the first two need the build.
import { realpathSync } from 'node:fs';

const { INIT_CWD = '.', npm_command: npmCommand } = process.env;
const inCheckout = `${realpathSync(INIT_CWD)}/`.startsWith(`${realpathSync('.')}/`);

if (['pack', 'publish'].includes(npmCommand) || !inCheckout) await import('./run.mjs');
