import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { EventRow } from '@/components/common/event-row';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { sizes } from '@/config/theme';
import { useDateFormatter, useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useEventFeedQuery } from '@/hooks/use-events';
import type { RootScreenProps } from '@/types/navigation';

export function PastEventsScreen({ route }: RootScreenProps<'PastEvents'>) {
  const { t } = useTranslation('home');
  const { formatMonthWithYear } = useDateFormatter();
  const { getCalendarDates } = useEventTimeFormatter();
  const query = useEventFeedQuery(route.params.tab, 'past');

  return (
    <Screen header={<ScreenHeader title={t('past.title')} />}>
      <PagedList
        query={query}
        getKey={(event) => event.id}
        getSectionTitle={(event) => formatMonthWithYear(getCalendarDates(event).startDate)}
        renderItem={(event) => <EventRow event={event} />}
        skeleton={<SkeletonRows leadingSize={sizes.eventThumbnail} />}
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="time-outline" />}
            title={t('past.emptyTitle')}
            message={t('past.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
