import { newId, randomBytes } from '../device/random';
import { Actions } from '../store/actions';
import { openDeviceStorage } from '../store/device-storage';
import { LocalStore, type Device } from '../store/local-store';
import { watchLink } from '../sync/link-watch';
import { SyncClient, type Caller } from '../sync/sync-client';
import { SyncScheduler } from '../sync/sync-scheduler';

/** One account's open data, and the means to change and sync it. */
export type Workspace = {
  userId: string;
  store: LocalStore;
  actions: Actions;
  sync: SyncScheduler;
  /** Calls the server with this account's token, and never with another's. */
  call: Caller;
  close: LocalStore['close'];
};

function deviceOf(userId: string): Device {
  return { storage: openDeviceStorage(userId), clock: () => Date.now(), newId };
}

export function openStore(userId: string): Promise<LocalStore> {
  return LocalStore.open(deviceOf(userId));
}

export function eraseStore(userId: string): Promise<void> {
  return LocalStore.erase(deviceOf(userId));
}

export async function openWorkspace(userId: string, call: Caller): Promise<Workspace> {
  const store = await openStore(userId);
  const sync = new SyncScheduler(store, new SyncClient(store, call));
  const stopWatching = watchLink(sync);
  return {
    userId,
    store,
    actions: new Actions(store, randomBytes),
    sync,
    call,
    close(erase) {
      stopWatching();
      sync.stop();
      return store.close(erase);
    },
  };
}
