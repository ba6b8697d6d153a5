import type { Period } from '@qr-attendance/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayPicker } from '@/components/ui/day-picker';
import { Labelled } from '@/components/ui/labelled';
import { space } from '@/constants/theme';

const ENDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

type Props = {
  period: Period;
  onChange: (period: Period) => void;
  /** Beside the fields where there is room. */
  children: ReactNode;
};

/** Neither end limits the other, so that they can be changed in any order. */
export function PeriodFields({ period, onChange, children }: Props): ReactElement {
  return (
    <View style={styles.fields}>
      {ENDS.map(([end, label]) => (
        <View key={end} style={styles.field}>
          <Labelled label={label}>
            <DayPicker
              label={label}
              value={period[end]}
              onChange={(day) => onChange({ ...period, [end]: day })}
            />
          </Labelled>
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexBasis: 150, flexGrow: 1 },
});
