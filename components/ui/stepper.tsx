import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { HStack } from './stack';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

interface StepperProps {
  label: string;
  value: number;
  /** `value` with its unit. */
  valueText?: string;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText = String(value),
  min = 0,
  max,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <HStack gap="sm" wrap={isLargeText}>
      <Text style={isLargeText ? styles.wideLabel : styles.label}>{label}</Text>
      <IconButton
        icon="remove"
        accessibilityLabel={t('actions.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon="add"
        accessibilityLabel={t('actions.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  wideLabel: { width: '100%' },
  value: { minWidth: 36 },
});
