import * as z from 'zod';

import { readStored, type StorageAccess } from './storage';

export const SYNC_RECORD_KEY = 'sync';

const syncRecord = z.object({
  cursor: z.string().nullable(),
  generation: z.string().nullable(),
  /** The server is known to hold rows that this device has not pulled. */
  partway: z.boolean().default(false),
  /** Milliseconds to add to this device's clock to get the server's. */
  clockOffset: z.number(),
  lastSyncedAt: z.string().nullable(),
  /** Only grows. An op's tries are this, less its `triesBefore`, so a failure rewrites no op. */
  failedTries: z.number(),
  /** Why the last try failed, or null if it did not. */
  lastError: z.string().nullable(),
  /** That failure was the device's own, not the link's or the server's. */
  failedHere: z.boolean().default(false),
});
export type SyncRecord = z.output<typeof syncRecord>;

export const NEVER_SYNCED: SyncRecord = {
  cursor: null,
  generation: null,
  partway: false,
  clockOffset: 0,
  lastSyncedAt: null,
  failedTries: 0,
  lastError: null,
  failedHere: false,
};

/** Whether the device holds everything that the server had when they last finished a sync. */
export function isComplete({ cursor, partway, lastSyncedAt }: SyncRecord): boolean {
  return cursor !== null && lastSyncedAt !== null && !partway;
}

export async function readSyncRecord(access: StorageAccess): Promise<SyncRecord> {
  const [value] = await access.getMany([SYNC_RECORD_KEY]);
  return readStored(syncRecord, value) ?? NEVER_SYNCED;
}

export function writeSyncRecord(access: StorageAccess, record: SyncRecord): Promise<void> {
  return access.setMany([[SYNC_RECORD_KEY, JSON.stringify(record)]]);
}

export async function updateSyncRecord(
  access: StorageAccess,
  update: (record: SyncRecord) => Partial<SyncRecord>,
): Promise<void> {
  const stored = await readSyncRecord(access);
  await writeSyncRecord(access, { ...stored, ...update(stored) });
}
