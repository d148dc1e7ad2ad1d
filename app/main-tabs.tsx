import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/common/tab-bar';
import { ContactsGate } from '@/components/modules/contacts/contacts-gate';
import { NotificationHost } from '@/components/modules/notifications/notification-host';
import { useUnreadCount } from '@/hooks/use-notifications';
import type { RootScreenProps } from '@/types/navigation';
import type { MainTabParamList } from '@/types/navigation/main';

import { GiftLedgerScreen } from './gifts/gift-ledger-screen';
import { HomeScreen } from './home/home-screen';
import { NotificationsScreen } from './notifications/notifications-screen';
import { SettingsScreen } from './settings/settings-screen';

const Tab = createBottomTabNavigator<MainTabParamList>();

export function MainTabs({ navigation }: RootScreenProps<'Main'>) {
  const unreadCount = useUnreadCount();

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <TabBar {...props} onCreate={() => navigation.navigate('CreateEvent')} />
        )}
      >
        <Tab.Screen
          name="Home"
          component={HomeScreen}
          layout={({ children }) => <ContactsGate>{children}</ContactsGate>}
        />
        <Tab.Screen name="Gifts" component={GiftLedgerScreen} />
        <Tab.Screen
          name="Notifications"
          component={NotificationsScreen}
          options={{ tabBarBadge: unreadCount || undefined }}
        />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <NotificationHost />
    </>
  );
}
