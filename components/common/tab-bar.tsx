import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radius, shadows, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { MainTabParamList } from '@/types/navigation/main';
import { selectTab } from '@/utils/select-tab';

type TabName = keyof MainTabParamList;

const MAX_BADGE_COUNT = 99;
const MAX_LABEL_FONT_SCALE = 1.2;

const tabIcons = {
  Home: 'home',
  Gifts: 'wallet',
  Notifications: 'notifications',
  Settings: 'settings',
} as const satisfies Record<TabName, string>;

export function TabBar({ onCreate, ...barProps }: BottomTabBarProps & { onCreate: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, descriptors, insets } = barProps;

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name as TabName}
      badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
      isSelected={index === state.index}
      onPress={() => selectTab(barProps, route)}
    />
  ));
  const centerIndex = Math.ceil(tabs.length / 2);

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={styles.side}>
        {tabs.slice(0, centerIndex)}
      </View>
      <Pressable
        aria-label={t('actions.createEvent')}
        onPress={onCreate}
        style={styles.centerButton}
      >
        <Icon name="add" size={30} color="onPrimary" />
      </Pressable>
      <View role="tablist" style={styles.side}>
        {tabs.slice(centerIndex)}
      </View>
    </View>
  );
}

interface TabProps {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, badgeCount, isSelected, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textMuted';
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);

  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabWithBadge', { label, badge }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="micro" color="background" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  side: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  tab: {
    flexShrink: 1,
    minWidth: '42%',
    minHeight: 52,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
  },
  badge: {
    position: 'absolute',
    top: 5,
    left: '51%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  centerButton: {
    width: sizes.centerButton,
    height: sizes.centerButton,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
