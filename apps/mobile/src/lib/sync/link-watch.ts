import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { SyncScheduler } from './sync-scheduler';

// The system does not report every change of network.
const RECHECK_MS = 5000;

/** Android calls a LAN without internet unreachable, so only `isConnected` counts. */
const isConnected = (network: NetworkState): boolean => network.isConnected !== false;

/** A state that cannot be read counts as connected, so that sending is at least tried. */
const readNetwork = (): Promise<NetworkState> => getNetworkStateAsync().catch(() => ({}));

export async function checkConnection(sync: SyncScheduler): Promise<void> {
  const connected = isConnected(await readNetwork());
  if (connected !== sync.activity.getState().connected) sync.setLink({ connected });
}

/** Tells the scheduler about the network and the foreground until the returned function is called. */
export function watchLink(sync: SyncScheduler): () => void {
  let known: string | undefined;
  // Android repeats its state at each change of signal strength, which must not end a back-off.
  const reportIfNew = (network: NetworkState): void => {
    const current = [network.isConnected, network.type, network.isInternetReachable].join();
    const connected = isConnected(network);
    if (current === known && connected === sync.activity.getState().connected) return;
    known = current;
    sync.setLink({ connected });
  };
  const recheck = (): void => void readNetwork().then(reportIfNew);

  const network = addNetworkStateListener(reportIfNew);
  const appState = AppState.addEventListener('change', (state) => {
    sync.setLink({ foreground: state === 'active' });
    recheck();
  });
  const timer = setInterval(recheck, RECHECK_MS);
  sync.setLink({ foreground: AppState.currentState !== 'background' });
  recheck();
  return () => {
    network.remove();
    appState.remove();
    clearInterval(timer);
  };
}
