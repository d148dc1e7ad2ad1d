import { useTranslation } from 'react-i18next';

import { PasswordField, UsernameField } from '@/components/common/credential-fields';
import { Form } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { CredentialsSubmitButton } from '@/components/modules/entry/credentials-submit-button';
import { ForgotPasswordLink } from '@/components/modules/entry/forgot-password-link';
import { LinkPrompt } from '@/components/modules/entry/link-prompt';
import { useSignInMutation } from '@/hooks/use-auth';
import { createSignInSchema } from '@/schema/credentials';
import type { RootScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t, i18n } = useTranslation('entry');
  const signIn = useSignInMutation();

  return (
    <Form
      initialValues={{ username: '', password: '' }}
      validationSchema={createSignInSchema(i18n)}
      onSubmit={(values) => signIn.mutateAsync(values)}
    >
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<CredentialsSubmitButton label={t('signIn.action')} error={signIn.error} />}
      >
        <ScreenIntro title={t('signIn.title')}>{t('signIn.message')}</ScreenIntro>
        <UsernameField />
        <PasswordField />
        <ForgotPasswordLink />
        <LinkPrompt
          message={t('signIn.alternative')}
          label={t('createAccount.action')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </ScrollScreen>
    </Form>
  );
}
