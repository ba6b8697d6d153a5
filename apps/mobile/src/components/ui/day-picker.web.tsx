import { dayField } from '@qr-attendance/rules';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { inputSurface } from '@/constants/theme';

import type { DayPickerProps } from './day-picker-props';

export function DayPicker({ label, value, onChange, min, max }: DayPickerProps): ReactElement {
  // A date passes through empty and impossible values while it is being typed.
  const [draft, setDraft] = useState<string | null>(null);
  function change(day: string): void {
    const allowed = dayField.safeParse(day).success && day >= (min ?? day) && day <= (max ?? day);
    setDraft(allowed ? null : day);
    if (allowed) onChange(day);
  }
  return (
    <input
      type="date"
      required
      aria-label={label}
      value={draft ?? value}
      min={min}
      max={max}
      onChange={(event) => change(event.target.value)}
      onBlur={() => setDraft(null)}
      style={inputStyle}
    />
  );
}

const { paddingHorizontal, ...surface } = inputSurface;
const inputStyle: CSSProperties = {
  ...surface,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  minWidth: 0,
  paddingInline: paddingHorizontal,
};
