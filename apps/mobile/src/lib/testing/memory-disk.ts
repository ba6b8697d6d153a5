import { Mutex } from 'async-mutex';

import type { DeviceStorage, StorageAccess } from '../store/storage';

/** A phone's storage at its least forgiving: keys are written one by one, and in no helpful order. */
export class MemoryDisk {
  readonly values: Map<string, string>;
  /** The app is killed right after this many more writes. */
  writesUntilKill = Infinity;
  full = false;
  bytesWritten = 0;
  private readonly lock = new Mutex();
  private readonly listeners = new Set<() => void>();

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  get killed(): boolean {
    return this.writesUntilKill <= 0;
  }

  /** One tab's way in. */
  connect(): DeviceStorage {
    let own = (): void => {};
    return {
      exclusive: (work) => this.lock.runExclusive(() => work(this.access)),
      tabs: {
        announce: () => this.listeners.forEach((listener) => listener !== own && listener()),
        listen: (listener) => void this.listeners.add((own = listener)),
        close: () => void this.listeners.delete(own),
      },
    };
  }

  private readonly access: StorageAccess = {
    keys: async (prefix) => [...this.values.keys()].filter((key) => key.startsWith(prefix)),
    getMany: async (keys) => keys.map((key) => this.values.get(key) ?? null),
    setMany: async (entries) => {
      for (const [key, value] of [...entries].reverse()) {
        if (this.full) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        this.write(() => this.values.set(key, value));
        this.bytesWritten += value.length;
      }
    },
    removeMany: async (keys) => {
      for (const key of [...keys].reverse()) this.write(() => this.values.delete(key));
    },
  };

  private write(change: () => unknown): void {
    if (!this.killed) change();
    if (--this.writesUntilKill <= 0) throw new Error('Killed');
  }
}
