import { useTranslation } from 'react-i18next';

import { statusTones } from '@/components/common/event-status-pill';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { Category } from '@/types/generated';
import { joinDetails } from '@/utils/text';

import type { NamedAttendee } from './use-named-attendees';
import { useRsvpDetailsFormatter } from './use-rsvp-labels';

interface AttendeeRowProps {
  attendee: NamedAttendee;
  category: Category;
  onPress?: () => void;
}

export function AttendeeRow({ attendee, category, onPress }: AttendeeRowProps) {
  const { t } = useTranslation(['insights', 'rsvp']);
  const { formatTimeAgo } = useDateFormatter();
  const formatDetails = useRsvpDetailsFormatter();
  const { name, status, updatedAt } = attendee;
  const source = attendee.isWebGuest ? 'webGuest' : attendee.source;
  const details = joinDetails(
    formatDetails(attendee),
    source && source !== 'app' && t(`source.${source}`),
  );

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={updatedAt ? details || formatTimeAgo(updatedAt) : t('noReplyYet')}
      trailing={
        status && (
          <Pill
            label={t(`rsvp:status.${status}`, { context: category })}
            tone={statusTones[status]}
          />
        )
      }
      hasChevron={!status && !!onPress}
      onPress={onPress}
    />
  );
}
