export type DayPickerProps = {
  label: string;
  /** Days are YYYY-MM-DD. */
  value: string;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
};
