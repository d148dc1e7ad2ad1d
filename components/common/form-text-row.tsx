import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/row-group';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { spacing } from '@/config/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormField } from '@/hooks/use-form-field';

interface FormTextRowProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  name: string;
  /** Shown in the row while the value is blank. Defaults to "Add". */
  emptyLabel?: string;
}

/** A `GroupRow` for the optional form text `name`. It expands to a field while it is edited. */
export function FormTextRow({ name, label, icon, emptyLabel, ...fieldProps }: FormTextRowProps) {
  const { t } = useTranslation();
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  const editor = useDisclosure();
  const summary = { value: value.trim(), placeholder: emptyLabel ?? t('actions.add') };

  function finishEditing() {
    markTouched();
    editor.close();
  }

  return (
    <GroupRow
      label={label}
      icon={icon}
      error={error}
      onPress={editor.open}
      {...(!editor.isOpen && summary)}
    >
      {editor.isOpen && (
        <TextField
          autoFocus
          label={label}
          isLabelHidden
          value={value}
          returnKeyType="done"
          onChangeText={setValue}
          onBlur={finishEditing}
          style={{ marginBottom: spacing.lg }}
          {...fieldProps}
        />
      )}
    </GroupRow>
  );
}
