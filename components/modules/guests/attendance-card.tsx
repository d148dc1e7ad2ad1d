import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AvatarStack, MAX_STACKED_AVATARS } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useContactNameResolver } from '@/hooks/use-contacts';
import { useInsightsQuery } from '@/hooks/use-insights';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';
import type { Event } from '@/types/generated';
import { joinDetails } from '@/utils/text';

const COMPACT_AVATAR_COUNT = 2;

/** Summarizes the replies for the host on Event detail, once anyone is invited or has replied. */
export function AttendanceCard({ event }: { event: Event }) {
  const { t } = useTranslation('insights', { keyPrefix: 'attendance' });
  const navigation = useNavigation();
  const resolveName = useContactNameResolver();
  const isLargeText = useIsLargeText();
  const avatarCount = useIsCompactWindow() ? COMPACT_AVATAR_COUNT : MAX_STACKED_AVATARS;
  const { data: insights } = useInsightsQuery(event.id);

  if (!insights?.attendees.length) return null;
  const { attendees, rsvpCounts, noReplyCount, headcounts } = insights;
  const names = attendees
    .filter(({ status }) => status === 'yes')
    .slice(0, avatarCount)
    .map(({ phoneHash, name }) => resolveName(phoneHash, name));

  return (
    <Card>
      <ListRow
        isCompact
        leading={names.length > 0 && !isLargeText && <AvatarStack names={names} ringColor="card" />}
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
