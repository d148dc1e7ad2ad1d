import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useContactsAccessAction, useContactsState } from '@/hooks/use-contacts';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-network';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import { MAX_SYNCED_CONTACTS } from '@/services/contacts/contact-snapshot';
import { hasContactsAccess } from '@/store/contacts-store';

/** Explains why people can be missing: no or limited access, a failed sync, too many numbers. */
export function ContactSyncBanner() {
  const { t } = useTranslation(['entry', 'common']);
  const { contacts } = useServices();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { showErrorToast } = useToast();
  const syncError = useContactsState((state) => state.syncError);
  const permission = useContactsState((state) => state.permission);
  const accessAction = useContactsAccessAction();
  const isTruncated = useContactsState((state) => state.isTruncated);

  if (!hasContactsAccess(permission)) {
    return <Banner icon="people-outline" message={t('contacts.noAccess')} action={accessAction} />;
  }
  // Screens have their own offline banner, and the sync repeats when the connection returns.
  if (syncError && isOnline) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={t('contacts.failed', { reason: getErrorMessage(syncError) })}
        action={{ label: t('common:actions.retry'), onPress: contacts.sync }}
      />
    );
  }
  if (permission === 'limited') {
    const onPress = () => contacts.addMoreContacts().catch(showErrorToast);
    return (
      <Banner
        tone="primary"
        icon="people-outline"
        message={t('contacts.limited')}
        action={{ label: t('contacts.addMore'), onPress }}
      />
    );
  }
  return (
    isTruncated && <Banner message={t('contacts.truncated', { maxCount: MAX_SYNCED_CONTACTS })} />
  );
}
