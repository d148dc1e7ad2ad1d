import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventThumbnail } from '@/components/common/event-cover';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { radius, sizes, spacing, type Tone, tones } from '@/config/theme';
import { useContactName } from '@/hooks/use-contacts';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { PushMessage, PushResponse } from '@/types/gateways';
import type { Notification, NotificationKind } from '@/types/generated';
import type { SafetyTarget } from '@/types/safety';

const KIND_MARKS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  reminder: { icon: 'alarm', tone: 'primary' },
  invitation: { icon: 'mail', tone: 'primary' },
  time_changed: { icon: 'time', tone: 'warning' },
  place_changed: { icon: 'location', tone: 'warning' },
  time_and_place_changed: { icon: 'calendar', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  deleted: { icon: 'close-circle', tone: 'danger' },
  announcement: { icon: 'megaphone', tone: 'primary' },
  thank_you: { icon: 'flower', tone: 'primary' },
  rsvps: { icon: 'people', tone: 'success' },
  guestbook_entries: { icon: 'book', tone: 'success' },
  phone_number_moved: { icon: 'shield-half-outline', tone: 'warning' },
};

interface NotificationRowProps {
  notification: Notification;
  message: PushMessage;
  onOpen: (response: PushResponse) => Promise<void>;
  /** Opens Report and Block for the host of an invitation. */
  onOpenMenu: (target: SafetyTarget) => void;
}

export function NotificationRow({
  notification,
  message,
  onOpen,
  onOpenMenu,
}: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { eventId, host, isRead, kind } = notification;
  const authorName = useContactName(host?.phoneHash, host?.displayName);
  const { title, body, meetingUrl } = message;

  const row = (
    <ListRow
      title={title}
      subtitle={body}
      aria-label={[...(isRead ? [] : [t('unread')]), title, body].join(', ')}
      leading={<NotificationThumbnail notification={notification} />}
      indicator={!isRead && <View style={styles.dot} />}
      action={
        kind === 'invitation' &&
        !!eventId && (
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            accessibilityLabel={t('invitationMenu', { name: authorName })}
            onPress={() => onOpenMenu({ eventId, authorName, canBlock: true })}
          />
        )
      }
      isCompact={!!meetingUrl}
      onPress={() => onOpen({ ...message, action: 'open' })}
    />
  );
  if (!meetingUrl) return row;
  return (
    <Card style={styles.card}>
      {row}
      <Button
        label={t('joinMeeting')}
        icon="videocam-outline"
        size="medium"
        onPress={() => onOpen({ ...message, action: 'joinMeeting' })}
      />
    </Card>
  );
}

function NotificationThumbnail({ notification }: { notification: Notification }) {
  const { kind, event, eventId } = notification;
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = KIND_MARKS[kind];
  if (!event) return <IconTile icon={icon} tone={tone} size={sizes.smallThumbnail} />;

  const { foreground, background } = tones[event.category === 'funeral' ? 'neutral' : tone];
  return (
    <View>
      <EventThumbnail event={{ ...event, id: eventId ?? undefined }} />
      <View style={[styles.mark, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={12} color={foreground} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginVertical: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.primary },
  mark: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
  },
}));
