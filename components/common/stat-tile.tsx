import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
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

/** A labeled figure. Tiles in an `HStack` share its width by `flex`. */
export function StatTile({ label, value, variant = 'count', color, flex = 1 }: StatTileProps) {
  const amountVariant = useIsCompactWindow() ? 'strong' : 'heading';

  return (
    <Card
      variant="filled"
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, variant === 'count' && styles.valueFirst, { flex }]}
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
});
