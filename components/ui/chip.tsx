import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { type Role, View } from 'react-native';
// On Android, a sheet's drag gesture cancels the scrolling of React Native's own `ScrollView`.
import { ScrollView } from 'react-native-gesture-handler';

import { GUTTER, radius, sizes, spacing } from '@/config/theme';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { type LabeledAction, Pressable } from './pressable';
import { Text } from './text';

interface ChipProps extends LabeledAction {
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'tab';
}

export function Chip({ label, onPress, isSelected, isDisabled, role }: ChipProps) {
  const styles = useStyles();
  const isCompactWindow = useIsCompactWindow();

  return (
    <Pressable
      role={role}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tapTarget}
    >
      <View
        style={[
          styles.chip,
          isCompactWindow && styles.compact,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text variant="control" color={isSelected ? 'onPrimary' : 'textMuted'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Pressable
      aria-label={t('actions.remove', { label })}
      onPress={onRemove}
      style={styles.tapTarget}
    >
      <View style={[styles.chip, styles.removable]}>
        <Text variant="control" color="primary" numberOfLines={1} style={styles.removableLabel}>
          {label}
        </Text>
        <Icon name="close" size={15} color="primary" />
      </View>
    </Pressable>
  );
}

interface ChoiceChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** One chip per option, for a `ChipRow` or a `ChipGroup`. */
export function ChoiceChips<Value>({ options, value, onChange }: ChoiceChipsProps<Value>) {
  return options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ role, children }: PropsWithChildren<{ role?: Role }>) {
  const styles = useStyles();
  return (
    <View role={role} style={styles.group}>
      {children}
    </View>
  );
}

/** Scrolls chips horizontally. It extends through the gutter of its parent to the screen's edges. */
export function ChipRow({ role, children }: PropsWithChildren<{ role?: Role }>) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  tapTarget: { minHeight: sizes.tapTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.tapTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 15,
    borderRadius: radius.pill,
    backgroundColor: colors.chip,
  },
  compact: { paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  removable: { paddingRight: spacing.md, backgroundColor: colors.primaryTint },
  removableLabel: { maxWidth: 160 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: spacing.sm, paddingHorizontal: GUTTER },
}));
