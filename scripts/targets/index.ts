import { mkdir } from 'node:fs/promises';
import { lock } from 'proper-lockfile';
import { DIST } from '../lib/tools';
import { api, command, prismaClient } from './server';
import { buildIfStale, type Target } from './stale';
import { webApp } from './web';

export const TARGETS = { client: prismaClient, api, command, web: webApp };

/** Builds those of the targets that are missing or stale. */
export async function buildTargets(targets: Target[] = Object.values(TARGETS)): Promise<void> {
  await mkdir(DIST, { recursive: true });
  const release = await lock(DIST, {
    lockfilePath: `${DIST}/.building`,
    stale: 30_000,
    retries: { forever: true, maxTimeout: 1000 },
  });
  try {
    for (const target of targets) await buildIfStale(target);
  } finally {
    await release();
  }
}
