import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ScreenBackground } from '@/components/common/screen';
import { TabHeader } from '@/components/common/screen-header';
import { MonthCalendar } from '@/components/modules/calendar/month-calendar';
import { SearchButton } from '@/components/modules/calendar/search-button';
import { HomeTabBar } from '@/components/modules/home/home-tab-bar';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useEventFeedQuery } from '@/hooks/use-events';
import type { HomeTabParamList } from '@/types/navigation/main';

import { FeedScreen } from './feed-screen';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeScreen() {
  const { t } = useTranslation(['home', 'calendar']);
  const calendar = useDisclosure();
  // A tab mounts on its first visit. Loading its feed earlier makes it available offline.
  useEventFeedQuery('invited', 'upcoming');
  useEventFeedQuery('mine', 'upcoming');

  if (calendar.isOpen) return <MonthCalendar onShowList={calendar.close} />;
  return (
    <ScreenBackground>
      <TabHeader title={t('title')}>
        <SearchButton />
        <IconButton
          icon="calendar-outline"
          accessibilityLabel={t('calendar:showCalendar')}
          onPress={calendar.open}
        />
      </TabHeader>
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <HomeTabBar {...props} />}
      >
        <Tab.Screen name="contacts" component={FeedScreen} />
        <Tab.Screen name="invited" component={FeedScreen} />
        <Tab.Screen name="mine" component={FeedScreen} />
      </Tab.Navigator>
    </ScreenBackground>
  );
}
