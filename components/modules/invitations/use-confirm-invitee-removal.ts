import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import type { ListChanges } from '@/utils/list-changes';

/** A removal revokes links, so the returned function asks first. Other changes resolve to true. */
export function useConfirmInviteeRemoval(): (changes: ListChanges) => Promise<boolean> {
  const { t } = useTranslation('invitations', { keyPrefix: 'removal' });
  const confirm = useConfirm();

  return async ({ removedHashes }) =>
    removedHashes.length === 0 ||
    confirm({
      title: t('title', { count: removedHashes.length }),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
}
