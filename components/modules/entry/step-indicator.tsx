import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HStack } from '@/components/ui/stack';
import { radius, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

/** `step` counts from 1. */
export function StepIndicator({ step, stepCount }: { step: number; stepCount: number }) {
  const { t } = useTranslation('entry');
  const styles = useStyles();

  return (
    <HStack
      accessible
      role="img"
      aria-label={t('verify.step', { step, stepCount })}
      gap="sm"
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reachedSegment]} />
      ))}
    </HStack>
  );
}

const useStyles = createStyles((colors) => ({
  row: { marginBottom: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
}));
