import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EventThumbnail } from '@/components/common/event-cover';
import { QueryFallback } from '@/components/common/query-state';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createEventQueryOptions, useEventFeedQuery } from '@/hooks/use-events';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';

interface EarlierEventRowProps {
  currentEventId?: string;
  /** Returns whether the hashes were added. */
  onAdd: (hashes: string[]) => boolean;
}

/** Offers the share and invite lists of the user's other events. */
export function EarlierEventRow({ currentEventId, onAdd }: EarlierEventRowProps) {
  const { t } = useTranslation('audience');
  const services = useServices();
  const { showErrorToast, showToast } = useToast();
  const sheet = useDisclosure();
  const loadEvent = useMutation({
    mutationFn: (eventId: string) =>
      services.queryClient.fetchQuery(createEventQueryOptions(services, eventId)),
    onError: (error) => showErrorToast(error),
    onSuccess({ inviteList, shareList }) {
      const hashes = [...new Set([...(inviteList ?? []), ...(shareList ?? [])])];
      if (hashes.length === 0) return showToast(t('earlierEvent.noPeople'));
      sheet.close();
      if (onAdd(hashes)) showToast(t('earlierEvent.added', { count: hashes.length }));
    },
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="albums-outline" />}
        title={t('earlierEvent.title')}
        subtitle={t('earlierEvent.subtitle')}
        hasChevron
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('earlierEvent.title')}>
        <OwnEventList
          excludedEventId={currentEventId}
          loadingEventId={loadEvent.isPending ? loadEvent.variables : undefined}
          onSelect={loadEvent.mutate}
        />
      </Sheet>
    </>
  );
}

interface OwnEventListProps {
  excludedEventId?: string;
  loadingEventId?: string;
  onSelect: (eventId: string) => void;
}

function OwnEventList({ excludedEventId, loadingEventId, onSelect }: OwnEventListProps) {
  const { t } = useTranslation('audience');
  const { formatStart } = useEventTimeFormatter();
  const queries = [useEventFeedQuery('mine', 'upcoming'), useEventFeedQuery('mine', 'past')];
  const unloadedQuery = queries.find((query) => !query.data);
  const partialQuery = queries.find((query) => query.hasNextPage);
  const feedEvents = queries.flatMap(
    (query) => query.data?.pages.flatMap((page) => page.items) ?? [],
  );
  // An event that has just ended is in both feeds until the upcoming one is refetched.
  const eventsById = new Map(feedEvents.map((event) => [event.id, event]));
  const events = [...eventsById.values()].filter(({ id }) => id !== excludedEventId);

  if (unloadedQuery) {
    return <QueryFallback query={unloadedQuery} skeleton={<SkeletonRows rowCount={3} />} />;
  }
  if (events.length === 0) return <Text color="textMuted">{t('earlierEvent.empty')}</Text>;
  return (
    <>
      {events.map((event) => (
        <ListRow
          key={event.id}
          isCompact
          leading={<EventThumbnail event={event} />}
          title={event.title}
          subtitle={formatStart(event)}
          numberOfLines={2}
          indicator={event.id === loadingEventId && <Spinner />}
          onPress={() => onSelect(event.id)}
        />
      ))}
      {partialQuery && (
        <Button
          variant="secondary"
          size="medium"
          label={t('earlierEvent.showMore')}
          isLoading={partialQuery.isFetchingNextPage}
          onPress={partialQuery.fetchNextPage}
        />
      )}
    </>
  );
}
