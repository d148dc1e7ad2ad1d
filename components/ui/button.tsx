import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, radius, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { type LabeledAction, Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

const labelColors = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'primary',
  tinted: 'primary',
  danger: 'onImage',
  text: 'primary',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends LabeledAction {
  variant?: keyof typeof labelColors;
  size?: 'large' | 'medium' | 'small';
  /** Hidden with large text, where the label needs the width. */
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a button that is one of several choices. */
  isSelected?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  isSelected,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = labelColors[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      aria-selected={isSelected}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.tapTarget, style]}
    >
      <View style={[styles.shape, styles[size], styles[variant], isDisabled && styles.disabled]}>
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && !isLargeText && <Icon name={icon} size={isSmall ? 16 : 19} color={color} />}
          <Text
            variant={isSmall ? 'control' : 'strong'}
            color={color}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isLoading && <Spinner color={color} style={StyleSheet.absoluteFill} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  tapTarget: { minWidth: sizes.tapTarget, minHeight: sizes.tapTarget, justifyContent: 'center' },
  shape: { justifyContent: 'center', paddingVertical: spacing.xs, borderRadius: radius.pill },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.4 },

  large: { minHeight: sizes.button, paddingHorizontal: spacing.md },
  medium: { minHeight: 46, paddingHorizontal: spacing.md },
  small: { minHeight: sizes.chip, paddingHorizontal: 14 },

  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface },
  outline: { borderWidth: 1, borderColor: colors.primary },
  tinted: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.dangerButton },
  text: { paddingHorizontal: 0 },
  dangerText: { paddingHorizontal: 0 },
}));
