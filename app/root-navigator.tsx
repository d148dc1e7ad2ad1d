import { MainTabs } from '@/app/main-tabs';
import { RootStack } from '@/app/root-stack';
import { useSessionStatus } from '@/hooks/use-session';

export function RootNavigator() {
  const sessionStatus = useSessionStatus();

  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {sessionStatus === 'signedIn' && (
        <>
          <RootStack.Screen name="Main" component={MainTabs} />
        </>
      )}
    </RootStack.Navigator>
  );
}
