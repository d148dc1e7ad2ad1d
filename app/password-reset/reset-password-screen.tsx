import type { FormikHelpers } from 'formik';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '@/components/common/code-input';
import { CodeIntro } from '@/components/common/code-intro';
import { PasswordField } from '@/components/common/credential-fields';
import { Form, SubmitButton } from '@/components/common/form';
import { ResendCodeButton } from '@/components/common/resend-code-button';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { HStack } from '@/components/ui/stack';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useFormField } from '@/hooks/use-form-field';
import {
  useConfirmPasswordResetMutation,
  useStartPasswordResetMutation,
} from '@/hooks/use-password';
import { useToast } from '@/hooks/use-toast';
import { createResetPasswordSchema } from '@/schema/password';
import { hasErrorCode } from '@/services/api-error';
import type { RootScreenProps } from '@/types/navigation';
import { formatPhoneNumber } from '@/utils/phone-number';

interface ResetFormValues {
  code: string;
  newPassword: string;
}

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const { username, phoneE164 } = route.params;
  const { t, i18n } = useTranslation(['passwordReset', 'entry']);
  const { showToast } = useToast();
  const startReset = useStartPasswordResetMutation();
  const confirmReset = useConfirmPasswordResetMutation();
  const phoneNumber = formatPhoneNumber(phoneE164, usePhoneRegion());

  async function resetPassword(values: ResetFormValues, form: FormikHelpers<ResetFormValues>) {
    try {
      await confirmReset.mutateAsync({ ...values, username, phoneE164 });
      showToast(t('reset.done'));
    } catch (error) {
      if (!hasErrorCode(error, 'wrong_code')) throw error;
      form.setFieldError('code', t('reset.wrongCode', { username }));
    }
  }

  return (
    <Form
      initialValues={{ code: '', newPassword: '' }}
      validationSchema={createResetPasswordSchema(i18n)}
      onSubmit={resetPassword}
    >
      <ScrollScreen header={<ScreenHeader />} footer={<SubmitButton label={t('submit')} />}>
        <CodeIntro title={t('reset.title')} phoneNumber={phoneNumber} />
        <CodeField />
        <HStack>
          <ResendCodeButton onResend={() => startReset.mutateAsync(phoneE164)} />
        </HStack>
        <PasswordField name="newPassword" label={t('newPassword')} isNew />
      </ScrollScreen>
    </Form>
  );
}

function CodeField() {
  const { t } = useTranslation('entry');
  const { error, setValue } = useFormField<string>('code');
  return <CodeInput label={t('verify.code')} error={error} onChange={setValue} />;
}
