import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useToast } from '@/hooks/use-toast';

interface ExportButtonProps {
  mutation: UseMutationResult<void, Error, string>;
  fileName: string;
}

export function ExportButton({ mutation, fileName }: ExportButtonProps) {
  const { t } = useTranslation('insights');
  const { showErrorToast } = useToast();

  return (
    <IconButton
      icon="download-outline"
      accessibilityLabel={t('exportCsv')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutateAsync(fileName).catch(showErrorToast)}
    />
  );
}
