import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/common/credential-fields';
import { Form, SubmitButton } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { RecoveryCodeCard } from '@/components/modules/settings/recovery-code-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useCreateRecoveryCodeMutation } from '@/hooks/use-password';
import { useCurrentUser } from '@/hooks/use-session';
import { createPasswordConfirmationSchema } from '@/schema/password';
import type { RootScreenProps } from '@/types/navigation';

export function RecoveryCodeScreen({ navigation }: RootScreenProps<'RecoveryCode'>) {
  const { t, i18n } = useTranslation('settings');
  const { hasRecoveryCode } = useCurrentUser();
  const { data: recoveryCode, mutateAsync: createRecoveryCode } = useCreateRecoveryCodeMutation();

  if (recoveryCode) {
    return (
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<Button label={t('recoveryCode.saved')} onPress={() => navigation.goBack()} />}
      >
        <ScreenIntro title={t('recoveryCode.resultTitle')}>
          {t('recoveryCode.resultMessage')}
        </ScreenIntro>
        <RecoveryCodeCard recoveryCode={recoveryCode} />
        <Banner icon="eye-off-outline" message={t('recoveryCode.secrecyWarning')} />
      </ScrollScreen>
    );
  }

  return (
    <Form
      initialValues={{ password: '' }}
      validationSchema={createPasswordConfirmationSchema(i18n)}
      onSubmit={(values) => createRecoveryCode(values)}
    >
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<SubmitButton label={t('recoveryCode.create')} />}
      >
        <ScreenIntro title={t('recoveryCode.title')}>{t('recoveryCode.message')}</ScreenIntro>
        <PasswordField />
        {hasRecoveryCode && <Banner message={t('recoveryCode.replacementWarning')} />}
      </ScrollScreen>
    </Form>
  );
}
