import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { Event } from '@/types/generated';

export function MeetingRow({ event: { meetingUrl, category, status } }: { event: Event }) {
  const { t } = useTranslation('eventDetail', { keyPrefix: 'meeting' });
  const openUrl = useOpenUrl();

  if (status !== 'active' || (!meetingUrl && category === 'funeral')) return null;
  return (
    <ListRow
      leading={
        meetingUrl ? (
          <IconTile icon="videocam-outline" />
        ) : (
          <IconTile icon="videocam-off-outline" tone="neutral" />
        )
      }
      title={t('join')}
      subtitle={meetingUrl ? new URL(meetingUrl).hostname : t('noLink')}
      hasChevron={!!meetingUrl}
      isDisabled={!meetingUrl}
      onPress={() => meetingUrl && openUrl(meetingUrl)}
    />
  );
}
