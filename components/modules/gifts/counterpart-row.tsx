import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import type { Counterpart } from '@/utils/gifts/counterparts';
import { joinDetails } from '@/utils/text';

import { SignedTotals } from './gift-amounts';

export function CounterpartRow({ counterpart }: { counterpart: Counterpart }) {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { counterpartName, affiliation, entries, totals } = counterpart;

  return (
    <ListRow
      title={counterpartName}
      subtitle={joinDetails(affiliation, t('recordCount', { count: entries.length }))}
      numberOfLines={2}
      leading={<Avatar name={counterpartName} />}
      trailing={<SignedTotals totals={totals} />}
      onPress={() => navigation.navigate('Counterpart', { counterpartName, affiliation })}
    />
  );
}
