import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/common/credential-fields';
import { Form, FormTextField } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { CredentialsSubmitButton } from '@/components/modules/entry/credentials-submit-button';
import { LinkPrompt } from '@/components/modules/entry/link-prompt';
import { useSignUpMutation } from '@/hooks/use-auth';
import { useOpenPrivacyNotice } from '@/hooks/use-privacy-notice';
import { createSignUpSchema } from '@/schema/credentials';

export function CreateAccountScreen() {
  const { t, i18n } = useTranslation('entry');
  const signUp = useSignUpMutation();
  const openPrivacyNotice = useOpenPrivacyNotice();

  return (
    <Form
      initialValues={{ displayName: '', username: '', password: '' }}
      validationSchema={createSignUpSchema(i18n)}
      onSubmit={(values) => signUp.mutateAsync(values)}
    >
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<CredentialsSubmitButton label={t('createAccount.action')} error={signUp.error} />}
      >
        <ScreenIntro title={t('createAccount.title')}>{t('createAccount.message')}</ScreenIntro>
        <FormTextField
          name="displayName"
          label={t('fields.displayName')}
          hint={t('fields.displayNameHint')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
        />
        <FormTextField
          name="username"
          label={t('fields.username')}
          hint={t('fields.usernameHint')}
          icon="at-outline"
          autoComplete="username-new"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
        />
        <PasswordField isNew />
        <LinkPrompt
          message={t('createAccount.privacy')}
          label={t('createAccount.privacyLink')}
          onPress={openPrivacyNotice}
        />
      </ScrollScreen>
    </Form>
  );
}
