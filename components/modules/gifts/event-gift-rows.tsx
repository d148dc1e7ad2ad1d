import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useGiftEntries } from '@/hooks/use-gifts';
import { useHostName } from '@/hooks/use-host-name';
import type { Category, Event } from '@/types/generated';
import { sumByDirection } from '@/utils/gifts/statistics';

import { useGiftEditor } from './use-gift-editor';

const RECEPTION_CATEGORIES: Category[] = ['wedding', 'funeral', 'birthday'];

/** The rows of Event detail that record a gift for the event and open its reception desk. */
export function EventGiftRows({ event }: { event: Event }) {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { formatAmount } = useGiftFormatter();
  const { startDate } = useEventTimeFormatter().getCalendarDates(event);
  const hostName = useHostName(event);
  const entries = useGiftEntries();
  const editor = useGiftEditor();

  const direction = event.isHost ? 'received' : 'given';
  const occasion = {
    eventId: event.id,
    eventTitle: event.title,
    category: event.category,
    date: startDate,
  };
  const recordedKRW = useMemo(
    () => sumByDirection(entries.filter(({ eventId }) => eventId === event.id))[direction],
    [entries, event.id, direction],
  );

  return (
    <>
      <ListRow
        title={t('event.record')}
        subtitle={
          recordedKRW > 0
            ? t('event.recorded', { amount: formatAmount(recordedKRW) })
            : t('event.privacy')
        }
        leading={<IconTile icon="wallet-outline" />}
        hasChevron
        onPress={() =>
          editor.openNewGift({
            ...occasion,
            direction,
            counterpartName: event.isHost ? '' : hostName,
          })
        }
      />
      {event.isHost && RECEPTION_CATEGORIES.includes(event.category) && (
        <ListRow
          title={t('event.desk')}
          subtitle={t('event.deskDescription')}
          leading={<IconTile icon="mail-open-outline" />}
          hasChevron
          onPress={() => navigation.navigate('Reception', occasion)}
        />
      )}
      {editor.sheet}
    </>
  );
}
