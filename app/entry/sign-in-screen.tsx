import { useTranslation } from 'react-i18next';

import { Form, FormTextField } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { CredentialsSubmitButton } from '@/components/modules/entry/credentials-submit-button';
import { LinkPrompt } from '@/components/modules/entry/link-prompt';
import { useSignIn } from '@/hooks/use-auth';
import { createSignInSchema } from '@/schema/credentials';
import type { RootScreenProps } from '@/types/navigation';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t, i18n } = useTranslation('entry');
  const signIn = useSignIn();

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
        <FormTextField
          name="username"
          label={t('fields.username')}
          icon="at-outline"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
        />
        <FormTextField
          name="password"
          label={t('fields.password')}
          icon="lock-closed-outline"
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
        />
        <LinkPrompt
          message={t('signIn.alternative')}
          label={t('createAccount.action')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </ScrollScreen>
    </Form>
  );
}
