import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/types/gateways';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: 'yyyy-MM-dd HH:mm' };

export function formatWallTime({ mode, timeZone, value }: DatePickerProps): string {
  return format(value, PATTERNS[mode], { in: tz(timeZone) });
}

/** Calls `props.onChange` when `text` is a complete wall time. */
export function selectWallTime(props: DatePickerProps, text: string): void {
  const pattern = PATTERNS[props.mode];
  const timestamp = parse(text, pattern, props.value, { in: tz(props.timeZone) }).getTime();
  if (text.length === pattern.length && !Number.isNaN(timestamp)) {
    props.onChange(new Date(timestamp));
  }
}

/** A text field that takes a wall time such as `2030-05-18 12:30`. */
export function TextDatePicker(props: DatePickerProps): ReactNode {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={props.accessibilityLabel}
      defaultValue={formatWallTime(props)}
      onChangeText={(text) => selectWallTime(props, text)}
      onSubmitEditing={props.onClose}
    />
  );
}
