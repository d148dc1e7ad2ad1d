import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLargeText } from './use-is-large-text';

describe('useIsLargeText', () => {
  it.each([
    [false, 320, 1],
    [false, 390, 1.3],
    [true, 320, 1.3],
    [true, 430, 2],
  ])('returns %s for a width of %d and a font scale of %d', (expected, width, fontScale) => {
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

    expect(renderHook(useIsLargeText).result.current).toBe(expected);
  });
});
