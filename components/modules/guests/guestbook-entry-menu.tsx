import { useTranslation } from 'react-i18next';

import { useSafetyActions } from '@/components/modules/safety/use-safety-actions';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useConfirm } from '@/hooks/use-confirm';
import { useCopyText } from '@/hooks/use-copy-text';
import { useDeleteGuestbookEntryMutation } from '@/hooks/use-guestbook';
import { useToast } from '@/hooks/use-toast';
import type { Event, GuestbookEntry } from '@/types/generated';

interface GuestbookEntryMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  event: Event;
  entry: GuestbookEntry;
}

export function GuestbookEntryMenu({ event, entry, ...sheetProps }: GuestbookEntryMenuProps) {
  const { t } = useTranslation(['guestbook', 'common']);
  const confirm = useConfirm();
  const getSafetyActions = useSafetyActions();
  const copyText = useCopyText();
  const { showErrorToast } = useToast();
  const deleteEntry = useDeleteGuestbookEntryMutation(event.id);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message', { name: entry.name }),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteEntry.mutateAsync(entry.id).catch(showErrorToast);
  }

  const actions: SheetAction[] = [
    {
      icon: 'copy-outline',
      label: t('common:actions.copy'),
      onPress: () => copyText(entry.message),
    },
  ];
  if (!entry.isOwn) {
    const target = { eventId: event.id, guestbookEntryId: entry.id, authorName: entry.name };
    actions.push(...getSafetyActions({ ...target, canBlock: entry.isFromMember }));
  }
  if (event.isHost || entry.isOwn) {
    actions.push({
      icon: 'trash-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    });
  }

  return <ActionSheet title={entry.name} actions={actions} {...sheetProps} />;
}
