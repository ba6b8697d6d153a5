import type * as z from 'zod';

/** Each value is written whole or not at all; a call with several keys may stop partway. */
export interface StorageAccess {
  keys(prefix: string): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** One account's share of the device's key-value storage. */
export interface DeviceStorage {
  /**
   * Runs `work` while nobody else, in any tab, uses the storage. `work` may await only its
   * `access`. With `flush`, the promise resolves once the writes would survive a power cut.
   */
  exclusive<T>(
    work: (access: StorageAccess) => Promise<T>,
    options?: { flush: boolean },
  ): Promise<T>;
  /** Tells the other tabs to read the storage again. Absent where only one copy of the app runs. */
  tabs?: { announce(): void; listen(listener: () => void): void; close(): void };
}

/** The stored value, or null when it is missing or damaged. */
export function readStored<T>(schema: z.ZodType<T>, value: string | null): T | null {
  try {
    return value === null ? null : schema.parse(JSON.parse(value));
  } catch {
    return null;
  }
}

/** Why the device could not store something, in the organizer's words. */
export function describeStorageError(error: unknown): string {
  const { name, message } = error instanceof Error ? error : new Error(String(error));
  return /quota|\bfull\b|space/i.test(`${name} ${message}`)
    ? 'This device’s storage is full. Free some space and try again.'
    : message;
}
