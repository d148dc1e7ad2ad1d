import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/row-group';
import { Spinner } from '@/components/ui/spinner';
import { useContactsAccessAction, useContactsState } from '@/hooks/use-contacts';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import { hasContactsAccess } from '@/store/contacts-store';

export function ContactSyncRow() {
  const { t } = useTranslation('settings');
  const { contacts } = useServices();
  const { formatTimeAgo } = useDateFormatter();
  const { showErrorToast, showToast } = useToast();
  const accessAction = useContactsAccessAction();
  const hasAccess = useContactsState((state) => hasContactsAccess(state.permission));
  const contactCount = useContactsState((state) => state.contacts.length);
  const progress = useContactsState((state) => state.syncProgress);
  const syncedAt = useContactsState((state) => state.syncedAt);
  const rowProps = { label: t('contacts.sync'), icon: 'sync-outline' } as const;

  async function syncContacts() {
    await contacts.sync();
    const { syncError } = contacts.store.getState();
    if (syncError) showErrorToast(syncError);
    else showToast(t('contacts.done'));
  }

  if (!hasAccess) {
    return (
      <GroupRow
        {...rowProps}
        value={t('contacts.noAccess')}
        hasChevron
        onPress={accessAction.onPress}
      />
    );
  }
  if (progress !== null) {
    const percent = Math.round(progress * 100);
    return <GroupRow {...rowProps} placeholder={`${percent}%`} trailing={<Spinner />} />;
  }
  const summary =
    syncedAt && t('contacts.summary', { contactCount, time: formatTimeAgo(syncedAt) });
  return <GroupRow {...rowProps} value={summary} hasChevron onPress={syncContacts} />;
}
