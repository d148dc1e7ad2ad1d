import { radius, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { type LabeledAction, Pressable } from './pressable';
import { VStack } from './stack';
import { Text } from './text';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={25} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={25} color="textMuted" />
  );
}

interface RadioOptionProps extends LabeledAction {
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  /** `checkbox` where several options can be selected. */
  role?: 'radio' | 'checkbox';
}

export function RadioOption({
  label,
  description,
  icon,
  isSelected,
  role = 'radio',
  onPress,
}: RadioOptionProps) {
  const styles = useStyles();

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} color={isSelected ? 'primary' : 'textMuted'} />}
      <VStack flex={1}>
        <Text variant="strong">{label}</Text>
        {!!description && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </VStack>
      <SelectionMark isSelected={isSelected} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
