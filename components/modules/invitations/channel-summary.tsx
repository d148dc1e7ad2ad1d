import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Category, SmsQuota } from '@/types/generated';
import type { InvitationPlan } from '@/utils/invitation-plan';

interface ChannelSummaryProps {
  category: Category;
  plan: InvitationPlan;
  quota: SmsQuota;
}

export function ChannelSummary({ category: context, plan, quota }: ChannelSummaryProps) {
  const { t } = useTranslation('invitations');
  const remainingCount = quota.remainingCount - plan.smsCount;

  return (
    <Card>
      {plan.pushCount > 0 && (
        <ListRow
          isCompact
          leading={<IconTile icon="notifications-outline" />}
          title={t('send.pushCount', { count: plan.pushCount })}
          subtitle={t('send.pushNote', { context })}
        />
      )}
      <ListRow
        isCompact
        leading={<IconTile icon="chatbubble-outline" />}
        title={t('send.smsCount', { count: plan.smsCount })}
        subtitle={t('send.smsNote', { context, remainingCount })}
      />
    </Card>
  );
}
