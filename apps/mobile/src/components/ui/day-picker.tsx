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

/** iOS's calendar reports each month that its wheel stops on, so only Done passes a day on. */
function CalendarDialog({
  onClose,
  ...props
}: DayPickerProps & { onClose: () => void }): ReactElement {
  const [day, setDay] = useState(props.value);
  return (
    <Dialog
      title={props.label}
      buttons={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Done', look: 'solid', onPress: () => props.onChange(day) },
      ]}
      onDismiss={onClose}
    >
      <DateTimePicker
        {...pickerOptions({ ...props, value: day, onChange: setDay })}
        accentColor={color.brand}
        display="inline"
      />
    </Dialog>
  );
}

/** A day in words, which opens the calendar. */
export function DayChip(props: DayChipProps): ReactElement {
  const { label, value, today, choosing, onChoosing } = props;
  const android = Platform.OS === 'android';
  const close = (): void => onChoosing(false);

  function pick(day: string): void {
    props.onChange(day);
    close();
  }

  function open(): void {
    onChoosing(true);
    if (!android) return;
    const picker = pickerOptions({ ...props, onChange: pick });
    DateTimePickerAndroid.open({ ...picker, onDismiss: close, onError: close });
  }

  return (
    <>
      <Tap aria-label={`${label}: ${dayInWords(value, today)}`} onPress={open}>
        <DayFace {...props} />
      </Tap>
      {choosing && !android && <CalendarDialog {...props} onChange={pick} onClose={close} />}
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
