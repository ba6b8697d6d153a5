import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { readRoster } from '../apps/mobile/src/lib/roster/read-roster';
import { refuseIfTooLarge } from '../apps/mobile/src/lib/roster/sheet';

async function printRoster(files: string[]): Promise<void> {
  if (files.length !== 1) throw new Error('Usage: npm run -s roster -- FILE');
  // npm runs scripts in the package's folder, and says where it was called.
  const path = resolve(process.env.INIT_CWD ?? '', files[0]);
  refuseIfTooLarge((await stat(path)).size);
  console.log(JSON.stringify(await readRoster(await readFile(path))));
}

printRoster(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
