import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. A 390 pt window falls below it at a scale of 1.45. */
const MIN_WIDTH_FOR_COLUMNS = 270;

/** True when the system font scale leaves no room for two texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
