import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import type { Event } from '@/types/generated';

export function TimeRow({ event }: { event: Event }) {
  const { formatDates, formatTimes, formatStartInEventZone } = useEventTimeFormatter();

  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" />}
      title={formatDates(event)}
      subtitle={[formatTimes(event), formatStartInEventZone(event)].filter(Boolean).join('\n')}
    />
  );
}
