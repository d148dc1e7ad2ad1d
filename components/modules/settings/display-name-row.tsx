import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormTextField, SubmitButton } from '@/components/common/form';
import { FormSheet } from '@/components/common/form-sheet';
import { GroupRow } from '@/components/ui/row-group';
import { useUpdateUserMutation } from '@/hooks/use-account';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCurrentUser } from '@/hooks/use-session';
import { createDisplayNameRule } from '@/schema/credentials';

export function DisplayNameRow() {
  const { t, i18n } = useTranslation(['settings', 'entry', 'common']);
  const { displayName } = useCurrentUser();
  const updateUser = useUpdateUserMutation();
  const sheet = useDisclosure();

  return (
    <>
      <GroupRow
        label={t('entry:fields.displayName')}
        icon="person-outline"
        value={displayName}
        hasChevron
        onPress={sheet.open}
      />
      <FormSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.editName')}
        initialValues={{ displayName }}
        validationSchema={object({ displayName: createDisplayNameRule(i18n) })}
        onSubmit={(values) => updateUser.mutateAsync(values).then(sheet.close)}
      >
        <FormTextField
          name="displayName"
          label={t('entry:fields.displayName')}
          hint={t('entry:fields.displayNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="go"
        />
        <SubmitButton label={t('common:actions.save')} />
      </FormSheet>
    </>
  );
}
