import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';

import { Icon } from './icon';
import { Pressable, type PressHandler } from './pressable';
import { Text } from './text';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  subtitle?: string | null;
  /** A line in the primary color above the title. */
  overline?: string;
  /** An avatar, an icon tile or a thumbnail. */
  leading?: ReactNode;
  /** A pill or a figure, inside the pressable area. */
  trailing?: ReactNode;
  /** A button of its own, beside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Truncates the title and the subtitle. By default they wrap. */
  numberOfLines?: number;
  /** Removes the vertical padding, for a parent that sets its own gap. */
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  subtitle,
  overline,
  leading,
  trailing,
  action,
  hasChevron,
  numberOfLines,
  isCompact,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const contentStyle = [styles.row, styles.content, !isCompact && styles.padded];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {!!overline && (
          <Text variant="label" color="primary">
            {overline}
          </Text>
        )}
        <Text
          variant="strong"
          color={isDisabled ? 'textMuted' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, minHeight: sizes.tapTarget },
  padded: { paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
});
