import { longDay, shortDay } from '@qr-attendance/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, space, tint, type Tint } from '@/constants/theme';

import { AppText } from './app-text';

export type DayPickerProps = {
  label: string;
  /** Days are YYYY-MM-DD. */
  value: string;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
};

export type DayChipProps = DayPickerProps & {
  today: string;
  tone?: Tint;
  /** The calendar is open or a date is being typed, so `value` may not be the day that is meant. */
  choosing: boolean;
  onChoosing: (choosing: boolean) => void;
};

/** "Today, 6 Jan", "Tue 5 Jan", or in another year "Thu 31 Dec 2026". */
export function dayInWords(day: string, today: string): string {
  if (day === today) return `Today, ${shortDay(day)}`;
  return longDay(day).replace(` ${today.slice(0, 4)}`, '');
}

/** What a date chip shows. The platform's picker lies over it or opens from it. */
export function DayFace({ value, today, tone = 'blue' }: DayChipProps): ReactElement {
  return (
    <View aria-hidden style={[styles.chip, { backgroundColor: tint[tone].wash }]}>
      <CalendarDays color={tint[tone].ink} size={18} />
      <AppText kind="label" ink={tone}>
        {dayInWords(value, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: corner.round,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
});
