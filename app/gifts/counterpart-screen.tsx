import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { CounterpartSummary } from '@/components/modules/gifts/counterpart-summary';
import { LedgerEmptyState } from '@/components/modules/gifts/ledger-empty-state';
import { isCounterpart, LedgerList } from '@/components/modules/gifts/ledger-list';
import { useGiftEditor } from '@/components/modules/gifts/use-gift-editor';
import { Button } from '@/components/ui/button';
import { useCounterparts } from '@/hooks/use-gifts';
import type { RootScreenProps } from '@/types/navigation';
import { filterByName, getCounterpartKey } from '@/utils/gifts/counterparts';
import { sumByDirection } from '@/utils/gifts/statistics';

export function CounterpartScreen({ route, navigation }: RootScreenProps<'Counterpart'>) {
  const { t } = useTranslation('gifts');
  const identity = route.params;
  const sameNamed = filterByName(useCounterparts(), identity.counterpartName);
  const counterpart = sameNamed.find(({ key }) => key === getCounterpartKey(identity));
  const entries = counterpart?.entries ?? [];
  // An edit of the name or affiliation moves the record to another person, and the screen follows.
  const editor = useGiftEditor(({ counterpartName, affiliation }) =>
    navigation.setParams({ counterpartName, affiliation }),
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('counterpart.add')} onPress={() => editor.openNewGift(identity)} />}
    >
      <LedgerList
        items={[...entries, ...sameNamed.filter((other) => other !== counterpart)]}
        isNameHidden
        getSectionTitle={(item) =>
          t(isCounterpart(item) ? 'counterpart.sameName' : 'counterpart.history')
        }
        onOpenEntry={editor.openEntry}
        header={<CounterpartSummary {...identity} totals={sumByDirection(entries)} />}
        emptyState={
          <LedgerEmptyState icon="swap-horizontal" message={t('counterpart.emptyMessage')} />
        }
      />
      {editor.sheet}
    </Screen>
  );
}
