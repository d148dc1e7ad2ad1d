import type { PropsWithChildren, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { radius, spacing } from '@/config/theme';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';
import { createStyles } from '@/hooks/use-theme';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Pressable, type PressHandler } from './pressable';
import { SectionTitle } from './section-title';
import { VStack } from './stack';
import { Text, type TextProps } from './text';
import { useIsLargeText } from './use-is-large-text';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  /** Uses a fill that differs from a card's in the dark theme too. */
  isInCard?: boolean;
}

export function RowGroup({ title, isInCard, children }: RowGroupProps) {
  const styles = useStyles();

  return (
    <VStack gap="sm">
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.group, isInCard && styles.groupInCard]}>
        <View style={styles.rows}>{children}</View>
      </View>
    </VStack>
  );
}

export interface GroupRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string | null;
  /** Shown, muted, while `value` is empty. */
  placeholder?: string;
  trailing?: ReactNode;
  /** Marks a row that leads elsewhere. Its value is muted. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  error?: string;
  onPress?: PressHandler;
  /** Content below the row, such as an expanded picker. */
  children?: ReactNode;
}

export function GroupRow({
  error,
  onPress,
  isDisabled,
  role,
  'aria-checked': isChecked,
  children,
  ...contentProps
}: GroupRowProps) {
  const styles = useStyles();
  const content = <GroupRowContent {...contentProps} error={error} isDisabled={isDisabled} />;

  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable role={role} aria-checked={isChecked} disabled={isDisabled} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        content
      )}
      {!!error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      {children}
    </View>
  );
}

function GroupRowContent({
  label,
  icon,
  description,
  value,
  placeholder,
  trailing,
  hasChevron,
  isDestructive,
  isDisabled,
  error,
}: GroupRowProps) {
  const styles = useStyles();
  const valueText = value || placeholder;
  const isLargeText = useIsLargeText();
  const isValueBesideLabel = !!valueText && !isLargeText;
  const needsRoomForValue = useIsCompactWindow() && isValueBesideLabel;
  const isValueMuted = hasChevron || !value;
  const valueColor = isValueMuted ? 'textMuted' : 'text';
  const valueProps: TextProps = {
    weight: isValueMuted ? 'medium' : 'bold',
    color: error ? 'danger' : valueColor,
  };

  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {icon && !isLargeText && (
        <Icon name={icon} size={20} color={isDestructive ? 'danger' : 'textMuted'} />
      )}
      <View style={isValueBesideLabel ? styles.labelBesideValue : styles.fill}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {!!description && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
        {!!valueText && isLargeText && <Text {...valueProps}>{valueText}</Text>}
      </View>
      {isValueBesideLabel && (
        <Text {...valueProps} align="right" style={styles.fill}>
          {valueText}
        </Text>
      )}
      {trailing}
      {hasChevron && !needsRoomForValue && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  groupInCard: { backgroundColor: colors.chip },
  // Every row draws a top border, and the negative margin clips the first one. So a child can
  // render any number of rows, or none.
  rows: { marginTop: -1 },
  container: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  labelBesideValue: { maxWidth: '55%' },
  disabled: { opacity: 0.4 },
  error: { paddingBottom: spacing.md },
}));
