import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';

/**
 * The space that padded content leaves for the system bar at the bottom. The iOS inset includes a
 * margin above the home bar, whereas Android's ends at the edge of the navigation buttons.
 */
export function useSystemBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android' ? bottom : Math.max(bottom - spacing.md, 0);
}
