import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { TabHeader } from '@/components/common/screen-header';
import { LedgerOverview } from '@/components/modules/gifts/ledger-overview';
import { IconButton } from '@/components/ui/icon-button';
import type { MainTabParamList } from '@/types/navigation/main';

export function GiftLedgerScreen({
  route,
  navigation,
}: BottomTabScreenProps<MainTabParamList, 'Gifts'>) {
  const { t } = useTranslation(['gifts', 'common']);
  const rootNavigation = useNavigation();
  const selectedYear = route.params?.year;
  const statsYear = selectedYear === 'all' ? undefined : selectedYear;

  return (
    <Screen
      header={
        <TabHeader title={t('title')}>
          <IconButton
            icon="search-outline"
            accessibilityLabel={t('common:actions.search')}
            onPress={() => rootNavigation.navigate('GiftSearch')}
          />
          <IconButton
            icon="stats-chart-outline"
            accessibilityLabel={t('stats.title')}
            onPress={() => rootNavigation.navigate('GiftStats', { year: statsYear })}
          />
        </TabHeader>
      }
    >
      <LedgerOverview
        selectedYear={selectedYear}
        onSelectYear={(year) => navigation.setParams({ year })}
      />
    </Screen>
  );
}
