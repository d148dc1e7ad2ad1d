import type { ReactNode } from 'react';

import type { DatePickerProps } from '@/types/gateways';

import { formatWallTime, selectWallTime } from './date-picker';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  return (
    <input
      data-testid="date-picker"
      type={INPUT_TYPES[props.mode]}
      aria-label={props.accessibilityLabel}
      defaultValue={formatWallTime(props)}
      onChange={(event) => selectWallTime(props, event.target.value.replace('T', ' '))}
      style={{
        margin: '8px 0',
        padding: 14,
        border: `1px solid ${props.accentColor}`,
        borderRadius: 12,
        background: 'transparent',
        colorScheme: props.colorScheme,
        font: '17px system-ui',
      }}
    />
  );
}
