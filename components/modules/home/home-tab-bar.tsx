import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Gutter } from '@/components/common/screen';
import { Chip, ChipGroup, ChipRow } from '@/components/ui/chip';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useEventCountsQuery } from '@/hooks/use-events';
import type { HomeTab } from '@/types/navigation/main';
import { selectTab } from '@/utils/select-tab';
import { joinDetails } from '@/utils/text';

export function HomeTabBar(barProps: BottomTabBarProps) {
  const { t } = useTranslation('home');
  const invitedCount = useEventCountsQuery().data?.invitedCount ?? 0;
  // With large text, a scrolling row would hide the selected tab.
  const TabList = useIsLargeText() ? ChipGroup : ChipRow;

  function formatLabel(tab: HomeTab): string {
    return joinDetails(
      t(`tabs.${tab}`),
      tab === 'invited' && invitedCount > 0 && `${invitedCount}`,
    );
  }

  return (
    <Gutter>
      <TabList role="tablist">
        {barProps.state.routes.map((route, index) => (
          <Chip
            key={route.key}
            role="tab"
            label={formatLabel(route.name as HomeTab)}
            isSelected={index === barProps.state.index}
            onPress={() => selectTab(barProps, route)}
          />
        ))}
      </TabList>
    </Gutter>
  );
}
