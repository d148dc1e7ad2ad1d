import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { List } from '@/components/common/list';
import { Gutter, Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { AudienceLimitBanner } from '@/components/modules/audience/audience-limit-banner';
import { ConfirmSelectionButton } from '@/components/modules/audience/confirm-selection-button';
import { ContactRow } from '@/components/modules/audience/contact-row';
import { EarlierEventRow } from '@/components/modules/audience/earlier-event-row';
import { SelectedPeople } from '@/components/modules/audience/selected-people';
import { TypedNumbersRow } from '@/components/modules/audience/typed-numbers-row';
import { useAudienceSelection } from '@/components/modules/audience/use-audience-selection';
import { useContactSearch } from '@/components/modules/audience/use-contact-search';
import { ContactSyncBanner } from '@/components/modules/contacts/contact-sync-banner';
import { SearchField } from '@/components/ui/search-field';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/config/theme';
import { useContactsState } from '@/hooks/use-contacts';
import { ThemeScope } from '@/providers/theme-provider';
import type { RootScreenProps } from '@/types/navigation';

export function AudiencePickerScreen({ route }: RootScreenProps<'AudiencePicker'>) {
  const { list, eventId, category } = route.params;
  const { t } = useTranslation(['audience', 'common']);
  const selection = useAudienceSelection(route.params);
  const { hashes, maxCount } = selection;
  const [query, setQuery] = useState('');
  const [isFilterActive, setIsFilterActive] = useState(false);
  const { matches, typedNumbers } = useContactSearch(query, isFilterActive ? hashes : undefined);
  if (isFilterActive && hashes.size === 0) setIsFilterActive(false);

  function addTypedHashes(typedHashes: string[]) {
    if (selection.addHashes(typedHashes)) setQuery('');
  }

  return (
    <ThemeScope isFuneral={category === 'funeral'}>
      <Screen
        header={
          <ScreenHeader title={t(`titles.${list}`, { context: category })}>
            <Text variant="small" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {t('common:counter', { usedCount: hashes.size, maxCount })}
            </Text>
          </ScreenHeader>
        }
        footer={<ConfirmSelectionButton selection={selection} />}
      >
        <Gutter>
          <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
          <SelectedPeople
            selection={selection}
            isFilterActive={isFilterActive}
            onToggleFilter={() => setIsFilterActive(!isFilterActive)}
          />
          {selection.hasExceededLimit && (
            <AudienceLimitBanner list={list} eventId={eventId} maxCount={maxCount} />
          )}
        </Gutter>
        <List
          items={matches}
          getKey={({ phoneHash }) => phoneHash}
          hasDividers
          header={
            <>
              <ContactSyncBanner />
              {typedNumbers.length > 0 && (
                <TypedNumbersRow phoneNumbers={typedNumbers} onAdd={addTypedHashes} />
              )}
              {query === '' && !isFilterActive && (
                <EarlierEventRow currentEventId={eventId} onAdd={selection.addHashes} />
              )}
            </>
          }
          emptyState={typedNumbers.length === 0 && <NoContacts hasQuery={query !== ''} />}
          renderItem={(contact) => (
            <ContactRow
              contact={contact}
              list={list}
              isSelected={hashes.has(contact.phoneHash)}
              onPress={() => selection.toggleHash(contact.phoneHash)}
            />
          )}
        />
      </Screen>
    </ThemeScope>
  );
}

function NoContacts({ hasQuery }: { hasQuery: boolean }) {
  const { t } = useTranslation('audience');
  const isSyncing = useContactsState((state) => state.syncProgress !== null);

  return isSyncing && !hasQuery ? (
    <SkeletonGroup>
      <SkeletonRows />
    </SkeletonGroup>
  ) : (
    <EmptyState
      illustration={<IconIllustration icon={hasQuery ? 'search-outline' : 'people-outline'} />}
      title={t(hasQuery ? 'noMatchTitle' : 'emptyTitle')}
      message={t('emptyMessage')}
    />
  );
}
