import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { EventLoader } from '@/components/common/event-loader';
import { EventSummary } from '@/components/common/event-row';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ExportButton } from '@/components/modules/guests/export-button';
import { GuestbookEntryCard } from '@/components/modules/guests/guestbook-entry-card';
import { GuestbookEntryMenu } from '@/components/modules/guests/guestbook-entry-menu';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useExportGuestbookMutation, useGuestbookQuery } from '@/hooks/use-guestbook';
import type { Event, GuestbookEntry } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';
import { joinDetails } from '@/utils/text';

const SKELETON_HEIGHTS = [104, 126, 112];

export function GuestbookScreen({ route }: RootScreenProps<'Guestbook'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <EventGuestbook event={event} />}
    </EventLoader>
  );
}

function EventGuestbook({ event }: { event: Event }) {
  const { t } = useTranslation('guestbook');
  const navigation = useNavigation();
  const query = useGuestbookQuery(event.id);
  const exportGuestbook = useExportGuestbookMutation(event.id);
  const menu = useDisclosure();
  const [menuEntry, setMenuEntry] = useState<GuestbookEntry | null>(null);
  const entryCount = query.data?.pages[0]?.totalCount ?? 0;
  const context = event.category;

  function openMenu(entry: GuestbookEntry) {
    setMenuEntry(entry);
    menu.open();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={joinDetails(t('title', { context }), entryCount > 0 && String(entryCount))}
        >
          {event.isHost && entryCount > 0 && (
            <ExportButton mutation={exportGuestbook} fileName={t('fileName')} />
          )}
        </ScreenHeader>
      }
      footer={
        <Button
          icon="create-outline"
          label={t('sign', { context })}
          onPress={() => navigation.navigate('SignGuestbook', { eventId: event.id })}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <GuestbookEntryCard entry={entry} onOpenMenu={() => openMenu(entry)} />
        )}
        header={<EventSummary event={event} />}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="book-outline" />}
            title={t('empty', { context })}
            message={t('prompt', { context })}
          />
        }
      />
      {menuEntry && (
        <GuestbookEntryMenu
          event={event}
          entry={menuEntry}
          isOpen={menu.isOpen}
          onClose={menu.close}
        />
      )}
    </Screen>
  );
}
