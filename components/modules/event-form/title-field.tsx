import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTitleVariant } from '@/components/common/use-title-variant';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { VStack } from '@/components/ui/stack';
import { TextInput } from '@/components/ui/text-input';
import { sizes, spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';

/** The title wraps, but holds no line break: the return key closes the keyboard. */
export function TitleField() {
  const { t } = useTranslation('eventForm', { keyPrefix: 'title' });
  const { value, error, setValue } = useFormField<string>('title');
  const variant = useTitleVariant(value);

  return (
    <VStack style={styles.field}>
      <View>
        <TextInput
          aria-label={t('label')}
          placeholder={t('placeholder')}
          variant={variant}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={value}
          onChangeText={(text) => setValue(text.replace(/[\r\n]+/g, ' '))}
          style={styles.input}
        />
        {value === '' && (
          <View style={styles.editMark}>
            <Icon name="pencil" size={20} color="primary" />
          </View>
        )}
      </View>
      {!!error && <FieldError message={error} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: -spacing.xs },
  input: { minHeight: sizes.tapTarget, paddingVertical: spacing.xs },
  editMark: {
    position: 'absolute',
    top: 0,
    right: spacing.lg,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
