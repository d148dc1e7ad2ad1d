import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the narrowest phones, where decoration gives way to content. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
