import path from 'node:path';

import { lock } from 'proper-lockfile';

const STALE_MS = 4000;
const RETRY_MS = 250;

/** Keeps other processes out of `folder` until the returned function is called. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  try {
    return await lock(folder, {
      lockfilePath: path.join(folder, 'database.lock'),
      stale: STALE_MS,
      update: 1000,
      // Long enough for the lock of a killed process to go stale.
      retries: { retries: (STALE_MS + 1500) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
      onCompromised: (): never => {
        console.error(`Stopping: the lock on ${folder} was taken away.`);
        process.exit(1);
      },
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new Error(`${folder} is in use by another process. Stop it, or set another DATA_DIR.`);
  }
}
