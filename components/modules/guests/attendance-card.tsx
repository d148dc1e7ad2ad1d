import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AvatarStack, MAX_STACKED_AVATARS } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useContactNameResolver } from '@/hooks/use-contacts';
import { useInsightsQuery } from '@/hooks/use-insights';
import type { Event } from '@/types/generated';
import { joinDetails } from '@/utils/text';

/** Summarizes the replies for the host on Event detail, once anyone is invited or has replied. */
export function AttendanceCard({ event }: { event: Event }) {
  const { t } = useTranslation('insights', { keyPrefix: 'attendance' });
  const navigation = useNavigation();
  const resolveName = useContactNameResolver();
  const { data: insights } = useInsightsQuery(event.id);

  if (!insights?.attendees.length) return null;
  const { attendees, rsvpCounts, noReplyCount, headcounts } = insights;
  const names = attendees
    .filter(({ status }) => status === 'yes')
    .slice(0, MAX_STACKED_AVATARS)
    .map(({ phoneHash, name }) => resolveName(phoneHash, name));

  return (
    <Card>
      <ListRow
        isCompact
        leading={names.length > 0 && <AvatarStack names={names} ringColor="card" />}
        title={t('going', { headcount: headcounts.total, context: event.category })}
        subtitle={joinDetails(
          rsvpCounts.maybe > 0 && t('maybe', { count: rsvpCounts.maybe }),
          noReplyCount > 0 && t('noReply', { count: noReplyCount }),
        )}
        hasChevron
        onPress={() => navigation.navigate('Insights', { eventId: event.id })}
      />
    </Card>
  );
}
