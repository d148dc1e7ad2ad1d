import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import type { Event } from '@/types/generated';

/** The facts that a funeral notice leads with. */
export function FuneralFacts({ event }: { event: Event }) {
  const { t } = useTranslation('occasions');
  const { formatStart, formatStartInEventZone } = useEventTimeFormatter();
  const { funeral, timeZone, title } = event;

  if (!funeral) return null;
  const { deceasedName, room, departureAt, burialSite } = funeral;
  const placeholder = t('funeral.undecided');

  function formatDeparture(startAt: string): string {
    const time = { startAt, timeZone, allDay: false };
    return formatStartInEventZone(time) ?? formatStart(time);
  }

  return (
    <RowGroup>
      {!!deceasedName && !title.includes(deceasedName) && (
        <GroupRow label={t('funeral.deceased')} value={deceasedName} />
      )}
      <GroupRow label={t('funeral.room')} value={room ?? event.place} placeholder={placeholder} />
      <GroupRow
        label={t('funeral.departure')}
        value={departureAt && formatDeparture(departureAt)}
        placeholder={placeholder}
      />
      <GroupRow label={t('funeral.burialSite')} value={burialSite} placeholder={placeholder} />
    </RowGroup>
  );
}
