import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field-error';
import { VStack } from '@/components/ui/stack';
import { TextInput } from '@/components/ui/text-input';
import { sizes, spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';

/** The title wraps, but holds no line break: the return key closes the keyboard. */
export function TitleField() {
  const { t } = useTranslation('eventForm', { keyPrefix: 'title' });
  const { value, error, setValue } = useFormField<string>('title');

  return (
    <VStack style={{ marginVertical: -spacing.xs }}>
      <TextInput
        aria-label={t('label')}
        placeholder={t('placeholder')}
        variant="title"
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={value}
        onChangeText={(text) => setValue(text.replace(/[\r\n]+/g, ' '))}
        style={{ minHeight: sizes.tapTarget, paddingVertical: spacing.xs }}
      />
      {!!error && <FieldError message={error} />}
    </VStack>
  );
}
