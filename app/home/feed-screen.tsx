import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CoverFan } from '@/components/common/cover-fan';
import { EmptyState } from '@/components/common/empty-state';
import { EventCard, EventCardSkeleton } from '@/components/common/event-card';
import { EventRow, EventRowsSkeleton } from '@/components/common/event-row';
import { PagedList } from '@/components/common/paged-list';
import { ContactSyncBanner } from '@/components/modules/contacts/contact-sync-banner';
import { NumberMovedBanner } from '@/components/modules/settings/number-moved-banner';
import { Button } from '@/components/ui/button';
import { useHasRoomForDecoration } from '@/components/ui/use-has-room-for-decoration';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { invalidateEventLists, useEventFeedQuery } from '@/hooks/use-events';
import { useServices } from '@/providers/services-provider';
import type { HomeTabParamList } from '@/types/navigation/main';

const illustrationCategories = {
  contacts: ['school', 'meetup', 'birthday'],
  invited: ['meetup', 'wedding', 'birthday'],
  mine: ['appointment', 'birthday', 'other'],
} as const;

/** The upcoming events of one Home tab: the first as a photo card, the others as grouped rows. */
export function FeedScreen({ route: { name: tab } }: BottomTabScreenProps<HomeTabParamList>) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const { formatUpcomingPeriod } = useEventTimeFormatter();
  const hasRoomForDecoration = useHasRoomForDecoration();
  const query = useEventFeedQuery(tab, 'upcoming');

  return (
    <PagedList
      query={query}
      getKey={(event) => event.id}
      getItemType={(_event, index) => (index === 0 ? 'card' : 'row')}
      getSectionTitle={(event, index) => (index === 0 ? null : formatUpcomingPeriod(event))}
      renderItem={(event, index) =>
        index === 0 ? <EventCard event={event} /> : <EventRow event={event} />
      }
      onRefresh={() => invalidateEventLists(queryClient)}
      header={
        <>
          <NumberMovedBanner />
          {tab === 'contacts' && <ContactSyncBanner />}
        </>
      }
      skeleton={
        <>
          <EventCardSkeleton />
          <EventRowsSkeleton rowCount={2} />
        </>
      }
      emptyState={
        <EmptyState
          illustration={
            <CoverFan
              categories={illustrationCategories[tab]}
              cardWidth={hasRoomForDecoration ? undefined : 72}
            />
          }
          title={t('emptyTitle')}
          message={t(`emptyMessages.${tab}`)}
          action={{
            label: t('common:actions.createEvent'),
            onPress: () => navigation.navigate('CreateEvent'),
          }}
        />
      }
      footer={
        tab !== 'contacts' && (
          <Button
            variant="text"
            icon="time-outline"
            label={t('past.title')}
            onPress={() => navigation.navigate('PastEvents', { tab })}
          />
        )
      }
    />
  );
}
