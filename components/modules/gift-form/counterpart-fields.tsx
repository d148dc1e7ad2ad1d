import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/common/form';
import { HStack } from '@/components/ui/stack';
import type { TextInputHandle } from '@/components/ui/text-input';

interface CounterpartFieldsProps {
  nameRef?: Ref<TextInputHandle>;
  /** Called by the return key of either field, since the affiliation is optional. */
  onNext: () => void;
}

export function CounterpartFields({ nameRef, onNext }: CounterpartFieldsProps) {
  const { t } = useTranslation('gifts');

  return (
    <HStack gap="sm" align="flex-start">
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
          style={styles.field}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
