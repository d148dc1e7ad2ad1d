import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { EventRow } from '@/components/common/event-row';
import { MonthlyEventList } from '@/components/common/monthly-event-list';
import { Gutter, Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { useEventsByContactName } from '@/components/modules/calendar/use-events-by-contact-name';
import { SearchField } from '@/components/ui/search-field';
import { GUTTER } from '@/config/theme';
import { useEventSearchQuery } from '@/hooks/use-calendar';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { eventLimits } from '@/schema/event';
import { normalizeText } from '@/utils/text';

const SEARCH_DELAY_MS = 250;

export function EventSearchScreen() {
  const { t } = useTranslation('calendar', { keyPrefix: 'search' });
  const [text, setText] = useState('');
  const searchedText = useDebouncedValue(normalizeText(text), SEARCH_DELAY_MS);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <Gutter>
        <SearchField
          autoFocus
          placeholder={t('placeholder')}
          maxLength={eventLimits.titleLength}
          value={text}
          onChangeText={setText}
        />
      </Gutter>
      {searchedText === '' ? <SearchPrompt /> : <SearchResults text={searchedText} />}
    </Screen>
  );
}

function SearchPrompt() {
  const { t } = useTranslation('calendar', { keyPrefix: 'search' });

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER }}>
      <EmptyState
        illustration={<IconIllustration icon="search-outline" />}
        title={t('promptTitle')}
        message={t('promptMessage')}
      />
    </ScrollView>
  );
}

function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation('calendar', { keyPrefix: 'search' });
  const query = useEventSearchQuery(text);
  const resultIds = new Set(query.data?.pages.flatMap((page) => page.items.map(({ id }) => id)));
  const contactMatches = useEventsByContactName(text).filter(({ id }) => !resultIds.has(id));

  return (
    <MonthlyEventList
      query={query}
      header={
        contactMatches.length > 0 && (
          <View>
            {contactMatches.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </View>
        )
      }
      emptyState={
        !query.isPlaceholderData &&
        contactMatches.length === 0 && (
          <EmptyState
            illustration={<IconIllustration icon="search-outline" />}
            title={t('emptyTitle', { text })}
            message={t('emptyMessage')}
          />
        )
      }
    />
  );
}
