import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/common/credential-fields';
import {
  Form,
  type GuardControls,
  SubmitButton,
  UnsavedChangesGuard,
} from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { Banner } from '@/components/ui/banner';
import { useChangePasswordMutation } from '@/hooks/use-password';
import { useCurrentUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { createChangePasswordSchema } from '@/schema/password';
import type { ChangePasswordRequest } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t, i18n } = useTranslation(['settings', 'passwordReset']);
  const { hasRecoveryCode } = useCurrentUser();
  const { showToast } = useToast();
  const changePassword = useChangePasswordMutation();

  async function savePassword(values: ChangePasswordRequest, { releaseGuard }: GuardControls) {
    await changePassword.mutateAsync(values);
    releaseGuard();
    showToast(t('password.done'));
    navigation.goBack();
  }

  return (
    <Form
      initialValues={{ currentPassword: '', newPassword: '' }}
      validationSchema={createChangePasswordSchema(i18n)}
      onSubmit={savePassword}
    >
      <UnsavedChangesGuard />
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<SubmitButton label={t('password.submit')} />}
      >
        <ScreenIntro title={t('password.title')}>{t('password.message')}</ScreenIntro>
        <PasswordField name="currentPassword" label={t('password.current')} returnKeyType="next" />
        <PasswordField name="newPassword" label={t('passwordReset:newPassword')} isNew />
        {hasRecoveryCode && (
          <Banner icon="key-outline" message={t('password.recoveryCodeWarning')} />
        )}
      </ScrollScreen>
    </Form>
  );
}
