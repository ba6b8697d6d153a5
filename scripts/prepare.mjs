// npm runs `prepare` to pack the project, to install it from a git URL, and after an install in a
// checkout. Only the first two need the build.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join, sep } from 'node:path';

const { INIT_CWD = '.', npm_command: npmCommand, npm_execpath: npm } = process.env;
const here = realpathSync('.');
const inCheckout = (realpathSync(INIT_CWD) + sep).startsWith(here + sep);

/**
 * `npm install -g <git URL>` links its temporary clone in the package's place by mistake, unpacks
 * through that link, and deletes the clone. This gives it back the empty folder that it expects.
 */
function undoLinkToClone() {
  const globalFolder = execFileSync(process.execPath, [npm, 'root', '-g'], { encoding: 'utf8' });
  const place = join(globalFolder.trim(), process.env.npm_package_name);
  if (!existsSync(place) || realpathSync(place) !== here) return;
  unlinkSync(place);
  mkdirSync(place);
}

if (!inCheckout && basename(here).startsWith('git-clone')) undoLinkToClone();
if (!inCheckout || ['pack', 'publish'].includes(npmCommand)) await import('./run.mjs');
