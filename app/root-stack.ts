import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** For forms. A native modal presentation would cover the app's sheets and toasts on iOS. */
export const slideUpOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This merged declaration types useNavigation.
  interface RootNavigator extends RootStackType {}
}
