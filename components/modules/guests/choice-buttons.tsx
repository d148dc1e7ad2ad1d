import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { HStack } from '@/components/ui/stack';
import { useIsLargeText } from '@/components/ui/use-is-large-text';

interface ChoiceButtonsProps<Value> extends Pick<ButtonProps, 'size'> {
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** A row of buttons, of which at most one is selected. */
export function ChoiceButtons<Value>({
  options,
  value,
  onChange,
  size = 'medium',
}: ChoiceButtonsProps<Value>) {
  // Smaller buttons are part of a form, whose submit button is the primary one.
  const selectedVariant = size === 'large' ? 'primary' : 'tinted';
  const isLargeText = useIsLargeText();

  function selectStyle(isSelected: boolean) {
    if (isLargeText) return styles.wrappingButton;
    const needsRoomForIcon = isSelected && options.length > 2;
    return needsRoomForIcon ? styles.wideButton : styles.button;
  }

  return (
    <HStack gap="sm" wrap={isLargeText}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.label}
            label={option.label}
            size={size}
            variant={isSelected ? selectedVariant : 'secondary'}
            icon={isSelected ? 'checkmark' : undefined}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={selectStyle(isSelected)}
          />
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  wideButton: { flex: 1.25 },
  wrappingButton: { flexGrow: 1 },
});
