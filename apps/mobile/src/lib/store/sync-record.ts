import * as z from 'zod';

import type { StorageAccess } from './storage-contract';
import { readStored } from './stored-json';

export const SYNC_RECORD_KEY = 'sync';

const syncRecord = z.object({
  cursor: z.string().nullable(),
  generation: z.string().nullable(),
  /** Milliseconds to add to this device's clock to get the server's. */
  clockOffset: z.number(),
  lastSyncedAt: z.string().nullable(),
  /** Only grows. An op's tries are this, less its `triesBefore`, so a failure rewrites no op. */
  failedTries: z.number(),
  lastError: z.string().nullable(),
  /** This device's scans that a pull turned into absences, until the organizer has seen them. */
  reversals: z.array(z.object({ roomId: z.string(), date: z.string(), participantId: z.string() })),
});
export type SyncRecord = z.output<typeof syncRecord>;

export const NEVER_SYNCED: SyncRecord = {
  cursor: null,
  generation: null,
  clockOffset: 0,
  lastSyncedAt: null,
  failedTries: 0,
  lastError: null,
  reversals: [],
};

export async function readSyncRecord(access: StorageAccess): Promise<SyncRecord> {
  const [value] = await access.getMany([SYNC_RECORD_KEY]);
  return readStored(syncRecord, value) ?? NEVER_SYNCED;
}

export async function updateSyncRecord(
  access: StorageAccess,
  update: (record: SyncRecord) => Partial<SyncRecord>,
): Promise<SyncRecord> {
  const stored = await readSyncRecord(access);
  const record = { ...stored, ...update(stored) };
  await access.setMany([[SYNC_RECORD_KEY, JSON.stringify(record)]]);
  return record;
}
