import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { countCharacters } from '@/utils/text';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { HStack, VStack } from './stack';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers, where a placeholder or an icon names the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  error,
  characterLimit,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <VStack gap="sm" style={style}>
      {(!isLabelHidden || characterLimit !== undefined) && (
        <HStack gap="sm" justify="flex-end">
          {!isLabelHidden && (
            <Text variant="label" color="textMuted" style={styles.label}>
              {label}
            </Text>
          )}
          {characterLimit !== undefined && (
            <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
          )}
        </HStack>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
        {trailing}
      </View>
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </VStack>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const characterCount = countCharacters(text);
  return (
    <Text variant="small" color={characterCount > limit ? 'danger' : 'textMuted'}>
      {t('counter', { usedCount: characterCount, maxCount: limit })}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  input: { flex: 1, minHeight: sizes.field - 2 },
  multilineInput: { minHeight: 104, maxHeight: 220, paddingVertical: 14, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md },
}));
