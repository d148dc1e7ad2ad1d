import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/common/form';
import { HStack } from '@/components/ui/stack';
import type { TextInputHandle } from '@/components/ui/text-input';
import { useIsLargeText } from '@/components/ui/use-is-large-text';

interface CounterpartFieldsProps {
  nameRef?: Ref<TextInputHandle>;
  /** Called by the return key of either field, since the affiliation is optional. */
  onNext: () => void;
}

export function CounterpartFields({ nameRef, onNext }: CounterpartFieldsProps) {
  const { t } = useTranslation('gifts');
  const isLargeText = useIsLargeText();

  return (
    <HStack gap="sm" align="flex-start" wrap={isLargeText}>
      {(['counterpartName', 'affiliation'] as const).map((name) => (
        <FormTextField
          key={name}
          ref={name === 'counterpartName' ? nameRef : undefined}
          name={name}
          label={t(`fields.${name}`)}
          placeholder={t(`fields.${name}`)}
          isLabelHidden
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={onNext}
          style={isLargeText ? styles.wideField : styles.field}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, wideField: { width: '100%' } });
