import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/action-sheet';
import { useCreateBlockMutation } from '@/hooks/use-blocks';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import type { SafetyTarget } from '@/types/safety';

/** Returns a function that builds the Report and Block entries of an `ActionSheet`. */
export function useSafetyActions(): (target: SafetyTarget) => SheetAction[] {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const createBlock = useCreateBlockMutation();
  const { showErrorToast, showToast } = useToast();

  async function blockAuthor(target: SafetyTarget) {
    const name = target.authorName;
    const isConfirmed = await confirm({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await createBlock.mutateAsync(target);
    showToast(t('block.done', { name }));
    // The event of a blocked host is no longer visible.
    if (!target.guestbookEntryId) navigation.navigate('Main', undefined, { pop: true });
  }

  return (target) => {
    const reportAction: SheetAction = {
      label: t(target.guestbookEntryId ? 'report.entryAction' : 'report.eventAction'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', target),
    };
    const blockAction: SheetAction = {
      label: t('block.action', { name: target.authorName }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => blockAuthor(target).catch(showErrorToast),
    };
    return target.canBlock ? [reportAction, blockAction] : [reportAction];
  };
}
