import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, longDay, startOfLocalDay } from '@qr-attendance/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { color, size } from '@/constants/theme';

import { Button } from './button';
import type { DayPickerProps } from './day-picker-props';

export function DayPicker({ label, value, onChange, min, max }: DayPickerProps): ReactElement {
  const picker = {
    mode: 'date' as const,
    value: startOfLocalDay(value),
    minimumDate: min ? startOfLocalDay(min) : undefined,
    maximumDate: max ? startOfLocalDay(max) : undefined,
    onValueChange: (_: unknown, picked: Date): void => onChange(dayOf(picked)),
  };
  return Platform.OS === 'android' ? (
    <Button
      small
      look="soft"
      icon={CalendarDays}
      label={longDay(value)}
      aria-label={`${label}: ${longDay(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      accentColor={color.brand}
      display="compact"
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: size.touch },
});
