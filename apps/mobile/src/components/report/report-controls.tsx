import type { Period } from '@qr-attendance/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TakeAttendanceButton } from '@/components/rooms/room-actions';
import { DayPicker } from '@/components/ui/day-picker';
import { Labelled } from '@/components/ui/labelled';
import { useWide } from '@/components/ui/use-wide';
import { space } from '@/constants/theme';

const ENDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

type Props = {
  period: Period;
  onChange: (period: Period) => void;
  /** The export button. */
  children: ReactNode;
};

/** Neither end of the period limits the other, so that they can be changed in any order. */
export function ReportControls({ period, onChange, children }: Props): ReactElement {
  const wide = useWide();
  return (
    <View style={wide ? [styles.line, styles.apart] : styles.stacked}>
      <View style={styles.line}>
        {ENDS.map(([end, label]) => (
          <View key={end} style={wide ? styles.wideField : styles.field}>
            <Labelled label={label}>
              <DayPicker
                label={label}
                value={period[end]}
                onChange={(day) => onChange({ ...period, [end]: day })}
              />
            </Labelled>
          </View>
        ))}
      </View>
      <View style={[styles.line, styles.buttons]}>
        <TakeAttendanceButton small style={styles.shared} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  apart: { alignItems: 'flex-end', justifyContent: 'space-between' },
  field: { flexBasis: 150, flexGrow: 1 },
  wideField: { width: 180 },
  buttons: { alignItems: 'flex-end' },
  shared: { flexGrow: 1 },
});
