import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Tone } from '@/config/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { Invitation } from '@/types/generated';
import type { InviteeStatus } from '@/utils/invitation-status';
import { joinDetails } from '@/utils/text';

import type { InviteeResult } from './use-invitee-results';

/** These statuses fit a pill. The others are explained in the subtitle. */
const PILL_TONES: Partial<Record<InviteeStatus, Tone>> = {
  unsent: 'primary',
  scheduled: 'warning',
  queued: 'warning',
  sent: 'neutral',
  opened: 'success',
};

interface InviteeRowProps {
  result: InviteeResult;
  onAction: (invitation: Invitation) => Promise<unknown>;
}

export function InviteeRow({ result, onAction }: InviteeRowProps) {
  const { t } = useTranslation('invitations', { keyPrefix: 'results' });
  const { countDaysFromToday, formatShortDate, formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const { name, status, channel, invitation } = result;
  const statusText = t(`statuses.${status}`);
  const pillTone = PILL_TONES[status];
  const actionLabel = invitation?.action && t(`actions.${invitation.action}`);

  function formatDeliveryTime() {
    if (invitation?.sentAt) {
      const isToday = countDaysFromToday(invitation.sentAt) === 0;
      return (isToday ? formatTime : formatShortDate)(invitation.sentAt);
    }
    return invitation && status === 'scheduled' && formatTime(invitation.sendAt);
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={pillTone ? joinDetails(t(`channels.${channel}`), formatDeliveryTime()) : statusText}
      trailing={pillTone && <Pill tone={pillTone} label={statusText} />}
      action={
        actionLabel && (
          <Button
            variant="outline"
            size="small"
            label={actionLabel}
            accessibilityLabel={t('actionFor', { action: actionLabel, name })}
            onPress={() => onAction(invitation)}
            style={{ maxWidth: isLargeText ? '100%' : '42%' }}
          />
        )
      }
    />
  );
}
