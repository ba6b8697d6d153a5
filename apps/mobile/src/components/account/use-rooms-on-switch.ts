import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

/** When another account takes over, the open screens belong to the last one: go back to Rooms. */
export function useRoomsOnSwitch(userId: string | undefined): void {
  const last = useRef(userId);
  useEffect(() => {
    if (last.current && userId && last.current !== userId) router.dismissTo('/');
    last.current = userId;
  }, [userId]);
}
