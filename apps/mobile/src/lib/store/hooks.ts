import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '../workspace/hooks';
import type { LocalState } from './local-state';
import type { RoomView } from './room-view';
import { describeStorageError } from './storage';
import { isComplete } from './sync-record';

/** `select` must give a primitive, a row, or one of the views' cached lists: views change in place. */
export function useLocal<T>(select: (state: LocalState) => T): T {
  return useStore(useWorkspace().store.state, select);
}

export function useInRoom<T>(roomId: string, select: (room: RoomView) => T): T {
  return useLocal(({ view }) => select(view.in(roomId)));
}

export function useComplete(): boolean {
  return useLocal(({ record }) => isComplete(record));
}

export type Loading = { loaded: boolean; error: string | null };

/** Keeps the marks of `dates` in memory while the component is mounted. */
export function useDays(roomId: string, dates: string[]): Loading {
  const { store } = useWorkspace();
  const [error, setError] = useState<string | null>(null);
  const wanted = dates.join();
  useEffect(() => {
    const hold = store.holdDays(wanted ? wanted.split(',').map((date) => ({ roomId, date })) : []);
    hold.loaded.then(
      () => setError(null),
      (cause: unknown) => setError(describeStorageError(cause)),
    );
    return hold.release;
  }, [store, roomId, wanted]);
  const loaded = useInRoom(roomId, ({ days }) => dates.every((date) => days.has(date)));
  return { loaded, error };
}
