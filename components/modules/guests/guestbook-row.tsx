import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useGuestbookQuery } from '@/hooks/use-guestbook';
import type { Event } from '@/types/generated';
import { joinDetails } from '@/utils/text';

/** The row of Event detail that quotes the newest entry and opens the guestbook. */
export function GuestbookRow({ event }: { event: Event }) {
  const { t } = useTranslation('guestbook');
  const navigation = useNavigation();
  const firstPage = useGuestbookQuery(event.id).data?.pages[0];
  const newestEntry = firstPage?.items[0];
  const context = event.category;

  return (
    <ListRow
      leading={<IconTile icon="book-outline" />}
      title={joinDetails(t('title', { context }), newestEntry && String(firstPage.totalCount))}
      subtitle={
        newestEntry
          ? t('quote', { message: newestEntry.message, name: newestEntry.name })
          : firstPage && t('prompt', { context })
      }
      numberOfLines={1}
      hasChevron
      onPress={() => navigation.navigate('Guestbook', { eventId: event.id })}
    />
  );
}
