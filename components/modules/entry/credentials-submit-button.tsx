import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/common/form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { isTransientError } from '@/services/api-error';

/** A `SubmitButton` that becomes a retry when `error` says that the server is unreachable. */
export function CredentialsSubmitButton({ label, error }: { label: string; error: unknown }) {
  const { t } = useTranslation(['entry', 'common']);
  const { submitForm } = useFormikContext();

  if (!isTransientError(error)) return <SubmitButton label={label} />;
  return (
    <>
      <Banner icon="cloud-offline-outline" message={t('unreachable')} />
      <Button label={t('common:actions.retry')} onPress={submitForm} />
    </>
  );
}
