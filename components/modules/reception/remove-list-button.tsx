import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/hooks/use-confirm';
import { useDeleteGifts } from '@/hooks/use-gifts';
import { useToast } from '@/hooks/use-toast';
import type { Envelope } from '@/utils/gifts/reception';

/** For a relative who kept the desk: the gifts belong in the host's ledger, not in theirs. */
export function RemoveListButton({ envelopes }: { envelopes: Envelope[] }) {
  const { t } = useTranslation(['gifts', 'common']);
  const confirm = useConfirm();
  const deleteGifts = useDeleteGifts();
  const { showErrorToast } = useToast();

  async function removeList() {
    const isConfirmed = await confirm({
      title: t('reception.removeTitle'),
      message: t('reception.removeMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteGifts(envelopes).catch(showErrorToast);
  }

  return (
    <Button variant="dangerText" size="small" label={t('reception.remove')} onPress={removeList} />
  );
}
