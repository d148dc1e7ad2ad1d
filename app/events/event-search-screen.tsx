import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { MonthlyEventList } from '@/components/common/monthly-event-list';
import { Gutter, Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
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
        {searchedText === '' && <Text color="textMuted">{t('promptMessage')}</Text>}
      </Gutter>
      {searchedText !== '' && <SearchResults text={searchedText} />}
    </Screen>
  );
}

function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation('calendar', { keyPrefix: 'search' });
  const query = useEventSearchQuery(text);

  return (
    <MonthlyEventList
      query={query}
      emptyState={
        !query.isPlaceholderData && (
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
