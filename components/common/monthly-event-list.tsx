import type { ComponentProps } from 'react';

import { useDateFormatter, useEventTimeFormatter } from '@/hooks/use-date-formatter';
import type { Event } from '@/types/generated';

import { EventRow, EventRowsSkeleton } from './event-row';
import { PagedList } from './paged-list';

type MonthlyEventListProps = Pick<
  ComponentProps<typeof PagedList<Event>>,
  'query' | 'header' | 'emptyState'
>;

/** Event rows under the name of the month in which they start. */
export function MonthlyEventList(props: MonthlyEventListProps) {
  const { formatMonthWithYear } = useDateFormatter();
  const { getCalendarDates } = useEventTimeFormatter();

  return (
    <PagedList
      getKey={(event) => event.id}
      getSectionTitle={(event) => formatMonthWithYear(getCalendarDates(event).startDate)}
      renderItem={(event) => <EventRow event={event} />}
      skeleton={<EventRowsSkeleton />}
      {...props}
    />
  );
}
