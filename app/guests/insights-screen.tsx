import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/common/event-loader';
import { EventSummary } from '@/components/common/event-row';
import { QueryFallback, StaleDataBanner } from '@/components/common/query-state';
import { Gutter, Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { AttendeeList } from '@/components/modules/guests/attendee-list';
import { ExportButton } from '@/components/modules/guests/export-button';
import { InsightsSummary } from '@/components/modules/guests/insights-summary';
import { RecordRsvpSheet } from '@/components/modules/guests/record-rsvp-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius } from '@/config/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useExportInsightsMutation, useInsightsQuery } from '@/hooks/use-insights';
import type { Event } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';

export function InsightsScreen({ route }: RootScreenProps<'Insights'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <EventInsights event={event} />}
    </EventLoader>
  );
}

function EventInsights({ event }: { event: Event }) {
  const { t } = useTranslation(['insights', 'common']);
  const query = useInsightsQuery(event.id);
  const exportInsights = useExportInsightsMutation(event.id);
  // A search hides the summary, so that the results are above the keyboard.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const title = t('title', { context: event.category });

  if (!query.data) {
    return (
      <ScrollScreen header={<ScreenHeader title={title} />}>
        <QueryFallback query={query} skeleton={<InsightsSkeleton />} />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={title}>
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            accessibilityLabel={t(isSearching ? 'common:actions.close' : 'common:actions.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
          <ExportButton mutation={exportInsights} fileName={t('fileName')} />
        </ScreenHeader>
      }
    >
      {isSearching && (
        <Gutter>
          <SearchField
            autoFocus
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Gutter>
      )}
      <AttendeeList
        event={event}
        attendees={query.data.attendees}
        searchText={searchText ?? ''}
        onRefresh={query.refetch}
        header={
          !isSearching && (
            <>
              <StaleDataBanner query={query} />
              <EventSummary event={event} />
              <InsightsSummary category={event.category} insights={query.data} />
              <GuestListHeading event={event} />
            </>
          )
        }
      />
    </Screen>
  );
}

function GuestListHeading({ event }: { event: Event }) {
  const { t } = useTranslation('insights');
  const recordSheet = useDisclosure();

  return (
    <HStack justify="space-between" wrap>
      <Text role="heading" variant="heading">
        {t('guestList')}
      </Text>
      {event.status === 'active' && (
        <Button
          variant="text"
          size="small"
          icon="add"
          label={t('record.title')}
          onPress={recordSheet.open}
        />
      )}
      {recordSheet.isOpen && <RecordRsvpSheet event={event} onClose={recordSheet.close} />}
    </HStack>
  );
}

function InsightsSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <Skeleton height={80} borderRadius={radius.card} />
      <Skeleton height={158} borderRadius={radius.card} />
      <SkeletonRows rowCount={4} />
    </>
  );
}
