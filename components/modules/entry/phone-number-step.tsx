import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { PhoneNumberField } from '@/components/common/credential-fields';
import { Form, SubmitButton } from '@/components/common/form';
import { ScreenIntro } from '@/components/common/screen-intro';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useStartVerificationMutation } from '@/hooks/use-verification';
import { createPhoneNumberRule } from '@/schema/phone-number';
import { isTransientError } from '@/services/api-error';
import { formatPhoneNumber } from '@/utils/phone-number';

import { type VerificationFlow, VerificationLayout } from './verification-layout';

interface PhoneNumberStepProps {
  flow: VerificationFlow;
  initialPhoneE164: string;
  onCodeSent: (phoneE164: string) => void;
}

export function PhoneNumberStep({ flow, initialPhoneE164, onCodeSent }: PhoneNumberStepProps) {
  const { t, i18n } = useTranslation(['entry', 'common']);
  const region = usePhoneRegion();
  const startVerification = useStartVerificationMutation();
  const schema = object({ phoneE164: createPhoneNumberRule(i18n, region) });
  const context = flow.purpose === 'initial' ? undefined : flow.purpose;
  const canRetry = isTransientError(startVerification.error);

  async function sendCode(values: { phoneE164: string }) {
    const { phoneE164 } = schema.cast(values);
    await startVerification.mutateAsync(phoneE164);
    onCodeSent(phoneE164);
  }

  return (
    <Form
      initialValues={{ phoneE164: formatPhoneNumber(initialPhoneE164, region) }}
      validationSchema={schema}
      onSubmit={sendCode}
    >
      <VerificationLayout
        flow={flow}
        step={1}
        footer={<SubmitButton label={t(canRetry ? 'common:actions.retry' : 'verify.sendCode')} />}
      >
        <ScreenIntro title={t('verify.title', { context })}>
          {t('verify.message', { context })}
        </ScreenIntro>
        <PhoneNumberField autoFocus />
      </VerificationLayout>
    </Form>
  );
}
