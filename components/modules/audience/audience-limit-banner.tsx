import { useTranslation } from 'react-i18next';

import { ShareLinkSheet } from '@/components/modules/invitations/share-link-sheet';
import { Banner } from '@/components/ui/banner';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { AudienceRequest } from '@/types/navigation/audience';

interface AudienceLimitBannerProps extends Pick<AudienceRequest, 'list' | 'eventId'> {
  maxCount: number;
}

export function AudienceLimitBanner({ list, eventId, maxCount }: AudienceLimitBannerProps) {
  const { t } = useTranslation('audience');
  const { isOpen, open, close } = useDisclosure();

  if (list === 'share') return <Banner message={t('limit.share', { maxCount })} />;
  if (!eventId) return <Banner message={t('limit.unsavedInvite', { maxCount })} />;
  return (
    <>
      <Banner
        message={t('limit.invite', { maxCount })}
        action={{ label: t('limit.shareLink'), onPress: open }}
      />
      <ShareLinkSheet eventId={eventId} isOpen={isOpen} onClose={close} />
    </>
  );
}
