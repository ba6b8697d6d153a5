import { dayField, longDay } from '@qr-attendance/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { useRoom } from '@/components/rooms/hooks';
import { Scanner } from '@/components/scanner/scanner';
import { showToast } from '@/components/ui/toast';
import { useDoorLog } from '@/lib/scanner/use-door';
import { useWorkspace } from '@/lib/workspace/hooks';
import { useToday } from '@/lib/use-today';

export default function ScanScreen(): ReactElement | null {
  const { store } = useWorkspace();
  const room = useRoom();
  const today = useToday();
  const asked = dayField.safeParse(useLocalSearchParams().date).data;
  // A device in another time zone may have begun tomorrow's session already.
  const [begun] = useState(() => asked && store.view.in(room.id).sessions.has(asked) && asked);
  const allowed = asked && (asked <= today || asked === begun) ? asked : undefined;
  const log = useDoorLog(room.id, allowed);
  const date = allowed ?? log?.firstDate;

  useEffect(() => {
    if (!date || date === asked) return;
    if (asked) {
      const detail = `Marking ${longDay(date)} instead.`;
      showToast(`${longDay(asked)} has not come yet`, { tone: 'amber', detail });
    }
    // With its date in the address, a roll call keeps it through midnight and a reload.
    router.setParams({ date });
  }, [asked, date]);

  function choose(picked: string): void {
    log?.noteActivity(picked);
    router.setParams({ date: picked });
  }

  if (!log || !date) return null;
  return <Scanner date={date} log={log} onDate={choose} />;
}
