import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone, tones } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { Icon, type IconName } from './icon';
import { type LabeledAction, Pressable } from './pressable';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'information-circle-outline',
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  useVoiceOverAnnouncement(tone === 'danger' ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={19} color={foreground} />
      <Text
        role="alert"
        aria-live="polite"
        variant="label"
        color={foreground}
        style={[styles.message, isLargeText && styles.wideMessage]}
      >
        {message}
      </Text>
      {action && (
        <Pressable
          onPress={action.onPress}
          style={[styles.action, !isLargeText && styles.narrowAction]}
        >
          <Text variant="label" color={foreground} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  // An action that would leave the message less than `minWidth` wraps below it.
  message: { flex: 1, minWidth: 150, paddingVertical: 10 },
  wideMessage: { minWidth: '80%' },
  action: { minWidth: sizes.tapTarget, minHeight: sizes.tapTarget, justifyContent: 'center' },
  narrowAction: { maxWidth: '40%', marginLeft: spacing.xs },
  actionLabel: { textDecorationLine: 'underline' },
});
