import type { SessionKey } from '@qr-attendance/rules';
import { useShallow } from 'zustand/react/shallow';

import { useDays, useInRoom, type Loading } from '../store/hooks';

export type DayCounts = Loading & { present: number; absent: number; total: number };

/** Loads the day and keeps it in memory while the component is mounted. */
export function useDayCounts({ roomId, date }: SessionKey): DayCounts {
  const loading = useDays(roomId, [date]);
  const counts = useInRoom(
    roomId,
    useShallow((room) => {
      const day = room.days.get(date);
      const present = day?.presentCount ?? 0;
      return { present, absent: (day?.marks.size ?? 0) - present, total: room.expectedCount(date) };
    }),
  );
  return { ...loading, ...counts };
}
