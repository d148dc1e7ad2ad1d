import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Event, SmsQuota } from '@/types/generated';
import type { InvitationPlan } from '@/utils/invitation-plan';
import { hasPendingSmsReminder } from '@/utils/reminder-offsets';

interface ChannelSummaryProps {
  event: Event;
  plan: InvitationPlan;
  quota: SmsQuota;
}

export function ChannelSummary({ event, plan, quota }: ChannelSummaryProps) {
  const { t } = useTranslation('invitations');
  const context = event.category;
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
      {plan.smsCount > 0 && hasPendingSmsReminder(event) && (
        <ListRow
          isCompact
          leading={<IconTile icon="alarm-outline" />}
          title={t('send.smsReminder')}
          subtitle={t('send.smsReminderNote')}
        />
      )}
    </Card>
  );
}
