import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useGiftEntries, useGiftsState, useUnsyncedGiftCount } from '@/hooks/use-gifts';
import { useIsOnline } from '@/hooks/use-network';
import { useServices } from '@/providers/services-provider';
import type { LedgerEntry } from '@/types/gifts';

/** Says when the ledger on this device differs from the server's, and what to do about it. */
export function SyncBanner({ onReview }: { onReview: (entry: LedgerEntry) => void }) {
  const { t } = useTranslation(['gifts', 'common']);
  const { gifts } = useServices();
  const isOnline = useIsOnline();
  const entries = useGiftEntries();
  const hasSyncFailed = useGiftsState((state) => state.syncError !== null);
  const unsyncedCount = useUnsyncedGiftCount();
  const rejectedEntries = useMemo(() => entries.filter(({ rejection }) => rejection), [entries]);
  const [firstRejectedEntry] = rejectedEntries;

  if (firstRejectedEntry) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={t('sync.rejectedCount', { count: rejectedEntries.length })}
        action={{ label: t('sync.review'), onPress: () => onReview(firstRejectedEntry) }}
      />
    );
  }
  if (entries.length === 0 || (isOnline && !hasSyncFailed)) return null;

  const statusMessage = t(isOnline ? 'sync.failed' : 'sync.offline');
  return (
    <Banner
      icon="cloud-offline-outline"
      message={unsyncedCount > 0 ? t('sync.waiting', { count: unsyncedCount }) : statusMessage}
      action={isOnline ? { label: t('common:actions.retry'), onPress: gifts.sync } : undefined}
    />
  );
}
