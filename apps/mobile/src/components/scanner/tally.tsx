import type { SessionKey } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { DayChipProps } from '@/components/ui/day-face';
import { DayChip } from '@/components/ui/day-picker';
import { space } from '@/constants/theme';
import { useDayCounts } from '@/lib/sessions/use-day-counts';
import { useToday } from '@/lib/use-today';

function Counter(day: SessionKey): ReactElement {
  const { loaded, present, total } = useDayCounts(day);
  return (
    <AppText kind="label" ink="grey" testID="counter">
      {'present '}
      <AppText kind="counter">{loaded ? present : '…'}</AppText>
      {loaded && ` / total ${total}`}
    </AppText>
  );
}

type Props = { day: SessionKey } & Pick<DayChipProps, 'onChange' | 'choosing' | 'onChoosing'>;

/** The counter, and the date that it counts. */
export function Tally({ day, ...choice }: Props): ReactElement {
  const today = useToday();
  return (
    <View style={styles.tally}>
      <Counter {...day} />
      <DayChip
        label="Date"
        value={day.date}
        today={today}
        max={today}
        tone={day.date === today ? 'blue' : 'amber'}
        {...choice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    alignItems: 'center',
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
