// Replaces the UI libraries that need a native runtime. Device access goes through stand-ins.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// FlashList renders only the rows that fit its measured size, which is zero without a layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual<typeof import('react-native')>('react-native').FlatList,
}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// React reads this clock for each component, and the preset's mock function records every call.
performance.now = Date.now;
