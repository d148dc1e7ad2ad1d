import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { radius } from '@/config/theme';
import { useEventQuery } from '@/hooks/use-events';
import { ThemeScope } from '@/providers/theme-provider';
import { hasErrorCode } from '@/services/api-error';
import type { Event } from '@/types/generated';

import { EmptyState, IconIllustration } from './empty-state';
import { QueryFallback } from './query-state';
import { ScreenHeader } from './screen-header';
import { ScrollScreen } from './scroll-screen';

interface EventLoaderProps {
  eventId: string;
  /** Waits for `shareList` and `inviteList`, which the copy in a feed lacks. */
  requiresAudienceLists?: boolean;
  children: (event: Event, query: ReturnType<typeof useEventQuery>) => ReactNode;
}

/** Renders a screen about one event in its palette, or the loading, error or unavailable screen. */
export function EventLoader({ eventId, requiresAudienceLists, children }: EventLoaderProps) {
  const query = useEventQuery(eventId);
  const event = query.data;
  const isUnavailable = hasErrorCode(query.error, 'not_found');

  if (event && !isUnavailable && (event.inviteList || !requiresAudienceLists)) {
    return (
      <ThemeScope isFuneral={event.category === 'funeral'}>{children(event, query)}</ThemeScope>
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {isUnavailable ? (
        <EventUnavailableState />
      ) : (
        <QueryFallback query={query} skeleton={<EventSkeleton />} />
      )}
    </ScrollScreen>
  );
}

export function EventUnavailableState() {
  const { t } = useTranslation('eventDetail');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<IconIllustration icon="calendar-clear-outline" />}
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{
        label: t('unavailable.openHome'),
        onPress: () => navigation.dispatch(StackActions.popTo('Main', { screen: 'Home' })),
      }}
    />
  );
}

export function EventSkeleton() {
  return (
    <>
      <Skeleton height={200} borderRadius={radius.cover} />
      <Skeleton height={28} width="70%" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
