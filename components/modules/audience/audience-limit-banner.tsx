import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { AudienceRequest } from '@/types/navigation/audience';

interface AudienceLimitBannerProps extends Pick<AudienceRequest, 'list' | 'eventId'> {
  maxCount: number;
}

export function AudienceLimitBanner({ list, eventId, maxCount }: AudienceLimitBannerProps) {
  const { t } = useTranslation('audience');

  if (list === 'share') return <Banner message={t('limit.share', { maxCount })} />;
  if (!eventId) return <Banner message={t('limit.unsavedInvite', { maxCount })} />;
  return <Banner message={t('limit.invite', { maxCount })} />;
}
