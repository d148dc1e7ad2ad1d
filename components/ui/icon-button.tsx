import { createContext, use } from 'react';
import { View } from 'react-native';

import { type ColorName, radius, sizes } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Pressable, type PressHandler } from './pressable';
import { Spinner } from './spinner';

const iconColors = {
  outline: 'primary',
  primary: 'onPrimary',
  plain: 'textMuted',
  onImage: 'onImage',
} satisfies Record<string, ColorName>;

type IconButtonVariant = keyof typeof iconColors;

/** The variant of the buttons that do not set one. */
export const IconButtonVariantContext = createContext<IconButtonVariant>('outline');

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  variant?: IconButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant: ownVariant,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const variant = ownVariant ?? use(IconButtonVariantContext);
  const color = iconColors[variant];

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
    >
      <View style={[styles.circle, styles[variant], isDisabled && styles.disabled]}>
        {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={21} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: sizes.tapTarget,
    height: sizes.tapTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },

  outline: { borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  onImage: { backgroundColor: colors.imageButton },
}));
