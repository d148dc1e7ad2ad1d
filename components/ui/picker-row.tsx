import { Picker } from '@react-native-picker/picker';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useDisclosure } from '@/hooks/use-disclosure';
import { useTheme } from '@/hooks/use-theme';

import { GroupRow, type GroupRowProps } from './row-group';

interface PickerRowProps<Value> extends Pick<GroupRowProps, 'label' | 'icon' | 'error'> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * A `GroupRow` for the platform's picker. On iOS the row expands to a wheel. On Android the picker
 * is a button that opens a dialog, so it lies transparently over the row.
 */
export function PickerRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>) {
  const { colors } = useTheme();
  const wheel = useDisclosure();
  const hasWheel = Platform.OS === 'ios';

  function toggleWheel() {
    Keyboard.dismiss();
    wheel.toggle();
  }

  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <GroupRow
      value={options.find((option) => option.value === value)?.label}
      onPress={hasWheel ? toggleWheel : undefined}
      {...rowProps}
    >
      {(!hasWheel || wheel.isOpen) && (
        <Picker
          accessibilityLabel={rowProps.label}
          prompt={rowProps.label}
          selectedValue={value}
          onValueChange={(_value, index) => selectOption(index)}
          itemStyle={{ color: colors.text }}
          style={!hasWheel && styles.overlay}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      )}
    </GroupRow>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view with an opacity of 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
