/**
 * The picker is mounted only while it is open. iOS renders an inline wheel and calls `onChange`
 * on every turn. Android renders nothing and opens dialogs; it calls `onChange` once when they
 * are confirmed, and `onClose` in either case.
 */
export interface DatePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** The IANA time zone whose wall time is shown and edited. */
  timeZone: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}
