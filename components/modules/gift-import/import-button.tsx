import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import type { ImportRow } from '@/utils/gifts/import-plan';
import { sumByDirection } from '@/utils/gifts/statistics';
import { playSuccessHaptic } from '@/utils/haptics';

/** Saves `rows` once every question is answered. It shows their totals, to compare with the file. */
export function ImportButton({ rows, onImported }: { rows: ImportRow[]; onImported: () => void }) {
  const { t } = useTranslation(['gifts', 'common']);
  const { gifts } = useServices();
  const { formatTotals } = useGiftFormatter();
  const { showErrorToast, showToast } = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const contents = useMemo(() => rows.flatMap(({ content }) => content ?? []), [rows]);
  const count = contents.length;
  const isReady = count > 0 && count === rows.length;
  const disabledReason = t(rows.length === 0 ? 'import.nothingToImport' : 'import.answerFirst');

  async function importRows() {
    setIsSaving(true);
    try {
      const ids = await gifts.addGifts(contents);
      const undoImport = () => gifts.deleteGifts(ids).catch(showErrorToast);
      playSuccessHaptic();
      showToast(t('import.done', { count }), {
        action: { label: t('common:actions.undo'), onPress: undoImport },
      });
      onImported();
    } catch (error) {
      setIsSaving(false);
      showErrorToast(error);
    }
  }

  return (
    <>
      <Text variant="small" color="textMuted" align="center">
        {isReady ? formatTotals(sumByDirection(contents)) : disabledReason}
      </Text>
      <Button
        label={isReady ? t('import.confirm', { count }) : t('ledger.import')}
        isDisabled={!isReady}
        isLoading={isSaving}
        onPress={importRows}
      />
    </>
  );
}
