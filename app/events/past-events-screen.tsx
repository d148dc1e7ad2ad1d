import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { MonthlyEventList } from '@/components/common/monthly-event-list';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { useEventFeedQuery } from '@/hooks/use-events';
import type { RootScreenProps } from '@/types/navigation';

export function PastEventsScreen({ route }: RootScreenProps<'PastEvents'>) {
  const { t } = useTranslation('home');
  const query = useEventFeedQuery(route.params.tab, 'past');

  return (
    <Screen header={<ScreenHeader title={t('past.title')} />}>
      <MonthlyEventList
        query={query}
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
