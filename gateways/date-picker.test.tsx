import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { DatePickerProps } from '@/types/gateways';

import { AndroidDatePicker, IosDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2030-06-01T03:30:00Z');
const PICKED_TIME = new Date('2030-06-01T09:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const props: DatePickerProps = {
  mode: 'datetime',
  value: new Date('2030-05-18T03:30:00Z'),
  timeZone: 'America/New_York',
  locale: 'en',
  colorScheme: 'light',
  accentColor: 'red',
  accessibilityLabel: 'Starts',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

const getWheel = () => jest.mocked(DateTimePicker).mock.lastCall![0];
const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

describe('IosDatePicker', () => {
  it('shows one wheel in the given time zone', () => {
    render(<IosDatePicker {...props} />);

    expect(getWheel()).toMatchObject({ mode: 'datetime', timeZoneName: 'America/New_York' });
  });

  it('reports each turn of the wheel', () => {
    render(<IosDatePicker {...props} />);

    getWheel().onValueChange?.(CHANGE_EVENT, PICKED_TIME);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
});

describe('AndroidDatePicker', () => {
  it('opens the time dialog on the date that was picked', () => {
    render(<AndroidDatePicker {...props} />);

    getDialog().onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: PICKED_DATE,
      timeZoneName: 'America/New_York',
    });
  });

  it('reports one value after both dialogs', () => {
    render(<AndroidDatePicker {...props} />);

    getDialog().onValueChange?.(CHANGE_EVENT, PICKED_DATE);
    getDialog().onValueChange?.(CHANGE_EVENT, PICKED_TIME);

    expect(jest.mocked(props.onChange).mock.calls).toEqual([[PICKED_TIME]]);
  });

  it('closes without a change when the time dialog is dismissed', () => {
    render(<AndroidDatePicker {...props} />);

    getDialog().onValueChange?.(CHANGE_EVENT, PICKED_DATE);
    getDialog().onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  it('does not open another dialog when it renders again', () => {
    const { rerender } = render(<AndroidDatePicker {...props} />);

    rerender(<AndroidDatePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
