import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventCover } from '@/components/common/event-cover';
import { isLongTitle } from '@/components/common/use-title-variant';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { COVER_ASPECT_RATIO, radius, spacing } from '@/config/theme';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import type { Event, InvitationCard } from '@/types/generated';
import { joinDetails } from '@/utils/text';

interface InvitationCardPreviewProps {
  event: Event;
  card: InvitationCard;
  /** Shows a button in place of a missing message. */
  hasMessagePrompt?: boolean;
  onEdit: () => void;
}

export function InvitationCardPreview({
  event,
  card,
  hasMessagePrompt,
  onEdit,
}: InvitationCardPreviewProps) {
  const { t } = useTranslation('invitations');
  const { formatStart } = useEventTimeFormatter();

  return (
    <Card style={styles.card}>
      <EventCover
        eventId={event.id}
        category={event.category}
        url={card.imageUrl ?? event.coverUrl}
        style={styles.cover}
      >
        <IconButton
          variant="onImage"
          icon="create-outline"
          accessibilityLabel={t('card.edit')}
          onPress={onEdit}
        />
      </EventCover>
      <VStack style={styles.texts}>
        <Text variant={isLongTitle(event.title) ? 'strong' : 'heading'} align="center">
          {event.title}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {joinDetails(formatStart(event), event.place)}
        </Text>
        {!!card.message && (
          <Text align="center" style={styles.message}>
            {card.message}
          </Text>
        )}
        {!card.message && hasMessagePrompt && (
          <Button
            variant="text"
            size="small"
            icon="add"
            label={t('card.addMessage')}
            onPress={onEdit}
            style={styles.messagePrompt}
          />
        )}
      </VStack>
    </Card>
  );
}

export function InvitationSkeleton() {
  return (
    <>
      <Skeleton height={244} borderRadius={radius.cover} />
      <SkeletonRows rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radius.cover },
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 10,
  },
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  messagePrompt: { marginBottom: -spacing.md },
  message: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
