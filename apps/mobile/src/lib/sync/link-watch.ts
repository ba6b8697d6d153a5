import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { SyncScheduler } from './sync-scheduler';

// The system does not report every change of network.
const RECHECK_MS = 5000;

/** Android calls a LAN without internet unreachable, so only `isConnected` counts. */
const isConnected = (network: NetworkState): boolean => network.isConnected !== false;

export async function checkConnection(sync: SyncScheduler): Promise<void> {
  const connected = await getNetworkStateAsync().then(isConnected, () => true);
  if (connected !== sync.activity.getState().connected) sync.setLink({ connected });
}

/** Tells the scheduler about the network and the foreground until the returned function is called. */
export function watchLink(sync: SyncScheduler): () => void {
  const network = addNetworkStateListener((state) =>
    sync.setLink({ connected: isConnected(state) }),
  );
  const appState = AppState.addEventListener('change', (state) => {
    sync.setLink({ foreground: state === 'active' });
    void checkConnection(sync);
  });
  const timer = setInterval(() => void checkConnection(sync), RECHECK_MS);
  sync.setLink({ foreground: AppState.currentState !== 'background' });
  void checkConnection(sync);
  return () => {
    network.remove();
    appState.remove();
    clearInterval(timer);
  };
}
