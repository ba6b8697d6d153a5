import { dayField, longDay } from '@qr-attendance/rules';
import {
  useEffect,
  useState,
  type ComponentProps,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corner, inputSurface } from '@/constants/theme';

import { AppText } from './app-text';
import { DayFace, type DayChipProps, type DayPickerProps } from './day-face';
import { showToast } from './toast';
import { useDayChoosing } from './use-day-choosing.web';

type DayInput = { input: ComponentProps<'input'>; fault: string | null };

/** A date passes through empty and impossible values while it is typed. Only a good one goes on. */
function useDayInput({ label, value, onChange, min, max }: DayPickerProps): DayInput {
  const [draft, setDraft] = useState<string | null>(null);
  function faultOf(day: string): string | null {
    if (!dayField.safeParse(day).success) return 'Enter a whole date';
    if (max && day > max) return `Choose ${longDay(max)} or earlier`;
    return min && day < min ? `Choose ${longDay(min)} or later` : null;
  }
  const fault = draft === null ? null : faultOf(draft);
  return {
    input: {
      type: 'date',
      required: true,
      'aria-label': label,
      'aria-invalid': fault !== null,
      value: draft ?? value,
      min,
      max,
      onChange({ target: { value: day } }) {
        setDraft(faultOf(day) ? day : null);
        if (!faultOf(day)) onChange(day);
      },
      onBlur: () => setDraft(null),
    },
    fault,
  };
}

/** The browser's own field lies unseen over the words, which are always those of `value`. */
export function DayChip(props: DayChipProps): ReactElement {
  const { input, fault } = useDayInput(props);
  // A line under the chip would move the screen.
  useEffect(() => {
    if (fault) showToast(fault, { tone: 'amber' });
  }, [fault]);
  const [ringed, setRinged] = useState(false);
  const watched = useDayChoosing(props.onChoosing);
  return (
    <View style={[styles.chip, ringed && styles.ring]} onBlur={() => setRinged(false)}>
      <DayFace {...props} />
      <input
        {...input}
        ref={watched}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setRinged(true)}
        style={unseen}
      />
    </View>
  );
}

export function DayPicker(props: DayPickerProps): ReactElement {
  const { input, fault } = useDayInput(props);
  return (
    <>
      <input {...input} style={field} />
      {fault ? (
        <AppText kind="caption" ink="red" role="alert">
          {fault}
        </AppText>
      ) : null}
    </>
  );
}

const { paddingHorizontal, ...surface } = inputSurface;
const field: CSSProperties = {
  ...surface,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  minWidth: 0,
  paddingInline: paddingHorizontal,
};
const unseen: CSSProperties = {
  ...field,
  cursor: 'pointer',
  height: '100%',
  minHeight: 0,
  opacity: 0,
  position: 'absolute',
  width: '100%',
};

const styles = StyleSheet.create({
  chip: { borderRadius: corner.round },
  ring: { boxShadow: `0 0 0 2px ${color.text}` },
});
