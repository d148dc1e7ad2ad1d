import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { ErrorState, OfflineState } from '@/components/common/query-state';
import type { IconName } from '@/components/ui/icon';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/skeleton';
import { useGiftsState, useIsLedgerComplete } from '@/hooks/use-gifts';
import { useIsOnline } from '@/hooks/use-network';
import { useServices } from '@/providers/services-provider';

interface LedgerEmptyStateProps {
  icon: IconName;
  message: string;
  skeleton?: ReactNode;
}

/** Says "No records" only once the server has confirmed that, and until then why it is unknown. */
export function LedgerEmptyState({
  icon,
  message,
  skeleton = <SkeletonRows />,
}: LedgerEmptyStateProps) {
  const { t } = useTranslation('gifts');
  const { gifts } = useServices();
  const isOnline = useIsOnline();
  const isComplete = useIsLedgerComplete();
  const syncError = useGiftsState((state) => state.syncError);

  if (isComplete) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={icon} />}
        title={t('ledger.emptyTitle')}
        message={message}
      />
    );
  }
  if (!isOnline) return <OfflineState />;
  if (syncError) return <ErrorState error={syncError} onRetry={gifts.sync} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
