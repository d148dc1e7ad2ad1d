import type { Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { FieldError } from '@/components/ui/field-error';
import { VStack } from '@/components/ui/stack';
import { fontFamilies } from '@/config/fonts';
import { radius, spacing } from '@/config/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { ConfirmVerificationRequestSchema } from '@/types/generated/schemas.gen';

export const CODE_LENGTH = ConfirmVerificationRequestSchema.properties.code.maxLength;

export type CodeInputHandle = OtpInputRef;

interface CodeInputProps {
  label: string;
  error?: string;
  onChange: (code: string) => void;
  onFilled?: (code: string) => void;
  ref?: Ref<CodeInputHandle>;
}

/** One cell per digit of a texted code. The keyboard offers the code from the message. */
export function CodeInput({ label, error, onChange, onFilled, ref }: CodeInputProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();

  return (
    <VStack gap="sm">
      <OtpInput
        ref={ref}
        type="numeric"
        numberOfDigits={CODE_LENGTH}
        focusColor={error ? colors.danger : colors.primary}
        hideStick
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{
          'aria-label': label,
          keyboardAppearance: colorScheme,
          caretHidden: true,
          style: styles.hiddenInput,
        }}
        textProps={{ maxFontSizeMultiplier: 1.5 }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {!!error && <FieldError message={error} />}
    </VStack>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 62,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  // TalkBack skips a view with the library's opacity of 0.
  hiddenInput: { opacity: 0.02, color: 'transparent' },
  focusedCell: { borderWidth: 2 },
  digit: { fontFamily: fontFamilies.latin.bold, fontSize: 26, color: colors.text },
}));
