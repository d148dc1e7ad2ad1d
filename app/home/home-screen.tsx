import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { FeedScreen } from '@/app/home/feed-screen';
import { ScreenBackground } from '@/components/common/screen';
import { TabHeader } from '@/components/common/screen-header';
import { HomeTabBar } from '@/components/modules/home/home-tab-bar';
import type { HomeTabParamList } from '@/types/navigation/main';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeScreen() {
  const { t } = useTranslation('home');

  return (
    <ScreenBackground>
      <TabHeader title={t('title')} />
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
