import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { HStack, VStack } from '@/components/ui/stack';
import { Text, type TextProps } from '@/components/ui/text';
import { TextInput, type TextInputHandle } from '@/components/ui/text-input';
import { fontFamilies } from '@/config/fonts';
import { spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';
import {
  formatAmountInput,
  formatIncrement,
  formatKoreanAmount,
  groupDigits,
  parseAmountInput,
} from '@/utils/gifts/amount';

const INCREMENTS_KRW = [10_000, 50_000, 100_000];
const PLACEHOLDER = '0';

/** The large amount of the gift form, with chips that add to it and, in Korean, its reading. */
export function AmountField({ inputRef }: { inputRef: RefObject<TextInputHandle | null> }) {
  const { t, i18n } = useTranslation('gifts');
  const { value, error, setValue, markTouched } = useFormField<string>('amountKRW');
  const amountKRW = parseAmountInput(value) ?? 0;
  const hasReading = amountKRW > 0 && i18n.language === 'ko';
  const figureProps: TextProps = {
    variant: 'display',
    color: value ? 'text' : 'textMuted',
    allowFontScaling: false,
    'aria-hidden': true,
  };

  return (
    <VStack align="center" gap="xs">
      <Pressable accessible={false} onPress={() => inputRef.current?.focus()} style={styles.figure}>
        <Text {...figureProps}>{t('form.currencyPrefix')}</Text>
        <View>
          {/* An input has no intrinsic width, so an invisible copy of its text supplies one. */}
          <Text {...figureProps} numberOfLines={1} style={styles.sizer}>
            {value || PLACEHOLDER}
          </Text>
          <View style={styles.inputFrame}>
            <TextInput
              ref={inputRef}
              variant="display"
              aria-label={t('fields.amountKRW')}
              placeholder={PLACEHOLDER}
              value={value}
              onChangeText={(text) => setValue(formatAmountInput(text))}
              onBlur={markTouched}
              keyboardType="number-pad"
              returnKeyType="done"
              allowFontScaling={false}
              style={styles.input}
            />
          </View>
        </View>
        <Text {...figureProps}>{t('form.currencySuffix')}</Text>
      </Pressable>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="small" color="textMuted" aria-live="polite">
          {hasReading ? formatKoreanAmount(amountKRW) : t('fields.amountKRW')}
        </Text>
      )}
      <HStack gap="sm" justify="center" wrap>
        {INCREMENTS_KRW.map((increment) => (
          <Chip
            key={increment}
            label={formatIncrement(increment, i18n.language)}
            onPress={() => setValue(groupDigits(amountKRW + increment))}
          />
        ))}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
  sizer: { opacity: 0 },
  // One digit wider than the sizer, so that typing never scrolls the text before the sizer grows.
  inputFrame: { position: 'absolute', top: 0, right: -40, bottom: 0, left: 0 },
  input: { flex: 1, fontFamily: fontFamilies.latin.bold },
});
