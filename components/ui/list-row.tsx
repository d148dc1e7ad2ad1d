import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';

import { Icon } from './icon';
import { Pressable, type PressHandler } from './pressable';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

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
  /** A pill or a figure, inside the pressable area. Large text moves it below the subtitle. */
  trailing?: ReactNode;
  /** A mark of a fixed size, which always stays at the end of the row. */
  indicator?: ReactNode;
  /** A button of its own, beside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Truncates the title and the subtitle. Large text doubles it. By default they wrap. */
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
  indicator,
  action,
  hasChevron,
  numberOfLines,
  isCompact,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const lineCount = numberOfLines && numberOfLines * (isLargeText ? 2 : 1);
  const contentStyle = [
    styles.row,
    styles.content,
    !isCompact && styles.padded,
    isLargeText && styles.wideContent,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {!!overline && (
          <Text variant="label" color="primary">
            {overline}
          </Text>
        )}
        <Text variant="strong" color={isDisabled ? 'textMuted' : 'text'} numberOfLines={lineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
        {isLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {indicator}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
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
  stackedTrailing: { alignItems: 'flex-start', paddingTop: spacing.xs },
  // An icon button still fits beside this width, and a button with a label wraps.
  wideContent: { minWidth: '75%' },
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: spacing.xs,
  },
});
