import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field-error';
import { VStack } from '@/components/ui/stack';
import { TextInput } from '@/components/ui/text-input';
import { sizes, spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';

/** A longer title is set smaller, so that more of it stays visible. */
const MAX_LARGE_TITLE_LENGTH = 20;

export function TitleField() {
  const { t } = useTranslation('eventForm', { keyPrefix: 'title' });
  const { value, error, setValue } = useFormField<string>('title');

  return (
    <VStack style={{ marginVertical: -spacing.xs }}>
      <TextInput
        aria-label={t('label')}
        placeholder={t('placeholder')}
        variant={value.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        returnKeyType="done"
        value={value}
        onChangeText={setValue}
        style={{ minHeight: sizes.tapTarget }}
      />
      {!!error && <FieldError message={error} />}
    </VStack>
  );
}
