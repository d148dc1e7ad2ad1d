import * as ReactNative from 'react-native';

// React Native loads each export on first access. With an empty Jest cache, compiling them during
// the first render blocks the event loop until the requests in flight time out.
const LAZY_EXPORT_NAMES = [
  'AccessibilityInfo',
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'Image',
  'Keyboard',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'Text',
  'TextInput',
  'useColorScheme',
  'useWindowDimensions',
  'View',
] satisfies (keyof typeof ReactNative)[];

for (const name of LAZY_EXPORT_NAMES) Reflect.get(ReactNative, name);
Reflect.get(ReactNative.Animated, 'View');
