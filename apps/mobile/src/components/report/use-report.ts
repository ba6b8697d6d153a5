import { buildReport, sessionDatesIn, type Period, type Report } from '@qr-attendance/rules';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDays, useInRoom } from '@/lib/store/hooks';

type ReportState = {
  /** Null while the period's marks are being loaded. */
  report: Report | null;
  openDates: string[];
  error: string | null;
};

export function useReport(roomId: string, period: Period): ReportState {
  const people = useInRoom(roomId, (room) => room.peopleWithRemoved());
  const sessions = useInRoom(roomId, (room) => room.sessionList());
  // The tab stays mounted under the scanner, where it must add nothing to the cost of a scan.
  const focused = useIsFocused();
  const dates = useMemo(
    () => (focused ? sessionDatesIn(sessions, period, 'finished') : []),
    [focused, sessions, period],
  );
  const { loaded, error } = useDays(roomId, dates);
  const marks = useInRoom(
    roomId,
    useShallow((room) => dates.map((date) => room.days.get(date)?.markSnapshot())),
  );
  const report = useMemo(
    () =>
      focused && loaded
        ? buildReport(people, dates, (_, index) => marks[index] ?? new Map())
        : null,
    [focused, loaded, people, dates, marks],
  );
  return { report, openDates: sessionDatesIn(sessions, period, 'open'), error };
}
