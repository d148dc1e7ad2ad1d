import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/pill';
import { Pressable } from '@/components/ui/pressable';
import { Skeleton } from '@/components/ui/skeleton';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useHasRoomForDecoration } from '@/components/ui/use-has-room-for-decoration';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { radius, spacing } from '@/config/theme';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useEventByline } from '@/hooks/use-host-name';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';
import { createStyles } from '@/hooks/use-theme';
import { ThemeScope } from '@/providers/theme-provider';
import type { Event } from '@/types/generated';
import { hasCountdown } from '@/utils/event-time-formatter';

import { EventCover } from './event-cover';
import { EventStatusPill } from './event-status-pill';
import { HostAvatar } from './host-avatar';

const CARD_HEIGHT = 330;
const COMPACT_CARD_HEIGHT = 264;

/** A large photo card that opens Event detail. */
export function EventCard({ event }: { event: Event }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatCountdown } = useEventTimeFormatter();
  const minHeight = useCardHeight();

  return (
    <Pressable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <EventCover
        eventId={event.id}
        category={event.category}
        url={event.coverUrl}
        style={[styles.cover, { minHeight }]}
      >
        <View style={styles.countdown}>
          {hasCountdown(event) && <Pill tone="onImageSolid" label={formatCountdown(event)} />}
        </View>
        <ThemeScope isFuneral={event.category === 'funeral'}>
          <EventCardPanel event={event} />
        </ThemeScope>
      </EventCover>
    </Pressable>
  );
}

export function EventCardSkeleton() {
  return <Skeleton height={useCardHeight()} borderRadius={radius.cover} />;
}

function useCardHeight(): number {
  return useIsCompactWindow() ? COMPACT_CARD_HEIGHT : CARD_HEIGHT;
}

function EventCardPanel({ event }: { event: Event }) {
  const styles = useStyles();
  const { formatStart } = useEventTimeFormatter();
  const byline = useEventByline(event);
  const isLargeText = useIsLargeText();
  const hasRoomForDecoration = useHasRoomForDecoration();

  return (
    <View style={styles.panel}>
      <BlurView tint="dark" intensity={40} style={[StyleSheet.absoluteFill, styles.panelBlur]} />
      <View style={[StyleSheet.absoluteFill, styles.panelTint]} />
      <Text variant="label" color="onImageMuted">
        {formatStart(event)}
      </Text>
      <Text variant="heading" color="onImage" numberOfLines={isLargeText ? 4 : 2}>
        {event.title}
      </Text>
      <HStack gap="sm" wrap={isLargeText} style={styles.byline}>
        {hasRoomForDecoration && <HostAvatar event={event} size={24} />}
        <Text
          variant="small"
          color="onImage"
          numberOfLines={isLargeText ? 2 : 1}
          style={isLargeText ? styles.wideDetails : styles.details}
        >
          {byline}
        </Text>
        <EventStatusPill event={event} tone="onImage" />
      </HStack>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.cover,
  },
  // The minimum height keeps a part of the cover in view above a tall panel.
  countdown: { minHeight: 120, alignItems: 'flex-end', padding: 6 },
  panel: {
    gap: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  panelBlur: { borderRadius: radius.card },
  panelTint: { backgroundColor: colors.imagePanel },
  byline: { marginTop: spacing.xs },
  details: { flex: 1 },
  wideDetails: { width: '100%' },
}));
