import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { PhoneNumberField, UsernameField } from '@/components/common/credential-fields';
import { Form, SubmitButton } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { LinkPrompt } from '@/components/modules/entry/link-prompt';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useStartPasswordResetMutation } from '@/hooks/use-password';
import { createUsernameRule } from '@/schema/credentials';
import { createPhoneNumberRule } from '@/schema/phone-number';
import type { RootScreenProps } from '@/types/navigation';

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t, i18n } = useTranslation(['passwordReset', 'entry']);
  const startReset = useStartPasswordResetMutation();
  const phoneNumberRule = createPhoneNumberRule(i18n, usePhoneRegion());

  async function sendCode(values: { username: string; phoneE164: string }) {
    const phoneE164 = phoneNumberRule.cast(values.phoneE164);
    await startReset.mutateAsync(phoneE164);
    navigation.navigate('ResetPassword', { username: values.username, phoneE164 });
  }

  return (
    <Form
      initialValues={{ username: route.params.username, phoneE164: '' }}
      validationSchema={object({ username: createUsernameRule(i18n), phoneE164: phoneNumberRule })}
      onSubmit={sendCode}
    >
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<SubmitButton label={t('entry:verify.sendCode')} />}
      >
        <ScreenIntro title={t('start.title')}>{t('start.message')}</ScreenIntro>
        <UsernameField />
        <PhoneNumberField />
        <LinkPrompt
          message={t('start.alternative')}
          label={t('recover.title')}
          onPress={() => navigation.navigate('RecoverAccount')}
        />
      </ScrollScreen>
    </Form>
  );
}
