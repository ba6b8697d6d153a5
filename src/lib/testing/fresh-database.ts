import { afterAll, beforeAll, beforeEach, vi } from 'vitest';

import { closeDatabase, openDatabase, openMemoryDatabase } from '@/lib/database/open';
import { readSettings } from '@/lib/settings';

import { emptyDatabase } from './empty-database';
import { createScratch, type Scratch } from './scratch';

/** Set in Vitest's `postgres` project, and undefined in its `embedded` one. */
export const postgresUrl = process.env.TEST_DATABASE_URL || undefined;

/** Call at the top of a test file: each test gets an empty database, the file its own DATA_DIR. */
export function withFreshDatabase(): void {
  let scratch: Scratch;
  beforeAll(async () => {
    scratch = await createScratch(postgresUrl);
    for (const [name, value] of Object.entries(scratch.env)) vi.stubEnv(name, value);
    await (postgresUrl ? openDatabase(readSettings()) : openMemoryDatabase());
  });
  beforeEach(emptyDatabase);
  afterAll(async () => {
    await closeDatabase();
    await scratch.remove();
  });
}
