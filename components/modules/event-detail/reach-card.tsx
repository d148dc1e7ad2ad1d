import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReachMoreButtons } from '@/components/modules/invitations/reach-more-buttons';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { isSharedEvent } from '@/schema/event-form-values';
import type { Event, Reach } from '@/types/generated';

interface ReachCardProps {
  event: Event;
  reach: Reach;
  onDismiss: () => void;
}

/** Tells the host whom a save reached, and how to reach everyone else. */
export function ReachCard({
  event,
  reach: { memberCount, recipients },
  onDismiss,
}: ReachCardProps) {
  const { t } = useTranslation('eventDetail');
  const navigation = useNavigation();
  const sharedCount = recipients.filter(({ result }) => result === 'shared').length;
  const emptyOutcome = isSharedEvent(event) || event.hasShareLink ? 'noMembers' : 'private';
  const outcome = memberCount > 0 ? 'shared' : emptyOutcome;

  if (event.status === 'cancelled') return null;
  return (
    <Card>
      <ListRow
        isCompact
        leading={<IconTile icon="checkmark" tone="success" />}
        title={memberCount > 0 ? t('reach.title', { count: memberCount }) : t('reach.saved')}
        subtitle={t(`reach.nextSteps.${outcome}`)}
        action={
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('reach.dismiss')}
            onPress={onDismiss}
          />
        }
      />
      {recipients.length > 0 && (
        <RowGroup isInCard>
          <GroupRow
            label={t('shareResults.title')}
            value={t('reach.recipientSummary', { sharedCount, totalCount: recipients.length })}
            hasChevron
            onPress={() => navigation.navigate('ShareResults', { recipients })}
          />
        </RowGroup>
      )}
      <ReachMoreButtons event={event} />
    </Card>
  );
}
