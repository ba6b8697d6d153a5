import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '../workspace/hooks';
import type { SyncActivity } from './sync-scheduler';

export function useSyncActivity<T>(select: (activity: SyncActivity) => T): T {
  return useStore(useWorkspace().sync.activity, select);
}

/** Keeps up with other devices within seconds while the screen is in front. */
export function useCloseSync(): void {
  const { sync } = useWorkspace();
  useFocusEffect(useCallback(() => sync.watchClosely(), [sync]));
}
