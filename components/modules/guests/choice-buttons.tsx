import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { HStack } from '@/components/ui/stack';

interface ChoiceButtonsProps<Value> extends Pick<ButtonProps, 'size'> {
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** A row of buttons, of which at most one is selected. That one is wider, to fit its icon. */
export function ChoiceButtons<Value>({
  options,
  value,
  onChange,
  size = 'medium',
}: ChoiceButtonsProps<Value>) {
  return (
    <HStack gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.label}
            label={option.label}
            size={size}
            variant={isSelected ? 'primary' : 'secondary'}
            icon={isSelected ? 'checkmark' : undefined}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={isSelected ? styles.selectedButton : styles.button}
          />
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  selectedButton: { flex: 1.25 },
});
