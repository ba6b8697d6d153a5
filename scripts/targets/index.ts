import { mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';
import { waitForLock } from 'fs-native-extensions';
import { DIST, ROOT } from '../lib/tools';
import { api, command, emptyDatabase, prismaClient } from './server';
import { buildIfStale, type Target } from './stale';
import { webApp } from './web';

export const TARGETS = { client: prismaClient, command, api, database: emptyDatabase, web: webApp };

/** Builds those of the targets that are missing or stale. */
export async function buildTargets(targets: Target[] = Object.values(TARGETS)): Promise<void> {
  await mkdir(DIST, { recursive: true });
  // Windows locks no file that is open for appending only.
  const lock = await open(join(ROOT, 'node_modules/.building'), 'a+');
  try {
    await waitForLock(lock.fd);
    for (const target of targets) await buildIfStale(target);
  } finally {
    await lock.close();
  }
}
