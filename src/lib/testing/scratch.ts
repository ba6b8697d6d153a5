import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

async function runOn(connectionString: string, sql: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

export type Scratch = {
  env: { DATA_DIR: string; DATABASE_URL: string };
  remove: () => Promise<void>;
};

/** Settings for an empty folder and, given a PostgreSQL server, an empty database on it. */
export async function createScratch(serverUrl?: string): Promise<Scratch> {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'qr-attendance-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!serverUrl) return { env: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder };

  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: async (): Promise<void> => {
      await runOn(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await removeFolder();
    },
  };
}
