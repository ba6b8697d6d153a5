import { openDB, type IDBPObjectStore } from 'idb';

import type { DeviceStorage, StorageAccess } from './storage-contract';

const VALUES = 'values';

type Values = IDBPObjectStore<unknown, [typeof VALUES], typeof VALUES, 'readwrite'>;

function accessTo(values: Values, scope: string): StorageAccess {
  return {
    async keys(prefix) {
      const keys = await values.getAllKeys(
        IDBKeyRange.bound(scope + prefix, `${scope}${prefix}\uffff`),
      );
      return keys.map((key) => String(key).slice(scope.length));
    },
    getMany: (keys) =>
      Promise.all(keys.map(async (key) => (await values.get(scope + key)) ?? null)),
    async setMany(entries) {
      await Promise.all(entries.map(([key, value]) => values.put(value, scope + key)));
    },
    async removeMany(keys) {
      await Promise.all(keys.map((key) => values.delete(scope + key)));
    },
  };
}

let connection: ReturnType<typeof openDB> | undefined;

function connect(): ReturnType<typeof openDB> {
  return (connection ??= openDB('qr-attendance', 1, {
    upgrade: (database) => database.createObjectStore(VALUES),
    // Safari drops the connection of a page that was in the background for long.
    terminated: () => (connection = undefined),
  }));
}

/** IndexedDB, since AsyncStorage in a browser is full at 5 MB. Its transactions keep tabs apart. */
export function openDeviceStorage(userId: string): DeviceStorage {
  void navigator.storage?.persist();
  const channel = new BroadcastChannel(`qr-attendance/${userId}`);
  return {
    async exclusive(work, options) {
      const durability = options?.flush ? 'strict' : 'relaxed';
      const transaction = (await connect()).transaction(VALUES, 'readwrite', { durability });
      const [result] = await Promise.all([
        work(accessTo(transaction.store, `${userId}/`)),
        transaction.done,
      ]);
      return result;
    },
    tabs: {
      announce: () => channel.postMessage(null),
      listen: (listener) => channel.addEventListener('message', listener),
      close: () => channel.close(),
    },
  };
}
