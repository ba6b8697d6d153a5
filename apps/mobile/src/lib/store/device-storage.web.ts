import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

import type { DeviceStorage, StorageAccess } from './storage';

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

// How a connection fails once Safari has dropped it, which it may do without any event.
const CONNECTION_LOST = ['InvalidStateError', 'UnknownError'];

let connection: Promise<IDBPDatabase> | undefined;
const underWay = new Set<Values['transaction']>();
let pageShown = Promise.resolve();

function disconnect(): void {
  connection?.then((database) => database.close()).catch(() => {});
  connection = undefined;
}

// WebKit freezes a page that is left with its transaction's lock held, and the next page then waits
// for ever. Nothing that is aborted here has been reported as saved.
window.addEventListener('pagehide', () => {
  pageShown = new Promise((resolve) =>
    window.addEventListener('pageshow', () => resolve(), { once: true }),
  );
  for (const transaction of underWay) {
    try {
      transaction.abort();
    } catch {
      // It is already committing, and needs no more of this page.
    }
  }
  disconnect();
});

async function transact<T>(
  work: (values: Values) => Promise<T>,
  durability: IDBTransactionDurability,
): Promise<T> {
  await pageShown;
  const opening = (connection ??= openDB('qr-attendance', 1, {
    upgrade: (database) => database.createObjectStore(VALUES),
  }));
  let transaction: Values['transaction'] | undefined;
  try {
    transaction = (await opening).transaction(VALUES, 'readwrite', { durability });
    underWay.add(transaction);
    const [result] = await Promise.all([work(transaction.store), transaction.done]);
    return result;
  } catch (error) {
    if (connection === opening) disconnect();
    throw error;
  } finally {
    if (transaction) underWay.delete(transaction);
  }
}

/** IndexedDB, since AsyncStorage in a browser is full at 5 MB. Its transactions keep tabs apart. */
export function openDeviceStorage(userId: string): DeviceStorage {
  void navigator.storage?.persist();
  const channel = new BroadcastChannel(`qr-attendance/${userId}`);
  return {
    exclusive(work, options) {
      const attempt = (): ReturnType<typeof work> =>
        transact(
          (values) => work(accessTo(values, `${userId}/`)),
          options?.flush ? 'strict' : 'relaxed',
        );
      return attempt().catch((error: Error) =>
        CONNECTION_LOST.includes(error.name) ? attempt() : Promise.reject(error),
      );
    },
    tabs: {
      announce: () => channel.postMessage(null),
      listen: (listener) => channel.addEventListener('message', listener),
      close: () => channel.close(),
    },
  };
}
