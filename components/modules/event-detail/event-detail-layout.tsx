import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventCover } from '@/components/common/event-cover';
import { isLongTitle } from '@/components/common/use-title-variant';
import { FadeInView } from '@/components/ui/fade-in-view';
import { IconButton, IconButtonVariantContext } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { lightCoverCategories } from '@/config/covers';
import { GUTTER, MAX_HEADER_FONT_SCALE, radius, sizes, spacing } from '@/config/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { useServices } from '@/providers/services-provider';
import type { Event } from '@/types/generated';

/** The share of the window's height that the cover takes below the status bar. */
const COVER_HEIGHT_RATIO = 1 / 3;
const COMPACT_COVER_HEIGHT_RATIO = 1 / 4;
const HEADER_HEIGHT = sizes.tapTarget + 2 * spacing.md;

interface EventDetailLayoutProps extends PropsWithChildren {
  event: Event;
  /** `IconButton`s without a `variant`: the header sets it to suit its background. */
  headerActions: ReactNode;
  /** A component that renders a `ScreenFooter`, or nothing. */
  footer?: ReactNode;
}

/** Scrolls `children` over the cover. The floating header turns opaque once the cover is hidden. */
export function EventDetailLayout({
  event,
  headerActions,
  footer,
  children,
}: EventDetailLayoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverHeight = useCoverHeight(event.title);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { queryClient } = useServices();
  // The sections have their own queries.
  const refreshControl = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const hasLightCover = !event.coverUrl && lightCoverCategories.includes(event.category);

  return (
    <View style={styles.screen}>
      {isFocused && isCoverVisible && <StatusBar style={hasLightCover ? 'dark' : 'light'} />}
      <View
        style={[
          styles.header,
          !isCoverVisible && styles.opaqueHeader,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <IconButtonVariantContext value={isCoverVisible ? 'onImage' : 'outline'}>
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.headerTitle}>
            {!isCoverVisible && (
              <Text
                variant="strong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {event.title}
              </Text>
            )}
          </View>
          {headerActions}
        </IconButtonVariantContext>
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(
            nativeEvent.contentOffset.y < coverHeight - radius.sheet - HEADER_HEIGHT,
          )
        }
      >
        <EventCover
          eventId={event.id}
          category={event.category}
          url={event.coverUrl}
          style={{ height: insets.top + coverHeight }}
        >
          {!hasLightCover && (
            <LinearGradient
              colors={[colors.imageOverlay, 'transparent']}
              style={{ height: insets.top + spacing.xxl }}
            />
          )}
        </EventCover>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <FadeInView style={styles.sections}>{children}</FadeInView>
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

/** The cover shrinks where the title would otherwise push the time off the first screen. */
function useCoverHeight(title: string): number {
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const needsRoom = isLargeText || (isShortWindow && isLongTitle(title));
  return height * (needsRoom ? COMPACT_COVER_HEIGHT_RATIO : COVER_HEIGHT_RATIO);
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.md,
  },
  opaqueHeader: { backgroundColor: colors.background, boxShadow: `0 1px 0 ${colors.border}` },
  headerTitle: { flex: 1, paddingLeft: spacing.xs },
  panel: {
    marginTop: -radius.sheet,
    padding: GUTTER,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  sections: { gap: spacing.md },
}));
