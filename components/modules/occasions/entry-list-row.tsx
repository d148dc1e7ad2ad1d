import type { FormikValues } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnyObjectSchema } from 'yup';

import { SubmitButton } from '@/components/common/form';
import { FormSheet } from '@/components/common/form-sheet';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { GroupRow } from '@/components/ui/row-group';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';

/** Aligns the entries with the label of the row, after its icon. */
const ENTRY_INDENT = 32;

interface EntryListRowProps<Entry, Values> {
  /** The form value, which is a list of `Entry`. */
  name: string;
  icon: IconName;
  label: string;
  sheetTitle: string;
  maxCount: number;
  validationSchema: AnyObjectSchema;
  describeEntry: (entry: Entry) => { title: string; subtitle: string };
  /** `entry` is undefined for a new one. */
  toValues: (entry: Entry | undefined) => Values;
  toEntry: (values: Values) => Entry;
  /** The fields of the sheet. */
  children: ReactNode;
}

/** A `GroupRow` with a list below it. An entry is added, edited and deleted in a sheet. */
export function EntryListRow<Entry, Values extends FormikValues>({
  name,
  icon,
  label,
  sheetTitle,
  maxCount,
  validationSchema,
  describeEntry,
  toValues,
  toEntry,
  children,
}: EntryListRowProps<Entry, Values>) {
  const { t } = useTranslation(['occasions', 'common']);
  const { value: entries, error, setValue: setEntries } = useFormField<Entry[]>(name);
  // The index of a new entry is the length of the list.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isLargeText = useIsLargeText();
  const isFull = entries.length >= maxCount;

  function replaceEntry(index: number, replacements: Entry[]) {
    setEntries([...entries.slice(0, index), ...replacements, ...entries.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <GroupRow
      icon={icon}
      label={label}
      placeholder={isFull ? t('entryLimit', { context: name, maxCount }) : t('common:actions.add')}
      error={error}
      onPress={isFull ? undefined : () => setEditedIndex(entries.length)}
    >
      {entries.map((entry, index) => (
        <View key={index} style={[styles.entry, !isLargeText && styles.indented]}>
          <ListRow
            {...describeEntry(entry)}
            isCompact
            hasChevron
            onPress={() => setEditedIndex(index)}
          />
        </View>
      ))}
      {editedIndex !== null && (
        <FormSheet
          isOpen
          title={sheetTitle}
          initialValues={toValues(entries[editedIndex])}
          validationSchema={validationSchema}
          onSubmit={(values) => replaceEntry(editedIndex, [toEntry(values)])}
          onClose={() => setEditedIndex(null)}
        >
          {children}
          <SubmitButton label={t('common:actions.done')} />
          {editedIndex < entries.length && (
            <Button
              variant="dangerText"
              label={t('common:actions.delete')}
              onPress={() => replaceEntry(editedIndex, [])}
            />
          )}
        </FormSheet>
      )}
    </GroupRow>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: spacing.md },
  indented: { paddingLeft: ENTRY_INDENT },
});
