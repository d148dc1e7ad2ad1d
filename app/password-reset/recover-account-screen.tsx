import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/common/credential-fields';
import { Form, FormTextField, SubmitButton } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { useRecoverAccountMutation } from '@/hooks/use-password';
import { useToast } from '@/hooks/use-toast';
import { createRecoverAccountSchema } from '@/schema/password';
import type { RecoverAccountRequest } from '@/types/generated';

export function RecoverAccountScreen() {
  const { t, i18n } = useTranslation('passwordReset');
  const { showToast } = useToast();
  const recoverAccount = useRecoverAccountMutation();

  async function resetPassword(values: RecoverAccountRequest) {
    const { username } = await recoverAccount.mutateAsync(values);
    showToast(t('recover.done', { username }));
  }

  return (
    <Form
      initialValues={{ recoveryCode: '', newPassword: '' }}
      validationSchema={createRecoverAccountSchema(i18n)}
      onSubmit={resetPassword}
    >
      <ScrollScreen header={<ScreenHeader />} footer={<SubmitButton label={t('submit')} />}>
        <ScreenIntro title={t('recover.title')}>{t('recover.message')}</ScreenIntro>
        <FormTextField
          name="recoveryCode"
          label={t('recover.code')}
          placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
          icon="key-outline"
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="next"
        />
        <PasswordField name="newPassword" label={t('newPassword')} isNew />
      </ScrollScreen>
    </Form>
  );
}
