export interface PickerInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** In `PICKER_FORMATS[mode]`, or empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  hasError?: boolean;
}

export const PICKER_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
