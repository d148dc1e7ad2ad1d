import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { Gutter, Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { isCounterpart, LedgerList } from '@/components/modules/gifts/ledger-list';
import { useGiftEditor } from '@/components/modules/gifts/use-gift-editor';
import { SearchField } from '@/components/ui/search-field';
import { useCounterparts, useGiftEntries } from '@/hooks/use-gifts';
import { searchCounterparts, searchEntries } from '@/utils/gifts/counterparts';

export function GiftSearchScreen() {
  const { t } = useTranslation(['gifts', 'common']);
  const entries = useGiftEntries();
  const counterparts = useCounterparts();
  const editor = useGiftEditor();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const results = useMemo(
    () => [...searchCounterparts(counterparts, query), ...searchEntries(entries, query)],
    [counterparts, entries, query],
  );

  return (
    <Screen header={<ScreenHeader title={t('common:actions.search')} />}>
      <Gutter>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
        />
      </Gutter>
      <LedgerList
        items={results}
        getSectionTitle={(item) => t(isCounterpart(item) ? 'search.people' : 'search.records')}
        onOpenEntry={editor.openEntry}
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="search-outline" />}
            title={t(query ? 'search.emptyTitle' : 'search.promptTitle')}
            message={t(query ? 'search.emptyMessage' : 'search.promptMessage')}
          />
        }
      />
      {editor.sheet}
    </Screen>
  );
}
