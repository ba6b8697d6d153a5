import { longDay, type SessionKey } from '@qr-attendance/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DayPicker } from '@/components/ui/day-picker';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import { useDayCounts } from '@/lib/sessions/use-day-counts';
import { useToday } from '@/lib/use-today';

type Props = SessionKey & { onDate: (date: string) => void };

/** The counter, and the date that it counts. */
export function Tally({ roomId, date, onDate }: Props): ReactElement {
  const { loaded, present, total } = useDayCounts({ roomId, date });
  const today = useToday();
  return (
    <>
      <View style={styles.tally}>
        <View>
          <AppText kind="counter" testID="counter" aria-hidden>
            {loaded ? `${present}/${total}` : '…'}
          </AppText>
          <AppText kind="caption" ink="grey">
            {`present ${present} / total ${total}`}
          </AppText>
        </View>
        <DayPicker label="Date" value={date} max={today} onChange={onDate} />
      </View>
      {date !== today && (
        <Notice tone="amber" icon={CalendarClock} title={`Not today: marking ${longDay(date)}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tally: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    justifyContent: 'space-between',
  },
});
