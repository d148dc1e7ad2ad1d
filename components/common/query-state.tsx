import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/skeleton';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-network';

import { EmptyState, IconIllustration } from './empty-state';

/** The part of a query or an infinite query that describes its state. */
interface QueryStatus extends Pick<UseQueryResult, 'error' | 'isRefetchError' | 'dataUpdatedAt'> {
  refetch: () => unknown;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      illustration={<IconIllustration icon="alert-circle-outline" />}
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<IconIllustration icon="cloud-offline-outline" />}
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
    />
  );
}

interface QueryFallbackProps {
  query: QueryStatus;
  /** `Skeleton` shapes that resemble the content. */
  skeleton?: ReactNode;
}

/** What to show while `query` has no data: the offline state, its error, or a skeleton. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }: QueryFallbackProps) {
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

/** Says how old the cached data of `query` is, while offline or after a failed refresh. */
export function StaleDataBanner({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { countDaysFromToday, formatShortDate, formatTime } = useDateFormatter();
  const { dataUpdatedAt, isRefetchError, refetch } = query;

  if (dataUpdatedAt === 0 || (isOnline && !isRefetchError)) return null;
  const isFromToday = countDaysFromToday(dataUpdatedAt) === 0;
  const time = isFromToday ? formatTime(dataUpdatedAt) : formatShortDate(dataUpdatedAt);

  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(isOnline ? 'states.staleBanner' : 'states.offlineBanner', { time })}
      action={isOnline ? { label: t('actions.retry'), onPress: refetch } : undefined}
    />
  );
}
