import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, use } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type TextInputProps as NativeProps,
  TextInput as NativeTextInput,
  Platform,
} from 'react-native';

import { fontFamilies } from '@/config/fonts';
import { MAX_SCALED_FONT_SIZE, type TextVariant, typography } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { IsInSheetContext } from '@/providers/sheet-context';
import { containsHangul } from '@/utils/hangul-runs';

export type TextInputHandle = NativeTextInput;

type InputProps = NativeProps & { ref?: Ref<TextInputHandle> };

export interface TextInputProps extends InputProps {
  variant?: TextVariant;
}

/** An input with the app's font and colors and no frame. In a sheet it lifts the sheet. */
export function TextInput({ variant = 'body', style, ...inputProps }: TextInputProps) {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const isInSheet = use(IsInSheetContext);
  const Input = (isInSheet ? BottomSheetTextInput : NativeTextInput) as ComponentType<InputProps>;

  const { fontSize, weight } = typography[variant];
  const needsHangul = i18n.language === 'ko' || containsHangul(inputProps.value ?? '');
  const fontFamily = fontFamilies[needsHangul ? 'hangul' : 'latin'][weight];

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / fontSize}
      cursorColor={colors.primary}
      // iOS derives the cursor from this color. Android would paint it opaquely behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      keyboardAppearance={colorScheme}
      // An iOS number pad shows its return key in a bar, with an English label by default.
      inputAccessoryViewButtonLabel={inputProps.returnKeyType && t('actions.done')}
      style={[{ fontFamily, fontSize, color: colors.text, minWidth: 0, padding: 0 }, style]}
      {...inputProps}
    />
  );
}
