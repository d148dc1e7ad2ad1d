import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { GroupRow } from '@/components/ui/row-group';
import { Spinner } from '@/components/ui/spinner';
import { useConfirm } from '@/hooks/use-confirm';
import { useUnsyncedGiftCount } from '@/hooks/use-gifts';
import { useCurrentUser } from '@/hooks/use-session';
import { useServices } from '@/providers/services-provider';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { session } = useServices();
  const { hasRecoveryCode, username, verified } = useCurrentUser();
  const unsyncedGiftCount = useUnsyncedGiftCount();
  const confirm = useConfirm();
  const { isPending, mutate: signOut } = useMutation({ mutationFn: () => session.signOut() });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message', { username }),
      details: (
        <>
          {unsyncedGiftCount > 0 && (
            <Banner
              icon="cloud-offline-outline"
              message={t('signOut.unsyncedGifts', { count: unsyncedGiftCount })}
            />
          )}
          {!verified && !hasRecoveryCode && (
            <Banner icon="key-outline" message={t('signOut.noRecovery')} />
          )}
        </>
      ),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) signOut();
  }

  return (
    <GroupRow
      label={t('signOut.action')}
      icon="log-out-outline"
      hasChevron={!isPending}
      trailing={isPending && <Spinner />}
      onPress={confirmSignOut}
    />
  );
}
