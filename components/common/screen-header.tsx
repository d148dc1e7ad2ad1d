import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { GUTTER, MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/config/theme';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** `close` for a screen that slides up from the bottom. */
  backButton?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onBack?: () => void;
}

/** The header of a stack screen. `children` are the actions at its right. */
export function ScreenHeader({ title, backButton = 'back', onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {backButton !== 'none' && (
          <IconButton
            icon={backButton === 'back' ? 'chevron-back' : 'close'}
            accessibilityLabel={t(`actions.${backButton}`)}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="strong"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

/** The large header of a tab. `children` are the actions at its right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const titleVariant = useIsCompactWindow() ? 'heading' : 'title';

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={titleVariant}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.tapTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
  side: { flexGrow: 1, flexBasis: sizes.tapTarget, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end', gap: spacing.sm },
  title: { flexShrink: 1, maxWidth: '56%' },
  tabTitle: { flex: 1 },
});
