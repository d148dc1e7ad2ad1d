import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useBlocksQuery, useDeleteBlockMutation } from '@/hooks/use-blocks';
import { useConfirm } from '@/hooks/use-confirm';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToast } from '@/hooks/use-toast';
import type { Block } from '@/types/generated';

export function BlockedPeopleScreen() {
  const { t } = useTranslation('safety');
  const { formatDateWithYear } = useDateFormatter();
  const { showErrorToast, showToast } = useToast();
  const confirm = useConfirm();
  const query = useBlocksQuery();
  const deleteBlock = useDeleteBlockMutation();

  async function unblockPerson({ id, name }: Block) {
    const isConfirmed = await confirm({
      title: t('unblock.title', { name }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.action'),
    });
    if (!isConfirmed) return;
    await deleteBlock.mutateAsync(id);
    showToast(t('unblock.done', { name }));
  }

  return (
    <Screen header={<ScreenHeader title={t('blockedPeople.title')} />}>
      <PagedList
        query={query}
        getKey={(block) => block.id}
        hasDividers
        emptyState={
          <EmptyState
            illustration={<IconIllustration icon="shield-checkmark-outline" />}
            title={t('blockedPeople.emptyTitle')}
            message={t('blockedPeople.emptyMessage')}
          />
        }
        renderItem={(block) => (
          <ListRow
            leading={<Avatar name={block.name} />}
            title={block.name}
            subtitle={t('blockedPeople.since', { date: formatDateWithYear(block.createdAt) })}
            action={
              <Button
                variant="secondary"
                size="small"
                label={t('unblock.action')}
                accessibilityLabel={t('unblock.label', { name: block.name })}
                isLoading={deleteBlock.isPending && deleteBlock.variables === block.id}
                onPress={() => unblockPerson(block).catch(showErrorToast)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
