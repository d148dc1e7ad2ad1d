import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useCopyText } from '@/hooks/use-copy-text';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Event, GiftAccount } from '@/types/generated';

import { SideGroups } from './side-groups';

/** Starts collapsed, so that the invitation does not open with a request for money. */
export function GiftAccountsCard({ event: { category, giftAccounts } }: { event: Event }) {
  const { t } = useTranslation('occasions', { keyPrefix: 'accounts' });
  const list = useDisclosure();

  return (
    <Card>
      <ListRow
        isCompact
        aria-expanded={list.isOpen}
        leading={<IconTile icon="mail-outline" />}
        title={t(category === 'funeral' ? 'funeralLabel' : 'label')}
        subtitle={t('count', { count: giftAccounts.length })}
        indicator={
          <Icon name={list.isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        onPress={list.toggle}
      />
      {list.isOpen && (
        <>
          <Divider />
          <SideGroups
            entries={giftAccounts}
            renderEntry={(account) => <AccountRow {...account} />}
          />
        </>
      )}
    </Card>
  );
}

function AccountRow({ holderName, bankName, accountNumber }: GiftAccount) {
  const { t } = useTranslation(['occasions', 'common']);
  const copyText = useCopyText();

  return (
    <ListRow
      isCompact
      title={holderName}
      subtitle={`${bankName}\n${accountNumber}`}
      action={
        <Button
          variant="outline"
          size="small"
          label={t('common:actions.copy')}
          accessibilityLabel={t('accounts.copy', { name: holderName })}
          onPress={() => copyText(accountNumber)}
        />
      }
    />
  );
}
