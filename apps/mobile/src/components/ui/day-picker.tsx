import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { dayOf, longDay, startOfLocalDay } from '@qr-attendance/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { color, size } from '@/constants/theme';

import { Button } from './button';
import { DayFace, dayInWords, type DayChipProps, type DayPickerProps } from './day-face';
import { Dialog } from './dialog';
import { Tap } from './tap';

type PickerOptions = Pick<
  AndroidNativeProps,
  'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
> & { mode: 'date' };

function pickerOptions({ value, onChange, min, max }: DayPickerProps): PickerOptions {
  return {
    mode: 'date',
    value: startOfLocalDay(value),
    minimumDate: min ? startOfLocalDay(min) : undefined,
    maximumDate: max ? startOfLocalDay(max) : undefined,
    onValueChange: (_, picked) => onChange(dayOf(picked)),
  };
}

/** A day in words, which opens the calendar. */
export function DayChip(props: DayChipProps): ReactElement {
  const { label, value, today, onChange } = props;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const picker = pickerOptions({
    ...props,
    onChange(day) {
      close();
      onChange(day);
    },
  });
  return (
    <>
      <Tap
        aria-label={`${label}: ${dayInWords(value, today)}`}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      >
        <DayFace {...props} />
      </Tap>
      {open && (
        <Dialog title={label} buttons={[{ label: 'Cancel', onPress: close }]} onDismiss={close}>
          <DateTimePicker {...picker} accentColor={color.brand} display="inline" />
        </Dialog>
      )}
    </>
  );
}

/** A date field of a form. */
export function DayPicker(props: DayPickerProps): ReactElement {
  const { label, value } = props;
  const picker = pickerOptions(props);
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
