import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/types/gateways';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      display="spinner"
      mode={props.mode}
      value={props.value}
      timeZoneName={props.timeZone}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, value) => props.onChange(value)}
      style={styles.wheel}
    />
  );
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
function openAndroidDialog(props: DatePickerProps): void {
  DateTimePickerAndroid.open({
    mode: props.mode === 'time' ? 'time' : 'date',
    value: props.value,
    timeZoneName: props.timeZone,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    onDismiss: props.onClose,
    onError: props.onClose,
    onValueChange(_event, value) {
      if (props.mode === 'datetime') return openAndroidDialog({ ...props, mode: 'time', value });
      props.onChange(value);
      props.onClose();
    },
  });
}

export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => openAndroidDialog(props));
  useEffect(() => openDialog(), []);
  return null;
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
