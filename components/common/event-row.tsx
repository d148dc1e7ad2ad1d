import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/list-row';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useHasRoomForDecoration } from '@/components/ui/use-has-room-for-decoration';
import { sizes } from '@/config/theme';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useEventByline } from '@/hooks/use-host-name';
import { ThemeScope } from '@/providers/theme-provider';
import type { Event } from '@/types/generated';

import { EventThumbnail } from './event-cover';
import { EventStatusPill } from './event-status-pill';

interface EventRowProps {
  event: Event;
  /** Defaults to the start of `event`. */
  overline?: string;
}

/** A list row that opens Event detail. */
export function EventRow({ event, overline }: EventRowProps) {
  const navigation = useNavigation();
  const { formatStart } = useEventTimeFormatter();
  const byline = useEventByline(event);
  const thumbnailSize = useThumbnailSize();

  return (
    <ThemeScope isFuneral={event.category === 'funeral'}>
      <ListRow
        overline={overline ?? formatStart(event)}
        title={event.title}
        subtitle={byline}
        numberOfLines={2}
        leading={<EventThumbnail event={event} size={thumbnailSize} />}
        trailing={<EventStatusPill event={event} />}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
    </ThemeScope>
  );
}

export function EventRowsSkeleton({ rowCount }: { rowCount?: number }) {
  return <SkeletonRows rowCount={rowCount} leadingSize={useThumbnailSize()} />;
}

function useThumbnailSize(): number {
  return useHasRoomForDecoration() ? sizes.eventThumbnail : sizes.smallThumbnail;
}

/** Names the event that a screen is about. */
export function EventSummary({ event }: { event: Event }) {
  const { formatStart } = useEventTimeFormatter();

  return (
    <ListRow
      isCompact
      title={event.title}
      subtitle={formatStart(event)}
      numberOfLines={2}
      leading={<EventThumbnail event={event} />}
    />
  );
}
