import { useTranslation } from 'react-i18next';

import { ConnectionNeededBanner } from '@/components/common/connection-needed-banner';
import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { ErrorBanner } from '@/components/common/error-banner';
import { QueryFallback } from '@/components/common/query-state';
import { Button } from '@/components/ui/button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useConfirm } from '@/hooks/use-confirm';
import { useEventQuery } from '@/hooks/use-events';
import { useSetShareLinkMutation, useShareLinkQuery } from '@/hooks/use-links';
import { useIsOnline } from '@/hooks/use-network';
import { useRequireVerification } from '@/hooks/use-verification';

import { ShareLinkDetails } from './share-link-details';

interface ShareLinkSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  eventId: string;
}

export function ShareLinkSheet({ eventId, isOpen, onClose }: ShareLinkSheetProps) {
  const { t } = useTranslation('invitations');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('shareLink.title')}>
      <ShareLinkContent eventId={eventId} onClose={onClose} />
    </Sheet>
  );
}

function ShareLinkContent({ eventId, onClose }: Omit<ShareLinkSheetProps, 'isOpen'>) {
  const { t } = useTranslation('invitations', { keyPrefix: 'shareLink' });
  const confirm = useConfirm();
  const requireVerification = useRequireVerification();
  const isOnline = useIsOnline();
  const event = useEventQuery(eventId).data;
  const query = useShareLinkQuery(eventId);
  const { mutate: setShareLink, isPending, error } = useSetShareLinkMutation(eventId);

  function createLink() {
    if (requireVerification()) {
      setShareLink({ isEnabled: true });
    } else {
      onClose();
    }
  }

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('revokeTitle'),
      message: t('revokeMessage', { context: event?.category }),
      confirmLabel: t('revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) setShareLink({ isEnabled: false });
  }

  if (!event || !query.data) {
    return <QueryFallback query={query} skeleton={<Skeleton height={360} />} />;
  }
  if (!query.data.url) {
    return (
      <>
        <EmptyState
          illustration={<IconIllustration icon="qr-code-outline" />}
          title={t('introTitle')}
          message={t('intro', { context: event.category })}
        />
        <ConnectionNeededBanner />
        {isOnline && <ErrorBanner error={error} />}
        <Button
          label={t('create')}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={createLink}
        />
      </>
    );
  }
  return (
    <>
      <ShareLinkDetails event={event} url={query.data.url} />
      <ErrorBanner error={error} />
      <Button
        variant="dangerText"
        size="small"
        label={t('revoke')}
        isLoading={isPending}
        onPress={revokeLink}
      />
    </>
  );
}
