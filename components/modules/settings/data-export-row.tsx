import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/row-group';
import { Spinner } from '@/components/ui/spinner';
import { useExportUserDataMutation } from '@/hooks/use-account';
import { useToast } from '@/hooks/use-toast';

export function DataExportRow() {
  const { t } = useTranslation('settings');
  const { showErrorToast } = useToast();
  const { isPending, mutateAsync: exportUserData } = useExportUserDataMutation();

  return (
    <GroupRow
      label={t('exportData')}
      icon="download-outline"
      hasChevron={!isPending}
      trailing={isPending && <Spinner />}
      onPress={() => exportUserData().catch(showErrorToast)}
    />
  );
}
