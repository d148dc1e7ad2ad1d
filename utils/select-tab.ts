import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

/** Handles a press in a custom tab bar as the default bar does, including the `tabPress` event. */
export function selectTab(
  { navigation }: BottomTabBarProps,
  route: { key: string; name: string },
): void {
  const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  if (!event.defaultPrevented) navigation.navigate(route.name);
}
