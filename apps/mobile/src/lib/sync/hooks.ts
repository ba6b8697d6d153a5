import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useLocal } from '../store/hooks';
import { useToday } from '../use-today';
import { useWorkspace } from '../workspace/hooks';
import type { SyncActivity } from './sync-scheduler';
import { syncStatus, type SyncStatus } from './sync-status';

export function useSyncActivity<T>(select: (activity: SyncActivity) => T): T {
  return useStore(useWorkspace().sync.activity, select);
}

export function useSyncStatus(): SyncStatus {
  const activity = useSyncActivity((all) => all);
  const today = useToday();
  return useLocal(useShallow((state) => syncStatus(state, activity, today)));
}

/** Keeps up with other devices within seconds while the screen is in front. */
export function useCloseSync(): void {
  const { sync } = useWorkspace();
  useFocusEffect(useCallback(() => sync.watchClosely(), [sync]));
}
