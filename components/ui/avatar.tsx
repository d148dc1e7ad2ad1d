import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, sizes, spacing } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { normalizeText } from '@/utils/text';

import { Icon } from './icon';
import { Text } from './text';

export const MAX_STACKED_AVATARS = 4;
const STACKED_AVATAR_SIZE = 26;
const AVATAR_COLORS = ['accent1', 'accent2', 'accent3', 'accent4', 'accent5'] as const;

/** The first letter of `name` on a color derived from it, or an icon when it has no letter. */
export function Avatar({ name, size = sizes.tapTarget }: { name: string; size?: number }) {
  const initial = /\p{L}/u.exec(normalizeText(name))?.[0].toUpperCase();
  const backgroundColor = useTheme().colors[selectColor(name)];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <Text
          weight="bold"
          color="onAvatar"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.42} color="onAvatar" />
      )}
    </View>
  );
}

interface AvatarStackProps {
  names: readonly string[];
  /** The color behind the stack, which separates the avatars. */
  ringColor?: ColorName;
}

export function AvatarStack({ names, ringColor = 'surface' }: AvatarStackProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.stack}>
      {names.slice(0, MAX_STACKED_AVATARS).map((name, index) => (
        <View key={index} style={[styles.ring, { backgroundColor: colors[ringColor] }]}>
          <Avatar name={name} size={STACKED_AVATAR_SIZE} />
        </View>
      ))}
    </View>
  );
}

function selectColor(name: string): ColorName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'accent1';
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  stack: { flexDirection: 'row', paddingLeft: spacing.sm },
  ring: { marginLeft: -spacing.sm, padding: 2, borderRadius: radius.pill },
});
