import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { ColorName } from '@/config/theme';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';

interface StatTileProps {
  label: string;
  value: string;
  /** `count` puts a large value above the label, and `amount` a smaller one below it. */
  variant?: 'count' | 'amount';
  color?: ColorName;
  flex?: number;
}

export function StatTileRow({ children }: PropsWithChildren) {
  return (
    <HStack gap="sm" wrap={useIsLargeText()}>
      {children}
    </HStack>
  );
}

/** A labeled figure. Tiles share a `StatTileRow` by `flex`, and large text gives each a line. */
export function StatTile({ label, value, variant = 'count', color, flex = 1 }: StatTileProps) {
  const isLargeText = useIsLargeText();
  const amountVariant = useIsCompactWindow() ? 'strong' : 'heading';

  return (
    <Card
      variant="filled"
      accessible
      aria-label={`${label}: ${value}`}
      style={[
        styles.tile,
        variant === 'count' && (isLargeText ? styles.valueLast : styles.valueFirst),
        isLargeText ? styles.fullWidth : { flex },
      ]}
    >
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text
        variant={variant === 'count' ? 'title' : amountVariant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'stretch', gap: 0, padding: 14, paddingRight: 4 },
  valueFirst: { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  valueLast: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  fullWidth: { width: '100%', paddingRight: 14 },
});
